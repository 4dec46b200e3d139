import {
  listNotifications,
  MAX_NOTIFICATIONS,
  markNotificationsShown,
  NOTIFICATION_LIFETIME,
} from '@river-ferry/contract/notifications';
import { MINUTE } from '@river-ferry/domain/time';
import { and, desc, eq, exists, gt, inArray, lte, notExists, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { jobs } from '../../infra/tables.ts';
import { notificationView, pushJob } from './notify.ts';
import { type NotificationRow, notifications } from './tables.ts';

export { type NewNotification, notify, pushJob } from './notify.ts';

/** Those that no phone has shown and whose hour hasn't passed, newest first. */
export function readUnshown({ db, now }: Scope, where: SQL | undefined): Promise<NotificationRow[]> {
  return db
    .select()
    .from(notifications)
    .where(and(where, gt(notifications.createdAt, now - NOTIFICATION_LIFETIME)))
    .orderBy(desc(notifications.id))
    .limit(MAX_NOTIFICATIONS);
}

const other = alias(notifications, 'other');
const isAboutTheSame = and(
  eq(other.userId, notifications.userId),
  eq(other.refId, notifications.refId),
  eq(other.app, notifications.app),
  eq(other.path, notifications.path),
);
const isLater = gt(other.createdAt, notifications.createdAt);

/** Of several that waited about one thing only the last is told, or word of a delay could follow the cancellation. */
export function isLastWord({ db }: Scope): SQL {
  return notExists(db.select({ id: other.id }).from(other).where(and(isAboutTheSame, isLater)));
}

/** Drops these notifications of a user, and the earlier ones that they have overtaken. */
export async function dropShown({ db }: Scope, userId: string, ids: string[]): Promise<void> {
  const shown = db
    .select({ id: other.id })
    .from(other)
    .where(and(isAboutTheSame, inArray(other.id, ids), or(eq(other.id, notifications.id), isLater)));
  await db.delete(notifications).where(and(eq(notifications.userId, userId), exists(shown)));
}

async function dropLapsed({ db, now }: Scope): Promise<void> {
  const before = now - NOTIFICATION_LIFETIME;
  await db.delete(notifications).where(lte(notifications.createdAt, before));
  await db.delete(jobs).where(and(eq(jobs.kind, pushJob.name), lte(jobs.createdAt, before)));
}

export const notificationsFeature: Feature = {
  endpoints: [
    handleRead(listNotifications, async (scope, { caller, query: { app } }) => {
      const isWanted = and(eq(notifications.userId, caller.userId), app && eq(notifications.app, app));
      return { items: (await readUnshown(scope, isWanted)).map(notificationView) };
    }),
    handleWrite(markNotificationsShown, async (tx, { caller, body }) => {
      await dropShown(tx, caller.userId, body.ids);
      return {};
    }),
  ],
  chores: [{ name: 'drop lapsed notifications', every: MINUTE, run: (app) => app.read(dropLapsed) }],
};
