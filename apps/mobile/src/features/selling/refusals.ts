import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    seating_falls_short: 'Not sold yet. Tell the passengers, then sell.',
    price_changed: 'Nothing was sold: the price is now {{total, money}}.',
    documents_required: 'This carrier needs every traveller’s document.',
  },
  ru: {
    seating_falls_short: 'Пока не продано. Предупредите пассажиров.',
    price_changed: 'Билет не продан: теперь он стоит {{total, money}}.',
    documents_required: 'Перевозчику нужен документ каждого пассажира.',
  },
});
