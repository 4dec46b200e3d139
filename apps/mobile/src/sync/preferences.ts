import { THEMES } from '@river-ferry/contract/accounts';
import { Language } from '@river-ferry/contract/fields';
import { z } from 'zod';
import { defineSetting } from './settings.ts';

export const themeSetting = defineSetting({
  name: 'theme',
  schema: z.enum(THEMES),
  initial: 'system',
  scope: 'device',
});

/** Null follows the phone's language. */
export const languageSetting = defineSetting({
  name: 'language',
  schema: Language.nullable(),
  initial: null,
  scope: 'device',
});
