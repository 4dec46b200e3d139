import { proveByDocument, proveByEmail, requestEmailCode, startFresh } from '@river-ferry/contract/recovery';
import { CODE_LENGTH, DOCUMENT_DIGITS } from '@river-ferry/domain/sign-in';
import { useMutation } from '@tanstack/react-query';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { usePhone, useServiceInfo } from '../../data/index.ts';
import { useErrorText, useLanguage } from '../../i18n/index.ts';
import { Banner, Button, Card, ConfirmedButton, ListGroup, ListRow, Screen, Text } from '../../ui/index.ts';
import { openPolicy } from '../privacy/index.ts';
import { DigitsStep } from './digits-step.tsx';
import { useTexts } from './texts.ts';
import { useEntry } from './use-entry.ts';
import { useHardwareBack } from './use-hardware-back.ts';

interface StepProps {
  challenge: string;
  onBack(): void;
}

function Choice({
  challenge,
  onBack,
  onChoose,
}: StepProps & { onChoose(way: 'email' | 'document'): void }): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  const { byProof } = useEntry();
  useHardwareBack(onBack);
  return (
    <Screen title={t('proofTitle')} back={onBack}>
      <Text color="quiet">{t('proofLead')}</Text>
      <ListGroup>
        <ListRow icon={Mail} title={t('byEmail')} subtitle={t('byEmailHint')} onPress={() => onChoose('email')} />
        <ListRow
          icon={IdCard}
          title={t('byDocument')}
          subtitle={t('byDocumentHint')}
          onPress={() => onChoose('document')}
        />
      </ListGroup>
      <Text variant="small" color="quiet">
        {t('proofHelp')}
      </Text>
      <Card>
        <Text variant="heading" level={2}>
          {t('freshTitle')}
        </Text>
        <Text color="quiet">{t('freshHint')}</Text>
        <ConfirmedButton
          button={{ label: t('startFresh'), variant: 'secondary' }}
          title={t('freshQuestion')}
          message={t('freshMessage')}
          onConfirm={() => byProof((api, device) => api(startFresh, { body: { challenge, device, language } }))}
        />
      </Card>
      <Button label={t('policy')} variant="plain" compact onPress={() => openPolicy(language)} />
    </Screen>
  );
}

/** For a dormant account. It offers both proofs whatever the account has, since even that is not a stranger's to know. */
export function ProofStep({ challenge, onBack }: StepProps): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const { guestApi } = usePhone();
  const { byProof } = useEntry();
  const isDemo = useServiceInfo()?.mode === 'demo';
  const [way, setWay] = useState<'email' | 'document' | null>(null);
  const letter = useMutation({ mutationFn: () => guestApi(requestEmailCode, { body: { challenge } }) });
  const common = { actionLabel: t('signIn'), onBack: () => setWay(null) };

  function choose(chosen: 'email' | 'document'): void {
    setWay(chosen);
    // Coming back here must not end the code that is already on its way.
    if (chosen === 'email' && (letter.isIdle || letter.isError)) letter.mutate();
  }

  if (way === null) return <Choice challenge={challenge} onBack={onBack} onChoose={choose} />;
  if (way === 'document') {
    return (
      <DigitsStep
        {...common}
        title={t('byDocument')}
        lead={t('documentLead')}
        label={t('lastDigits')}
        length={DOCUMENT_DIGITS}
        isCode={false}
        onDigits={(digits) => byProof((api, device) => api(proveByDocument, { body: { challenge, digits, device } }))}
      />
    );
  }
  return (
    <DigitsStep
      {...common}
      key={letter.submittedAt}
      title={t('byEmail')}
      lead={t('emailLead')}
      label={t('emailCode')}
      length={CODE_LENGTH}
      isCode
      onDigits={(code) => byProof((api, device) => api(proveByEmail, { body: { challenge, code, device } }))}
    >
      {isDemo && <Banner title={t('demoMail')} />}
      {letter.error && <Banner tone="bad" title={t('notSent')} message={errorText(letter.error)} />}
      <Button label={t('resend')} variant="plain" busy={letter.isPending} onPress={() => letter.mutate()} />
    </DigitsStep>
  );
}
