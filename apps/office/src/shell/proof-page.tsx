import { Button, Typography } from '@mui/material';
import { proveByAuthenticator } from '@river-ferry/contract/office/authenticators';
import { proveByDocument, proveByEmail, requestEmailCode } from '@river-ferry/contract/recovery';
import { DOCUMENT_DIGITS } from '@river-ferry/domain/sign-in';
import { type ReactNode, useState } from 'react';
import { useLogin } from 'react-admin';
import { api, Failure, useWrite } from '../kit/index.ts';
import { CodeForm } from './code-form.tsx';
import { thisDevice } from './device.ts';
import { Gate } from './gate.tsx';
import { useTexts } from './texts.ts';

/** A dormant account's second proof. A fresh account would have no role here, so it is left to the apps. */
export function ProofPage({ challenge, onBack }: { challenge: string; onBack(): void }): ReactNode {
  const t = useTexts();
  const login = useLogin();
  const letter = useWrite(requestEmailCode);
  const [way, setWay] = useState<'email' | 'document' | 'app' | null>(null);
  const entry = () => ({ challenge, device: thisDevice() });

  function sendLetter(): void {
    letter.mutate({ body: { challenge } }, { onSuccess: () => setWay('email') });
  }

  return (
    <Gate title={t('proofTitle')}>
      <Typography color="text.secondary">{t(way ? `${way}Lead` : 'proofLead')}</Typography>
      {way === 'email' && (
        <CodeForm
          label={t('emailCode')}
          onCode={(code) => api(proveByEmail, { body: { ...entry(), code } }).then(login)}
        />
      )}
      {way === 'document' && (
        <CodeForm
          label={t('lastDigits')}
          length={DOCUMENT_DIGITS}
          onCode={(digits) => api(proveByDocument, { body: { ...entry(), digits } }).then(login)}
        />
      )}
      {way === 'app' && (
        <CodeForm
          label={t('appCode')}
          onCode={(code) => api(proveByAuthenticator, { body: { ...entry(), code } }).then(login)}
        />
      )}
      {way === null && (
        <>
          <Button variant="contained" loading={letter.isPending} onClick={sendLetter}>
            {t('byEmail')}
          </Button>
          <Button variant="outlined" onClick={() => setWay('document')}>
            {t('byDocument')}
          </Button>
          <Button variant="outlined" onClick={() => setWay('app')}>
            {t('byApp')}
          </Button>
          <Failure error={letter.error} />
        </>
      )}
      <Button onClick={way ? () => setWay(null) : onBack}>{t(way ? 'otherWay' : 'changePhone')}</Button>
    </Gate>
  );
}
