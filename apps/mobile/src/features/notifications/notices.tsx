import type { AppName, Notification } from '@river-ferry/contract/notifications';
import { MINUTE } from '@river-ferry/domain/time';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAccount, usePhone } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import type { ScheduledNotice } from '../../platform/notices.ts';
import { notifications } from '../../platform/notifications.ts';
import { showsTheSame, watchNotifications } from '../../sync/notifications.ts';
import { type Reminder, watchReminders } from '../../sync/reminders.ts';
import { useTexts } from './texts.ts';
import { useNoticeAccess } from './use-notice-access.ts';
import { usePushToken } from './use-push-token.ts';

/** Shows the account's notifications, whatever the screen. It draws nothing. */
export function Notices({ app }: { app: AppName }): null {
  const phone = usePhone();
  const account = useAccount();
  const pathname = usePathname();
  const channelName = useTexts()('channel');

  const show = useEffectEvent(({ id, title, body, opens: { path } }: Notification) => {
    if (AppState.currentState === 'active' && showsTheSame(pathname, path)) return;
    notifications.show({ id, title, body, path, isOpen: pathname === path }).catch(phone.ports.onError);
  });

  useEffect(() => notifications.start(channelName), [channelName]);
  usePushToken(app);

  useEffect(() => {
    if (account.userId === null) return;
    const stopWatching = watchNotifications(account, phone.settings, app, show);
    return () => {
      stopWatching();
      if (phone.account.userId !== account.userId) notifications.clear().catch(phone.ports.onError);
    };
  }, [phone, account, app]);

  return null;
}

/** Hands boarding reminders to the system, so that they come with no signal and with the app closed. */
export function BoardingReminders(): null {
  const phone = usePhone();
  const account = useAccount();
  const t = useTexts();
  const format = useFormat();
  const { isAllowed, isPunctual } = useNoticeAccess() ?? {};

  useEffect(() => {
    if (account.userId === null || isAllowed === undefined) return;
    const toNotice = ({ bookingId, trip, minutesBefore, at }: Reminder): ScheduledNotice => ({
      id: `reminder-${bookingId}-${minutesBefore}`,
      title: isPunctual
        ? t('reminderTitle', { wait: format.duration(minutesBefore * MINUTE) })
        : t('reminderTitleAt', { time: format.time(trip.from.departAt) }),
      body: t('reminderBody', {
        vessel: trip.vesselName,
        from: format.name(trip.from),
        to: format.name(trip.to),
        time: format.time(trip.from.departAt),
      }),
      path: `/booking/${bookingId}`,
      delay: at - phone.link.now(),
    });
    return watchReminders(account, (reminders) => {
      notifications.schedule(reminders.map(toNotice)).catch(phone.ports.onError);
    });
  }, [phone, account, t, format, isAllowed, isPunctual]);

  return null;
}
