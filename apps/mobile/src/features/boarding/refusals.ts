import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    mark_on_cancelled_voyage: 'The carrier has cancelled this voyage.',
    stop_not_served: 'The carrier has dropped that stop from this voyage.',
  },
  ru: {
    mark_on_cancelled_voyage: 'Перевозчик отменил этот рейс.',
    stop_not_served: 'Перевозчик отменил эту остановку.',
  },
});
