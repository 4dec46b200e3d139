import type { BookingLine } from '@river-ferry/contract/bookings';
import type { FareType } from '@river-ferry/domain/fares';
import { cabinOf } from '@river-ferry/domain/layout';
import type { ReturnObstacle } from '@river-ferry/domain/returns';
import { MINUTE } from '@river-ferry/domain/time';
import { useFormat } from '../../i18n/index.ts';
import { useTexts } from './texts.ts';

export interface TicketWords {
  fare(fareType: FareType): string;
  /** "Seat 4A", or "Cabin 203, berth 1". */
  place(placeId: string): string;
  /** The same for a traveller who may have no place. */
  placeOf(line: Pick<BookingLine, 'placeId' | 'isLapChild'>): string;
  /** Why a ticket can't be returned, and so can't be changed. */
  obstacle(obstacle: ReturnObstacle): string;
  /** Takes an announced delay, which is negative for an earlier departure. */
  delay(delayMin: number): string;
}

export function useTicketWords(): TicketWords {
  const t = useTexts();
  const format = useFormat();
  function place(placeId: string): string {
    const cabin = cabinOf(placeId);
    return cabin ? t('berth', { cabin, berth: placeId.slice(cabin.length + 1) }) : t('seat', { seat: placeId });
  }
  return {
    fare: (fareType) => t(fareType),
    obstacle: (obstacle) => t(obstacle),
    place,
    placeOf: ({ placeId, isLapChild }) => (placeId ? place(placeId) : t(isLapChild ? 'onLap' : 'anySeat')),
    delay: (delayMin) =>
      t(delayMin > 0 ? 'delayed' : 'earlier', { time: format.duration(Math.abs(delayMin) * MINUTE) }),
  };
}
