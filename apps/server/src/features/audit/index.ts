import { listAudit } from '@river-ferry/contract/office/audit';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { isoUtc } from '@river-ferry/domain/time';
import { and, desc, eq, like, lt, type SQL } from 'drizzle-orm';
import { insertInto } from '../../infra/database/prepared.ts';
import type { Caller, Feature } from '../../infra/feature.ts';
import { handleRead } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { auditLog } from './tables.ts';

const insertEntries = insertInto(auditLog);

/** Every change made in the back office calls this in its transaction. `facts` holds no traveller's name or document. */
export function audit(tx: Tx, caller: Caller, action: string, subjectId: string | null, facts: object = {}): void {
  auditAdmin(tx, caller, action, subjectId, facts, caller.staff?.carrierId);
}

/** An administrator may also work for a carrier, whose operators must see this entry only if it is about them. */
export function auditAdmin(
  tx: Tx,
  caller: Caller,
  action: string,
  subjectId: string | null,
  facts: object,
  carrierId: string | null = null,
): void {
  tx.queue(insertEntries, [
    { id: tx.random.uuid(), at: tx.now, actorId: caller.userId, carrierId, action, subjectId, facts },
  ]);
}

function visibleTo({ isAdmin, staff }: Caller): SQL | undefined {
  if (isAdmin) return undefined;
  if (staff?.role !== 'operator') throw commonRefusals.forbidden();
  return eq(auditLog.carrierId, staff.carrierId);
}

export const auditFeature: Feature = {
  endpoints: [
    handleRead(listAudit, async ({ db }, { caller, query: { thing, cursor, limit } }) => {
      const rows = await db
        .select({ entry: auditLog, name: users.name, phone: users.phone, carrierName: carriers.name })
        .from(auditLog)
        .leftJoin(users, eq(users.id, auditLog.actorId))
        .leftJoin(carriers, eq(carriers.id, auditLog.carrierId))
        .where(
          and(
            visibleTo(caller),
            thing ? like(auditLog.action, `${thing}.%`) : undefined,
            cursor ? lt(auditLog.id, cursor) : undefined,
          ),
        )
        .orderBy(desc(auditLog.id))
        .limit(limit + 1);
      const entries = rows.map(({ entry, carrierName, ...actor }) => ({
        ...entry,
        at: isoUtc(entry.at),
        facts: { ...entry.facts },
        actor,
        carrierName,
      }));
      return pageFrom(entries, limit);
    }),
  ],
};
