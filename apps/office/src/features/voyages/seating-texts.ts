import { defineTexts } from '../../kit/index.ts';

export const useTexts = defineTexts('seating', {
  en: {
    split: 'The party is split',
    seat_for_berth: 'The party loses a berth',
    berth_for_seat: 'The party gets a berth for a seat',
    child_apart: 'A child is apart from the adults',
  },
  ru: {
    split: 'Попутчики не рядом',
    seat_for_berth: 'В заказе кресло вместо каюты',
    berth_for_seat: 'В заказе каюта вместо кресла',
    child_apart: 'Ребёнок отдельно от взрослых',
  },
});
