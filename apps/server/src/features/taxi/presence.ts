import type { setPresence } from '@river-ferry/contract/captains';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ParsedRequestOf, ReplyOf } from '@river-ferry/contract/route';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gte } from 'drizzle-orm';
import type { Caller } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { sessions } from '../accounts/tables.ts';
import {
  captainView,
  findCaptain,
  lockCaptain,
  readCaptain,
  requireVerified,
  savePosition,
  updateCaptain,
} from '../captains/index.ts';
import { notifyOffDuty } from './notices.ts';
import { voidOffersOf } from './offers.ts';
import { callOffUnlessAboard } from './ride.ts';

export async function changePresence(
  tx: Tx,
  { userId: captainId, sessionId, signedInAt }: Caller,
  { online, lat, lon, heading }: ParsedRequestOf<typeof setPresence>['body'],
): Promise<ReplyOf<typeof setPresence>> {
  const before = await lockCaptain(tx, captainId);
  if (online) requireVerified(before);
  // A sign-out may have overtaken this request since its token was checked, and nothing would take the captain offline again.
  if (online && (await tx.db.$count(sessions, eq(sessions.id, sessionId))) === 0) throw commonRefusals.not_signed_in();
  const dutySignedInAt = online ? signedInAt : before.dutySignedInAt;
  if (online !== before.online || dutySignedInAt !== before.dutySignedInAt)
    await updateCaptain(tx, before, { online, dutySignedInAt });
  if (!online) await voidOffersOf(tx, captainId);
  if (lat !== undefined && lon !== undefined) await savePosition(tx, captainId, { lat, lon, heading });

  const captain = await readCaptain(tx, captainId);
  const { position } = captain;
  return { online, lat: position?.lat ?? null, lon: position?.lon ?? null, captain: captainView(tx, captain) };
}

/**
 * Signing out takes a captain offline. The end of a session older than the one that they work in changes nothing:
 * it is an old phone's, or a sign-out that waited for a signal while they signed in again.
 */
export async function goOffDuty(tx: Tx, userId: string, signedInAt: readonly Instant[]): Promise<void> {
  if (!(await findCaptain(tx, userId))) return;
  const captain = await lockCaptain(tx, userId);
  const dutySince = captain.dutySignedInAt ?? 0;
  if (signedInAt.every((began) => began < dutySince)) return;
  if (captain.online) await updateCaptain(tx, captain, { online: false });
  await voidOffersOf(tx, userId);

  const canCarryOn =
    (await tx.db.$count(sessions, and(eq(sessions.userId, userId), gte(sessions.createdAt, dutySince)))) > 0;
  if (canCarryOn && captain.online) await notifyOffDuty(tx, userId);
  // The passenger would wait for a boat whose captain can't see the order.
  if (!canCarryOn && captain.rideKind === 'taxi' && captain.rideId)
    await callOffUnlessAboard(tx, captain.rideId, 'captain');
}
