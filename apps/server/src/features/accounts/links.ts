import { accountRefusals } from '@river-ferry/contract/accounts';
import { LINK_LIFE } from '@river-ferry/domain/sign-in';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { accountLinks } from './tables.ts';

type LinkRow = typeof accountLinks.$inferSelect;
type Purpose = LinkRow['purpose'];

export interface IssuedLink {
  url: string;
  expiresAt: Instant;
}

/** Replaces the account's last link for this purpose. The secret is in the fragment, which reaches no log. */
export async function issueLink(tx: Tx, userId: string, purpose: Purpose, sealedSecret?: string): Promise<IssuedLink> {
  const token = tx.random.bytes(24).toString('base64url');
  const link = { tokenHash: tx.keyring.hash(token), sealedSecret, expiresAt: tx.now + LINK_LIFE[purpose] };
  await tx.db
    .insert(accountLinks)
    .values({ userId, purpose, ...link })
    .onConflictDoUpdate({ target: [accountLinks.userId, accountLinks.purpose], set: link });
  return { url: `${tx.settings.publicUrl}/account/${purpose}#${token}`, expiresAt: link.expiresAt };
}

export async function lockLink(tx: Tx, purpose: Purpose, token: string): Promise<LinkRow> {
  const isIt = and(eq(accountLinks.tokenHash, tx.keyring.hash(token)), eq(accountLinks.purpose, purpose));
  const [link] = await tx.db
    .select()
    .from(accountLinks)
    .where(and(isIt, gt(accountLinks.expiresAt, tx.now)))
    .for('update');
  if (!link) throw accountRefusals.link_ended();
  return link;
}

export async function endLink(tx: Tx, userId: string, purpose: Purpose): Promise<void> {
  await tx.db.delete(accountLinks).where(and(eq(accountLinks.userId, userId), eq(accountLinks.purpose, purpose)));
}
