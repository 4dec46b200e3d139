import { DAY } from '@river-ferry/domain/time';
import { type Notifications, toastNotice } from './notices.ts';

/** A browser runs a timer of more than about 24 days at once. */
const LONGEST_DELAY = 20 * DAY;

let timers: ReturnType<typeof setTimeout>[] = [];

/** In a browser a notification is a toast, and reminders come only while the page is open. */
export const notifications: Notifications = {
  start: () => () => undefined,
  access: async () => ({ isAllowed: true, isPunctual: true }),
  askPermission: async () => true,
  askPunctuality: async () => undefined,
  pushToken: async () => null,
  show: async (notice) => toastNotice(notice),
  async schedule(notices) {
    timers.forEach(clearTimeout);
    timers = notices
      .filter(({ delay }) => delay < LONGEST_DELAY)
      .map((notice) => setTimeout(() => toastNotice(notice), notice.delay));
  },
  clear: () => notifications.schedule([]),
};
