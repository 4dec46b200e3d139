import type { Language } from '@river-ferry/contract/fields';
import { type Format, formats } from '@river-ferry/domain/format';
import { textsIn } from '@river-ferry/texts/define-texts';
import { errorTexts } from '@river-ferry/texts/error-text';
import { localStorageStore, type Store, useLocaleState } from 'react-admin';

/** Holds only this browser's preferences, which outlive a sign-out. */
export const preferences: Store = { ...localStorageStore(), reset: () => undefined };

export function currentLanguage(): Language {
  const spoken = preferences.getItem<string>('locale') ?? navigator.language;
  return spoken.startsWith('ru') ? 'ru' : 'en';
}

export function useLanguage(): Language {
  return useLocaleState()[0] === 'ru' ? 'ru' : 'en';
}

export const defineTexts = textsIn({ get: currentLanguage, useValue: useLanguage });

export function useFormat(): Format {
  return formats[useLanguage()];
}

/** Words anything thrown. A feature words its own codes with `defineRefusals` in its `refusals.ts`. */
export function useErrorText(): (error: unknown) => string {
  return errorTexts[useLanguage()];
}
