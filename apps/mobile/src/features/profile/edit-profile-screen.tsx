import { updateProfile } from '@river-ferry/contract/accounts';
import { formatPhone } from '@river-ferry/domain/phone';
import type { ReactElement } from 'react';
import { useEnqueue, useSession } from '../../data/index.ts';
import { Button, DiscardGuard, goBack, Screen, showToast, submitter, Text } from '../../ui/index.ts';
import { ContactFields, useContactForm } from './contact-form.tsx';
import { useTexts } from './texts.ts';

export function EditProfileScreen(): ReactElement {
  const t = useTexts();
  const { user } = useSession();
  const enqueue = useEnqueue();
  const form = useContactForm(user);
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const save = submitter(form, async ({ name, email }) => {
    // What wasn't touched here may have been changed on another device.
    await enqueue(updateProfile, { ...(dirtyFields.name && { name }), ...(dirtyFields.email && { email }) });
    showToast(t('saved'));
    goBack('/profile');
  });
  return (
    <Screen title={t('edit')} footer={<Button label={t('save')} busy={isSubmitting} onPress={save} />}>
      <ContactFields form={form} />
      {user && !user.hasLostNumber && (
        <Text variant="small" color="quiet">
          {t('phoneFixed', { phone: formatPhone(user.phone) })}
        </Text>
      )}
      <DiscardGuard when={isDirty && !isSubmitting} />
    </Screen>
  );
}
