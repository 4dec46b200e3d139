import { type Format, formats } from './format.ts';
import { useLanguage } from './language.ts';

export { defineTexts } from './define-texts.ts';
export { defineRefusals, errorText, useErrorText } from './error-text.ts';
export { type Format, formats } from './format.ts';
export { languageSetting, useLanguage } from './language.ts';

export function useFormat(): Format {
  return formats[useLanguage()];
}
