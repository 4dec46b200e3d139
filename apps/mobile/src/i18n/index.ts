import './plural-rules.ts';
import { type Format, formats } from '@river-ferry/domain/format';
import { textsIn } from '@river-ferry/texts/define-texts';
import { errorTexts } from '@river-ferry/texts/error-text';
import { languageSetting, useLanguage } from './language.ts';

export type { Format } from '@river-ferry/domain/format';
export { defineRefusals } from '@river-ferry/texts/error-text';
export { languageSetting, useLanguage } from './language.ts';
export { inZoneOf } from './zones.ts';

export const defineTexts = textsIn(languageSetting);

export function useFormat(): Format {
  return formats[useLanguage()];
}

/** Puts any failure into the user's language. */
export function useErrorText(): (error: unknown) => string {
  return errorTexts[useLanguage()];
}

/** The same, outside components. */
export function errorText(error: unknown): string {
  return errorTexts[languageSetting.get()](error);
}
