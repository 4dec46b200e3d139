import { emailProblem, nonLatinInMailbox } from '@river-ferry/domain/email';
import { visible } from '@river-ferry/domain/look-alikes';
import { type ReactElement, useEffect, useId } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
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
  // On the web `inputMode` brings `type="email"`, which turns a domain into punycode and so hides a mixed one.
  const isWeb = Platform.OS === 'web';
  const id = useId();
  useEffect(() => void (isWeb && document.getElementById(id)?.setAttribute('inputmode', 'email')), [isWeb, id]);
  return (
    <FormField
      {...props}
      invalidText={t(`email_${emailProblem(typed) ?? 'malformed'}`, { letters: nonLatinInMailbox(typed) })}
      id={id}
      inputMode={isWeb ? undefined : 'email'}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
    />
  );
}
