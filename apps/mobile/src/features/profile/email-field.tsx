import { emailProblem, nonLatinInMailbox } from '@river-ferry/domain/email';
import { visible } from '@river-ferry/domain/look-alikes';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { FormField } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

interface EmailFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** An address that looks right can still be wrong, so its error names the cause. */
export function EmailField<Values extends FieldValues, Output>(props: EmailFieldProps<Values, Output>): ReactElement {
  const t = useTexts();
  const typed = visible(String(useWatch({ control: props.control, name: props.name }))).trim();
  return (
    <FormField
      {...props}
      invalidText={t(`email_${emailProblem(typed) ?? 'malformed'}`, { letters: nonLatinInMailbox(typed) })}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
    />
  );
}
