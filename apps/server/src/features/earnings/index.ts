import { type EarnedRide, getEarnings, listEarnedRides } from '@river-ferry/contract/earnings';
import { nextPeriodStart, periodStart, periodsUpTo } from '@river-ferry/domain/earnings';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleRead } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import { dateIn, instantIn, isoIn } from '../../infra/zones.ts';
import { readServiceSettings } from '../service-settings/index.ts';
import { type EarningRow, earnings, payouts } from './tables.ts';
import { finishedBetween, readBalance, readCaptainZone, readPeriodTotals } from './totals.ts';

export { recordEarning, recordPayout } from './record.ts';
export { readBalance, readBalances } from './totals.ts';

const PAYOUTS_SHOWN = 100;

function earnedRideView(row: EarningRow, zone: string): EarnedRide {
  return { ...row, ...row.route, finishedAt: isoIn(zone, row.endedAt), net: row.gross - row.commission };
}

export const earningsFeature: Feature = {
  endpoints: [
    handleRead(getEarnings, async (scope, { caller: { userId }, query: { period, count, until } }) => {
      const zone = await readCaptainZone(scope, userId);
      const starts = periodsUpTo(period, until ?? dateIn(zone, scope.now), count);
      const [periods, balance, paid, { commissionPct, payInstructions }] = await Promise.all([
        readPeriodTotals(scope, userId, zone, period, starts),
        readBalance(scope, userId),
        scope.db
          .select()
          .from(payouts)
          .where(eq(payouts.captainId, userId))
          .orderBy(desc(payouts.at), desc(payouts.id))
          .limit(PAYOUTS_SHOWN),
        readServiceSettings(scope),
      ]);
      const shown = paid.map((payout) => ({ ...payout, at: isoIn(zone, payout.at) }));
      return { periods, balance, payouts: shown, commissionPct, payInstructions };
    }),
    handleRead(listEarnedRides, async (scope, { caller: { userId }, query: { period, date, cursor, limit } }) => {
      const zone = await readCaptainZone(scope, userId);
      const [from, until] = [
        instantIn(zone, periodStart(period, date)),
        instantIn(zone, nextPeriodStart(period, date)),
      ];
      const isPastCursor = sql`(ended_at, id) < (
        select ended_at, id from earnings where id = ${cursor} and captain_id = ${userId} limit 1)`;
      const rows = await scope.db
        .select()
        .from(earnings)
        .where(and(finishedBetween(userId, from, until), cursor ? isPastCursor : undefined))
        .orderBy(desc(earnings.endedAt), desc(earnings.id))
        .limit(limit + 1);
      const views = rows.map((row) => earnedRideView(row, zone));
      return pageFrom(views, limit);
    }),
  ],
};
