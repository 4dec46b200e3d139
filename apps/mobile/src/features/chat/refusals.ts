import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    chat_closed: 'The chat closed a day after the ride.',
    chat_full: 'This chat takes no more messages from you.',
  },
  ru: {
    chat_closed: 'Чат закрылся через сутки после поездки.',
    chat_full: 'В этом чате больше нельзя отправлять сообщения.',
  },
});
