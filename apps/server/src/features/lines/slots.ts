import { pairInOrder } from '@river-ferry/domain/pairing';
import type { CalendarDate, Instant } from '@river-ferry/domain/time';
import { expectedDeparture, type Stop } from '@river-ferry/domain/trip';
import type { Trip } from '../trips/tables.ts';

/** A voyage that the line calls for. */
export interface Slot {
  sourceKey: string;
  stops: Stop[];
  departAt: Instant;
  arriveAt: Instant;
}

export const slotKey = (lineId: string, date: CalendarDate, start: string): string => `line/${lineId}/${date}/${start}`;

/** Empty for a voyage that an earlier edit took off the line. */
export function dayOf({ sourceKey }: Pick<Trip, 'sourceKey'>): CalendarDate {
  return sourceKey?.split('/')[2] ?? '';
}

/** A stop put in front changes when a voyage starts, but not when it leaves the piers that it had. */
function leavesAsBefore(trip: Trip, slot: Slot): boolean {
  const leaving = slot.stops.slice(0, -1);
  return trip.stops
    .slice(0, -1)
    .some((was) =>
      leaving.some(
        ({ pierId, departAt }) => pierId === was.pierId && [was.departAt, expectedDeparture(was)].includes(departAt),
      ),
    );
}

/**
 * Which of a day's voyages is which of its slots. One that keeps its time is itself, whatever has become of it. Only
 * one that `mayMove` is given another time, so a sold, cancelled or departed voyage uses up no new departure.
 */
export function pairSlots(
  slots: readonly Slot[],
  made: readonly Trip[],
  { mayMove, isOpen }: { mayMove(trip: Trip): boolean; isOpen(slot: Slot): boolean },
): Map<Slot, Trip> {
  const pairs = new Map<Slot, Trip>();
  const left = new Set(made);
  for (const isSame of [(trip: Trip, slot: Slot) => trip.sourceKey === slot.sourceKey, leavesAsBefore]) {
    for (const slot of slots.filter((slot) => !pairs.has(slot))) {
      const trip = [...left].find((trip) => isSame(trip, slot));
      if (trip && left.delete(trip)) pairs.set(slot, trip);
    }
  }
  const open = slots.filter((slot) => !pairs.has(slot) && isOpen(slot));
  for (const [slot, trip] of pairInOrder(open, [...left].filter(mayMove))) pairs.set(slot, trip);
  return pairs;
}
