import { type LineInput, lineRefusals } from '@river-ferry/contract/office/lines';
import type { CalendarDate } from '@river-ferry/domain/time';
import { daysOf, MAX_SEASON_VOYAGES } from '@river-ferry/domain/timetable';
import { type Stop, stopAt } from '@river-ferry/domain/trip';
import { groupBy } from '../../infra/groups.ts';
import type { Scope } from '../../infra/scope.ts';
import { dateIn } from '../../infra/zones.ts';
import type { Trip } from '../trips/tables.ts';
import { readCourse } from '../voyages/index.ts';

/** A voyage that the line calls for. */
export interface Slot {
  /** `line/ID/DATE/HH:MM` */
  sourceKey: string;
  stops: Stop[];
}

export interface Pairing {
  slot?: Slot;
  saved?: Trip;
}

function dayOf({ sourceKey }: { sourceKey: string | null }): CalendarDate {
  return sourceKey?.split('/')[2] ?? '';
}

/**
 * Pairs the line's slots from today on with the voyages that it made before: first by day and time, then what is
 * left of each day in order. So a departure whose time was edited is still one voyage.
 */
export async function pairSlots(scope: Scope, id: string, line: LineInput, made: readonly Trip[]): Promise<Pairing[]> {
  const course = await readCourse(scope, line);
  const today = dateIn(course.timeZone, scope.now);
  const days = daysOf(line.season).filter((date) => date >= today);
  const starts = [...new Set([stopAt(line.calls, 0).depart, ...line.otherStarts])].sort();
  const voyages = days.length * starts.length;
  if (voyages > MAX_SEASON_VOYAGES) throw lineRefusals.too_many_voyages({ voyages, max: MAX_SEASON_VOYAGES });

  const slots = days.flatMap((date) =>
    course.stopsOn(date, starts).map((stops, index) => ({ stops, sourceKey: `line/${id}/${date}/${starts[index]}` })),
  );
  const current = made.filter((trip) => dayOf(trip) >= today);
  const byKey = new Map(current.map((trip) => [trip.sourceKey, trip]));
  const slotKeys = new Set<string | null>(slots.map((slot) => slot.sourceKey));
  const unmatched = groupBy(
    current.filter((trip) => !slotKeys.has(trip.sourceKey)).sort((a, b) => a.departAt - b.departAt),
    dayOf,
  );

  const pairs = slots.map((slot) => ({
    slot,
    saved: byKey.get(slot.sourceKey) ?? unmatched.get(dayOf(slot))?.shift(),
  }));
  return [...pairs, ...[...unmatched.values()].flat().map((saved) => ({ saved }))];
}
