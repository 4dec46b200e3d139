import { Coordinates } from '@river-ferry/contract/fields';
import type { Order } from '@river-ferry/contract/taxi';
import { MAX_PARTY } from '@river-ferry/domain/taxi';
import { HOUR, type Instant } from '@river-ferry/domain/time';
import { z } from 'zod';

/** After this long the passenger is probably somewhere else. */
const DRAFT_LIFETIME = 2 * HOUR;

export const Draft = z.object({
  pickup: Coordinates.nullable(),
  dropoff: Coordinates.nullable(),
  pax: z.int().min(1).max(MAX_PARTY),
  /** The order last made from it. */
  orderId: z.string().nullable(),
  editedAt: z.number(),
});
export type Draft = z.infer<typeof Draft>;
export type End = 'pickup' | 'dropoff';

export const EMPTY_DRAFT: Draft = { pickup: null, dropoff: null, pax: 1, orderId: null, editedAt: 0 };

/** A draft outlives an order that was refused, expired or cancelled, but not a ride that was taken. */
export function draftToResume(saved: Draft, orders: readonly Order[], now: Instant): Draft {
  const wasRidden = orders.some(({ id, startedAt }) => id === saved.orderId && startedAt !== null);
  return wasRidden || now - saved.editedAt > DRAFT_LIFETIME ? EMPTY_DRAFT : saved;
}
