import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    already_paid: 'This is already paid. You will find it in Trips.',
    too_many_payments: 'There have been too many attempts to pay for this.',
    total_too_small: 'A sum under {{limit, money}} can’t be paid online. Buy at the ticket window or aboard.',
    total_too_large: 'At most {{limit, money}} can be paid at once. Book fewer travellers at a time.',
    too_large_for_card: 'A card takes at most {{limit, money}}. Pay by fast bank transfer.',
  },
  ru: {
    already_paid: 'Это уже оплачено. Загляните в «Поездки».',
    too_many_payments: 'Было слишком много попыток оплаты.',
    total_too_small: 'Сумму меньше {{limit, money}} нельзя оплатить онлайн. Купите билет в кассе или на борту.',
    total_too_large: 'За один раз можно оплатить не больше {{limit, money}}. Оформите пассажиров по частям.',
    too_large_for_card: 'Картой можно оплатить не больше {{limit, money}}. Оплатите через СБП.',
  },
});
