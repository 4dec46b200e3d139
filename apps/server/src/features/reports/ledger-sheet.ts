import { type exportLedger, MAX_LEDGER_ROWS, reportRefusals } from '@river-ferry/contract/office/reports';
import { formats } from '@river-ferry/domain/format';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { Call } from '../../infra/feature.ts';
import type { Scope } from '../../infra/scope.ts';
import type { SheetValue, Spreadsheet } from '../../infra/spreadsheet.ts';
import { users } from '../accounts/tables.ts';
import { ledger, payments } from '../payments/tables.ts';
import { trips } from '../trips/tables.ts';
import { labelOf } from '../voyages/index.ts';
import { readPeriod } from './period.ts';

const COLUMNS = [
  { en: 'Time', ru: 'Время', width: 22 },
  { en: 'Entry', ru: 'Операция', width: 10 },
  { en: 'Amount, ₽', ru: 'Сумма, ₽', format: '#,##0.00' },
  { en: 'Paid', ru: 'Способ' },
  { en: 'Departure', ru: 'Отправление' },
  { en: 'Route', ru: 'Маршрут', width: 36 },
  { en: 'Vessel', ru: 'Судно' },
  { en: 'Booking', ru: 'Заказ', width: 38 },
  { en: 'Provider’s payment', ru: 'Платёж у провайдера', width: 38 },
  { en: 'Staff', ru: 'Сотрудник', width: 24 },
];

const WORDS = {
  en: { sale: 'Sale', refund: 'Refund', online: 'Online', cash: 'Cash', terminal: 'Terminal', outside: 'Other means' },
  ru: {
    sale: 'Продажа',
    refund: 'Возврат',
    online: 'Онлайн',
    cash: 'Наличные',
    terminal: 'Терминал',
    outside: 'Иным способом',
  },
};

/** A spreadsheet has no zones, so a time goes in as its clock face. */
const clockFace = (local: string): Date => new Date(`${local.slice(0, 19)}Z`);

export async function readLedgerSheet(
  scope: Scope,
  { caller, query }: Call<typeof exportLedger>,
): Promise<Spreadsheet> {
  const { db } = scope;
  const { carrierId } = caller.staff;
  const period = await readPeriod(scope, carrierId, query);
  const where = and(eq(ledger.carrierId, carrierId), period.covers(ledger.at));
  const max = MAX_LEDGER_ROWS[query.format];
  const upToMax = db
    .select({ at: ledger.at })
    .from(ledger)
    .where(where)
    .limit(max + 1);
  const [size] = await db.select({ rows: count() }).from(upToMax.as('up_to_max'));
  if (size && size.rows > max) throw reportRefusals.too_many_ledger_rows({ max });

  const entries = await db
    .select({
      at: sql<string>`to_char(${ledger.at} at time zone ${period.timeZone}::text, 'YYYY-MM-DD"T"HH24:MI:SS')`,
      amount: ledger.amount,
      tender: ledger.tender,
      tripId: ledger.tripId,
      bookingId: ledger.subjectId,
      providerId: payments.providerId,
      staff: sql<string | null>`coalesce(${users.name}, ${users.phone})`,
    })
    .from(ledger)
    .leftJoin(payments, eq(payments.id, ledger.paymentId))
    .leftJoin(users, eq(users.id, ledger.takenBy))
    .where(where)
    .orderBy(ledger.at, ledger.id);
  const voyages = await db
    .select({ id: trips.id, stops: trips.stops, vesselName: trips.vesselName })
    .from(trips)
    .where(inArray(trips.id, db.select({ id: ledger.tripId }).from(ledger).where(where)));

  const [words, { name }] = [WORDS[query.language], formats[query.language]];
  const voyageCells = new Map<string | null, SheetValue[]>(
    voyages.map((voyage) => {
      const { departAt, from, to } = labelOf(voyage);
      return [voyage.id, [clockFace(departAt), `${name(from)} — ${name(to)}`, voyage.vesselName]];
    }),
  );
  return {
    name: `ledger-${query.from}-${query.to}`,
    columns: COLUMNS.map((column, index) => ({
      ...column,
      header: index === 0 ? `${column[query.language]}, ${period.timeZone}` : column[query.language],
    })),
    rows: entries.map(({ at, amount, tender, tripId, bookingId, providerId, staff }) => [
      clockFace(at),
      amount < 0 ? words.refund : words.sale,
      amount / 100,
      words[tender],
      ...(voyageCells.get(tripId) ?? [null, null, null]),
      bookingId,
      providerId,
      staff,
    ]),
  };
}
