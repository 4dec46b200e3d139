import type { Booking } from '@river-ferry/contract/bookings';
import { type Instant, MINUTE } from '@river-ferry/domain/time';
import { isOver } from '@river-ferry/domain/trip';
import type { Account } from './account.ts';
import type { Cancel } from './ports.ts';
import { bookingsResource } from './resources/bookings.ts';
import { userResource } from './resources/user.ts';

const MINUTES_BEFORE = [60, 15];
/** iOS keeps only 64 scheduled notifications for an app. */
const MAX_REMINDERS = 12;

export interface Reminder {
  bookingId: string;
  trip: Booking['trip'];
  minutesBefore: number;
  at: Instant;
}

/** The nearest reminders still to come. Two bookings that board together get one. */
function remindersFor(bookings: readonly Booking[], now: Instant): Reminder[] {
  const boardings = new Map(
    bookings.filter(isToBoard).map((booking) => [`${booking.trip.id} ${booking.trip.from.departAt}`, booking]),
  );
  return [...boardings.values()]
    .flatMap(({ id: bookingId, trip }) =>
      MINUTES_BEFORE.map((minutesBefore) => ({
        bookingId,
        trip,
        minutesBefore,
        at: Date.parse(trip.from.departAt) - minutesBefore * MINUTE,
      })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}

function isToBoard({ trip, tickets }: Booking): boolean {
  const willCall = !isOver(trip) && !trip.from.dropped && trip.stage !== 'departed' && trip.stage !== 'arrived';
  return willCall && tickets.some(({ status }) => status === 'valid');
}

/** Calls `schedule` with the whole plan whenever a sale, a delay, a return, a setting or the clock changes it. */
export function watchReminders(account: Account, schedule: (reminders: Reminder[]) => void): Cancel {
  const { link } = account;
  const bookings = account.open(bookingsResource);
  const user = account.open(userResource);
  let last: { saved: readonly Booking[]; isWanted: boolean } | undefined;

  function plan(): void {
    const { data: saved, status } = bookings.view();
    const isWanted = user.view().data?.notifications.boarding ?? false;
    if (!bookings.isLoaded || status === 'loading' || (last?.saved === saved && last.isWanted === isWanted)) return;
    last = { saved, isWanted };
    schedule(isWanted ? remindersFor(saved, link.now()) : []);
  }

  const cancels = [
    bookings.changed.listen(plan),
    user.changed.listen(plan),
    link.clockChanged.listen(() => {
      last = undefined;
      plan();
    }),
  ];
  plan();
  return () => {
    for (const cancel of cancels) cancel();
  };
}
