import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    not_returnable: 'This ticket can no longer be returned.',
    refund_changed: 'The refund is now {{refund, money}}. Check it and confirm again.',
  },
  ru: {
    not_returnable: 'Этот билет уже нельзя вернуть.',
    refund_changed: 'Теперь к возврату {{refund, money}}. Проверьте сумму и подтвердите ещё раз.',
  },
});
