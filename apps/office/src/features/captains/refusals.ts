import { defineRefusals } from '../../kit/index.ts';

defineRefusals({
  en: {
    captain_changed: 'This captain has changed something since you looked. Check the papers again.',
  },
  ru: {
    captain_changed: 'Капитан что-то изменил. Проверьте документы ещё раз.',
  },
});
