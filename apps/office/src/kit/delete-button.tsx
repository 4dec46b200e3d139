import { Button } from '@mui/material';
import { Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router-dom';
import { ConfirmDialog } from './dialogs.tsx';
import { useKitTexts } from './texts.ts';

interface DeleteProps {
  question: string;
  onDelete(): Promise<unknown>;
  thenGoTo: string;
  children?: ReactNode;
}

/** Deletes what a page shows, after asking. */
export function DeleteButton({ question, onDelete, thenGoTo, children }: DeleteProps): ReactNode {
  const t = useKitTexts();
  const navigate = useNavigate();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button color="error" startIcon={<Trash2 />} onClick={() => setIsAsking(true)}>
        {t('delete')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={question}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={() => onDelete().then(() => navigate(thenGoTo, { replace: true, state: { isDeleted: true } }))}
          onClose={() => setIsAsking(false)}
        >
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}
