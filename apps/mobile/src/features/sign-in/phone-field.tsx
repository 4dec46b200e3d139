import { zodResolver } from '@hookform/resolvers/zod';
import { Phone } from '@river-ferry/contract/fields';
import { formatPhone } from '@river-ferry/domain/phone';
import type { ReactElement } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const PhoneValues = z.object({ phone: Phone });
type PhoneForm = UseFormReturn<z.input<typeof PhoneValues>, unknown, z.output<typeof PhoneValues>>;

export function usePhoneForm(initial: string | undefined): PhoneForm {
  return useForm({ resolver: zodResolver(PhoneValues), defaultValues: { phone: initial ? formatPhone(initial) : '' } });
}

interface PhoneFieldProps {
  control: PhoneForm['control'];
  label: string;
  hint: string;
  onSubmit(): unknown;
}

export function PhoneField({ onSubmit, ...field }: PhoneFieldProps): ReactElement {
  const t = useTexts();
  return (
    <FormField
      {...field}
      name="phone"
      invalidText={t('badPhone')}
      placeholder="+7 900 123-45-67"
      inputMode="tel"
      autoComplete="tel"
      enterKeyHint="send"
      onSubmitEditing={() => void onSubmit()}
    />
  );
}
