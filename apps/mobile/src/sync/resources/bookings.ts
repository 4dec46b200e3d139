import { Booking, getBooking, listBookings } from '@river-ferry/contract/bookings';
import { DAY, type Instant } from '@river-ferry/domain/time';
import { compareText, defineList, type FetchContext } from '../resource.ts';

const FIRST_PAGE = 10;
const LATER_PAGES = 100;
/** A late payment or a late scan can still change a booking this long after it was made or sailed. */
const SETTLES_IN = 2 * DAY;

/** Newest first. */
export const bookingsResource = defineList({
  name: 'bookings',
  schema: Booking,
  key: (booking) => booking.id,
  compare: (a, b) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id),
  fetch: fetchBookings,
  fetchRow: ({ api, key }) => api(getBooking, { params: { id: key } }),
  refreshOn: ['booking'],
});

/** Pages back only as far as anything can still change, so that a poll stays small with years of trips saved. */
async function fetchBookings(context: FetchContext<readonly Booking[], void>): Promise<Booking[]> {
  const { api, saved } = context;
  const horizon = horizonOf(context);
  const fetched: Booking[] = [];
  let query: { limit: number; cursor?: string } = { limit: FIRST_PAGE };
  for (;;) {
    const { items, nextCursor } = await api(listBookings, { query });
    fetched.push(...items);
    if (nextCursor === null) return fetched;
    const reached = Date.parse(items.at(-1)?.createdAt ?? '');
    if (reached < horizon) return [...saved.filter(({ createdAt }) => Date.parse(createdAt) <= reached), ...fetched];
    query = { limit: LATER_PAGES, cursor: nextCursor };
  }
}

/** Bookings made before this are settled. Once a week everything is read again, in case staff changed an old one. */
function horizonOf({ saved, refreshedAt, now }: FetchContext<readonly Booking[], void>): Instant {
  const weekOf = (time: Instant): number => Math.floor(time / (7 * DAY));
  if (refreshedAt === null || weekOf(refreshedAt) !== weekOf(now)) return -Infinity;
  const settledBefore = refreshedAt - SETTLES_IN;
  return saved
    .filter(({ trip, refunds }) => Date.parse(trip.to.arriveAt) > settledBefore || refunds.some(isOnItsWay))
    .reduce((oldest, { createdAt }) => Math.min(oldest, Date.parse(createdAt)), settledBefore);
}

function isOnItsWay(refund: Booking['refunds'][number]): boolean {
  return refund.status !== 'succeeded';
}
