import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('notifications', {
  en: {
    channel: 'Trips and rides',
    reminderTitle: 'Departure in {{wait}}',
    reminderBody: '{{vessel}} leaves {{from}} for {{to}} at {{time}}. Have your ticket ready.',
  },
  ru: {
    channel: 'Рейсы и поездки',
    reminderTitle: 'Отправление через {{wait}}',
    reminderBody: '{{vessel}}: {{from}} — {{to}}, отправление в {{time}}. Приготовьте билет.',
  },
});
