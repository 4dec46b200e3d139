import { Unreachable } from '@river-ferry/contract/client';
import {
  type AppName,
  listNotifications,
  MAX_NOTIFICATIONS,
  markNotificationsShown,
  NOTIFICATION_EVENT,
  NOTIFICATION_LIFETIME,
  Notification,
} from '@river-ferry/contract/notifications';
import { type TopicEvent, topic } from '@river-ferry/contract/topics';
import { SECOND } from '@river-ferry/domain/time';
import { z } from 'zod';
import type { Account } from './account.ts';
import type { Cancel } from './ports.ts';
import { compareText, defineList, type FetchContext } from './resource.ts';
import { defineSetting, type Settings } from './settings.ts';
import { readJson } from './store/store.ts';
import { Timer } from './timers.ts';

const REPORT_AGAIN_AFTER = 10 * SECOND;

/** Oldest first. Each notification comes whole over the socket, so this is fetched only after a gap. */
const notificationsResource = defineList({
  name: 'notifications',
  schema: Notification,
  key: ({ id }) => id,
  compare: (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
  fetch: async ({ api, params: app }: FetchContext<readonly Notification[], AppName>) =>
    (await api(listNotifications, { query: { app } })).items,
  refreshOn: [NOTIFICATION_EVENT],
});

/** When each shown notification was made, by id. The server may not have heard that it was shown. */
const shownSetting = defineSetting({
  name: 'shown-notifications',
  schema: z.record(z.string(), z.number()),
  initial: {},
});

/** Screens that are nothing but the latest news of their subject. A ticket is not one: it lies open for its QR. */
const LIVE_SCREENS = [/^\/orders$/, /^\/order\/[^/]+$/, /\/chat(\/[^/]+)?$/, /\/pay$/];

/** Whether the open screen tells what a notification that opens `path` would. A payment screen follows its subject. */
export function showsTheSame(screen: string, path: string): boolean {
  const isAboutIt = screen === path || screen === `${path}/pay`;
  return isAboutIt && LIVE_SCREENS.some((pattern) => pattern.test(screen));
}

/** Hands each of the account's notifications to `show` once, whether it came over the socket or waited on the server. */
export function watchNotifications(
  account: Account,
  settings: Settings,
  app: AppName,
  show: (notification: Notification) => void,
): Cancel {
  const { link, ports } = account;
  const inbox = account.open(notificationsResource, app);
  const reported = new Set<string>();
  const retry = new Timer(ports.clock);

  function showNew(notifications: readonly Notification[]): void {
    const isAlive = (createdAt: number): boolean => createdAt + NOTIFICATION_LIFETIME > link.now();
    const shown = settings.get(shownSetting);
    const fresh = notifications.filter(({ id, createdAt }) => !(id in shown) && isAlive(Date.parse(createdAt)));
    if (fresh.length === 0) return;
    const remembered = [
      ...Object.entries(shown).filter(([, createdAt]) => isAlive(createdAt + NOTIFICATION_LIFETIME)),
      ...fresh.map(({ id, createdAt }) => [id, Date.parse(createdAt)] as const),
    ];
    // Of several that waited about one thing, only the last is still true.
    const latest = new Map(fresh.map((notification) => [`${notification.type} ${notification.refId}`, notification]));
    settings
      .set(shownSetting, Object.fromEntries(remembered))
      .then(() => [...latest.values()].forEach(show))
      .catch(ports.onError);
  }

  function reportShown(notifications: readonly Notification[]): void {
    const ids = notifications.flatMap(({ id }) => (reported.has(id) ? [] : [id])).slice(0, MAX_NOTIFICATIONS);
    if (ids.length === 0 || !link.isOnline) return;
    for (const id of ids) reported.add(id);
    account.api(markNotificationsShown, { body: { ids } }).catch(reportLater);
  }

  /** Not at the next change: a report tries the outbox first, which is itself a change, so two failures would spin. */
  function reportLater(error: unknown): void {
    if (!(error instanceof Unreachable)) return;
    retry.set(REPORT_AGAIN_AFTER, () => {
      reported.clear();
      reportShown(inbox.view().data);
    });
  }

  function onInboxChanged(): void {
    showNew(inbox.view().data);
    reportShown(inbox.view().data);
  }

  function onEvent(event: TopicEvent): void {
    if (event.kind !== 'data' || event.what !== NOTIFICATION_EVENT) return;
    const notification = readJson(Notification, JSON.stringify(event.data));
    if (notification?.opens.app === app) inbox.receive(notification).catch(ports.onError);
  }

  const cancels = [
    inbox.changed.listen(onInboxChanged),
    inbox.hold(),
    () => retry.clear(),
    account.realtime.follow(topic('user', account.userId ?? ''), { onEvent }),
  ];
  return () => {
    for (const cancel of cancels) cancel();
  };
}
