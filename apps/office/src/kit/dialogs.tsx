import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { type ReactNode, useId } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { type FormProps, useSubmission } from './form.tsx';
import { Failure } from './states.tsx';
import { useKitTexts } from './texts.ts';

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

export function FormDialog<Values extends FieldValues>(props: FormProps<Values> & DialogProps): ReactNode {
  const { title, onClose, isDestructive, canSubmit = true, width = 'sm', submitLabel, children } = props;
  const t = useKitTexts();
  const titleId = useId();
  const { form, error, notice, submit } = useSubmission({
    defaultValues: props.defaultValues,
    version: props.version,
    onSubmit: (values, shown) => props.onSubmit(values, shown).then(onClose),
  });
  const { isDirty, isSubmitting } = form.formState;

  function dismiss(): void {
    if (!isSubmitting && (!isDirty || window.confirm(t('discard')))) onClose();
  }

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
              disabled={!canSubmit}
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
