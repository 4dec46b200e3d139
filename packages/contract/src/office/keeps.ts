import { KEEP_STATES } from '@river-ferry/domain/pier-sales';
import { z } from 'zod';
import { ById, Command, Done, Id, line } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { StopIndex, TripStop } from '../trips.ts';
import { CrewMember } from './vessels.ts';

export const MAX_KEPT_PLACES = 100;

const Choices = z.object({
  crew: z.array(CrewMember),
  stops: z.array(TripStop.pick({ name: true, nameEn: true })),
});
export type KeepChoices = z.infer<typeof Choices>;

const Kept = z.object({ id: Id, crewPhone: z.string().nullable(), from: z.int(), to: z.int(), count: z.int() });

export const VoyageKeep = Kept.extend({
  state: z.enum(KEEP_STATES),
  isOnPhone: z.boolean(),
  unsold: z.array(z.string()).describe('Places that are still kept on some leg'),
});
export type VoyageKeep = z.infer<typeof VoyageKeep>;

const LineKeep = Kept.extend({
  voyages: z.int().describe('Coming voyages on which it keeps places'),
  shortVoyages: z.int().describe('Coming voyages on which it keeps fewer than it should, or none'),
});
export type LineKeep = z.infer<typeof LineKeep>;

export const KeepRequest = Command.extend({
  userId: Id,
  from: StopIndex,
  to: StopIndex,
  count: z.int().min(1).max(MAX_KEPT_PLACES),
});
export type KeepRequest = z.infer<typeof KeepRequest>;

/** Two people who each see too few places kept must not both add them. */
export const KeptSoFar = z.object({ items: z.array(ById) });

export const keepRefusals = refusals({
  not_in_crew: { status: 422, message: "This person is not in the vessel's crew." },
  no_such_leg: { status: 422, message: 'The first stop must come before the last, and both must still be served.' },
});

export const listVoyageKeeps = route({
  method: 'GET',
  path: '/api/office/voyages/:id/keeps',
  access: 'operator',
  summary: 'The places kept for crew phones on a voyage',
  params: ById,
  reply: Choices.extend({ items: z.array(VoyageKeep) }),
});

export const keepOnVoyage = route({
  method: 'POST',
  path: '/api/office/voyages/:id/keeps',
  access: 'operator',
  summary: 'Keep places for one crew phone. They are not sold online or at the window',
  params: ById,
  body: KeepRequest.extend({
    placeIds: z.array(line(16)).max(MAX_KEPT_PLACES).default([]).describe('Any that are not named are chosen'),
  }),
  shown: { version: KeptSoFar },
  reply: ById,
});

export const recallKeep = route({
  method: 'POST',
  path: '/api/office/keeps/:id/recall',
  access: 'operator',
  summary: 'Take back unsold places: at once if no phone has them, or else when that phone confirms',
  params: ById,
  body: Command,
  reply: z.object({ state: z.enum(KEEP_STATES) }),
});

export const giveUpPhone = route({
  method: 'POST',
  path: '/api/office/keeps/:id/lost-phone',
  access: 'operator',
  summary:
    "Stop waiting for the phone that has these places. On all its voyages, recalled places go on sale and kept ones go to the person's next phone",
  params: ById,
  body: Command,
  reply: Done,
});

export const listLineKeeps = route({
  method: 'GET',
  path: '/api/office/lines/:id/keeps',
  access: 'operator',
  summary: "The places kept for crew phones on each of a line's voyages",
  params: ById,
  reply: Choices.extend({ items: z.array(LineKeep) }),
});

export const keepOnLine = route({
  method: 'POST',
  path: '/api/office/lines/:id/keeps',
  access: 'operator',
  summary: 'Keep places on every coming voyage of a line, and on those added later',
  params: ById,
  body: KeepRequest,
  shown: { version: KeptSoFar },
  reply: ById,
});

export const endLineKeep = route({
  method: 'DELETE',
  path: '/api/office/line-keeps/:id',
  access: 'operator',
  summary: "Stop keeping places on a line, and take back its voyages' unsold ones",
  params: ById,
  reply: Done,
});
