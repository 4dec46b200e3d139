import { isDeepStrictEqual as isSame } from 'node:util';
import type { KeepReason, LineInput, SeasonOutcome } from '@river-ferry/contract/office/lines';
import { MAX_NAMED_VOYAGES } from '@river-ferry/contract/office/voyages';
import type { Clash } from '@river-ferry/domain/clashes';
import { type Stop, stopAt } from '@river-ferry/domain/trip';
import type { Scope } from '../../infra/scope.ts';
import { type NewTrip, readUse, sailedBy, type TripChanges, type Use } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import type { Vessel } from '../vessels/tables.ts';
import { clashesOf, labelOf, type Sailing } from '../voyages/index.ts';
import { pairSlots, type Slot } from './slots.ts';

export interface LineEdit {
  id: string;
  /** Undefined for a new line. */
  before: LineInput | undefined;
  line: LineInput;
  vessel: Vessel;
  /** The line's voyages that may still lie ahead. */
  made: readonly Trip[];
}

export interface SeasonPlan {
  added: NewTrip[];
  changed: { trip: Trip; changes: TripChanges }[];
  /** One that was ever booked is cancelled instead of deleted. */
  removed: { trip: Trip; hasHistory: boolean }[];
  kept: { trip: Trip; reason: KeepReason }[];
  clashes: Clash<Sailing, Sailing>[];
}

const piersOf = (stops: readonly Stop[]): unknown => stops.map((stop) => stop.pierId);
const timesOf = (stops: readonly Stop[]): unknown => stops.map((stop) => [stop.arriveAt, stop.departAt]);

/** What a voyage with the line's piers takes from the edit. What was set on the voyage itself stays. */
function follow(
  trip: Trip,
  slot: Slot | undefined,
  use: Use,
  { before, line, vessel }: LineEdit,
): { changes: TripChanges; reason?: KeepReason } {
  const changes: TripChanges = {};
  let reason: KeepReason | undefined;
  for (const part of ['fares', 'returnRule'] as const) {
    if (isSame(trip[part], line[part]) || isSame(before?.[part], line[part])) continue;
    if (isSame(trip[part], before?.[part])) Object.assign(changes, { [part]: line[part] });
    else reason = 'own_fares';
  }
  if (trip.vesselId === before?.vesselId && trip.vesselId !== vessel.id) {
    if (use.hasClaims) reason = use.hasTickets ? 'sold' : 'places_off_sale';
    else Object.assign(changes, sailedBy(vessel));
  }
  if (slot && !isSame(timesOf(trip.stops), timesOf(slot.stops))) {
    if (use.hasTickets) reason = 'sold';
    else if (trip.stops.some((stop) => stop.dropped || stop.delayMin !== 0)) reason = 'disrupted';
    else Object.assign(changes, slot);
  }
  return { changes, reason };
}

/** Decides what an edit does to each voyage. A ticket's time, stops and place never change through it. */
export async function planSeason(scope: Scope, edit: LineEdit): Promise<SeasonPlan> {
  const { id, line, vessel, made } = edit;
  const plan: Omit<SeasonPlan, 'clashes'> = { added: [], changed: [], removed: [], kept: [] };
  const uses = await readUse(
    scope,
    made.map((trip) => trip.id),
  );
  const { fares, returnRule } = line;

  for (const { slot: wanted, saved: trip } of await pairSlots(scope, id, line, made)) {
    const slot = wanted && stopAt(wanted.stops, 0).departAt > scope.now ? wanted : undefined;
    const use = trip && uses.get(trip.id);
    if (trip && use) {
      if (trip.status !== 'scheduled' || trip.departAt <= scope.now) continue;
      if (wanted && isSame(piersOf(trip.stops), piersOf(wanted.stops))) {
        const { changes, reason } = follow(trip, slot, use, edit);
        if (Object.keys(changes).length > 0) plan.changed.push({ trip, changes });
        if (reason) plan.kept.push({ trip, reason });
        continue;
      }
      if (use.hasTickets) {
        plan.kept.push({ trip, reason: 'sold' });
        continue;
      }
      plan.removed.push({ trip, hasHistory: use.hasHistory });
    }
    if (slot) plan.added.push({ kind: 'voyage', lineId: id, ...sailedBy(vessel), ...slot, fares, returnRule });
  }

  const sailings: Sailing[] = [
    ...plan.added.map(({ stops }) => ({ vesselId: vessel.id, stops })),
    ...plan.changed
      .filter(({ changes }) => changes.stops ?? changes.vesselId)
      .map(({ trip, changes }) => ({ ...trip, ...changes })),
  ];
  return {
    ...plan,
    clashes: await clashesOf(
      scope,
      sailings,
      plan.removed.map(({ trip }) => trip.id),
    ),
  };
}

export function outcomeOf({ added, changed, removed, kept, clashes }: SeasonPlan): SeasonOutcome {
  return {
    added: added.length,
    changed: changed.length,
    removed: removed.length,
    keptCount: kept.length,
    kept: kept
      .map(({ trip, reason }) => ({ ...labelOf(trip), reason }))
      .sort((a, b) => Date.parse(a.departAt) - Date.parse(b.departAt))
      .slice(0, MAX_NAMED_VOYAGES),
    clashCount: clashes.length,
    clashes: clashes
      .slice(0, MAX_NAMED_VOYAGES)
      .map(({ voyage, other }) => ({ voyage: labelOf(voyage), other: labelOf(other) })),
  };
}
