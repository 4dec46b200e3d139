import { pairInOrder } from '@river-ferry/domain/pairing';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { expectedDeparture } from '@river-ferry/domain/trip';
import { addTo, groupBy } from '../../../infra/groups.ts';
import { forEachPaced } from '../../../infra/pace.ts';
import { dateIn } from '../../../infra/zones.ts';
import type { Trip } from '../../trips/tables.ts';
import { endOf, itemAt, startOf } from '../timetable.ts';
import { type Draft, fileKeyOf } from './draft.ts';

interface Identity {
  vesselId: string | null;
  piers: string;
  departAt: Instant;
  timeZone: string;
}

export const routeOf = ({ piers }: Pick<Draft, 'piers'>): string => piers.map((pier) => pier.pierId).join();

export const identityOfDraft = ({ voyage, vessel, piers }: Draft): Identity => ({
  vesselId: vessel.vesselId,
  piers: routeOf({ piers }),
  departAt: startOf(voyage),
  timeZone: itemAt(piers, 0).timeZone,
});

/** Whatever was done to it since. */
export const asTimetabled = ({ vesselId, stops, inherited }: Trip): Identity => ({
  vesselId: inherited?.vesselId ?? vesselId,
  piers: stops.map((stop) => stop.pierId).join(),
  departAt: itemAt(stops, 0).departAt + (inherited?.movedMin?.[0] ?? 0) * MINUTE,
  timeZone: itemAt(stops, 0).timeZone,
});

/** As an export lists it. */
function asSailed(trip: Trip): Identity {
  const stops = trip.stops.filter((stop) => !stop.dropped);
  const departAt = expectedDeparture(itemAt(stops, 0));
  return { ...asTimetabled({ ...trip, stops }), vesselId: trip.vesselId, departAt };
}

const VIEWS: ((trip: Trip) => Identity)[] = [
  asTimetabled,
  (trip) => ({ ...asTimetabled(trip), vesselId: trip.vesselId, departAt: itemAt(trip.stops, 0).departAt }),
  (trip) => ({ ...asTimetabled(trip), departAt: trip.departAt }),
  asSailed,
];

type Sign = (identity: Identity) => string;
const sameSailing: Sign = ({ vesselId, piers, departAt }) => `${vesselId} ${piers} ${departAt}`;
export const sameButVessel: Sign = ({ piers, departAt }) => `${piers} ${departAt}`;
export const sameButPiers: Sign = ({ vesselId, departAt }) => `${vesselId} ${departAt}`;
export const sameDayButVessel: Sign = (one) => `${one.piers} ${dateIn(one.timeZone, one.departAt)}`;
export const sameDay: Sign = (one) => `${one.vesselId} ${sameDayButVessel(one)}`;

type Fits = (draft: Draft, trip: Trip) => boolean;
export const sharesPier: Fits = ({ piers }, { stops }) =>
  piers.some((pier) => stops.some((stop) => stop.pierId === pier.pierId));
export const overlaps: Fits = ({ voyage }, trip) => startOf(voyage) < trip.arriveAt && trip.departAt < endOf(voyage);

/** Which saved voyage each voyage of the file stands for. Each step pairs some of those that are still left. */
export class Matching {
  readonly matches = new Map<Draft, Trip>();
  readonly left: Set<Trip>;
  private readonly drafts: readonly Draft[];

  constructor(drafts: readonly Draft[], saved: readonly Trip[]) {
    this.drafts = drafts;
    // A cancelled voyage matches only when no running one does.
    this.left = new Set(saved.toSorted((a, b) => Number(a.status === 'cancelled') - Number(b.status === 'cancelled')));
  }

  get unmatched(): Draft[] {
    return this.drafts.filter((draft) => !this.matches.has(draft));
  }

  /** Any saved voyage can match outright. */
  async pairRepeated(): Promise<void> {
    for (const view of VIEWS) {
      await this.pair(
        (draft) => sameSailing(identityOfDraft(draft)),
        (trip) => sameSailing(view(trip)),
      );
    }
    await this.pair((draft) => draft.voyage.sourceKey, fileKeyOf, sharesPier);
  }

  /** Nearest in time first. */
  pairBy(sign: Sign, isCandidate: (trip: Trip) => boolean, fits?: Fits): Promise<void> {
    return this.pair(
      (draft) => sign(identityOfDraft(draft)),
      (trip) => (isCandidate(trip) ? sign(asTimetabled(trip)) : undefined),
      fits,
    );
  }

  /** Within a day, keeping the order of its departures. */
  async pairMoved(isCandidate: (trip: Trip) => boolean, now: Instant): Promise<void> {
    const saved = groupBy([...this.left].filter(isCandidate), (trip) => sameDay(asTimetabled(trip)));
    if (saved.size === 0) return;
    const coming = this.unmatched.map((draft) => ({ draft, ...identityOfDraft(draft) }));
    const days = groupBy(
      coming.filter(({ departAt }) => departAt > now),
      sameDay,
    );
    await forEachPaced(days, ([day, listed]) => {
      for (const [{ draft }, trip] of pairInOrder(listed, saved.get(day) ?? [])) this.take(draft, trip);
    });
  }

  release(isWrong: (trip: Trip) => boolean): void {
    for (const [draft, trip] of this.matches) if (isWrong(trip) && this.matches.delete(draft)) this.left.add(trip);
  }

  private take(draft: Draft, trip: Trip): void {
    if (!this.matches.has(draft) && this.left.delete(trip)) this.matches.set(draft, trip);
  }

  private async pair(
    keyOfDraft: (draft: Draft) => string,
    keyOfTrip: (trip: Trip) => string | undefined,
    fits: Fits = () => true,
  ): Promise<void> {
    if (this.left.size === 0 || this.matches.size === this.drafts.length) return;
    const byKey = new Map<string | undefined, Trip[]>();
    await forEachPaced(this.left, (trip) => addTo(byKey, keyOfTrip(trip), trip));
    const options: { draft: Draft; trip: Trip; gap: number }[] = [];
    await forEachPaced(this.unmatched, (draft) => {
      for (const trip of byKey.get(keyOfDraft(draft)) ?? []) {
        const gap = Math.abs(itemAt(trip.stops, 0).departAt - startOf(draft.voyage));
        if (fits(draft, trip)) options.push({ draft, trip, gap });
      }
    });
    for (const { draft, trip } of options.sort((a, b) => a.gap - b.gap)) this.take(draft, trip);
  }
}
