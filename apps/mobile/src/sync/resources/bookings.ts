import { Booking, getBooking, listBookings } from '@river-ferry/contract/bookings';
import { awaitsRefund, fetchHistory } from '../paging.ts';
import { compareText, defineList, type FetchContext } from '../resource.ts';

/** Newest first. */
export const bookingsResource = defineList({
  name: 'bookings',
  schema: Booking,
  key: (booking) => booking.id,
  // Ids grow with time.
  showsEarly: true,
  compare: (a, b) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id),
  fetch: (context: FetchContext<readonly Booking[], void>) =>
    fetchHistory(context, {
      page: (query) => context.api(listBookings, { query: { ...query, ended: 'unread' } }),
      mayChange: (booking, settledBefore) =>
        Date.parse(booking.trip.to.arriveAt) > settledBefore || awaitsRefund(booking),
    }),
  fetchRow: ({ api, key }) => api(getBooking, { params: { id: key } }),
  refreshOn: ['booking'],
});
