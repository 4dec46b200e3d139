import { LANGUAGES, type Language } from '@river-ferry/contract/fields';
import { getLocales } from 'expo-localization';
import { deviceSetting } from '../platform/device-setting.ts';

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode));
  return spoken[0] ?? 'en';
}

/** Follows the device until the user chooses. */
export const languageSetting = deviceSetting('language', LANGUAGES, deviceLanguage());

export function useLanguage(): Language {
  return languageSetting.useValue();
}
