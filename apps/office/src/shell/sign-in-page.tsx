import { Button, Stack, TextField, Typography } from '@mui/material';
import { requestCode, verifyCode } from '@river-ferry/contract/accounts';
import { formatPhone, normalizePhone } from '@river-ferry/domain/phone';
import { SECOND } from '@river-ferry/domain/time';
import { type ReactNode, type SyntheticEvent, useEffect, useState } from 'react';
import { useLogin } from 'react-admin';
import { useErrorText, useKitTexts, useLanguage, useWrite } from '../kit/index.ts';
import { Gate } from './gate.tsx';
import { useTexts } from './texts.ts';

export function SignInPage(): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const errorText = useErrorText();
  const language = useLanguage();
  const login = useLogin();
  const request = useWrite(requestCode);
  const verify = useWrite(verifyCode);
  const [phone, setPhone] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [wait, setWait] = useState(0);

  useEffect(() => {
    const timer = wait > 0 ? setTimeout(() => setWait(wait - 1), SECOND) : undefined;
    return () => clearTimeout(timer);
  }, [wait]);

  async function sendCode(): Promise<void> {
    if (!normalizePhone(phone)) return setProblem(kit('badPhone'));
    const sent = await request.mutateAsync({ body: { phone, language } });
    setSentTo(sent.phone);
    setWait(sent.resendInSeconds);
    setCode('');
  }

  async function enter(): Promise<void> {
    await login(await verify.mutateAsync({ body: { phone, code, language } }));
  }

  const attempt = (step: () => Promise<void>) => (event: SyntheticEvent) => {
    event.preventDefault();
    setProblem(null);
    step().catch((error: unknown) => setProblem(errorText(error)));
  };
  const field = {
    autoFocus: true,
    error: problem !== null,
    helperText: problem,
    slotProps: { formHelperText: { role: 'alert' } },
  };

  if (sentTo === null) {
    return (
      <Gate title={t('signIn')}>
        <Typography color="text.secondary">{t('signInHint')}</Typography>
        <Stack key="phone" component="form" gap={2} onSubmit={attempt(sendCode)}>
          <TextField
            {...field}
            label={t('phone')}
            type="tel"
            autoComplete="tel"
            placeholder="+7"
            value={phone}
            onChange={(event) => setPhone(event.target.value)}
          />
          <Button type="submit" variant="contained" loading={request.isPending}>
            {t('getCode')}
          </Button>
        </Stack>
      </Gate>
    );
  }
  return (
    <Gate title={t('signIn')}>
      <Typography color="text.secondary">{t('codeSent', { phone: formatPhone(sentTo) })}</Typography>
      <Stack key="code" component="form" gap={2} onSubmit={attempt(enter)}>
        <TextField
          {...field}
          slotProps={{ ...field.slotProps, htmlInput: { inputMode: 'numeric' } }}
          label={t('code')}
          autoComplete="one-time-code"
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        <Button type="submit" variant="contained" loading={verify.isPending}>
          {t('signIn')}
        </Button>
        <Stack direction="row" justifyContent="space-between" flexWrap="wrap">
          <Button onClick={attempt(async () => setSentTo(null))}>{t('changePhone')}</Button>
          <Button disabled={wait > 0} onClick={attempt(sendCode)}>
            {wait > 0 ? t('resendIn', { seconds: wait }) : t('resend')}
          </Button>
        </Stack>
      </Stack>
    </Gate>
  );
}
