import { insertInto } from '../../infra/database/prepared.ts';
import type { Caller } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { auditLog } from './tables.ts';

const insertEntries = insertInto(auditLog);

/** Every change made in the back office calls this in its transaction. `facts` holds no traveller's name or document. */
export function audit(tx: Tx, caller: Caller, action: string, subjectId: string | null, facts: object = {}): void {
  const carrierId = caller.staff?.carrierId;
  tx.queue(insertEntries, [
    { id: tx.random.uuid(), at: tx.now, actorId: caller.userId, carrierId, action, subjectId, facts },
  ]);
}
