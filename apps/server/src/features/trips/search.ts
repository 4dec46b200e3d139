import type { VoyageSummary } from '@river-ferry/contract/trips';
import { headlineFareType, type Party, partyPrice, partySize } from '@river-ferry/domain/fares';
import type { Kopecks } from '@river-ferry/domain/money';
import { type Claims, freePlaceCount, lowestSupplement } from '@river-ferry/domain/places';
import { addDays, type CalendarDate, type Instant } from '@river-ferry/domain/time';
import { and, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Scope } from '../../infra/scope.ts';
import { dateIn } from '../../infra/zones.ts';
import { readSeating } from '../vessels/index.ts';
import { liveClaims } from './claims.ts';
import { departures, type ListedLeg, type Trip, trips } from './tables.ts';

interface Wanted {
  from: string;
  to: string;
  date: CalendarDate;
}

function stillToLeave(slot: Slots<Wanted & { now: Instant }>): SQL | undefined {
  return and(
    eq(departures.pierId, slot.from),
    gt(departures.leavesAt, atInstant(slot.now)),
    sql`${departures.legs} ? ${slot.to}::text`,
  );
}

interface Found extends Pick<Trip, 'id' | 'vesselName' | 'capacity' | 'layoutId'> {
  fromStop: number;
  departAt: string;
  delayMin: number;
  listed: ListedLeg;
  claims: Claims[];
}

// One row of two fields, since the driver's cost grows with a reply's statements, rows and columns.
const findVoyages = prepared((db, slot: Slots<Wanted & { now: Instant }>) => {
  const nextDate = db
    .select({ date: departures.date })
    .from(departures)
    .where(and(stillToLeave(slot), gt(departures.date, slot.date)))
    .orderBy(departures.date)
    .limit(1);
  return db
    .select({
      voyages: sql<Found[] | null>`json_agg(json_build_object(
        'id', ${trips.id}, 'vesselName', ${trips.vesselName}, 'capacity', ${trips.capacity}, 'layoutId', ${trips.layoutId},
        'fromStop', ${departures.fromStop}, 'departAt', ${departures.departAt}, 'delayMin', ${departures.delayMin},
        'listed', ${departures.legs} -> ${slot.to}::text, 'claims', ${liveClaims(slot.now)}
      ) order by ${departures.leavesAt}, ${departures.tripId})`,
      nextDate: sql<CalendarDate | null>`${nextDate}::text`,
    })
    .from(departures)
    .innerJoin(trips, eq(trips.id, departures.tripId))
    .where(and(stillToLeave(slot), eq(departures.date, slot.date)));
});

const findDays = prepared((db, slot: Slots<Wanted & { now: Instant; end: CalendarDate; fareType: string }>) =>
  db
    .select({
      date: departures.date,
      lowestPrice: sql<Kopecks>`min((legs -> ${slot.to}::text ->> ${slot.fareType}::text)::int + supplement)`,
    })
    .from(departures)
    .where(and(stillToLeave(slot), gte(departures.date, slot.date), lt(departures.date, slot.end)))
    .groupBy(departures.date)
    .orderBy(departures.date),
);

export async function findVoyagesOn(
  scope: Scope,
  query: Wanted & Party,
): Promise<{ items: VoyageSummary[]; nextDate: CalendarDate | null }> {
  const [found] = await findVoyages(scope, { ...query, now: scope.now });
  const voyages = found?.voyages ?? [];
  const party = partySize(query) > 0 ? query : { ...query, adult: 1 };

  const items: VoyageSummary[] = [];
  for (const { id, vesselName, capacity, layoutId, fromStop, departAt, delayMin, listed, claims } of voyages) {
    const { places, hasCabins } = await readSeating(scope, layoutId);
    const leg = { from: fromStop, to: listed.to };
    const supplement = hasCabins ? lowestSupplement(places, claims, leg) : 0;
    items.push({
      id,
      fromStop,
      departAt,
      arriveAt: listed.arriveAt,
      delayMin,
      stopsBetween: listed.stopsBetween,
      vesselName,
      hasCabins,
      lowestPrice: listed[headlineFareType(party)] + supplement,
      partyPrice: partyPrice(listed, party) + supplement * partySize(party),
      freePlaces: freePlaceCount({ placeCount: places.length, capacity }, claims, leg),
    });
  }
  return { items, nextDate: found?.nextDate ?? null };
}

export async function findDestinations({ db, now }: Scope, from: string): Promise<string[]> {
  // Lets the index skip the pier's past. No zone's date is more than a day behind UTC's.
  const isRecent = gte(departures.date, addDays(dateIn('UTC', now), -1));
  const rows = await db
    .selectDistinct({ pierId: sql<string>`jsonb_object_keys(${departures.legs})` })
    .from(departures)
    .where(and(eq(departures.pierId, from), isRecent, gt(departures.leavesAt, now)));
  return rows.map(({ pierId }) => pierId).sort();
}

export function findVoyageDays(
  scope: Scope,
  query: Party & { from: string; to: string; start: CalendarDate; days: number },
): Promise<{ date: CalendarDate; lowestPrice: Kopecks }[]> {
  const end = addDays(query.start, query.days);
  return findDays(scope, { ...query, date: query.start, end, fareType: headlineFareType(query), now: scope.now });
}
