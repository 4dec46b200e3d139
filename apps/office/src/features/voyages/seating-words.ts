import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import { defineTexts } from '../../kit/index.ts';

const useTexts = defineTexts('seating', {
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

/** How a party's places fall short, in one line. */
export function useSeatingWords(): (notes: readonly SeatingNote[]) => string {
  const t = useTexts();
  return (notes) => notes.map((note) => t(note)).join(' · ');
}
