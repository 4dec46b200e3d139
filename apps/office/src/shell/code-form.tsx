import { Button, Stack, TextField } from '@mui/material';
import { CODE_LENGTH } from '@river-ferry/domain/sign-in';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useErrorText } from '../kit/index.ts';
import { useTexts } from './texts.ts';

interface CodeFormProps {
  label: string;
  length?: number;
  onCode(code: string): Promise<unknown>;
}

/** One field of digits, and the button that signs in with them. */
export function CodeForm({ label, length = CODE_LENGTH, onCode }: CodeFormProps): ReactNode {
  const t = useTexts();
  const errorText = useErrorText();
  const [code, setCode] = useState('');
  const [isMistyped, setMistyped] = useState(false);
  const check = useMutation({ mutationFn: (digits: string) => onCode(digits) });

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    const digits = code.replace(/\D/g, '');
    setMistyped(digits.length !== length);
    if (digits.length === length && !check.isPending) check.mutate(digits);
  }

  return (
    <Stack component="form" gap={2} onSubmit={submit}>
      <TextField
        autoFocus
        label={label}
        autoComplete="one-time-code"
        value={code}
        onChange={(event) => setCode(event.target.value)}
        error={isMistyped || check.isError}
        helperText={isMistyped ? t('digitCount', { length }) : check.error && errorText(check.error)}
        slotProps={{ formHelperText: { role: 'alert' }, htmlInput: { inputMode: 'numeric' } }}
      />
      <Button type="submit" variant="contained" loading={check.isPending}>
        {t('signIn')}
      </Button>
    </Stack>
  );
}
