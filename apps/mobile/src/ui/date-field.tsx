import { type ReactElement, useState } from 'react';
import { maskDate, unmaskDate } from './date-mask.ts';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { useTexts } from './texts.ts';

/** Shows DD.MM.YYYY, while `value` and `onChangeText` speak `YYYY-MM-DD`. */
export function DateField({ value = '', onChangeText, ...props }: TextFieldProps): ReactElement {
  const t = useTexts();
  const [typed, setTyped] = useState('');
  return (
    <TextField
      placeholder={t('datePlaceholder')}
      inputMode="numeric"
      {...props}
      value={unmaskDate(typed) === value ? typed : maskDate(value)}
      onChangeText={(text) => {
        const masked = maskDate(text);
        setTyped(masked);
        onChangeText?.(unmaskDate(masked));
      }}
    />
  );
}
