import type { User } from '@river-ferry/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useSession } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { Banner, Button, Checkbox, Column, FieldError, Row, Screen, Sheet, submitter, Text } from '../../ui/index.ts';
import { ContactFields, useContactForm } from '../profile/index.ts';
import { useTexts } from './texts.ts';

const CONSENT_PARAGRAPHS = ['consentKept', 'consentUsed', 'consentShared', 'consentWithdrawn'] as const;

export function WelcomeStep({ user }: { user: User }): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const { saveProfile, signOut } = useSession();
  const form = useContactForm(user);
  const [consents, setConsents] = useState(false);
  const [isReading, setReading] = useState(false);
  const save = useMutation({ mutationFn: saveProfile });
  const submit = submitter(form, (contact) => {
    if (consents) save.mutate({ ...contact, consent: true });
  });

  return (
    <Screen
      title={t('welcomeTitle')}
      back={() => void signOut()}
      footer={<Button label={t('continue')} busy={save.isPending} onPress={submit} />}
    >
      <Text color="quiet">{t('welcomeMessage')}</Text>
      <ContactFields form={form} />
      <Column gap="sm">
        <Checkbox label={t('consent')} value={consents} onChange={setConsents} />
        {form.formState.isSubmitted && !consents && <FieldError>{t('consentNeeded')}</FieldError>}
        <Row>
          <Button label={t('readConsent')} variant="secondary" compact onPress={() => setReading(true)} />
        </Row>
      </Column>
      {save.error && <Banner tone="bad" title={errorText(save.error)} />}
      <Sheet visible={isReading} title={t('readConsent')} onClose={() => setReading(false)}>
        {CONSENT_PARAGRAPHS.map((key) => (
          <Text key={key}>{t(key)}</Text>
        ))}
      </Sheet>
    </Screen>
  );
}
