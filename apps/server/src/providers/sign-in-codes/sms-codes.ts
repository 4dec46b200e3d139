import type { Language } from '@river-ferry/domain/language';
import { CODE_LENGTH, CODE_LIFE } from '@river-ferry/domain/sign-in';
import { MINUTE } from '@river-ferry/domain/time';
import type { Random } from '../../infra/random.ts';
import type { SmsSender } from '../sms/sms-sender.ts';
import type { SignInCodes } from './sign-in-codes.ts';

// Each fits one SMS segment, which holds 70 Cyrillic letters.
const WORDING: Record<Language, (code: string) => string> = {
  ru: (code) => `${code} — код для входа в River Ferry. Никому его не сообщайте.`,
  en: (code) => `${code} is your River Ferry code. Share it with nobody.`,
};

export function randomCode(random: Random): string {
  return String(random.below(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function smsCodes(sms: SmsSender, random: Random): SignInCodes {
  return {
    create: () => randomCode(random),
    deliver: ({ phone, code, language, address }) =>
      sms.send({ id: random.uuid(), phone, text: WORDING[language](code), lifeMinutes: CODE_LIFE / MINUTE, address }),
  };
}
