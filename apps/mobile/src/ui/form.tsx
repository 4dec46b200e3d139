import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, type UseFormReturn, useController } from 'react-hook-form';
import { DateField } from './date-field.tsx';
import { ConfirmDialog } from './sheet.tsx';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { useTexts } from './texts.ts';
import { showFailure, showToast } from './toast.tsx';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /**
   * What to say when the schema turns down what was typed. The contract's own messages are English and never shown.
   * An error given with `setError(name, { type: 'worded', message })` is shown as it is.
   */
  invalidText?: string;
  as?: ComponentType<TextFieldProps>;
}

/** Each form's text fields that are on screen. They take the focus and show their own errors. */
const fieldsOnScreen = new WeakMap<object, Set<string>>();

/**
 * A form's main action, which never ends in silence: a failure is shown, and so is an error that belongs to no text
 * field on screen.
 */
export function submitter<Values extends FieldValues, Output>(
  { control, handleSubmit }: Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'handleSubmit'>,
  onValid: (values: Output) => unknown,
): () => Promise<unknown> {
  const submit = handleSubmit(onValid, (errors) => {
    if (Object.keys(errors).some((name) => fieldsOnScreen.get(control)?.has(name))) return;
    showToast(useTexts.now('notSubmitted'), { tone: 'bad' });
  });
  return () => submit().catch(showFailure);
}

/** A text field bound to react-hook-form, with its error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  as: Field = TextField,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const t = useTexts();
  const { field, fieldState } = useController({ control, name });
  const value = String(field.value ?? '');
  useEffect(() => {
    const [root = name] = name.split('.');
    const fields = fieldsOnScreen.get(control) ?? new Set();
    fieldsOnScreen.set(control, fields.add(root));
    return () => void fields.delete(root);
  }, [control, name]);

  function errorText(): string | undefined {
    const { error } = fieldState;
    if (!error || error.type === 'worded') return error?.message;
    if (value.trim() === '') return t('required');
    return invalidText ?? t(error.type === 'too_big' ? 'tooLong' : 'invalid');
  }

  return (
    <Field
      {...props}
      ref={field.ref}
      value={value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorText()}
    />
  );
}

/** A masked date bound to react-hook-form. The form holds `YYYY-MM-DD`. */
export function FormDateField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): ReactElement {
  const t = useTexts();
  return <FormField invalidText={t('invalidDate')} {...props} as={DateField} />;
}

/** Asks before the screen is left. For a form: `when={isDirty && !isSubmitting}`. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const t = useTexts();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      visible={leaving !== null}
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      destructive
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
