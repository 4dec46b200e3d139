import { Box } from '@mui/material';
import { commonRefusals, isRefusal } from '@river-ferry/contract/refusal';
import { type BaseSyntheticEvent, type ReactNode, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, type UseFormReturn, useForm } from 'react-hook-form';
import { useFormVersion } from './form-version.tsx';
import { useKitTexts } from './texts.ts';
import { rescue, useVanishing } from './unread.ts';

/** Goes into the request as its `shown`. A new record has no version. */
export interface FormShown {
  version: string | undefined;
}

export interface FormProps<Values extends FieldValues> {
  defaultValues: Values;
  /** `versionOf` the saved record that `defaultValues` come from. Both must follow the page's latest copy of it. */
  version?: string;
  /** A rejection is worded above the button, and what was typed stays. `false` means that nothing was saved. */
  onSubmit(values: Values, shown: FormShown): Promise<unknown>;
  submitLabel?: string;
  /** react-admin's inputs, and ours. */
  children: ReactNode;
}

interface Submission<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  error: unknown;
  notice: ReactNode;
  isCatchingUp: boolean;
  submit(event: BaseSyntheticEvent): void;
}

export function useSubmission<Values extends FieldValues>({
  defaultValues,
  version,
  onSubmit,
}: Pick<FormProps<Values>, 'defaultValues' | 'version' | 'onSubmit'>): Submission<Values> {
  const t = useKitTexts();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const [error, setError] = useState<unknown>(null);
  const record = useFormVersion(form, { values: defaultValues, version });
  const isMounted = useVanishing();
  // A second Enter can come before the button is drawn as busy.
  const isSubmitting = useRef(false);

  async function send(values: Values): Promise<void> {
    setError(null);
    try {
      if ((await onSubmit(values, { version: record.version })) === false) return;
      form.reset(values, { keepValues: true });
      record.onSaved(values);
    } catch (failure) {
      setError(failure);
      record.onFailed(values, failure);
      if (!isMounted()) rescue(failure);
      const facts = isRefusal(failure) ? commonRefusals.invalid_request.facts.safeParse(failure.facts).data : undefined;
      for (const path of facts?.fields.map((field) => field.path as Path<Values>) ?? []) {
        if (path && form.getValues(path) !== undefined) form.setError(path, { message: t('invalid') });
      }
    }
  }

  function submit(event: BaseSyntheticEvent): void {
    // React carries a dialog's submit up to a form on the page behind it.
    event.stopPropagation();
    event.preventDefault();
    if (isSubmitting.current) return;
    form.clearErrors();
    // A browser gives half a date, or a number that it can't read, as an empty field.
    const halfTyped = [...(event.target as Element).querySelectorAll('input')].find(
      ({ validity }) => validity.badInput,
    );
    if (halfTyped) {
      if (halfTyped.name)
        form.setError(
          halfTyped.name as Path<Values>,
          { message: t(halfTyped.type === 'datetime-local' ? 'dateAndTime' : 'invalid') },
          { shouldFocus: true },
        );
      else halfTyped.reportValidity();
      return;
    }
    isSubmitting.current = true;
    void form
      .handleSubmit(send)(event)
      .finally(() => {
        isSubmitting.current = false;
      });
  }
  const { notice, isCatchingUp } = record;
  return { form, error: record.replaces(error) ? null : error, notice, isCatchingUp, submit };
}

/** Fields side by side, as many as fit. */
export function FormRow({ children, min = 200 }: { children: ReactNode; min?: number }): ReactNode {
  return (
    <Box
      display="grid"
      gap={2}
      alignItems="start"
      gridTemplateColumns={`repeat(auto-fit, minmax(min(${min}px, 100%), 1fr))`}
    >
      {children}
    </Box>
  );
}
