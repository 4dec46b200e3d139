import { tzOffset } from '@date-fns/tz';
import { type CalendarDate, DAY, type Instant, isoWithOffset, MINUTE } from '@river-ferry/domain/time';
import { LRUCache } from 'lru-cache';

// Asking Intl is slow, and a reply asks about the same few times over and over.
const offsets = new LRUCache<string, number>({ max: 10_000 });

function offsetAt(timeZone: string, minute: number): number {
  const key = `${timeZone} ${minute}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(minute * MINUTE));
    offsets.set(key, offset);
  }
  return offset;
}

/** Clocks never change twice in a day, so a day that ends as it began answers for all of its minutes. */
export function offsetIn(timeZone: string, instant: Instant): number {
  const midnight = Math.floor(instant / DAY) * DAY;
  const atMidnight = offsetAt(timeZone, midnight / MINUTE);
  const isSteady = atMidnight === offsetAt(timeZone, (midnight + DAY) / MINUTE);
  return isSteady ? atMidnight : offsetAt(timeZone, Math.floor(instant / MINUTE));
}

/** The form in which a pier's times travel: `2027-06-01T12:00:00+04:00`. */
export function isoIn(timeZone: string, instant: Instant): string {
  return isoWithOffset(instant, offsetIn(timeZone, instant));
}

export function dateIn(timeZone: string, instant: Instant): CalendarDate {
  return isoIn(timeZone, instant).slice(0, 10);
}

/** When the zone's clocks show `HH:MM` on a date: the first time if that comes twice, an hour on if it is skipped. */
export function instantIn(timeZone: string, date: CalendarDate, time = '00:00'): Instant {
  const asUtc = Date.parse(`${date}T${time}Z`);
  const before = asUtc - offsetIn(timeZone, asUtc - DAY) * MINUTE;
  const after = asUtc - offsetIn(timeZone, asUtc + DAY) * MINUTE;
  return [before, after].find((instant) => instant + offsetIn(timeZone, instant) * MINUTE === asUtc) ?? before;
}
