import { NOTIFICATION_LIFETIME } from '@river-ferry/contract/notifications';
import { setPushToken } from '@river-ferry/contract/push';
import { DAY, MINUTE, SECOND } from '@river-ferry/domain/time';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { App, Feature } from '../../infra/feature.ts';
import { handleWrite } from '../../infra/handlers.ts';
import { enqueue, handleJob, jobKind } from '../../infra/jobs/queue.ts';
import type { Scope } from '../../infra/scope.ts';
import type { PushOutcome } from '../../providers/push/push-sender.ts';
import { sessions } from '../accounts/tables.ts';
import { dropShown, isLastWord, pushJob, readUnshown } from '../notifications/index.ts';
import { type NotificationRow, notifications } from '../notifications/tables.ts';
import { pushTokens } from './tables.ts';

const MAX_DEVICES = 20;
const RECEIPTS_READY_AFTER = 15 * MINUTE;
const RECEIPTS_KEPT_FOR = DAY;

const checkReceiptsJob = jobKind<Pick<PushOutcome, 'accepted'>>('push.receipts', 'push');

async function tokensFor({ db }: Scope, { userId, app }: NotificationRow): Promise<string[]> {
  const devices = await db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(and(eq(sessions.userId, userId), eq(pushTokens.app, app)))
    .orderBy(desc(sessions.usedAt))
    .limit(MAX_DEVICES);
  return devices.map(({ token }) => token);
}

async function forget({ db }: Scope, tokens: string[]): Promise<void> {
  await db.delete(pushTokens).where(inArray(pushTokens.token, tokens));
}

async function pushUnshown(app: App, { notificationId }: { notificationId: string }): Promise<void> {
  const [notification] = await app.read((scope) =>
    readUnshown(scope, and(eq(notifications.id, notificationId), isLastWord(scope))),
  );
  const tokens = notification ? await app.read((scope) => tokensFor(scope, notification)) : [];
  if (!notification || tokens.length === 0) return;

  const { title, body, path, createdAt } = notification;
  const lifeSeconds = Math.ceil((createdAt + NOTIFICATION_LIFETIME - app.clock.now()) / SECOND);
  const { accepted, deadTokens } = await app.providers.push.send({ tokens, title, body, path, lifeSeconds });
  await app.transaction(async (tx) => {
    await forget(tx, deadTokens);
    if (Object.keys(accepted).length === 0) return;
    // The system shows it, so the app must not show it again at its next launch.
    await dropShown(tx, notification.userId, [notificationId]);
    enqueue(tx, checkReceiptsJob, { accepted }, { runAt: tx.now + RECEIPTS_READY_AFTER });
  });
}

export const pushFeature: Feature = {
  endpoints: [
    handleWrite(setPushToken, async (tx, { caller: { sessionId }, body }) => {
      await tx.db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
      // A device that changed hands while offline now belongs to this session alone.
      await tx.db
        .insert(pushTokens)
        .values({ ...body, sessionId })
        .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId, app: body.app } });
      return {};
    }),
  ],
  jobs: [
    handleJob(pushJob, pushUnshown),
    handleJob(checkReceiptsJob, async (app, { accepted }, job) => {
      if (app.clock.now() - job.createdAt > RECEIPTS_KEPT_FOR) return;
      const deadTokens = await app.providers.push.findDeadTokens(accepted);
      await app.read((scope) => forget(scope, deadTokens));
    }),
  ],
};
