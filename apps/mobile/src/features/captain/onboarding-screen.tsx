import { zodResolver } from '@hookform/resolvers/zod';
import { type Captain, Onboarding, saveCaptain } from '@river-ferry/contract/captains';
import { isRefusal } from '@river-ferry/contract/refusal';
import { versionOf } from '@river-ferry/contract/shown';
import { MAX_BOAT_CAPACITY } from '@river-ferry/domain/captain';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useApi, useIsOnline, useResource, useSaveRow } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import {
  Banner,
  Button,
  DiscardGuard,
  FieldError,
  FormField,
  goBack,
  SavedDataState,
  Screen,
  showToast,
  submitter,
  Text,
} from '../../ui/index.ts';
import { PhotoField } from './photo-field.tsx';
import { useTexts } from './texts.ts';
import { typedInteger } from './typed-fields.tsx';

const TypedOnboarding = Onboarding.extend({ capacity: typedInteger(Onboarding.shape.capacity) });
const PAPERS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

function BoatForm({ captain, reread }: { captain: Captain | null; reread(): Promise<unknown> }): ReactElement {
  const t = useTexts();
  const api = useApi();
  const isOnline = useIsOnline();
  const errorText = useErrorText();
  const keep = useSaveRow(captainResource);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(TypedOnboarding),
    // What another device saves shows here, in every field that wasn't edited.
    resetOptions: { keepDirtyValues: true },
    values: {
      boatName: captain?.boat.name ?? '',
      regNumber: captain?.boat.regNumber ?? '',
      capacity: String(captain?.boat.capacity ?? ''),
      licenceNumber: captain?.licenceNumber ?? '',
      photoId: captain?.boat.photoId ?? '',
    },
  });
  const { isDirty, isSubmitting } = formState;
  const [failure, setFailure] = useState<string>();
  const submit = submitter({ control, handleSubmit }, async (body) => {
    setFailure(undefined);
    try {
      const request = { body, shown: { version: captain ? versionOf(saveCaptain, captain) : undefined } };
      const saved = await api(saveCaptain, request);
      await keep(saved);
      showToast(t(saved.status === 'pending' ? 'sentForChecking' : 'saved'));
      goBack('/orders');
    } catch (error) {
      if (isRefusal(error, 'record_changed')) await reread();
      setFailure(errorText(error));
    }
  });
  const problem = isOnline ? failure : t('needsNetwork');

  return (
    <Screen
      title={t(captain ? 'yourBoat' : 'register')}
      footer={
        <>
          {problem && <FieldError>{problem}</FieldError>}
          <Button label={t(captain ? 'save' : 'submit')} busy={isSubmitting} disabled={!isOnline} onPress={submit} />
        </>
      }
    >
      {captain?.status === 'verified' ? <Banner title={t('recheck')} /> : <Text color="quiet">{t('intro')}</Text>}
      <Controller
        control={control}
        name="photoId"
        render={({ field, fieldState }) => (
          <PhotoField value={field.value} onChange={field.onChange} error={fieldState.error && t('photoMissing')} />
        )}
      />
      <FormField control={control} name="boatName" label={t('boatName')} autoCapitalize="words" autoComplete="off" />
      <FormField control={control} name="regNumber" label={t('regNumber')} {...PAPERS} />
      <FormField
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint')}
        invalidText={t('capacityInvalid', { max: MAX_BOAT_CAPACITY })}
        inputMode="numeric"
      />
      <FormField control={control} name="licenceNumber" label={t('licence')} hint={t('licenceHint')} {...PAPERS} />
      <DiscardGuard when={isDirty && !isSubmitting} />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  const t = useTexts();
  const saved = useResource(captainResource);
  if (saved.status === 'ready') return <BoatForm captain={saved.data} reread={saved.refresh} />;
  return (
    <Screen title={t('yourBoat')}>
      <SavedDataState of={saved} />
    </Screen>
  );
}
