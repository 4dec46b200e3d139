import { zodResolver } from '@hookform/resolvers/zod';
import { type Captain, Onboarding, saveCaptain } from '@river-ferry/contract/captains';
import { MAX_BOAT_CAPACITY } from '@river-ferry/domain/captain';
import type { ReactElement } from 'react';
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

function BoatForm({ captain }: { captain: Captain | null }): ReactElement {
  const t = useTexts();
  const api = useApi();
  const isOnline = useIsOnline();
  const errorText = useErrorText();
  const keep = useSaveRow(captainResource);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(TypedOnboarding),
    defaultValues: {
      boatName: captain?.boat.name ?? '',
      regNumber: captain?.boat.regNumber ?? '',
      capacity: String(captain?.boat.capacity ?? ''),
      licenceNumber: captain?.licenceNumber ?? '',
      photoId: captain?.boat.photoId ?? '',
    },
  });
  const { isDirty, isSubmitting, errors } = formState;
  const submit = submitter({ control, handleSubmit }, async (body) => {
    try {
      const saved = await api(saveCaptain, { body });
      await keep(saved);
      showToast(t(saved.status === 'pending' ? 'sentForChecking' : 'saved'));
      goBack('/orders');
    } catch (error) {
      setError('root', { message: errorText(error) });
    }
  });
  const problem = isOnline ? errors.root?.message : t('needsNetwork');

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
  if (saved.status === 'ready') return <BoatForm captain={saved.data} />;
  return (
    <Screen title={t('yourBoat')}>
      <SavedDataState of={saved} />
    </Screen>
  );
}
