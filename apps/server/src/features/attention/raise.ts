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
