import { captainRefusals, type Onboarding } from '@river-ferry/contract/captains';
import { changed, topic } from '@river-ferry/contract/topics';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../../infra/once.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { updateUser } from '../accounts/index.ts';
import { deletePhoto, keepPhoto } from '../photos/index.ts';
import { isUnfinished, trips } from '../trips/tables.ts';
import { type CaptainRecord, findCaptain, lockCaptain, readCaptain, updateCaptain } from './store.ts';
import { captains } from './tables.ts';

/** Registers a boat, or changes it. What an administrator checked can't change without being checked again. */
export async function onboard(
  tx: Tx,
  userId: string,
  { licenceNumber, ...boat }: Omit<Onboarding, 'photoId'> & { photoId: string | null },
): Promise<CaptainRecord> {
  await lockUser(tx, { userId });
  if (boat.photoId) await keepPhoto(tx, boat.photoId, 'boat', userId);
  const details = { ...boat, sealedLicence: tx.keyring.seal(licenceNumber) };
  if (!(await findCaptain(tx, userId))) {
    await tx.db.insert(captains).values({ ...details, id: userId, status: 'pending', createdAt: tx.now });
    await updateUser(tx, userId, { role: 'captain' });
    tx.publish(topic('user', userId), changed('captain'));
    return readCaptain(tx, userId);
  }

  const before = await lockCaptain(tx, userId);
  if (before.status === 'blocked') throw captainRefusals.captain_blocked();
  const needsReview =
    boat.regNumber !== before.regNumber ||
    boat.capacity !== before.capacity ||
    licenceNumber !== tx.keyring.open(before.sealedLicence);
  if (needsReview && (await isAtWork(tx, before))) throw captainRefusals.boat_in_use();
  if (before.photoId && before.photoId !== boat.photoId) await deletePhoto(tx, before.photoId);
  return updateCaptain(tx, before, { ...details, status: needsReview ? 'pending' : before.status });
}

async function isAtWork(scope: Scope, captain: CaptainRecord): Promise<boolean> {
  const isOwnAndUnfinished = and(eq(trips.captainId, captain.id), isUnfinished);
  return captain.online || captain.rideId !== null || (await scope.db.$count(trips, isOwnAndUnfinished)) > 0;
}
