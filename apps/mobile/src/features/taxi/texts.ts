import { defineTexts } from '../../i18n/index.ts';
import { en } from './texts-en.ts';
import { ru } from './texts-ru.ts';

export const useTexts = defineTexts('taxi', { en, ru });
