import { createLink, getLink, linkRefusals, revokeLink } from '@river-ferry/contract/links';
import type { LinkKind } from '@river-ferry/domain/links';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller, Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import { lockUser } from '../../infra/once.ts';
import type { Scope } from '../../infra/scope.ts';
import { readSubject } from './subjects.ts';
import { shareLinks } from './tables.ts';
import { mountVisits, tokenHashOf } from './visits.ts';

/** 144 bits. */
const TOKEN_BYTES = 18;

type LinkKey = Pick<typeof shareLinks.$inferSelect, 'kind' | 'subjectId' | 'userId'>;

function keyOf({ userId }: Caller, { kind, id }: { kind: LinkKind; id: string }): LinkKey {
  return { kind, subjectId: id, userId };
}

function isLink({ kind, subjectId }: LinkKey): SQL | undefined {
  return and(eq(shareLinks.kind, kind), eq(shareLinks.subjectId, subjectId));
}

async function readUrl({ db, keyring, settings }: Scope, key: LinkKey): Promise<string | null> {
  const [link] = await db.select().from(shareLinks).where(isLink(key));
  return link ? `${settings.publicUrl}/s/${keyring.open(link.sealedToken)}` : null;
}

export const linksFeature: Feature = {
  endpoints: [
    handleRead(getLink, async (scope, { caller, params }) => {
      const key = keyOf(caller, params);
      return { url: (await readSubject(scope, key)).hasLapsed ? null : await readUrl(scope, key) };
    }),
    // Not a command, since a command's reply is stored and this one holds the token.
    handleWrite(createLink, async (tx, { caller, params }) => {
      const key = keyOf(caller, params);
      await lockUser(tx, caller);
      if (!(await readSubject(tx, key)).isShareable) throw linkRefusals.not_shareable();
      const token = tx.random.bytes(TOKEN_BYTES).toString('base64url');
      const secrets = { tokenHash: tokenHashOf(tx, token), sealedToken: tx.keyring.seal(token) };
      await tx.db
        .insert(shareLinks)
        .values({ ...key, ...secrets })
        .onConflictDoNothing();
      return { url: await readUrl(tx, key) };
    }),
    handleWrite(revokeLink, async (tx, { caller, params }) => {
      const key = keyOf(caller, params);
      await readSubject(tx, key);
      await tx.db.delete(shareLinks).where(isLink(key));
      return { url: null };
    }),
  ],
  mount: mountVisits,
};
