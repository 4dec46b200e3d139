import { type Format, formats } from '@river-ferry/domain/format';
import { useLanguage } from './language.ts';

export { type Format, formats } from '@river-ferry/domain/format';
export { defineTexts } from './define-texts.ts';
export { defineRefusals, errorText, useErrorText } from './error-text.ts';
export { languageSetting, useLanguage } from './language.ts';

export function useFormat(): Format {
  return formats[useLanguage()];
}
