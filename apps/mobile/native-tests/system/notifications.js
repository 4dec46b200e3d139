// expo-notifications: NotificationPermissionsModule.kt, ExpoSchedulingDelegate.kt and the iOS permissions requester.
const { system } = require('./index.js');

const HOUR = 3_600_000;
const hasPrompt = () => !system.isAndroid || system.version >= 33;

async function getPermissionsAsync() {
  if (!hasPrompt()) {
    const granted = system.permissions.notifications?.answer !== 'refuse';
    return { status: granted ? 'granted' : 'denied', granted, canAskAgain: granted };
  }
  const permission = system.permission('notifications');
  // Until they are granted `areNotificationsEnabled` is false, which the module reports as a denial.
  return system.isAndroid && !permission.granted ? { ...permission, status: 'denied' } : permission;
}

module.exports = {
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (hasPrompt()) await system.request('notifications');
    return getPermissionsAsync();
  },
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `ExpoPushToken[${projectId}]` }),
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void system.channels.add(id),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: (listener) => system.listen('notification tapped', listener),
  async scheduleNotificationAsync({ identifier, content, trigger: { date = Date.now() } }) {
    const isInexact = system.isAndroid && system.version >= 31 && !system.allowsExactAlarms;
    const window = isInexact ? Math.min(HOUR, 0.75 * (date - Date.now())) : 0;
    system.scheduled.set(identifier, { ...content, earliest: date, latest: date + window });
  },
  cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
  async dismissAllNotificationsAsync() {},
};
