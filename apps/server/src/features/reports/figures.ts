import { Figures, type Report } from '@river-ferry/contract/office/reports';
import { sumOf } from '@river-ferry/domain/money';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import { total } from '../../infra/database/columns.ts';
import type { Scope } from '../../infra/scope.ts';
import { lines } from '../lines/tables.ts';
import { ledger } from '../payments/tables.ts';
import { placeClaims, trips } from '../trips/tables.ts';
import type { Period } from './period.ts';

/** One line's figures on one day. */
type Cell = Partial<Figures> & { day: number; lineId: string | null; name: string; nameEn: string };

const routeName = (field: 'name' | 'nameEn') =>
  sql<string>`coalesce(${lines.name}, concat(
    ${trips.stops} -> 0 ->> ${field}::text, ' — ', ${trips.stops} -> -1 ->> ${field}::text))`;

const line = { lineId: lines.id, name: routeName('name'), nameEn: routeName('nameEn') };
const DAY_AND_LINE = sql`1, 2, 3, 4`;

async function readMoney({ db }: Scope, carrierId: string, period: Period): Promise<Cell[]> {
  const { amount, tender } = ledger;
  // Summed by voyage first, so that a voyage's stops are read once and not once for each sale.
  const byVoyage = db
    .select({
      day: period.dayOf(ledger.at).as('day'),
      tripId: ledger.tripId,
      sales: total(amount, sql`${amount} > 0`).as('sales'),
      atPier: total(amount, sql`${amount} > 0 and ${tender} <> 'online'`).as('at_pier'),
      refunds: total(sql`-${amount}`, sql`${amount} < 0`).as('refunds'),
    })
    .from(ledger)
    .where(and(eq(ledger.carrierId, carrierId), period.covers(ledger.at)))
    .groupBy(sql`1, 2`)
    .as('by_voyage');
  const { day, sales, atPier, refunds } = byVoyage;
  return db
    .select({ day, ...line, sales: total(sales), atPier: total(atPier), refunds: total(refunds) })
    .from(byVoyage)
    .leftJoin(trips, eq(trips.id, byVoyage.tripId))
    .leftJoin(lines, eq(lines.id, trips.lineId))
    .groupBy(DAY_AND_LINE);
}

async function readLoad({ db }: Scope, carrierId: string, period: Period): Promise<Cell[]> {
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
    .groupBy(DAY_AND_LINE);
}

function added(cells: readonly Cell[] = []): Figures {
  const names = Figures.keyof().options;
  return Figures.parse(Object.fromEntries(names.map((name) => [name, sumOf(cells, (cell) => cell[name] ?? 0)])));
}

function grouped<Key>(cells: readonly Cell[], keyOf: (cell: Cell) => Key): Map<Key, [Cell, ...Cell[]]> {
  const groups = new Map<Key, [Cell, ...Cell[]]>();
  for (const cell of cells) if (!groups.get(keyOf(cell))?.push(cell)) groups.set(keyOf(cell), [cell]);
  return groups;
}

export async function readReport(scope: Scope, carrierId: string, period: Period): Promise<Report> {
  const cells = (await Promise.all([readMoney(scope, carrierId, period), readLoad(scope, carrierId, period)])).flat();
  const byDay = grouped(cells, ({ day }) => day);
  const byLine = grouped(cells, ({ lineId, name }) => lineId ?? name);
  return {
    timeZone: period.timeZone,
    total: added(cells),
    days: period.dates.map((date, index) => ({ date, ...added(byDay.get(index + 1)) })),
    lines: [...byLine]
      .map(([key, own]) => ({ ...own[0], key, ...added(own) }))
      .sort((a, b) => b.sales - a.sales || a.name.localeCompare(b.name)),
  };
}
