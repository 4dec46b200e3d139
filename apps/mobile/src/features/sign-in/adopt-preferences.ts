import type { ProfileChange, User } from '@river-ferry/contract/accounts';
import { languageSetting } from '../../i18n/index.ts';
import { themeSetting } from '../../ui/index.ts';
import { languageAtSignIn } from './preferences.ts';

let wasSwitchedToSignIn = false;

export function switchLanguage(): void {
  wasSwitchedToSignIn = true;
  languageSetting.set(languageSetting.get() === 'ru' ? 'en' : 'ru');
}

/** The device's theme and language outlive a sign-out, and must not become the next person's. */
export function adoptPreferences(user: User, saveProfile: (change: ProfileChange) => Promise<unknown>): void {
  const chosen = wasSwitchedToSignIn ? 'now' : languageSetting.isChosen() ? 'earlier' : 'never';
  const language = languageAtSignIn(user, { language: languageSetting.get(), chosen });
  wasSwitchedToSignIn = false;
  themeSetting.set(user.theme);
  if (language !== languageSetting.get()) languageSetting.set(language);
  // E-mails and notifications follow the app's language. Signing in doesn't wait for that, or depend on it.
  if (language !== user.language) saveProfile({ language }).catch(() => undefined);
}
