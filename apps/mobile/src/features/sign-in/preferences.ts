import type { User } from '@river-ferry/contract/accounts';
import type { Language } from '@river-ferry/contract/fields';

export interface DeviceLanguage {
  language: Language;
  /** `earlier` is a choice that somebody left behind, who may not be the person signing in. */
  chosen: 'never' | 'earlier' | 'now';
}

/** The language that the app and the account agree on at sign-in. A new account has none of its own yet. */
export function languageAtSignIn(user: Pick<User, 'language' | 'hasConsent'>, device: DeviceLanguage): Language {
  return device.chosen === 'earlier' && user.hasConsent ? user.language : device.language;
}
