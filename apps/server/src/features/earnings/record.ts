import { changed, topic } from '@river-ferry/contract/topics';
import { takingsOf } from '@river-ferry/domain/earnings';
import type { Kopecks } from '@river-ferry/domain/money';
import type { Tx } from '../../infra/scope.ts';
import { earnings, payouts } from './tables.ts';

type Earning = Omit<typeof earnings.$inferInsert, 'gross' | 'commission'> & { fare: Kopecks; commissionPct: number };

export async function recordEarning(tx: Tx, { fare, commissionPct, ...ride }: Earning): Promise<void> {
  const { gross, commission } = takingsOf(fare, commissionPct, ride.settlement);
  const row = { ...ride, gross, commission };
  await tx.db
    .insert(earnings)
    .values(row)
    .onConflictDoUpdate({ target: [earnings.id, earnings.kind], set: row });
  tx.publish(topic('user', ride.captainId), changed('earnings'));
}

/** Gives the payout's id. */
export async function recordPayout(tx: Tx, payout: Omit<typeof payouts.$inferInsert, 'id' | 'at'>): Promise<string> {
  const id = tx.random.uuid();
  await tx.db.insert(payouts).values({ ...payout, id, at: tx.now });
  tx.publish(topic('user', payout.captainId), changed('earnings'));
  return id;
}
