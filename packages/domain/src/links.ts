import { HOUR, type Instant } from './time.ts';

export const LINK_KINDS = ['ticket', 'order'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** Long enough for whoever follows a trip to see that it has ended. */
const AFTER_THE_END = HOUR;
/** A vessel can run late with nobody announcing it, and a crew can forget to mark its arrival. */
const LATENESS = 6 * HOUR;

/** `endedAt` is a marked arrival or the end of a ride. Only a timetabled trip has an `expectedAt`. */
export function hasLinkLapsed(trip: { endedAt: Instant | null; expectedAt?: Instant }, now: Instant): boolean {
  return now >= (trip.endedAt === null ? (trip.expectedAt ?? Infinity) + LATENESS : trip.endedAt + AFTER_THE_END);
}
