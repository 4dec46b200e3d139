import type { Instant } from '@river-ferry/domain/time';
import { addTo } from '../../../infra/groups.ts';
import { forEachPaced } from '../../../infra/pace.ts';
import { dateIn } from '../../../infra/zones.ts';
import type { Trip } from '../../trips/tables.ts';
import { endOf, itemAt, startOf } from '../timetable.ts';
import type { Draft } from './draft.ts';

/** The trip's id makes it unique, since a feed's next edition may hand the same trip_id to another sailing. */
export const savedKey = (sourceKey: string, tripId: string): string => `${sourceKey}#${tripId}`;
const fileKeyOf = (trip: Trip): string | undefined => trip.sourceKey?.replace(/#[^#]*$/, '');

/** What a voyage was imported from: any spreadsheet, or one agency's feed. */
export const sourceOf = (key: string | null): string | undefined => /^(sheet|gtfs\|[^|]*)\|/.exec(key ?? '')?.[1];

interface Identity {
  vesselId: string | null;
  piers: string;
  departAt: Instant;
  timeZone: string;
}

const identityOfDraft = ({ voyage, vesselId, piers }: Draft): Identity => ({
  vesselId,
  piers: piers.map((pier) => pier.id).join(),
  departAt: startOf(voyage),
  timeZone: itemAt(piers, 0).timeZone,
});

const identityOfTrip = ({ vesselId, stops }: Trip): Identity => ({
  vesselId,
  piers: stops.map((stop) => stop.pierId).join(),
  departAt: itemAt(stops, 0).departAt,
  timeZone: itemAt(stops, 0).timeZone,
});

const sameSailing = ({ vesselId, piers, departAt }: Identity): string => `${vesselId} ${piers} ${departAt}`;
const sameButVessel = ({ piers, departAt }: Identity): string => `${piers} ${departAt}`;
const sameDay = (one: Identity): string => `${one.vesselId} ${one.piers} ${dateIn(one.timeZone, one.departAt)}`;

/**
 * Finds the saved voyage that each voyage of the file stands for, surest signs first. Any saved voyage can match
 * outright; only one that `mayHaveChanged` is taken to have moved or changed vessel.
 */
export async function matchVoyages(
  drafts: Draft[],
  saved: Trip[],
  mayHaveChanged: (trip: Trip) => boolean,
): Promise<Map<Draft, Trip>> {
  const matches = new Map<Draft, Trip>();
  // A cancelled voyage matches only when no running one does.
  const left = new Set(saved.toSorted((a, b) => Number(a.status === 'cancelled') - Number(b.status === 'cancelled')));

  async function pass(
    keyOfDraft: (draft: Draft) => string,
    keyOfTrip: (trip: Trip) => string | undefined,
    fits: (draft: Draft, trip: Trip) => boolean = () => true,
  ): Promise<void> {
    if (left.size === 0 || matches.size === drafts.length) return;
    const byKey = new Map<string | undefined, Trip[]>();
    await forEachPaced(left, (trip) => addTo(byKey, keyOfTrip(trip), trip));
    const options: { draft: Draft; trip: Trip; gap: number }[] = [];
    await forEachPaced(drafts, (draft) => {
      for (const trip of matches.has(draft) ? [] : (byKey.get(keyOfDraft(draft)) ?? [])) {
        const gap = Math.abs(itemAt(trip.stops, 0).departAt - startOf(draft.voyage));
        if (fits(draft, trip)) options.push({ draft, trip, gap });
      }
    });
    for (const { draft, trip } of options.sort((a, b) => a.gap - b.gap)) {
      if (!matches.has(draft) && left.delete(trip)) matches.set(draft, trip);
    }
  }

  const exact = (draft: Draft): string => sameSailing(identityOfDraft(draft));
  await pass(exact, (trip) => sameSailing(identityOfTrip(trip)));
  await pass(exact, (trip) => sameSailing({ ...identityOfTrip(trip), departAt: trip.departAt }));
  await pass(
    (draft) => draft.voyage.sourceKey,
    fileKeyOf,
    ({ piers }, { stops }) => piers.some((pier) => stops.some((stop) => stop.pierId === pier.id)),
  );

  // A file that repeats a saved voyage is a new edition of that timetable. One that repeats none may only add to
  // it, so there a voyage has moved only if the vessel could not sail at both times.
  const isEdition = matches.size > 0;
  const loosely = (key: (identity: Identity) => string, fits: (draft: Draft, trip: Trip) => boolean): Promise<void> =>
    pass(
      (draft) => key(identityOfDraft(draft)),
      (trip) => (mayHaveChanged(trip) ? key(identityOfTrip(trip)) : undefined),
      fits,
    );
  await loosely(sameButVessel, () => isEdition);
  await loosely(
    sameDay,
    ({ voyage }, trip) => isEdition || (startOf(voyage) < trip.arriveAt && trip.departAt < endOf(voyage)),
  );
  return matches;
}
