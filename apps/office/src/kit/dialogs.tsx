import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { Unanswered } from '@river-ferry/contract/command-sender';
import { isRefusal } from '@river-ferry/contract/refusal';
import { type ReactNode, useEffect, useEffectEvent, useId, useRef } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useLostCommands } from './commands.ts';
import { useHoldStill } from './following.ts';
import { type FormProps, useSubmission } from './form.tsx';
import { Failure } from './states.tsx';
import { useKitTexts } from './texts.ts';
import { noteFailure, showUnread, useVanishing } from './unread.ts';

interface DialogProps {
  title: string;
  /** Also called after a successful submit. Render the dialog only while it is open. */
  onClose(): void;
  /** For a dialog whose own action is to close something. */
  closeLabel?: string;
  isDestructive?: boolean;
  canSubmit?: boolean;
  width?: 'xs' | 'sm' | 'md' | 'lg';
}

/** The submit failed for want of an answer, but what it asked for has turned out to be done. */
function useHasGoneThrough(error: unknown): boolean {
  const clientId = error instanceof Unanswered && error.clientId;
  const lost = useLostCommands().find((each) => each.clientId === clientId);
  return lost?.settlement?.outcome === 'done' || isRefusal(error, 'done_earlier');
}

/** If a refresh takes it away while it is open, the person is told so, with any refusal that it showed. */
export function FormDialog<Values extends FieldValues>(props: FormProps<Values> & DialogProps): ReactNode {
  const { title, onClose, isDestructive, canSubmit = true, width = 'sm', submitLabel, children } = props;
  const t = useKitTexts();
  const titleId = useId();
  useHoldStill();
  // The person has answered the dialog's question, one way or the other.
  const isAnswered = useRef(false);
  const { form, error, notice, isCatchingUp, submit } = useSubmission({
    defaultValues: props.defaultValues,
    version: props.version,
    onSubmit(values, shown) {
      isAnswered.current = true;
      return props.onSubmit(values, shown).then(onClose);
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  function dismiss(): void {
    if (isSubmitting || (isDirty && !window.confirm(t('discard')))) return;
    isAnswered.current = true;
    noteFailure(null);
    onClose();
  }

  useVanishing(() => isAnswered.current || showUnread({ dialog: title }));
  const hasGoneThrough = useHasGoneThrough(error);
  const close = useEffectEvent(onClose);
  useEffect(() => void (hasGoneThrough && close()), [hasGoneThrough]);

  return (
    <Dialog open onClose={dismiss} fullWidth maxWidth={width} aria-labelledby={titleId}>
      <FormProvider {...form}>
        <Stack component="form" noValidate onSubmit={submit} minHeight={0}>
          <DialogTitle id={titleId}>{title}</DialogTitle>
          <DialogContent>
            <Stack gap={2} pt={1}>
              {children}
            </Stack>
          </DialogContent>
          <Stack px={3} gap={1}>
            <Failure error={error} />
            {notice}
          </Stack>
          <DialogActions>
            <Button onClick={dismiss} disabled={isSubmitting}>
              {props.closeLabel ?? t('close')}
            </Button>
            <Button
              type="submit"
              variant="contained"
              color={isDestructive ? 'error' : 'primary'}
              loading={isSubmitting}
              disabled={!canSubmit || isCatchingUp}
            >
              {submitLabel ?? t('save')}
            </Button>
          </DialogActions>
        </Stack>
      </FormProvider>
    </Dialog>
  );
}

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  children?: ReactNode;
}

export function ConfirmDialog({ confirmLabel, onConfirm, children, ...dialog }: ConfirmProps): ReactNode {
  return (
    <FormDialog width="xs" {...dialog} defaultValues={{}} submitLabel={confirmLabel} onSubmit={onConfirm}>
      {children}
    </FormDialog>
  );
}
