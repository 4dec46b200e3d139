import { type AuditAction, listAudit } from '@river-ferry/contract/office/audit';
import { insertInto } from '../../infra/database/prepared.ts';
import type { Caller, Feature } from '../../infra/feature.ts';
import { handleRead } from '../../infra/handlers.ts';
import type { Tx } from '../../infra/scope.ts';
import { readLog } from './read-log.ts';
import { auditLog, type LoggedFacts } from './tables.ts';

export { editedParts } from './edited.ts';

const insertEntries = insertInto(auditLog);

function log(tx: Tx, entry: Omit<typeof auditLog.$inferSelect, 'id' | 'at'>): void {
  tx.queue(insertEntries, [{ id: tx.random.uuid(), at: tx.now, ...entry }]);
}

/** Every change made in the back office calls this in its transaction. */
export function audit(tx: Tx, caller: Caller, action: AuditAction, subjectId: string, facts: LoggedFacts = {}): void {
  auditAdmin(tx, caller, action, subjectId, facts, caller.staff?.carrierId);
}

/** An administrator may also work for a carrier, whose operators must see this entry only if it is about them. */
export function auditAdmin(
  tx: Tx,
  caller: Caller,
  action: AuditAction,
  subjectId: string | null,
  facts: LoggedFacts,
  carrierId: string | null = null,
): void {
  log(tx, { actorId: caller.userId, carrierId, action, subjectId, facts });
}

/** For a change made on the command line, with the person that it was made to. */
export function auditCommand(tx: Tx, action: AuditAction, userId?: string): void {
  log(tx, { actorId: null, carrierId: null, action, subjectId: userId ?? null, facts: { userId } });
}

export const auditFeature: Feature = { endpoints: [handleRead(listAudit, readLog)] };
