import { type Instant, isoWithOffset, wallClock } from '@river-ferry/domain/time';

/** An instant on the same clock face as a time that the server gave, so that the phone's own zone never shows. */
export function inZoneOf(iso: string, instant: Instant): string {
  return isoWithOffset(instant, wallClock(iso).offsetMinutes);
}
