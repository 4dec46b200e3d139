import type { BoatPosition } from '@river-ferry/contract/captains';
import type { Order } from '@river-ferry/contract/taxi';
import { isPositionFresh } from '@river-ferry/domain/captain';
import { formats } from '@river-ferry/domain/format';
import { distanceKm, sailingMinutes } from '@river-ferry/domain/geo';
import type { Language } from '@river-ferry/domain/language';
import { pinName } from '@river-ferry/domain/pins';
import { isBoatAway } from '@river-ferry/domain/taxi';
import { type Instant, isoWithOffset, MINUTE, SECOND, wallClock } from '@river-ferry/domain/time';
import { html } from '../../infra/html.ts';
import { banner, facts, journey, mapButton, type Page } from './page.ts';
import { TEXTS } from './texts.ts';

const TONES = { accepted: 'info', arriving: 'info', on_board: 'info', finished: 'good', cancelled: 'bad' } as const;

/** How much of the way lies behind the passenger. */
function progressOf({ status, pickup, dropoff }: Order, boat: BoatPosition | null): number | undefined {
  if (status === 'arriving') return 0;
  if (status === 'finished') return 1;
  if (status !== 'on_board' || !boat) return undefined;
  const behind = distanceKm(pickup, boat);
  return behind / (behind + distanceKm(boat, dropoff) || 1);
}

/** The clock face at the pier: as it was, or as the boat's last position suggests. */
function arrivalOf(
  { status, endedAt, createdAt, dropoff }: Order,
  boat: BoatPosition | null,
  now: Instant,
): string | undefined {
  if (status === 'finished' && endedAt) return wallClock(endedAt).time;
  if (status !== 'on_board' || !boat || !isPositionFresh(Date.parse(boat.at), now)) return undefined;
  const expectedAt = now + sailingMinutes(boat, dropoff) * MINUTE;
  return `≈ ${wallClock(isoWithOffset(expectedAt, wallClock(createdAt).offsetMinutes)).time}`;
}

function whereaboutsOf(order: Order, boat: BoatPosition | null, now: Instant, language: Language): string | null {
  const [texts, format] = [TEXTS[language], formats[language]];
  if (!boat || (order.status === 'arriving' && !isBoatAway(order))) return null;
  if (!isPositionFresh(Date.parse(boat.at), now)) return texts.lastSeen(format.age(now - Date.parse(boat.at)));
  const target = order.status === 'on_board' ? order.dropoff : order.pickup;
  const minutes = sailingMinutes(boat, target);
  return texts.toGo(format.distance(distanceKm(boat, target) * 1000), format.duration(minutes * MINUTE));
}

/** It names neither the passenger nor the price. `boat` is null once the ride has ended. */
export function ridePage(order: Order, boat: BoatPosition | null, now: Instant, language: Language): Page {
  const [texts, format] = [TEXTS[language], formats[language]];
  // A link is made only once a captain has been accepted.
  const status = isBoatAway(order) ? 'accepted' : (order.status as keyof typeof TONES);
  const ends = [
    { pier: format.name(pinName(order.pickup)), time: order.startedAt ? format.time(order.startedAt) : undefined },
    { pier: format.name(pinName(order.dropoff)), time: arrivalOf(order, boat, now) },
  ];
  const whereabouts = whereaboutsOf(order, boat, now, language);
  const { name = '', regNumber = '' } = order.captain?.boat ?? {};
  const body = html`<article class="card">
      <div class="band"><h1>${texts.ride}</h1></div>
      ${whereabouts && html`<p class="lead">${whereabouts}</p>`}${journey(ends, progressOf(order, boat))}<hr>
      ${facts([
        [texts.boat, name],
        [texts.regNumber, regNumber],
      ])}
    </article>
    ${boat && mapButton(texts.boatOnMap, boat)}`;
  const refreshEvery = order.endedAt === null ? 5 * SECOND : 20 * SECOND;
  return { title: texts.ride, news: banner(TONES[status], texts.stages[status]), body, refreshEvery };
}
