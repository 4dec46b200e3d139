import { formatPhone, normalizePhone } from '@river-ferry/domain/phone';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useLostCommands, useSession, useSetting, wipedSetting } from '../../data/index.ts';
import { useErrorText, useLanguage } from '../../i18n/index.ts';
import { Banner, Button, goBack, RiverHeader, Row, Screen, submitter, Text, useTheme } from '../../ui/index.ts';
import { openPolicy } from '../privacy/index.ts';
import { switchLanguage } from './adopt-preferences.ts';
import { PhoneField, usePhoneForm } from './phone-field.tsx';
import { useTexts } from './texts.ts';
import { type SentCode, useCodeRequest } from './use-code-request.ts';

interface PhoneStepProps {
  initialPhone: string | undefined;
  onSent: (sent: SentCode) => void;
}

export function PhoneStep({ initialPhone, onSent }: PhoneStepProps): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const { role } = useTheme();
  const { user, unsentCount } = useSession();
  const unknown = useLostCommands().filter(({ settlement }) => !settlement);
  const request = useCodeRequest(onSent);
  const { control, handleSubmit } = usePhoneForm(initialPhone);
  const language = useLanguage();
  const [wiped] = useSetting(wipedSetting);
  const submit = submitter({ control, handleSubmit }, ({ phone }) => request.isPending || request.mutate(phone));
  const typedPhone = normalizePhone(useWatch({ control, name: 'phone' }));

  return (
    <Screen
      hero={
        <RiverHeader>
          <Text variant="title" level={1}>
            {t(`${role}Name`)}
          </Text>
          <Text color="quiet">{t(`${role}Motto`)}</Text>
        </RiverHeader>
      }
      footer={
        <>
          <Button label={t('getCode')} busy={request.isPending} onPress={submit} />
          {user?.hasConsent && <Button label={t('notNow')} variant="plain" onPress={goBack} />}
        </>
      }
    >
      <Row justify="space-between">
        <Text variant="heading" level={2}>
          {t('title')}
        </Text>
        <Button label={t('otherLanguage')} icon={Languages} variant="plain" compact onPress={switchLanguage} />
      </Row>
      {wiped && <Banner title={t(wiped)} message={t('wipedMessage')} />}
      <PhoneField control={control} label={t('phone')} hint={t('phoneHint')} onSubmit={submit} />
      {request.error && <Banner tone="bad" title={t('notSent')} message={errorText(request.error)} />}
      {user && typedPhone && typedPhone !== user.phone && (
        <Banner
          tone="warn"
          title={t('otherAccount')}
          message={[
            t('otherAccountMessage', { phone: formatPhone(user.phone) }),
            ...(unsentCount > 0 ? [t('unsentLost', { count: unsentCount })] : []),
            ...(unsentCount > 0 && role === 'captain' ? [t('workHandedOver')] : []),
            ...unknown.map(({ reminder }) => t('outcomeUntold', { what: reminder.what })),
          ].join(' ')}
        />
      )}
      <Button label={t('policy')} variant="plain" compact onPress={() => openPolicy(language)} />
    </Screen>
  );
}
