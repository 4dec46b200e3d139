import { changed, topic } from '@river-ferry/contract/topics';
import { insertInto } from '../../infra/database/prepared.ts';
import type { Tx } from '../../infra/scope.ts';
import { ledger, type Trail } from './tables.ts';

type Entry = Omit<typeof ledger.$inferInsert, 'id' | 'at' | keyof Trail>;

const insertEntries = insertInto(ledger);

export function trailOf({ purpose, subjectId, userId, tripId, carrierId, captainId }: Trail): Trail {
  return { purpose, subjectId, userId, tripId, carrierId, captainId };
}

export function writeLedger(tx: Tx, trail: Trail, entry: Entry): void {
  tx.queue(insertEntries, [{ ...trailOf(trail), ...entry, id: tx.random.uuid(), at: tx.now }]);
}

export function tellPayer(tx: Pick<Tx, 'publish'>, { userId, purpose, subjectId }: Trail): void {
  if (userId) tx.publish(topic('user', userId), changed(purpose, subjectId));
}
