import type { Balance, PeriodTotal } from '@river-ferry/contract/earnings';
import { nextPeriodStart, type Period } from '@river-ferry/domain/earnings';
import { addDays, type CalendarDate, type Instant } from '@river-ferry/domain/time';
import { and, countDistinct, desc, eq, gte, lt, not, type SQL, sql } from 'drizzle-orm';
import { atInstant, total } from '../../infra/database/columns.ts';
import type { Scope } from '../../infra/scope.ts';
import { instantIn } from '../../infra/zones.ts';
import { FALLBACK_ZONE } from '../piers/index.ts';
import { earnings, payouts } from './tables.ts';

const net = sql`${earnings.gross} - ${earnings.commission}`;
const isOnline = sql`${earnings.settlement} = 'online'`;
const isDirect = sql`${earnings.settlement} = 'direct'`;
const isUnpaid = sql`${earnings.settlement} is null`;

/** The zone of the captain's latest ride. */
export async function readCaptainZone(scope: Scope, captainId: string): Promise<string> {
  const [latest] = await scope.db
    .select({ timeZone: earnings.timeZone })
    .from(earnings)
    .where(eq(earnings.captainId, captainId))
    .orderBy(desc(earnings.endedAt))
    .limit(1);
  return latest?.timeZone ?? FALLBACK_ZONE;
}

export function finishedBetween(captainId: string, from: Instant, until: Instant): SQL | undefined {
  const isInSpan = and(gte(earnings.endedAt, from), lt(earnings.endedAt, until));
  return and(eq(earnings.captainId, captainId), not(earnings.isFee), isInSpan);
}

export async function readPeriodTotals(
  scope: Scope,
  captainId: string,
  zone: string,
  period: Period,
  starts: readonly CalendarDate[],
): Promise<PeriodTotal[]> {
  const bounds = starts.map((start) => instantIn(zone, start));
  const until = Math.max(...starts.map((start) => instantIn(zone, nextPeriodStart(period, start))));
  const rows = await scope.db
    .select({
      bucket: sql<number>`width_bucket(${earnings.endedAt}, array[${sql.join(bounds.map(atInstant), sql`, `)}])`,
      rides: countDistinct(sql`coalesce(${earnings.partOf}, ${earnings.id})`),
      net: total(net),
      commission: total(earnings.commission),
      online: total(net, isOnline),
      direct: total(net, isDirect),
      unpaid: total(net, isUnpaid),
      fares: {
        online: total(earnings.gross, isOnline),
        direct: total(earnings.gross, isDirect),
        unpaid: total(earnings.gross, isUnpaid),
      },
    })
    .from(earnings)
    .where(finishedBetween(captainId, Math.min(...bounds), until))
    .groupBy(sql`1`);
  const noParts = { online: 0, direct: 0, unpaid: 0 };
  const nothing = { rides: 0, net: 0, commission: 0, ...noParts, fares: noParts };
  return starts.map((start, index) => ({
    ...(rows.find(({ bucket }) => bucket === index + 1) ?? nothing),
    start,
    end: addDays(nextPeriodStart(period, start), -1),
  }));
}

const NO_BALANCE: Balance = { owed: 0, unpaid: 0, direct: 0, fees: 0, paidOut: 0 };

/** By captain: of one, or of all who have earned or been paid. */
export async function readBalances(scope: Scope, onlyOf?: string): Promise<Map<string, Balance>> {
  const [earned, paid] = await Promise.all([
    scope.db
      .select({
        captainId: earnings.captainId,
        collected: total(net, isOnline),
        commissionKept: total(earnings.commission, isDirect),
        unpaid: total(net, isUnpaid),
        direct: total(earnings.gross, isDirect),
        fees: total(net, sql`${isOnline} and ${earnings.isFee}`),
      })
      .from(earnings)
      .where(onlyOf ? eq(earnings.captainId, onlyOf) : undefined)
      .groupBy(earnings.captainId),
    scope.db
      .select({
        captainId: payouts.captainId,
        paidOut: total(payouts.amount),
      })
      .from(payouts)
      .where(onlyOf ? eq(payouts.captainId, onlyOf) : undefined)
      .groupBy(payouts.captainId),
  ]);
  const balances = new Map<string, Balance>();
  for (const { captainId, collected, commissionKept, ...apart } of earned)
    balances.set(captainId, { ...apart, owed: collected - commissionKept, paidOut: 0 });
  for (const { captainId, paidOut } of paid) {
    const before = balances.get(captainId) ?? NO_BALANCE;
    balances.set(captainId, { ...before, owed: before.owed - paidOut, paidOut });
  }
  return balances;
}

export async function readBalance(scope: Scope, captainId: string): Promise<Balance> {
  return (await readBalances(scope, captainId)).get(captainId) ?? NO_BALANCE;
}
