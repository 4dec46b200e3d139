import type { AttentionKind } from '@river-ferry/domain/attention';
import { and, eq, isNull } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { attentionItems } from './tables.ts';

type NewItem = Pick<
  typeof attentionItems.$inferInsert,
  'kind' | 'subjectId' | 'carrierId' | 'tripId' | 'facts' | 'sealed'
>;

/** A subject has one open item of a kind, however often it is raised. */
export async function raiseAttention(tx: Tx, item: NewItem): Promise<void> {
  await tx.db
    .insert(attentionItems)
    .values({ ...item, id: tx.random.uuid(), createdAt: tx.now })
    .onConflictDoNothing();
}

/** For an item whose cause has gone by itself. */
export async function closeAttention(tx: Tx, kind: AttentionKind, subjectId: string): Promise<void> {
  await tx.db
    .update(attentionItems)
    .set({ settledAt: tx.now, sealed: null })
    .where(
      and(eq(attentionItems.kind, kind), eq(attentionItems.subjectId, subjectId), isNull(attentionItems.settledAt)),
    );
}
