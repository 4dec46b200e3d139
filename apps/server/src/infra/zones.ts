import { tzOffset } from '@date-fns/tz';
import { type CalendarDate, DAY, type Instant, isoWithOffset, MINUTE } from '@river-ferry/domain/time';
import { LRUCache } from 'lru-cache';

// Asking Intl is slow, and a reply asks about the same few times over and over.
const offsets = new LRUCache<string, number>({ max: 10_000 });

export function offsetIn(timeZone: string, instant: Instant): number {
  const key = `${timeZone} ${Math.floor(instant / MINUTE)}`;
  const offset = offsets.get(key) ?? tzOffset(timeZone, new Date(instant));
  offsets.set(key, offset);
  return offset;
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
