import { zodResolver } from '@hookform/resolvers/zod';
import { Phone } from '@river-ferry/contract/fields';
import { formatPhone, normalizePhone } from '@river-ferry/domain/phone';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { Banner, Button, FormField, goBack, RiverHeader, Row, Screen, Text, useTheme } from '../../ui/index.ts';
import { switchLanguage } from './adopt-preferences.ts';
import { useTexts } from './texts.ts';
import { type SentCode, useCodeRequest } from './use-code-request.ts';

const PhoneForm = z.object({ phone: Phone });

interface PhoneStepProps {
  initialPhone: string | undefined;
  onSent: (sent: SentCode) => void;
}

export function PhoneStep({ initialPhone, onSent }: PhoneStepProps): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const { role } = useTheme();
  const { user, unsentCount } = useSession();
  const request = useCodeRequest(onSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(PhoneForm),
    defaultValues: { phone: initialPhone ? formatPhone(initialPhone) : '' },
  });
  const submit = handleSubmit(({ phone }) => request.isPending || request.mutate(phone));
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
      <FormField
        control={control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        invalidText={t('badPhone')}
        placeholder="+7 900 123-45-67"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {request.error && <Banner tone="bad" title={t('notSent')} message={errorText(request.error)} />}
      {user && typedPhone && typedPhone !== user.phone && (
        <Banner
          tone="warn"
          title={t('otherAccount')}
          message={[
            t('otherAccountMessage', { phone: formatPhone(user.phone) }),
            ...(unsentCount > 0 ? [t('unsentLost', { count: unsentCount })] : []),
          ].join(' ')}
        />
      )}
    </Screen>
  );
}
