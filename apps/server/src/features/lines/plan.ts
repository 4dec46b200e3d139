import { type LineInput, lineRefusals } from '@river-ferry/contract/office/lines';
import { type CalendarDate, DAY } from '@river-ferry/domain/time';
import { daysOf, MAX_SEASON_VOYAGES } from '@river-ferry/domain/timetable';
import { isOver, stopAt } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { groupBy } from '../../infra/groups.ts';
import type { Scope } from '../../infra/scope.ts';
import { dateIn } from '../../infra/zones.ts';
import {
  hasBegun,
  isSpokenFor,
  type Offer,
  type Proposal,
  reviseVoyages,
  type VoyageRevision,
} from '../revisions/index.ts';
import { readUse } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import type { Vessel } from '../vessels/tables.ts';
import type { Course } from '../voyages/index.ts';
import { dayOf, pairSlots, type Slot, slotKey } from './slots.ts';

export interface LineEdit {
  id: string;
  /** Undefined for a new line. */
  before: LineInput | undefined;
  line: LineInput;
  vessel: Vessel;
}

/** What an edit does to some days of a season. */
export interface SeasonPart {
  added: Slot[];
  /** The vessel is then on a voyage that has to stay where it is. */
  omitted: Slot[];
  revisions: VoyageRevision[];
}

/** A voyage of 25 stops has 300 fares, so a season is never in memory whole. */
const VOYAGES_AT_ONCE = 250;

export type Outline = Pick<Trip, 'id' | 'sourceKey' | 'status' | 'vesselId' | 'departAt' | 'arriveAt'>;

/** The line's voyages that may still lie ahead. Today's count even when they have left, so that none is made twice. */
export function selectOutlines({ db, now }: Scope, lineId: string) {
  const { id, sourceKey, status, vesselId, departAt, arriveAt } = trips;
  return db
    .select({ id, sourceKey, status, vesselId, departAt, arriveAt })
    .from(trips)
    .where(and(eq(trips.lineId, lineId), gt(departAt, now - 3 * DAY)))
    .orderBy(id);
}

function* daysInParts(days: readonly CalendarDate[], sizeOf: (day: CalendarDate) => number): Generator<CalendarDate[]> {
  let [part, size]: [CalendarDate[], number] = [[], 0];
  for (const day of days) {
    part.push(day);
    size += sizeOf(day);
    if (size < VOYAGES_AT_ONCE) continue;
    yield part;
    [part, size] = [[], 0];
  }
  if (part.length > 0) yield part;
}

/** Decides what an edit does to each voyage. A ticket's time, stops and place never change through it. */
export async function* planSeason(
  scope: Scope,
  edit: LineEdit,
  course: Course,
  outlines: readonly Outline[],
): AsyncGenerator<SeasonPart> {
  const { id, line, vessel } = edit;
  const { db, now } = scope;
  const today = dateIn(course.timeZone, now);
  const sailingDays = new Set(daysOf(line.season).filter((date) => date >= today));
  const starts = [...new Set([stopAt(line.calls, 0).depart, ...line.otherStarts])].sort();
  const voyages = sailingDays.size * starts.length;
  if (voyages > MAX_SEASON_VOYAGES) throw lineRefusals.too_many_voyages({ voyages, max: MAX_SEASON_VOYAGES });

  const slotsOn = (date: CalendarDate): Slot[] =>
    course.stopsOn(date, starts).map((stops, index) => ({
      sourceKey: slotKey(id, date, stopAt(starts, index)),
      stops,
      departAt: stopAt(stops, 0).departAt,
      arriveAt: stopAt(stops, stops.length - 1).arriveAt,
    }));
  const { fares, returnRule } = line;
  const terms = { vesselId: vessel.id, vesselName: vessel.name, layoutId: vessel.layoutId, fares, returnRule };
  const offerOf = ({ stops, sourceKey }: Slot): Offer => ({ stops, sourceKey, ...terms });

  const uses = await readUse(
    scope,
    outlines.map((trip) => trip.id),
  );
  const isAhead = (trip: Outline): boolean => trip.status !== 'cancelled' && !hasBegun(trip, now);
  const mayMove = (trip: Outline): boolean => isAhead(trip) && !isSpokenFor(uses.get(trip.id));
  const staying = outlines.filter((trip) => trip.vesselId === vessel.id && !isOver(trip) && !mayMove(trip));
  const isTaken = (slot: Slot): boolean =>
    staying.some(({ departAt, arriveAt }) => departAt < slot.arriveAt && slot.departAt < arriveAt);

  const madeOn = groupBy(outlines, dayOf);
  const days = [...new Set([...sailingDays, ...madeOn.keys()])].filter((date) => date >= today).sort();
  for (const dates of daysInParts(days, (date) => Math.max(starts.length, madeOn.get(date)?.length ?? 0))) {
    const ids = dates.flatMap((date) => madeOn.get(date) ?? []).map((trip) => trip.id);
    const rows = ids.length > 0 ? await db.select().from(trips).where(inArray(trips.id, ids)).orderBy(trips.id) : [];
    const savedOn = groupBy(rows, dayOf);
    const part: Omit<SeasonPart, 'revisions'> = { added: [], omitted: [] };
    const proposals: Proposal[] = [];
    for (const date of dates) {
      const [made, usual] = [savedOn.get(date) ?? [], slotsOn(date)];
      const slots = sailingDays.has(date) ? usual : [];
      const taken = new Set(slots.filter(isTaken));
      const pairs = pairSlots(slots, made, { mayMove, isOpen: (slot) => slot.departAt > now && !taken.has(slot) });
      const open = slots.filter((slot) => !pairs.has(slot) && slot.departAt > now);
      for (const slot of open) part[taken.has(slot) ? 'omitted' : 'added'].push(slot);
      for (const [slot, saved] of pairs) if (isAhead(saved)) proposals.push({ saved, offer: offerOf(slot) });

      const paired = new Set(pairs.values());
      // A cancelled voyage is named when its day gains one, which may be unwelcome for the same cause.
      const isNamed = (trip: Trip): boolean => isAhead(trip) || (trip.status === 'cancelled' && open.length > 0);
      for (const saved of made.filter((trip) => !paired.has(trip) && isNamed(trip))) {
        proposals.push({ saved, offer: offerOf(stopAt(usual, 0)), isDropped: true });
      }
    }
    yield { ...part, revisions: await reviseVoyages(scope, proposals, uses, 'tariff') };
  }
}
