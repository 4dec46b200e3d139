import { PUSH_CHANNEL as channelId } from '@river-ferry/contract/push';
import { SECOND } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import * as System from 'expo-notifications';
import { router } from 'expo-router';
import { type Notice, type Notifications, toastNotice } from './notices.ts';

const projectId = process.env.EXPO_PUBLIC_PROJECT_ID;
const planning = new Mutex();

function contentOf({ title, body, path }: Notice): System.NotificationContentInput {
  return { title, body, sound: true, data: { path } };
}

function openTapped(response: System.NotificationResponse | null): void {
  const path = response?.notification.request.content.data?.path;
  if (typeof path !== 'string') return;
  System.clearLastNotificationResponse();
  router.navigate(path);
}

async function askPermission(): Promise<boolean> {
  const { status, granted } = await System.getPermissionsAsync();
  return status === System.PermissionStatus.UNDETERMINED ? (await System.requestPermissionsAsync()).granted : granted;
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

  askPermission,

  async pushToken() {
    if (!projectId || !(await System.getPermissionsAsync()).granted) return null;
    return (await System.getExpoPushTokenAsync({ projectId })).data;
  },

  async show(notice) {
    if (!(await askPermission())) return toastNotice(notice);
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
      if (notices.length === 0 || !(await askPermission())) return;
      for (const notice of notices) {
        const date = Math.max(plannedAt + notice.delay, Date.now() + 2 * SECOND);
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
