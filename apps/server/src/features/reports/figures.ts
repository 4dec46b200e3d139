import { Figures, type Report, type Span } from '@river-ferry/contract/office/reports';
import { sumOf } from '@river-ferry/domain/money';
import { and, count, eq, ne, type SQL, sql } from 'drizzle-orm';
import { total } from '../../infra/database/columns.ts';
import type { App } from '../../infra/feature.ts';
import { groupBy } from '../../infra/groups.ts';
import type { Scope } from '../../infra/scope.ts';
import { lines } from '../lines/tables.ts';
import { ledger } from '../payments/tables.ts';
import { placeClaims, trips } from '../trips/tables.ts';
import { type Period, readPeriod } from './period.ts';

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

const entriesOf = (carrierId: string, period: Period): SQL | undefined =>
  and(eq(ledger.carrierId, carrierId), period.covers(ledger.at));

async function readMoneyByDay({ db }: Scope, carrierId: string, period: Period): Promise<DayCell[]> {
  return db
    .select({ day: period.dayOf(ledger.at), ...money })
    .from(ledger)
    .where(entriesOf(carrierId, period))
    .groupBy(sql`1`);
}

async function readMoneyByLine({ db }: Scope, carrierId: string, period: Period): Promise<LineCell[]> {
  // Summed by voyage first, so that a voyage's stops are read once and not once for each sale.
  const byVoyage = db
    .select({ tripId: ledger.tripId, ...money })
    .from(ledger)
    .where(entriesOf(carrierId, period))
    .groupBy(ledger.tripId)
    .as('by_voyage');
  const { sales, atPier, refunds } = byVoyage;
  return db
    .select({ ...line, sales: total(sales), atPier: total(atPier), refunds: total(refunds) })
    .from(byVoyage)
    .leftJoin(trips, eq(trips.id, byVoyage.tripId))
    .leftJoin(lines, eq(lines.id, trips.lineId))
    .groupBy(sql`1, 2, 3`);
}

async function readLoad({ db }: Scope, carrierId: string, period: Period): Promise<(DayCell & LineCell)[]> {
  const sold = db
    .select({ tickets: count().as('tickets'), legs: total(sql`to_stop - from_stop`).as('legs') })
    .from(placeClaims)
    .where(and(eq(placeClaims.tripId, trips.id), eq(placeClaims.state, 'sold')))
    .as('sold');
  return db
    .select({
      day: period.dayOf(trips.departAt),
      ...line,
      voyages: count(),
      tickets: total(sold.tickets),
      legsSold: total(sold.legs),
      legsOffered: total(sql`${trips.capacity} * (json_array_length(${trips.stops}) - 1)`),
    })
    .from(trips)
    .crossJoinLateral(sold)
    .leftJoin(lines, eq(lines.id, trips.lineId))
    .where(and(eq(trips.carrierId, carrierId), period.covers(trips.departAt), ne(trips.status, 'cancelled')))
    .groupBy(sql`1, 2, 3, 4`);
}

function added(cells: readonly Partial<Figures>[] = []): Figures {
  const names = Figures.keyof().options;
  return Figures.parse(Object.fromEntries(names.map((name) => [name, sumOf(cells, (cell) => cell[name] ?? 0)])));
}

export async function readReport(app: App, carrierId: string, span: Span): Promise<Report> {
  const period = await app.read((scope) => readPeriod(scope, carrierId, span));
  // Each goes through the whole period, so each takes a connection of its own.
  const [daily, perLine, load] = await Promise.all([
    app.read((scope) => readMoneyByDay(scope, carrierId, period)),
    app.read((scope) => readMoneyByLine(scope, carrierId, period)),
    app.read((scope) => readLoad(scope, carrierId, period)),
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
