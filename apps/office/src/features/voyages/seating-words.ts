import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import { useTexts } from './seating-texts.ts';

/** How a party's places fall short, in one line. */
export function useSeatingWords(): (notes: readonly SeatingNote[]) => string {
  const t = useTexts();
  return (notes) => notes.map((note) => t(note)).join(' · ');
}
