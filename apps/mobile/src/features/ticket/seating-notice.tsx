import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import type { ReactElement } from 'react';
import { defineTexts } from '../../i18n/index.ts';
import { Banner } from '../../ui/index.ts';

const useTexts = defineTexts('seating', {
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

/** How a party's places fall short, for whoever is about to pay or take the money. */
export function SeatingNotice({ notes }: { notes: readonly SeatingNote[] }): ReactElement | null {
  const t = useTexts();
  if (notes.length === 0) return null;
  return <Banner tone="warn" title={t('title')} message={notes.map((note) => t(note)).join(' ')} />;
}
