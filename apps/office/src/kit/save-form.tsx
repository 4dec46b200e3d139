import { Button, Stack } from '@mui/material';
import { type ReactNode, useEffect } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useBlocker } from 'react-router-dom';
import { ActionBar } from './action-bar.tsx';
import { sessionToken } from './api.ts';
import { ConfirmDialog } from './dialogs.tsx';
import { type FormProps, useSubmission } from './form.tsx';
import { Failure } from './states.tsx';
import { useKitTexts } from './texts.ts';

let unsavedForms = 0;

/** Asks before something other than a link empties the page, such as a change of language. */
export function mayDiscardForms(): boolean {
  return unsavedForms === 0 || window.confirm(useKitTexts.now('discard'));
}

function LeaveGuard(): ReactNode {
  const t = useKitTexts();
  const blocker = useBlocker(({ currentLocation, nextLocation }) => {
    const isMoot = sessionToken.get() === null || nextLocation.state?.isDeleted === true;
    return !isMoot && currentLocation.pathname !== nextLocation.pathname;
  });
  useEffect(() => {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    unsavedForms += 1;
    return () => {
      window.removeEventListener('beforeunload', ask);
      unsavedForms -= 1;
    };
  }, []);
  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      title={t('unsaved')}
      confirmLabel={t('leave')}
      isDestructive
      onConfirm={async () => blocker.proceed()}
      onClose={blocker.reset}
    />
  );
}

interface SaveFormProps<Values extends FieldValues> extends FormProps<Values> {
  /** The submit is waiting for the person, who is looking at a preview. */
  isInReview?: boolean;
}

/** A form on a page. It asks before its changes are left behind. */
export function SaveForm<Values extends FieldValues>(props: SaveFormProps<Values>): ReactNode {
  const t = useKitTexts();
  const { form, error, notice, submit } = useSubmission(props);
  const { isDirty, isSubmitting } = form.formState;
  return (
    <FormProvider {...form}>
      <Stack component="form" noValidate onSubmit={submit} gap={2}>
        {props.children}
        <ActionBar isPinned={isDirty || Boolean(error)}>
          <Failure error={error} />
          {notice}
          <Button
            type="submit"
            variant="contained"
            disabled={isSubmitting}
            loading={isSubmitting && !props.isInReview}
            sx={{ alignSelf: 'end' }}
          >
            {props.submitLabel ?? t('save')}
          </Button>
        </ActionBar>
      </Stack>
      {isDirty && !isSubmitting && <LeaveGuard />}
    </FormProvider>
  );
}
