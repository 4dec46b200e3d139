import { deleteMyAccount, exportMyData, getDeletionObstacles, privacyRefusals } from '@river-ferry/contract/privacy';
import { DAY, HOUR } from '@river-ferry/domain/time';
import { and, isNotNull, lt, lte } from 'drizzle-orm';
import type { App, Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import { lockUser } from '../../infra/once.ts';
import { requireQuota } from '../../infra/quota.ts';
import type { Scope } from '../../infra/scope.ts';
import { quotas } from '../../infra/tables.ts';
import { accountLinks, challenges, sessions, signIns, users } from '../accounts/tables.ts';
import { boatPositions } from '../captains/tables.ts';
import { eraseAccount } from './erase.ts';
import { gatherPersonalData } from './export.ts';
import { readObstacles } from './obstacles.ts';
import { applyRetention } from './retention.ts';

const EXPORTS_PER_HOUR = 10;
/** Longer than the gap between two river seasons. */
const IDLE_SESSION_LIFE = 400 * DAY;

async function clearAway({ db, now }: Scope): Promise<void> {
  await db.delete(sessions).where(lt(sessions.usedAt, now - IDLE_SESSION_LIFE));
  // Wrong guesses count for a day after the last code.
  await db.delete(signIns).where(lt(signIns.sentAt, now - 2 * DAY));
  await db.delete(boatPositions).where(lt(boatPositions.at, now - DAY));
  await db.delete(quotas).where(lt(quotas.resetsAt, now));
  for (const table of [challenges, accountLinks]) await db.delete(table).where(lt(table.expiresAt, now));
}

/** A reviewer's account stops at its instant, and is erased once its trips and money allow. */
async function eraseExpired(app: App): Promise<void> {
  const expired = await app.read(async ({ db, now }) =>
    db
      .select({ userId: users.id })
      .from(users)
      .where(and(lte(users.expiresAt, now), isNotNull(users.phone))),
  );
  for (const { userId } of expired) {
    await app.transaction(async (tx) => {
      await lockUser(tx, { userId });
      if ((await readObstacles(tx, userId)).obstacles.length === 0) await eraseAccount(tx, userId);
    });
  }
}

export const privacyFeature: Feature = {
  endpoints: [
    handleRead(exportMyData, async (scope, { caller }) => {
      await requireQuota(scope, `exports of ${caller.userId}`, EXPORTS_PER_HOUR, HOUR);
      const bytes = Buffer.from(JSON.stringify(await gatherPersonalData(scope, caller), null, 2));
      return { contentType: 'application/json; charset=utf-8', fileName: 'river-ferry-data.json', bytes };
    }),
    handleRead(getDeletionObstacles, (scope, { caller }) => readObstacles(scope, caller.userId)),
    handleWrite(deleteMyAccount, async (tx, { caller }) => {
      await lockUser(tx, caller);
      const found = await readObstacles(tx, caller.userId);
      if (found.obstacles.length > 0) throw privacyRefusals.deletion_must_wait(found);
      await eraseAccount(tx, caller.userId);
      return {};
    }),
  ],
  chores: [
    { name: 'clear away old sessions and positions', every: HOUR, run: (app) => app.read(clearAway) },
    { name: 'erase expired accounts', every: HOUR, run: eraseExpired },
    { name: "erase travellers' details", every: HOUR, run: applyRetention },
  ],
};
