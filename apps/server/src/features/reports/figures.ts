import { Figures, type Report } from '@river-ferry/contract/office/reports';
import { sumOf } from '@river-ferry/domain/money';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import { total } from '../../infra/database/columns.ts';
import { groupBy } from '../../infra/groups.ts';
import type { Scope } from '../../infra/scope.ts';
import { lines } from '../lines/tables.ts';
import { ledger } from '../payments/tables.ts';
import { placeClaims, trips } from '../trips/tables.ts';
import type { Period } from './period.ts';

type DayCell = Partial<Figures> & { day: number };
type LineCell = Partial<Figures> & { lineId: string | null; name: string; nameEn: string };

const routeName = (field: 'name' | 'nameEn') =>
  sql<string>`coalesce(${lines.name}, concat(
    ${trips.stops} -> 0 ->> ${field}::text, ' — ', ${trips.stops} -> -1 ->> ${field}::text))`;

const line = { lineId: lines.id, name: routeName('name'), nameEn: routeName('nameEn') };

const money = {
  sales: total(ledger.amount, sql`${ledger.amount} > 0`).as('sales'),
  atPier: total(ledger.amount, sql`${ledger.amount} > 0 and ${ledger.tender} <> 'online'`).as('at_pier'),
  refunds: total(sql`-${ledger.amount}`, sql`${ledger.amount} < 0`).as('refunds'),
};

async function readMoney({ db }: Scope, carrierId: string, period: Period): Promise<[DayCell[], LineCell[]]> {
  const where = and(eq(ledger.carrierId, carrierId), period.covers(ledger.at));
  // Summed by voyage first, so that a voyage's stops are read once and not once for each sale.
  const byVoyage = db
    .select({ tripId: ledger.tripId, ...money })
    .from(ledger)
    .where(where)
    .groupBy(ledger.tripId)
    .as('by_voyage');
  const { sales, atPier, refunds } = byVoyage;
  return Promise.all([
    db
      .select({ day: period.dayOf(ledger.at), ...money })
      .from(ledger)
      .where(where)
      .groupBy(sql`1`),
    db
      .select({ ...line, sales: total(sales), atPier: total(atPier), refunds: total(refunds) })
      .from(byVoyage)
      .leftJoin(trips, eq(trips.id, byVoyage.tripId))
      .leftJoin(lines, eq(lines.id, trips.lineId))
      .groupBy(sql`1, 2, 3`),
  ]);
}

async function readLoad({ db }: Scope, carrierId: string, period: Period): Promise<(DayCell & LineCell)[]> {
  // Over a long period, one pass through the claims is quicker than a look-up for each voyage.
  const byVoyage = db
    .select({
      day: period.dayOf(trips.departAt).as('day'),
      lineId: sql<string | null>`${line.lineId}`.as('line_id'),
      name: line.name.as('name'),
      nameEn: line.nameEn.as('name_en'),
      offered: sql`${trips.capacity} * (json_array_length(${trips.stops}) - 1)`.as('offered'),
      tickets: count(placeClaims.tripId).as('tickets'),
      legs: total(sql`to_stop - from_stop`).as('legs'),
    })
    .from(trips)
    .leftJoin(placeClaims, and(eq(placeClaims.tripId, trips.id), eq(placeClaims.state, 'sold')))
    .leftJoin(lines, eq(lines.id, trips.lineId))
    .where(and(eq(trips.carrierId, carrierId), period.covers(trips.departAt), ne(trips.status, 'cancelled')))
    .groupBy(trips.id, lines.id)
    .as('by_voyage');
  const { day, lineId, name, nameEn, tickets, legs, offered } = byVoyage;
  const sums = { voyages: count(), tickets: total(tickets), legsSold: total(legs), legsOffered: total(offered) };
  return db
    .select({ day, lineId, name, nameEn, ...sums })
    .from(byVoyage)
    .groupBy(sql`1, 2, 3, 4`);
}

function added(cells: readonly Partial<Figures>[] = []): Figures {
  const names = Figures.keyof().options;
  return Figures.parse(Object.fromEntries(names.map((name) => [name, sumOf(cells, (cell) => cell[name] ?? 0)])));
}

export async function readReport(scope: Scope, carrierId: string, period: Period): Promise<Report> {
  const [[daily, perLine], load] = await Promise.all([
    readMoney(scope, carrierId, period),
    readLoad(scope, carrierId, period),
  ]);
  const byDay = groupBy([...daily, ...load], ({ day }) => day);
  const byLine = groupBy([...perLine, ...load], ({ lineId, name }) => lineId ?? name);
  return {
    timeZone: period.timeZone,
    total: added([...daily, ...load]),
    days: period.dates.map((date, index) => ({ date, ...added(byDay.get(index + 1)) })),
    lines: [...byLine]
      .map(([key, own]) => ({ ...own[0], key, ...added(own) }))
      .sort((a, b) => b.sales - a.sales || a.name.localeCompare(b.name)),
  };
}
