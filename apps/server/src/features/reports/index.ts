import { MAX_DELAY_MIN } from '@river-ferry/contract/office/disruptions';
import { exportLedger, getReport } from '@river-ferry/contract/office/reports';
import { getToday, MAX_DEPARTURES_TODAY } from '@river-ferry/contract/office/today';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { and, between, eq, gt, lte, ne, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import type { Feature } from '../../infra/feature.ts';
import { handle, handleRead } from '../../infra/handlers.ts';
import { writeCsv, writeXlsx } from '../../infra/spreadsheet.ts';
import { dateIn } from '../../infra/zones.ts';
import { trips } from '../trips/tables.ts';
import { LONGEST_VOYAGE, officeVoyageRows } from '../voyages/index.ts';
import { readReport } from './figures.ts';
import { readLedgerSheet } from './ledger-sheet.ts';
import { readCarrierZone } from './period.ts';

export const reportsFeature: Feature = {
  endpoints: [
    handleRead(getToday, async (scope, { caller: { staff } }) => {
      const { now } = scope;
      const zone = sql`(${trips.stops} -> 0 ->> 'timeZone')`;
      const dayOf = (time: SQLWrapper): SQL => sql`(${time} at time zone ${zone})::date`;
      const timetabled = sql`to_timestamp((${trips.stops} -> 0 ->> 'departAt')::bigint / 1000)`;
      // A delayed voyage stays from the day that it was due until the day that it leaves.
      const leavesToday = and(
        gt(trips.departAt, now - 2 * DAY),
        sql`${dayOf(atInstant(now))} between symmetric ${dayOf(timetabled)} and ${dayOf(trips.departAt)}`,
      );
      const isUnderWay = and(lte(trips.departAt, now), gt(trips.arriveAt, now), ne(trips.status, 'cancelled'));
      const where = and(
        eq(trips.carrierId, staff.carrierId),
        between(trips.departAt, now - LONGEST_VOYAGE, now + 2 * DAY + MAX_DELAY_MIN * MINUTE),
        or(isUnderWay, leavesToday),
      );
      const rows = await officeVoyageRows(scope, where, MAX_DEPARTURES_TODAY + 1);
      return {
        date: dateIn(await readCarrierZone(scope, staff.carrierId), now),
        items: rows.slice(0, MAX_DEPARTURES_TODAY),
        hasMore: rows.length > MAX_DEPARTURES_TODAY,
      };
    }),
    handle(getReport, (app, { caller, query }) => readReport(app, caller.staff.carrierId, query)),
    handle(exportLedger, async (app, call) => {
      const sheet = await app.read((scope) => readLedgerSheet(scope, call));
      return call.query.format === 'csv' ? writeCsv(sheet, call.query.language) : writeXlsx(sheet);
    }),
  ],
};
