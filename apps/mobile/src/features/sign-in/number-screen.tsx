import { changeMyNumber } from '@river-ferry/contract/recovery';
import { formatPhone } from '@river-ferry/domain/phone';
import { type ReactElement, useState } from 'react';
import { useApi, userResource, useSaveRow, useSession } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { Banner, Button, goBack, Screen, showToast, submitter, Text } from '../../ui/index.ts';
import { CodeStep } from './code-step.tsx';
import { PhoneField, usePhoneForm } from './phone-field.tsx';
import { useTexts } from './texts.ts';
import { type SentCode, useCodeRequest } from './use-code-request.ts';

/** Moves the account to a number that the user shows, by a code, to be theirs. */
export function NumberScreen(): ReactElement | null {
  const t = useTexts();
  const errorText = useErrorText();
  const api = useApi();
  const saveUser = useSaveRow(userResource);
  const { user } = useSession();
  const [sent, setSent] = useState<SentCode | null>(null);
  const request = useCodeRequest(setSent);
  const { control, handleSubmit } = usePhoneForm(undefined);
  const [isPresent, setPresent] = useState(false);
  if (!user) return null;

  const submit = submitter({ control, handleSubmit }, ({ phone }) => {
    const isSame = phone === user.phone && !user.hasLostNumber;
    setPresent(isSame);
    if (!isSame && !request.isPending) request.mutate(phone);
  });

  async function move(phone: string, code: string): Promise<void> {
    await saveUser(await api(changeMyNumber, { body: { phone, code } }));
    showToast(t('moved'));
    goBack('/profile');
  }

  if (sent) {
    const onCode = (code: string): Promise<void> => move(sent.phone, code);
    return (
      <CodeStep sent={sent} actionLabel={t('move')} onCode={onCode} onSent={setSent} onBack={() => setSent(null)} />
    );
  }
  const phone = formatPhone(user.phone).replaceAll(' ', '\u00A0');
  return (
    <Screen title={t('numberTitle')} footer={<Button label={t('getCode')} busy={request.isPending} onPress={submit} />}>
      <Text color="quiet">{t(user.hasLostNumber ? 'lostLead' : 'numberLead', { phone })}</Text>
      <PhoneField control={control} label={t('newPhone')} hint={t('newPhoneHint')} onSubmit={submit} />
      {isPresent && <Banner title={t('sameNumber')} />}
      {request.error && <Banner tone="bad" title={t('notSent')} message={errorText(request.error)} />}
    </Screen>
  );
}
