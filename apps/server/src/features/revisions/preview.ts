import { createHash } from 'node:crypto';
import type {
  Difference,
  KeepReason,
  RevisedVoyage,
  Revision,
  VoyageFate,
} from '@river-ferry/contract/office/revisions';
import { areSameFares, type Heir, type Part } from '@river-ferry/domain/inheritance';
import { haveSamePiers } from '@river-ferry/domain/stop-map';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { expectedArrival, expectedDeparture, type Stop, stopAt } from '@river-ferry/domain/trip';
import { offsetIn } from '../../infra/zones.ts';
import { labelOf } from '../voyages/index.ts';
import { callsOf, farePairs, lossesOf, type Priced, pierOf } from './differences.ts';
import type { VoyageRevision } from './revise.ts';

type Side = Omit<Heir, 'inherited'> & { vesselName: string };
type KeptFor = KeepReason | null;

const RECENT_TARIFFS = 16;

/** The same for stops that show the same clock times on any day, without asking each pier's zone. */
function patternOf(stops: readonly Stop[]): string {
  const [first, last] = [stopAt(stops, 0), stopAt(stops, stops.length - 1)];
  const midnight = first.departAt - (first.departAt % DAY);
  const minute = (at: number): number => (at - midnight) / MINUTE;
  const calls = stops.map(
    (stop) => !stop.dropped && `${stop.pierId} ${minute(expectedArrival(stop))} ${minute(expectedDeparture(stop))}`,
  );
  return [offsetIn(first.timeZone, first.departAt), offsetIn(last.timeZone, last.arriveAt), ...calls].join();
}

const isSameTariff = (one: Priced, other: Priced): boolean =>
  haveSamePiers(one.stops, other.stops) && areSameFares(one.fares, other.fares);

function lineOf(
  voyage: { id?: string; stops: readonly Stop[]; vesselName: string },
  fate: VoyageFate,
  reason: KeptFor,
): RevisedVoyage {
  const { id, departAt, from, to } = labelOf(voyage);
  const { vesselName } = voyage;
  return { id, departAt, from: pierOf(from), to: pierOf(to), fate, vesselName, reason, differences: [] };
}

/** Gathers a `Revision` a voyage at a time, keeping of each only its line in the list. */
export class Preview {
  private readonly voyages: RevisedVoyage[] = [];
  private readonly differences: Difference[] = [];
  private readonly positions = new Map<string, number>();
  /** A table of 300 fares is far quicker to compare than to make a key of. */
  private readonly tariffs: { was: Priced; now: Priced; keptFor: KeptFor; position: number[] }[] = [];

  addNew(stops: readonly Stop[], vesselName: string, fate: 'new' | 'omitted' = 'new'): void {
    this.voyages.push(lineOf({ stops, vesselName }, fate, fate === 'omitted' ? 'vessel_busy' : null));
  }

  add(revision: VoyageRevision): void {
    const { before, after, offered, fate, changed, held, overridden, heldFor, vesselName } = revision;
    if (fate === 'unchanged') return;
    const taken = { vesselName: changed.includes('vesselId') ? vesselName : before.vesselName, ...after };
    const ownReason = (part: Part): KeepReason => (part === 'vesselId' ? 'own_vessel' : 'own_fares');
    const notTaken = (part: Part, keptFor: KeptFor): number[] =>
      offered
        ? this.differ(part, taken, { ...offered, vesselName, ...(part === 'fares' && { stops: after.stops }) }, keptFor)
        : [];
    // Other piers bring other pairs, whatever the fares.
    const parts = new Set<Part>([...changed, ...(haveSamePiers(before.stops, after.stops) ? [] : ['fares' as const])]);
    const voyage = lineOf(before, fate, heldFor ?? (overridden[0] ? ownReason(overridden[0]) : null));
    for (const part of parts) voyage.differences.push(...this.differ(part, before, taken, null));
    for (const part of held) voyage.differences.push(...notTaken(part, heldFor));
    for (const part of overridden) voyage.differences.push(...notTaken(part, ownReason(part)));
    const loses = lossesOf(revision);
    if (loses) voyage.loses = loses;
    if (revision.isReplaced) voyage.isReplaced = true;
    this.voyages.push(voyage);
  }

  finish(): Revision {
    const voyages = this.voyages
      .map((voyage) => ({ voyage, at: Date.parse(voyage.departAt) }))
      .sort((a, b) => a.at - b.at)
      .map(({ voyage }) => voyage);
    const lists = { voyages, differences: this.differences };
    return { ...lists, digest: createHash('sha256').update(JSON.stringify(lists)).digest('base64url') };
  }

  private differ(part: Part, was: Side, now: Side, keptFor: KeptFor): number[] {
    if (part === 'fares') return this.differInFares(was, now, keptFor);
    if (part === 'vesselId') return this.list({ part: 'vessel', keptFor, was: was.vesselName, now: now.vesselName });
    if (part === 'returnRule') return this.list({ part, keptFor, was: was.returnRule, now: now.returnRule });
    const pattern = `${keptFor} ${patternOf(was.stops)} ${patternOf(now.stops)}`;
    const known = this.positions.get(pattern);
    if (known !== undefined) return [known];
    const position = this.list({ part, keptFor, was: callsOf(was.stops), now: callsOf(now.stops) });
    this.positions.set(pattern, position[0]);
    return position;
  }

  private differInFares(was: Priced, now: Priced, keptFor: KeptFor): number[] {
    const known = this.tariffs.find(
      (seen) => seen.keptFor === keptFor && isSameTariff(seen.was, was) && isSameTariff(seen.now, now),
    );
    if (known) return known.position;
    const pairs = farePairs(was, now);
    const position = pairs.length > 0 ? this.list({ part: 'fares', keptFor, pairs }) : [];
    if (this.tariffs.unshift({ was, now, keptFor, position }) > RECENT_TARIFFS) this.tariffs.pop();
    return position;
  }

  private list(difference: Difference): [position: number] {
    const text = JSON.stringify(difference);
    const position = this.positions.get(text) ?? this.differences.push(difference) - 1;
    this.positions.set(text, position);
    return [position];
  }
}
