import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';
import { useTexts } from './seating-texts.ts';

/** How a party's places fall short, for whoever is about to pay or take the money. */
export function SeatingNotice({ notes }: { notes: readonly SeatingNote[] }): ReactElement | null {
  const t = useTexts();
  if (notes.length === 0) return null;
  return <Banner tone="warn" title={t('title')} message={notes.map((note) => t(note)).join(' ')} />;
}
