import { HOUR } from '@river-ferry/domain/time';
import { z } from 'zod';
import { Done, Id, listOf, Time } from './fields.ts';
import { route } from './route.ts';

export const NOTIFICATION_TYPES = ['boarding', 'status', 'offer'] as const;

/** One that hasn't reached a phone in this time is dropped. */
export const NOTIFICATION_LIFETIME = HOUR;
export const MAX_NOTIFICATIONS = 100;
/** The `what` of the `data` event that carries a notification on its user's topic. */
export const NOTIFICATION_EVENT = 'notification';

export const APPS = ['passenger', 'captain'] as const;
export type AppName = (typeof APPS)[number];

export const Notification = z.object({
  id: Id,
  type: z.enum(NOTIFICATION_TYPES),
  refId: Id,
  title: z.string(),
  body: z.string(),
  opens: z
    .object({ app: z.enum(APPS), path: z.string() })
    .describe('The screen behind it. One account serves both apps, and only this one shows it'),
  createdAt: Time,
});
export type Notification = z.infer<typeof Notification>;

export const listNotifications = route({
  method: 'GET',
  path: '/api/notifications',
  access: 'user',
  summary: 'Notifications of the last hour that no phone has shown yet, newest first',
  query: z.object({ app: z.enum(APPS).optional() }),
  reply: listOf(Notification),
});

export const markNotificationsShown = route({
  method: 'POST',
  path: '/api/notifications/shown',
  access: 'user',
  summary: 'Say that these reached the user',
  body: z.object({ ids: z.array(Id).max(MAX_NOTIFICATIONS) }),
  reply: Done,
});
