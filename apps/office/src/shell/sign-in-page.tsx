import { Alert, Button, Stack, TextField, Typography } from '@mui/material';
import { requestCode, verifyCode } from '@river-ferry/contract/accounts';
import { isRefusal } from '@river-ferry/contract/refusal';
import { formatPhone, normalizePhone } from '@river-ferry/domain/phone';
import { SECOND } from '@river-ferry/domain/time';
import { type ReactNode, type SyntheticEvent, useEffect, useState } from 'react';
import { useLogin } from 'react-admin';
import { useErrorText, useKitTexts, useLanguage, useWrite } from '../kit/index.ts';
import { CodeForm } from './code-form.tsx';
import { thisDevice } from './device.ts';
import { Gate } from './gate.tsx';
import { ProofPage } from './proof-page.tsx';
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
  const [challenge, setChallenge] = useState<string | null>(null);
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
  }

  async function enter(code: string): Promise<void> {
    try {
      await login(await verify.mutateAsync({ body: { phone, code, language, device: thisDevice() } }));
    } catch (error) {
      if (!isRefusal(error, 'proof_needed')) throw error;
      setChallenge(String(error.facts.challenge));
      setSentTo(null);
    }
  }

  const attempt = (step: () => Promise<void>) => (event: SyntheticEvent) => {
    event.preventDefault();
    setProblem(null);
    step().catch((error: unknown) => setProblem(errorText(error)));
  };

  if (challenge) return <ProofPage challenge={challenge} onBack={() => setChallenge(null)} />;
  if (sentTo === null) {
    return (
      <Gate title={t('signIn')}>
        <Typography color="text.secondary">{t('signInHint')}</Typography>
        <Stack component="form" gap={2} onSubmit={attempt(sendCode)}>
          <TextField
            autoFocus
            error={problem !== null}
            helperText={problem}
            slotProps={{ formHelperText: { role: 'alert' } }}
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
      <CodeForm key={request.submittedAt} label={t('code')} onCode={enter} />
      {problem && <Alert severity="error">{problem}</Alert>}
      <Stack direction="row" justifyContent="space-between" flexWrap="wrap">
        <Button onClick={attempt(async () => setSentTo(null))}>{t('changePhone')}</Button>
        <Button disabled={wait > 0} onClick={attempt(sendCode)}>
          {wait > 0 ? t('resendIn', { seconds: wait }) : t('resend')}
        </Button>
      </Stack>
    </Gate>
  );
}
