import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    too_many_documents: 'You have saved as many documents as an account can hold. Delete one first.',
    born_in_future: 'The date of birth is in the future.',
  },
  ru: {
    too_many_documents: 'Сохранено слишком много документов. Сначала удалите один из них.',
    born_in_future: 'Дата рождения ещё не наступила.',
  },
});
