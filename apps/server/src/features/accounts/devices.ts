import { type Device, listDevices, signOutDevice, signOutOtherDevices } from '@river-ferry/contract/devices';
import { isoUtc } from '@river-ferry/domain/time';
import { and, desc, eq, ne, notExists } from 'drizzle-orm';
import type { App, Caller, Endpoint } from '../../infra/feature.ts';
import { handle, handleRead } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { signOutSessions } from './sessions.ts';
import { knownDevices, sessions } from './tables.ts';

export async function readDevices({ db }: Scope, { userId, sessionId }: Caller): Promise<Device[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.createdAt), desc(sessions.id));
  return rows.map(({ id, app, model, createdAt, usedAt }) => ({
    id,
    app,
    model,
    signedInAt: isoUtc(createdAt),
    usedAt: isoUtc(usedAt),
    isCurrent: id === sessionId,
  }));
}

async function signOutOthers(app: App, tx: Tx, { userId, sessionId }: Caller): Promise<void> {
  await signOutSessions(app, tx, userId, ne(sessions.id, sessionId), 'signed_out_elsewhere');
  // Those that had signed out by themselves are forgotten too.
  const own = tx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.deviceHash, knownDevices.deviceHash)));
  await tx.db.delete(knownDevices).where(and(eq(knownDevices.userId, userId), notExists(own)));
}

export const deviceEndpoints: Endpoint[] = [
  handleRead(listDevices, async (scope, { caller }) => ({ items: await readDevices(scope, caller) })),
  handle(signOutDevice, async (app, { caller, params }) => {
    const which = eq(sessions.id, params.id);
    await app.transaction((tx) => signOutSessions(app, tx, caller.userId, which, 'signed_out_elsewhere'));
    return {};
  }),
  handle(signOutOtherDevices, async (app, { caller }) => {
    await app.transaction((tx) => signOutOthers(app, tx, caller));
    return {};
  }),
];
