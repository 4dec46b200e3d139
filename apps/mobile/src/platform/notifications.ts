import { PUSH_CHANNEL as channelId } from '@river-ferry/contract/push';
import { HOUR, SECOND } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import * as System from 'expo-notifications';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';
import { type Notice, type Notifications, toastNotice } from './notices.ts';
import { hasExactAlarms } from './phone-system.ts';
import { settingsStore } from './settings-store.ts';

const projectId = process.env.EXPO_PUBLIC_PROJECT_ID;
const planning = new Mutex();
const asking = new Mutex();
const ASKED = 'notifications-asked';

function contentOf({ title, body, path }: Notice): System.NotificationContentInput {
  return { title, body, sound: true, data: { path } };
}

function openTapped(response: System.NotificationResponse | null): void {
  const path = response?.notification.request.content.data?.path;
  if (typeof path !== 'string') return;
  System.clearLastNotificationResponse();
  router.navigate(path);
}

// Not `granted`, which stays true on Android when the app's notifications are switched off.
function isGranted({ status }: System.NotificationPermissionsStatus): boolean {
  return status === System.PermissionStatus.GRANTED;
}

/** Android 13 says "denied" before it has ever asked, so the app itself remembers whether it has. */
function ask(isByTap: boolean): Promise<boolean> {
  return asking.runExclusive(async () => {
    const permission = await System.getPermissionsAsync();
    const isDue = isByTap || (settingsStore.get(ASKED) === null && AppState.currentState === 'active');
    if (isGranted(permission) || !permission.canAskAgain || !isDue) return isGranted(permission);
    const answer = await System.requestPermissionsAsync();
    settingsStore.set(ASKED, 'yes');
    return isGranted(answer);
  });
}

/** Android may put off an inexact alarm by most of its delay, and by an hour at worst. Set this early, it is never late. */
function safeDelay(delay: number): number {
  return hasExactAlarms() ? delay : Math.max(delay - HOUR, delay / 2);
}

export const notifications: Notifications = {
  start(name) {
    System.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    void System.setNotificationChannelAsync(channelId, { name, importance: System.AndroidImportance.HIGH });
    // The tap that launched the app came before any listener.
    openTapped(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(openTapped);
    return () => subscription.remove();
  },

  access: async () => ({ isAllowed: isGranted(await System.getPermissionsAsync()), isPunctual: hasExactAlarms() }),
  askPermission: () => ask(true),
  askPunctuality: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

  async pushToken() {
    if (!projectId || !isGranted(await System.getPermissionsAsync())) return null;
    return (await System.getExpoPushTokenAsync({ projectId })).data;
  },

  async show(notice) {
    if (!(await ask(false))) return toastNotice(notice);
    await System.scheduleNotificationAsync({
      identifier: notice.id,
      content: contentOf(notice),
      trigger: { channelId },
    });
  },

  schedule(notices) {
    const plannedAt = Date.now();
    return planning.runExclusive(async () => {
      await System.cancelAllScheduledNotificationsAsync();
      if (notices.length === 0 || !(await ask(false))) return;
      for (const notice of notices) {
        const date = Math.max(plannedAt + safeDelay(notice.delay), Date.now() + 2 * SECOND);
        const trigger = { type: System.SchedulableTriggerInputTypes.DATE, date, channelId } as const;
        await System.scheduleNotificationAsync({ identifier: notice.id, content: contentOf(notice), trigger });
      }
    });
  },

  async clear() {
    await notifications.schedule([]);
    await System.dismissAllNotificationsAsync();
  },
};
