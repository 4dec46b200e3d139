import type { Fare, Prices } from '@river-ferry/domain/fares';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { type Landing, plannedStop, type Stop } from '@river-ferry/domain/trip';
import type { Offer } from '../../revisions/index.ts';
import type { Trip } from '../../trips/tables.ts';
import { soldPairs } from '../legs.ts';
import { itemAt, type TimetableVoyage } from '../timetable.ts';

/** A voyage of the file with its piers and vessel looked up. */
export interface Draft {
  voyage: TimetableVoyage;
  piers: Landing[];
  vessel: Pick<Offer, 'vesselId' | 'vesselName' | 'layoutId'>;
  /** Either may be unknown while a feed is only previewed. */
  prices?: Prices;
  returnRule?: ReturnRule;
}

/** The trip's id makes it unique, since a feed's next edition may hand the same trip_id to another sailing. */
export const savedKey = (sourceKey: string, tripId: string): string => `${sourceKey}#${tripId}`;
export const fileKeyOf = (trip: Trip): string | undefined => trip.sourceKey?.replace(/#[^#]*$/, '');

/** What a voyage was imported from: any spreadsheet, or one agency's feed. */
export const sourceOf = (key: string | null): string | undefined => /^(sheet|gtfs\|[^|]*)\|/.exec(key ?? '')?.[1];

export function stopsOf({ voyage, piers }: Draft): Stop[] {
  return voyage.calls.map((call, index) => plannedStop(itemAt(piers, index), call.arriveAt, call.departAt));
}

export function faresOf({ voyage }: Draft, { adult, child, concession }: Prices): Fare[] {
  return soldPairs(voyage).map(({ from, to, arriveAt }) =>
    arriveAt === itemAt(voyage.calls, to).arriveAt
      ? { from, to, adult, child, concession }
      : { from, to, adult, child, concession, arriveAt },
  );
}

export function offerTo(saved: Trip, draft: Draft): Offer {
  const { voyage, vessel, prices, returnRule } = draft;
  return {
    vesselId: vessel.vesselId,
    vesselName: vessel.vesselName,
    layoutId: vessel.layoutId,
    stops: stopsOf(draft),
    fares: prices && faresOf(draft, prices),
    returnRule,
    // A season's voyage stays the season's.
    sourceKey: saved.importId ? savedKey(voyage.sourceKey, saved.id) : saved.sourceKey,
    isByHand: saved.lineId !== null,
  };
}
