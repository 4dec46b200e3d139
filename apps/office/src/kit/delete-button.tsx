import { Button, IconButton } from '@mui/material';
import { Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router-dom';
import { ConfirmDialog } from './dialogs.tsx';
import { useKitTexts } from './texts.ts';

interface DeleteProps {
  question: string;
  /** "Delete" unless given. */
  confirmLabel?: string;
  onDelete(): Promise<unknown>;
  /** What else it does. */
  children?: ReactNode;
}

function useDeletion({ question, confirmLabel, onDelete, children }: DeleteProps): [ask: () => void, ReactNode] {
  const t = useKitTexts();
  const [isAsking, setIsAsking] = useState(false);
  const dialog = isAsking && (
    <ConfirmDialog
      title={question}
      confirmLabel={confirmLabel ?? t('delete')}
      isDestructive
      onConfirm={onDelete}
      onClose={() => setIsAsking(false)}
    >
      {children}
    </ConfirmDialog>
  );
  return [() => setIsAsking(true), dialog];
}

/** Deletes what a page shows, after asking. */
export function DeleteButton({ thenGoTo, ...deletion }: DeleteProps & { thenGoTo: string }): ReactNode {
  const t = useKitTexts();
  const navigate = useNavigate();
  const [ask, dialog] = useDeletion({
    ...deletion,
    onDelete: () => deletion.onDelete().then(() => navigate(thenGoTo, { replace: true, state: { isDeleted: true } })),
  });
  return (
    <>
      <Button color="error" startIcon={<Trash2 />} onClick={ask}>
        {t('delete')}
      </Button>
      {dialog}
    </>
  );
}

/** Takes an item off a list, after asking. */
export function RemoveButton(deletion: DeleteProps): ReactNode {
  const [ask, dialog] = useDeletion(deletion);
  return (
    <>
      <IconButton aria-label={deletion.question} onClick={ask}>
        <Trash2 />
      </IconButton>
      {dialog}
    </>
  );
}
