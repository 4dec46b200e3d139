import { expect, test } from 'vitest';
import { languageAtSignIn } from './preferences.ts';

test.each([
  ['left behind by the last user gives way to the account’s', 'earlier', true, 'en'],
  ['left behind stays for a newcomer, who has read on in it', 'earlier', false, 'ru'],
  ['chosen on the sign-in screen stands', 'now', true, 'ru'],
  ['of a device on which nobody chose stands', 'never', true, 'ru'],
])('a language %s', (_, chosen, hasConsent, expected) => {
  expect(languageAtSignIn({ language: 'en', hasConsent }, { language: 'ru', chosen })).toBe(expected);
});
