import type { CrewTripSummary } from '@river-ferry/contract/boarding';
import { RUNS_LATE_BY } from '@river-ferry/domain/boarding';
import { sumOf } from '@river-ferry/domain/money';
import { DAY, type Instant } from '@river-ferry/domain/time';
import type { Account } from './account.ts';
import type { Phone } from './phone.ts';
import type { Cancel } from './ports.ts';
import { crewTripsResource } from './resources/crew-trips.ts';
import { passengerListResource } from './resources/passenger-list.ts';

/** A vessel may be out of coverage for this long. */
const LOOK_AHEAD = 2 * DAY;
/** A commuter ferry's whole day. As many again are fetched for later trips that have passengers. */
const MOST_LISTS = 30;
const FOLLOWED_LIVE = 3;

export function isOver({ status, arriveAt }: CrewTripSummary, now: Instant): boolean {
  return status === 'arrived' || Date.parse(arriveAt) + RUNS_LATE_BY <= now;
}

/** The most pressing first. An empty list is worth having too: its keys vouch for tickets sold later. */
function worthSaving(trips: readonly CrewTripSummary[], now: Instant): CrewTripSummary[] {
  const open = trips.filter((trip) => !isOver(trip, now) && trip.status !== 'cancelled');
  const isOverdue = (trip: CrewTripSummary): boolean => Date.parse(trip.arriveAt) < now;
  const coming = [...open.filter((trip) => !isOverdue(trip)), ...open.filter(isOverdue).reverse()].filter(
    (trip, index) => index < FOLLOWED_LIVE || Date.parse(trip.departAt) < now + LOOK_AHEAD,
  );
  const booked = coming.slice(MOST_LISTS).filter(({ passengers }) => passengers > 0);
  return [...coming.slice(0, MOST_LISTS), ...booked.slice(0, MOST_LISTS)];
}

/** Follows the nearest passenger lists live, and fetches the others one at a time when they have changed. */
export function downloadLists({ ports, link }: Phone, account: Account): Cancel {
  const trips = account.open(crewTripsResource);
  const followed = new Map<string, Cancel>();
  let seenAt: Instant | null | undefined;
  let round = 0;

  function follow(ids: string[]): void {
    for (const id of ids) if (!followed.has(id)) followed.set(id, account.open(passengerListResource, id).hold());
    for (const [id, release] of followed) if (!ids.includes(id) && followed.delete(id)) release();
  }

  async function download(): Promise<void> {
    const own = ++round;
    const wanted = worthSaving(trips.view().data, link.now());
    follow(wanted.slice(0, FOLLOWED_LIVE).map(({ id }) => id));
    for (const { id, listVersion } of wanted.slice(FOLLOWED_LIVE)) {
      const list = account.open(passengerListResource, id);
      await list.loaded;
      if (own !== round) return;
      const { data } = list.view();
      if (data && data.trip.version + sumOf(data.tally, Number) === listVersion) continue;
      const release = list.hold();
      await list.resume();
      release();
    }
  }

  function onTripsChanged(): void {
    const { updatedAt } = trips.view();
    if (updatedAt === seenAt) return;
    seenAt = updatedAt;
    download().catch(ports.onError);
  }

  const cancels = [trips.changed.listen(onTripsChanged), trips.hold()];
  onTripsChanged();
  return () => {
    round += 1;
    follow([]);
    for (const cancel of cancels) cancel();
  };
}
