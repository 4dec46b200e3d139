import { currentStop, type StopMark } from '@river-ferry/domain/marks';
import { type Instant, MINUTE, wallClock } from '@river-ferry/domain/time';
import type { Tx } from '../../infra/scope.ts';
import { journeyView, type LiveBooking, readLiveBookings } from '../bookings/index.ts';
import { type NewNotification, notify } from '../notifications/index.ts';
import { stopView } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';

/** A mark that waited longer than this for a signal would call people to a vessel that has gone. */
const NEWS_FOR = 15 * MINUTE;

type News = Pick<NewNotification, 'type' | 'title' | 'body'>;

function newsFor(trip: Trip, { stop, mark }: StopMark, { booking, tickets }: LiveBooking): News | null {
  const { name, nameEn, departAt } = stopView(trip.stops, stop);
  const { vesselName } = trip;
  if (booking.fromStop === stop && mark === 'departed') {
    const { from, to } = journeyView(trip, booking);
    if (from.isEstimate) {
      const time = wallClock(from.departAt).time;
      return {
        type: 'boarding',
        title: { en: 'Your boat has set out', ru: 'Катер вышел' },
        body: {
          en: `${vesselName} should be at ${from.nameEn} at about ${time}.`,
          ru: `${vesselName}, ${from.name}: примерно в ${time}.`,
        },
      };
    }
    return {
      type: 'status',
      title: { en: 'Your vessel has left', ru: 'Судно отправилось' },
      body: { en: `${vesselName}: ${nameEn} → ${to.nameEn}.`, ru: `${vesselName}: ${name} → ${to.name}.` },
    };
  }
  if (booking.fromStop === stop && currentStop(trip) === stop && tickets.some(({ status }) => status === 'valid')) {
    const time = wallClock(departAt).time;
    return {
      type: 'boarding',
      title: { en: 'Boarding has started', ru: 'Началась посадка' },
      body: {
        en: `${vesselName} leaves ${nameEn} at ${time}. Have your ticket ready.`,
        ru: `${vesselName}, ${name}: отправление в ${time}. Приготовьте билет.`,
      },
    };
  }
  if (booking.toStop !== stop || mark === 'departed' || tickets.every(({ usedAt }) => usedAt === null)) return null;
  return {
    type: 'status',
    title: { en: 'You have arrived', ru: 'Вы прибыли' },
    body: { en: `${nameEn}. This is your stop.`, ru: `${name}. Это ваша остановка.` },
  };
}

/** Tells those who board or get off at the marked stop. */
export async function announceMark(tx: Tx, trip: Trip, mark: StopMark, actedAt: Instant): Promise<void> {
  if (tx.now - actedAt >= NEWS_FOR) return;
  for (const live of await readLiveBookings(tx, trip.id)) {
    const { id, userId, status } = live.booking;
    const news = status === 'held' ? null : newsFor(trip, mark, live);
    if (news && userId)
      await notify(tx, userId, { ...news, refId: id, opens: { app: 'passenger', path: `/booking/${id}` } });
  }
}
