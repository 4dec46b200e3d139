import { Button, Stack, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useErrorText } from '../kit/index.ts';
import { useTexts } from './texts.ts';

interface CodeFormProps {
  label: string;
  onCode(code: string): Promise<unknown>;
}

/** One field of digits, and the button that signs in with them. */
export function CodeForm({ label, onCode }: CodeFormProps): ReactNode {
  const t = useTexts();
  const errorText = useErrorText();
  const [code, setCode] = useState('');
  const check = useMutation({ mutationFn: () => onCode(code) });

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    if (!check.isPending) check.mutate();
  }

  return (
    <Stack component="form" gap={2} onSubmit={submit}>
      <TextField
        autoFocus
        label={label}
        autoComplete="one-time-code"
        value={code}
        onChange={(event) => setCode(event.target.value)}
        error={check.isError}
        helperText={check.error && errorText(check.error)}
        slotProps={{ formHelperText: { role: 'alert' }, htmlInput: { inputMode: 'numeric' } }}
      />
      <Button type="submit" variant="contained" loading={check.isPending}>
        {t('signIn')}
      </Button>
    </Stack>
  );
}
