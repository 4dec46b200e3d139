import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('notifications', {
  en: {
    channel: 'Trips and rides',
    reminderTitle: 'Departure in {{wait}}',
    reminderTitleAt: 'Departure at {{time}}',
    unpunctual: 'Reminders may come up to an hour early',
    unpunctualMessage: 'To get them on the minute, allow this app under “Alarms & reminders”.',
    allow: 'Allow',
    reminderBody: '{{vessel}} leaves {{from}} for {{to}} at {{time}}. Have your ticket ready.',
  },
  ru: {
    channel: 'Рейсы и поездки',
    reminderTitle: 'Отправление через {{wait}}',
    reminderTitleAt: 'Отправление в {{time}}',
    unpunctual: 'Напоминания могут прийти на час раньше',
    unpunctualMessage: 'Чтобы они приходили минута в минуту, разрешите приложению «Будильники и напоминания».',
    allow: 'Разрешить',
    reminderBody: '{{vessel}}: {{from}} — {{to}}, отправление в {{time}}. Приготовьте билет.',
  },
});
