import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    already_paid: 'This is already paid. You will find it in Trips.',
    too_many_payments: 'There have been too many attempts to pay for this.',
  },
  ru: {
    already_paid: 'Это уже оплачено. Загляните в «Поездки».',
    too_many_payments: 'Было слишком много попыток оплаты.',
  },
});
