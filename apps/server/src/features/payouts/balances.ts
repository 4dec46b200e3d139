import type { Payee } from '@river-ferry/contract/office/payouts';
import { and, type Column, eq, gt, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { total } from '../../infra/database/columns.ts';
import type { Scope } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { captains } from '../captains/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { readBalances } from '../earnings/index.ts';
import { ledger, refunds } from '../payments/tables.ts';
import { trips } from '../trips/tables.ts';
import { carrierPayouts } from './tables.ts';

/** A carrier is owed its online takings, less refunds made or promised. What it took at the pier it already has. */
export async function readCarrierPayees({ db, now }: Scope, onlyOf?: string): Promise<Payee[]> {
  const only = (column: Column): SQL | undefined => (onlyOf ? eq(column, onlyOf) : undefined);
  const isToArrive = (tripId: Column): SQL | undefined =>
    and(eq(trips.id, tripId), only(trips.carrierId), gt(trips.arriveAt, now), ne(trips.status, 'cancelled'));
  // One statement, so that a refund confirmed meanwhile is counted once.
  const moves = sql`(
    select ${ledger.carrierId} as carrier_id, ${trips.id} is not null as is_unearned, sum(${ledger.amount}) as amount,
      false as is_payout
    from ${ledger} left join ${trips} on ${isToArrive(ledger.tripId)}
    where ${and(only(ledger.carrierId), eq(ledger.tender, 'online'))} group by 1, 2
    union all
    select ${refunds.carrierId}, ${trips.id} is not null, -${refunds.amount}, false
    from ${refunds} left join ${trips} on ${isToArrive(refunds.tripId)}
    where ${and(only(refunds.carrierId), inArray(refunds.status, ['pending', 'failed']))}
    union all
    select ${carrierPayouts.carrierId}, false, -${carrierPayouts.amount}, true from ${carrierPayouts}
  ) moves`;
  const amount = sql`moves.amount`;
  return db
    .select({
      id: carriers.id,
      name: carriers.name,
      owed: total(amount),
      paidOut: total(sql`-${amount}`, sql`moves.is_payout`),
      unearned: total(amount, sql`moves.is_unearned`),
    })
    .from(carriers)
    .leftJoin(moves, sql`moves.carrier_id = ${carriers.id}`)
    .where(only(carriers.id))
    .groupBy(carriers.id);
}

/** Only finished rides count, so nothing of a captain's is unearned. */
export async function readCaptainPayees(scope: Scope, onlyOf?: string): Promise<Payee[]> {
  const balances = await readBalances(scope, onlyOf);
  const named = await scope.db
    .select({ id: captains.id, name: sql<string>`concat_ws(', ', ${users.name}, ${captains.boatName})` })
    .from(captains)
    .innerJoin(users, eq(users.id, captains.id))
    .where(onlyOf ? eq(captains.id, onlyOf) : undefined);
  return named
    .filter(({ id }) => id === onlyOf || balances.has(id))
    .map((captain) => ({ ...captain, owed: 0, paidOut: 0, ...balances.get(captain.id), unearned: 0 }));
}
