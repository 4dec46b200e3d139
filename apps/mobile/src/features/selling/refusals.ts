import { defineRefusals } from '../../i18n/index.ts';

defineRefusals({
  en: {
    price_changed: 'Nothing was sold: the price is now {{total, money}}.',
    documents_required: 'This carrier needs every traveller’s document.',
  },
  ru: {
    price_changed: 'Билет не продан: теперь он стоит {{total, money}}.',
    documents_required: 'Перевозчику нужен документ каждого пассажира.',
  },
});
