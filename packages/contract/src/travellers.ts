/** Changes to the people on paid tickets. Each keeps the tickets' codes, and is open until the vessel leaves. */
import { z } from 'zod';
import { Booking } from './bookings.ts';
import { DocumentDetails, SavedDocument, TravellerName } from './documents.ts';
import { ById, Command, Id } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const TicketHolder = z.object({
  fullName: z.string().nullable(),
  document: SavedDocument.omit({ id: true, createdAt: true, version: true })
    .nullable()
    .describe('Null for a sale at the pier that asked for none'),
  needsSexAndCitizenship: z.boolean(),
  lapChildMaxAge: z.int(),
});
export type TicketHolder = z.infer<typeof TicketHolder>;

export const ShownHolder = TicketHolder.pick({ fullName: true, document: true });

export const Correction = Command.extend({
  fullName: TravellerName.optional().describe('Alone, it leaves the rest of the document as it is'),
  document: DocumentDetails.optional(),
});
export type Correction = z.infer<typeof Correction>;

export const ONE_CORRECTION = [
  ({ fullName, document }: Correction): boolean => (fullName === undefined) !== (document === undefined),
  'Give either fullName or document',
] as const;

export const LapMove = Command.extend({ to: Id.describe("Another adult's ticket in the same booking") });

export const travellerRefusals = refusals({
  not_amendable: {
    status: 409,
    message: "A traveller can be changed only on a voyage's standing ticket, before the vessel leaves.",
  },
  already_corrected: { status: 409, message: 'This ticket was corrected once already. The carrier can do it again.' },
  change_under_way: { status: 409, message: 'Pay for or release the change of date of this ticket first.' },
  lap_not_free: { status: 409, message: 'A lap child needs an adult of the booking who has no other lap child.' },
  lap_child_boarded: { status: 409, message: 'A lap child is moved only while neither adult has boarded.' },
  vessel_full: { status: 409, message: 'The vessel may carry nobody else, not even on a lap.' },
});

export const getTicketHolder = route({
  method: 'GET',
  path: '/api/tickets/:id/traveller',
  access: 'user',
  summary: 'The name and document on a ticket',
  params: ById,
  reply: TicketHolder,
});

export const correctTicketHolder = route({
  method: 'POST',
  path: '/api/tickets/:id/traveller',
  access: 'user',
  summary: 'Correct the name or document on a ticket, once',
  params: ById,
  body: Correction.refine(...ONE_CORRECTION),
  shown: { version: ShownHolder },
  reply: Booking,
});

export const addLapChild = route({
  method: 'POST',
  path: '/api/tickets/:id/lap-child',
  access: 'user',
  summary: "Add a lap child to an adult's paid ticket, at no charge",
  params: ById,
  body: Command.extend({ document: DocumentDetails }),
  reply: Booking,
});

export const moveLapChild = route({
  method: 'POST',
  path: '/api/tickets/:id/move',
  access: 'user',
  summary: "Move a lap child's ticket to another adult of the booking",
  params: ById,
  body: LapMove,
  reply: Booking,
});
