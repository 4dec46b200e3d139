import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { visible } from './look-alikes.ts';

/** The E.164 form of a number as people type it, Russian unless it names another country. */
export function normalizePhone(typed: string): string | null {
  const number = parsePhoneNumberFromString(visible(typed).trim(), { defaultCountry: 'RU', extract: false });
  return number?.isValid() && !number.ext ? number.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
