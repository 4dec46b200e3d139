import type { Language } from '@river-ferry/contract/fields';
import { NOTIFICATION_EVENT, type Notification } from '@river-ferry/contract/notifications';
import { topic } from '@river-ferry/contract/topics';
import { isoUtc, SECOND } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { insertInto, prepared, type Slots } from '../../infra/database/prepared.ts';
import { enqueue, jobKind } from '../../infra/jobs/queue.ts';
import type { Tx } from '../../infra/scope.ts';
import { users } from '../accounts/tables.ts';
import { type NotificationRow, notifications } from './tables.ts';

/** An open app shows a notification and says so within this time, which spares it a push. */
const SOCKET_HEAD_START = 3 * SECOND;

/** Runs for every notification. One that `readUnshown` still finds by then is due a push. */
export const pushJob = jobKind<{ notificationId: string }>('notification.push', 'push');

/** Its texts may show on a lock screen and pass through a push service: no names and no document numbers. */
export interface NewNotification extends Pick<Notification, 'type' | 'refId' | 'opens'> {
  title: Record<Language, string>;
  body: Record<Language, string>;
}

const findReader = prepared((db, slot: Slots<{ userId: string }>) =>
  db.select({ language: users.language, wants: users.notifications }).from(users).where(eq(users.id, slot.userId)),
);
const insertNotifications = insertInto(notifications);

/** Tells a user in their language once the transaction commits, unless they have turned this type off. */
export async function notify(
  tx: Tx,
  userId: string,
  { type, refId, title, body, opens }: NewNotification,
): Promise<void> {
  const [reader] = await findReader(tx, { userId });
  if (!reader?.wants[type]) return;
  const texts = { title: title[reader.language], body: body[reader.language] };
  const row = { id: tx.random.uuid(), userId, type, refId, ...texts, ...opens, createdAt: tx.now };
  tx.queue(insertNotifications, [row]);
  tx.publish(topic('user', userId), { kind: 'data', what: NOTIFICATION_EVENT, data: notificationView(row) });
  enqueue(tx, pushJob, { notificationId: row.id }, { runAt: tx.now + SOCKET_HEAD_START });
}

export function notificationView({
  id,
  type,
  refId,
  title,
  body,
  app,
  path,
  createdAt,
}: NotificationRow): Notification {
  return { id, type, refId, title, body, opens: { app, path }, createdAt: isoUtc(createdAt) };
}
