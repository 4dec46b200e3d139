import { zodResolver } from '@hookform/resolvers/zod';
import { ProfileChange, type User } from '@river-ferry/contract/accounts';
import { Email } from '@river-ferry/contract/fields';
import type { ReactElement } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormField, useTheme } from '../../ui/index.ts';
import { EmailField } from './email-field.tsx';
import { useTexts } from './texts.ts';

interface Typed {
  name: string;
  email: string;
}
type Contact = Pick<Required<ProfileChange>, 'name' | 'email'>;
type ContactForm = UseFormReturn<Typed, unknown, Contact>;

const name = ProfileChange.shape.name.unwrap();
const blankAsNull = z.string().transform((typed): string | null => typed.trim() || null);

/** A passenger can't pay without an address for the receipt; a crew member may have none. */
const SCHEMAS: Record<'passenger' | 'captain', z.ZodType<Contact, Typed>> = {
  passenger: z.object({ name, email: Email }),
  captain: z.object({ name, email: blankAsNull.pipe(Email.nullable()) }),
};

export function useContactForm(user: User | null): ContactForm {
  return useForm({
    resolver: zodResolver(SCHEMAS[useTheme().role]),
    defaultValues: { name: user?.name ?? '', email: user?.email ?? '' },
  });
}

export function ContactFields({ form }: { form: ContactForm }): ReactElement {
  const t = useTexts();
  const { role } = useTheme();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('name')}
        invalidText={t('badName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t(role === 'captain' ? 'emailOptional' : 'emailHint')}
      />
    </>
  );
}
