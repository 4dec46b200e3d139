import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('boats', {
  en: {
    unrated: 'New',
    rated: { one: 'Rated {{rating}} by {{count}} passenger', other: 'Rated {{rating}} by {{count}} passengers' },
  },
  ru: {
    unrated: 'Новый',
    rated: {
      one: 'Рейтинг {{rating}}, {{count}} оценка',
      few: 'Рейтинг {{rating}}, {{count}} оценки',
      many: 'Рейтинг {{rating}}, {{count}} оценок',
    },
  },
});
