import { defineTexts } from '../../i18n/index.ts';

export const useTexts = defineTexts('seating', {
  en: {
    title: 'Check the places',
    split: 'These places aren’t all together, so the party is split.',
    seat_for_berth: 'Too few suitable berths are left, so some or all of the places are saloon seats.',
    berth_for_seat: 'Too few seats are left, so some or all of the places are berths.',
    child_apart: 'A child’s place is apart from the party’s adults.',
  },
  ru: {
    title: 'Проверьте места',
    split: 'Не все места рядом: ехать придётся порознь.',
    seat_for_berth: 'Подходящих мест в каютах не хватает: вместо них кресла в салоне.',
    berth_for_seat: 'Кресел не хватает: вместо них места в каюте.',
    child_apart: 'Место ребёнка — отдельно от своих взрослых.',
  },
});
