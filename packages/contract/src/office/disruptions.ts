import { MAX_PLACES } from '@river-ferry/domain/layout';
import { z } from 'zod';
import { SeatingNotes } from '../bookings.ts';
import { ById, Command, Id, LatinName, line, Money, paragraphs } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { StopIndex, TripStop } from '../trips.ts';
import { OfficeVoyage, VoyageLabel } from './voyages.ts';

export const MAX_DELAY_MIN = 3 * 24 * 60;
export const MAX_ADVANCE_MIN = 24 * 60;
export const MAX_REASON = 500;

export const PlaceByHand = z.object({ ticketId: Id, placeId: line(16) });
export type PlaceByHand = z.infer<typeof PlaceByHand>;

const PlacesByHand = z
  .array(PlaceByHand)
  .max(MAX_PLACES)
  .refine((all) => new Set(all.map(({ ticketId }) => ticketId)).size === all.length, 'Name each ticket once')
  .describe('Everyone else is seated around these');

export const VoyageChange = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('delay'),
    stop: StopIndex.describe('This stop and every later one'),
    delayMin: z
      .int()
      .min(-MAX_ADVANCE_MIN)
      .max(MAX_DELAY_MIN)
      .describe('From the timetable; negative to leave earlier'),
  }),
  z.object({ kind: z.literal('drop_stop'), stop: StopIndex }),
  z.object({ kind: z.literal('end_early'), stop: StopIndex.describe('The new last stop') }),
  z.object({ kind: z.literal('swap'), vesselId: Id, places: PlacesByHand.optional() }),
  z.object({ kind: z.literal('reseat'), places: PlacesByHand }),
  z.object({ kind: z.literal('cancel') }),
]);
export type VoyageChange = z.infer<typeof VoyageChange>;

export const AffectedTicket = z.object({
  ticketId: Id,
  fullName: z.string().nullable(),
  latinName: LatinName,
  from: z.int(),
  to: z.int(),
  placeId: z.string().nullable(),
  newPlaceId: z.string().nullable().describe('Null when the place stays'),
  refund: Money.nullable().describe('The fare, or with a new place the supplement that it is not worth'),
  seatingNotes: SeatingNotes.describe('How its party is worse off'),
  needsHand: z.boolean().describe('A child left in a cabin with no adult: the change is refused until that is mended'),
  mayReturnInFull: z.boolean(),
  isReachable: z.boolean().describe('False for a sale at the pier: no message goes out, and a refund waits there'),
});
export type AffectedTicket = z.infer<typeof AffectedTicket>;

export const ChangePreview = z.object({
  stops: z.array(TripStop),
  tickets: z.array(AffectedTicket),
  seating: z
    .object({
      placeIds: z.array(z.string()),
      tickets: z.array(
        AffectedTicket.pick({ ticketId: true, fullName: true, latinName: true, from: true, to: true }).extend({
          placeId: z.string(),
        }),
      ),
    })
    .nullable()
    .describe('For a swap or a reseating: every place, and who would have it'),
  holdsEnded: z.int(),
  offSaleEnded: z.array(z.string()).describe('Blocked or kept places that the new vessel cannot spare'),
  clash: VoyageLabel.nullable().describe('Another voyage of the vessel that a delay runs into'),
});
export type ChangePreview = z.infer<typeof ChangePreview>;

export const disruptionRefusals = refusals({
  stop_is_behind: { status: 409, message: 'The vessel has already been at that stop.' },
  too_few_stops_left: { status: 422, message: 'Fewer than two stops would be left. Cancel the voyage instead.' },
  arrives_before_leaving: { status: 422, message: 'The vessel would arrive before it leaves the stop before.' },
  nothing_changes: { status: 409, message: 'The voyage is already so.' },
  passengers_do_not_fit: {
    status: 409,
    message: 'The fullest leg has {people} passengers; that vessel has {places} places and carries {capacity}.',
    facts: z.object({ people: z.int(), places: z.int(), capacity: z.int() }),
  },
});

const Explained = Command.extend({ reason: paragraphs(MAX_REASON, 0).default('').describe('Shown to passengers') });

/** What has been announced so far. The crew's marks are no part of it. */
const Announced = z.object({
  vesselId: Id.nullable(),
  stops: z.array(TripStop.pick({ departAt: true, dropped: true })),
});
const Consequences = ChangePreview.omit({ stops: true, seating: true });

export const previewVoyageChange = route({
  method: 'POST',
  path: '/api/office/voyages/:id/preview',
  access: 'operator',
  summary: 'Who a change would affect and what would be refunded',
  params: ById,
  body: z.object({ change: VoyageChange }),
  reply: ChangePreview,
});

export const changeVoyage = route({
  method: 'POST',
  path: '/api/office/voyages/:id/changes',
  access: 'operator',
  summary: 'Delay, shorten or cancel a voyage or swap its vessel or places, with the refunds and messages that follow',
  params: ById,
  body: Explained.extend({ change: VoyageChange }),
  shown: { version: Announced, figures: Consequences },
  reply: OfficeVoyage,
});

export const cancelVoyage = route({
  method: 'POST',
  path: '/api/office/voyages/:id/cancel',
  access: 'operator',
  summary: 'Cancel a voyage and refund in full every ticket that was not delivered',
  params: ById,
  body: Explained,
  shown: { figures: Consequences },
  reply: OfficeVoyage,
});
