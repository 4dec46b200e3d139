import type { Language } from '@river-ferry/contract/fields';
import { type exportLedger, MAX_LEDGER_ROWS, reportRefusals } from '@river-ferry/contract/office/reports';
import { formats } from '@river-ferry/domain/format';
import { and, count, eq, gt, gte, inArray, or, type SQL, sql } from 'drizzle-orm';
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

const PAGE = 2000;

interface Entry extends Pick<typeof ledger.$inferSelect, 'id' | 'at' | 'amount' | 'tender' | 'tripId'> {
  localTime: string;
  bookingId: string;
  providerId: string | null;
  staff: string | null;
}

/** Oldest first. The server answers other requests between pages. */
async function* pagesOfEntries({ db }: Scope, where: SQL | undefined, timeZone: string): AsyncGenerator<Entry[]> {
  const { id, at, amount, tender, tripId } = ledger;
  let last: Entry | undefined;
  do {
    const page: Entry[] = await db
      .select({
        id,
        at,
        amount,
        tender,
        tripId,
        localTime: sql<string>`to_char(${at} at time zone ${timeZone}::text, 'YYYY-MM-DD"T"HH24:MI:SS')`,
        bookingId: ledger.subjectId,
        providerId: payments.providerId,
        staff: sql<string | null>`coalesce(${users.name}, ${users.phone})`,
      })
      .from(ledger)
      .leftJoin(payments, eq(payments.id, ledger.paymentId))
      .leftJoin(users, eq(users.id, ledger.takenBy))
      .where(and(where, last && and(gte(at, last.at), or(gt(at, last.at), gt(id, last.id)))))
      .orderBy(at, id)
      .limit(PAGE);
    yield page;
    last = page[PAGE - 1];
  } while (last);
}

async function readVoyageCells(
  { db }: Scope,
  entries: readonly Entry[],
  language: Language,
): Promise<Map<string | null, SheetValue[]>> {
  const { name } = formats[language];
  const voyages = await db
    .select({ id: trips.id, stops: trips.stops, vesselName: trips.vesselName })
    .from(trips)
    .where(inArray(trips.id, [...new Set(entries.flatMap(({ tripId }) => tripId ?? []))]));
  return new Map(
    voyages.map((voyage) => {
      const { departAt, from, to } = labelOf(voyage);
      return [voyage.id, [clockFace(departAt), `${name(from)} — ${name(to)}`, voyage.vesselName]];
    }),
  );
}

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

  const rows: SheetValue[][] = [];
  for await (const page of pagesOfEntries(scope, where, period.timeZone)) {
    const voyageCells = await readVoyageCells(scope, page, query.language);
    const words = WORDS[query.language];
    for (const { localTime, amount, tender, tripId, bookingId, providerId, staff } of page) {
      const entry = [clockFace(localTime), amount < 0 ? words.refund : words.sale, amount / 100, words[tender]];
      rows.push([...entry, ...(voyageCells.get(tripId) ?? [null, null, null]), bookingId, providerId, staff]);
    }
  }
  return {
    name: `ledger-${query.from}-${query.to}`,
    columns: COLUMNS.map((column, index) => ({
      ...column,
      header: index === 0 ? `${column[query.language]}, ${period.timeZone}` : column[query.language],
    })),
    rows,
  };
}
