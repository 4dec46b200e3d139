import {
  deleteDocument,
  documentRefusals,
  listDocuments,
  MAX_DOCUMENTS,
  type SavedDocument,
  saveDocument,
  withEdit,
} from '@river-ferry/contract/documents';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { DAY, isoUtc } from '@river-ferry/domain/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import { prepared, type Slots } from '../../infra/database/prepared.ts';
import type { Feature } from '../../infra/feature.ts';
import { handleAction, handleRead } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { documents } from './tables.ts';

const findDocuments = prepared((db, slot: Slots<{ userId: string }>) =>
  db.select().from(documents).where(eq(documents.userId, slot.userId)).orderBy(documents.createdAt, documents.id),
);

export async function readDocuments(scope: Scope, userId: string): Promise<SavedDocument[]> {
  return (await findDocuments(scope, { userId })).map(({ sealedNumber, createdAt, userId: _, ...document }) => ({
    ...document,
    number: scope.keyring.open(sealedNumber),
    createdAt: isoUtc(createdAt),
  }));
}

export const documentsFeature: Feature = {
  endpoints: [
    handleRead(listDocuments, async (scope, { caller }) => ({ items: await readDocuments(scope, caller.userId) })),
  ],
  actions: [
    handleAction(saveDocument, async (tx, { caller: { userId }, payload }) => {
      const { id } = payload;
      const before = (await readDocuments(tx, userId)).find((document) => document.id === id);
      const { number, sex = null, citizenship = null, ...rest } = withEdit(before, payload);
      // A day's grace, since it is already tomorrow somewhere.
      if (Date.parse(rest.birthDate) > tx.now + DAY) throw documentRefusals.born_in_future();
      const others = await tx.db.$count(documents, and(eq(documents.userId, userId), ne(documents.id, id)));
      if (others >= MAX_DOCUMENTS) throw documentRefusals.too_many_documents();

      const details = { ...rest, sex, citizenship, sealedNumber: tx.keyring.seal(number) };
      const [saved] = await tx.db
        .insert(documents)
        .values({ ...details, id, userId, createdAt: tx.now })
        .onConflictDoUpdate({
          target: documents.id,
          set: { ...details, version: sql`${documents.version} + 1` },
          setWhere: eq(documents.userId, userId),
        })
        .returning({ id: documents.id });
      if (!saved) throw commonRefusals.id_taken();
      tx.publish(topic('user', userId), changed('document'));
      return saved;
    }),
    handleAction(deleteDocument, async (tx, { caller: { userId }, payload }) => {
      await tx.db.delete(documents).where(and(eq(documents.id, payload.id), eq(documents.userId, userId)));
      tx.publish(topic('user', userId), changed('document'));
    }),
  ],
};
