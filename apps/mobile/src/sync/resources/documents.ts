import { deleteDocument, listDocuments, SavedDocument, saveDocument, withEdit } from '@river-ferry/contract/documents';
import { isoUtc } from '@river-ferry/domain/time';
import { compareText, defineList } from '../resource.ts';

export const documentsResource = defineList({
  name: 'documents',
  schema: SavedDocument,
  // Deleted on one phone while edited on another, a document comes back at version 1.
  ignoresVersions: true,
  key: (document) => document.id,
  compare: (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
  fetch: async ({ api }) => (await api(listDocuments)).items,
  refreshOn: ['document'],
  actions: [saveDocument, deleteDocument],
  overlay(saved, pending) {
    const documents = new Map(saved.map((document) => [document.id, document]));
    for (const { action, payload, createdAt: queuedAt } of pending) {
      const { createdAt = isoUtc(queuedAt), version = 0 } = documents.get(payload.id) ?? {};
      if (action === 'document.save')
        documents.set(payload.id, {
          ...withEdit(documents.get(payload.id), payload),
          id: payload.id,
          createdAt,
          version,
        });
      else documents.delete(payload.id);
    }
    return [...documents.values()];
  },
});
