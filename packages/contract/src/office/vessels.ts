import { MAX_PLACES } from '@river-ferry/domain/layout';
import { z } from 'zod';
import { ById, Done, Id, line, listOf, Phone } from '../fields.ts';
import { Layout, LayoutInput } from '../layout.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { VoyageLabel } from './voyages.ts';

export const MAX_CREW = 50;
export const MAX_CAPACITY = 2 * MAX_PLACES;

export const VesselRow = z.object({
  id: Id,
  name: z.string(),
  regNumber: z.string(),
  capacity: z.int().describe('People aboard, lap children included'),
  seats: z.int(),
  berths: z.int(),
  crewCount: z.int(),
});
export type VesselRow = z.infer<typeof VesselRow>;

export const CrewMember = z.object({
  userId: Id,
  phone: z.string(),
  hasLostNumber: z
    .boolean()
    .default(false)
    .describe("The number is someone else's, and the member's devices still work"),
});
export type CrewMember = z.infer<typeof CrewMember>;

export const OfficeVessel = VesselRow.extend({ layout: Layout, crew: z.array(CrewMember) });
export type OfficeVessel = z.infer<typeof OfficeVessel>;

export const VesselInput = z.object({
  name: line(60),
  regNumber: line(40, 0),
  capacity: z.int().min(1).max(MAX_CAPACITY),
  layout: LayoutInput,
});
export type VesselInput = z.infer<typeof VesselInput>;

const VesselForm = OfficeVessel.pick({ name: true, regNumber: true, capacity: true, layout: true });

export const RefitOutcome = z.object({
  updated: z.int().describe('Future voyages that take the new layout and capacity'),
  keptCount: z.int(),
  kept: z
    .array(VoyageLabel.extend({ missingPlaceIds: z.array(z.string()) }))
    .describe('The first of those that keep the old ones, since a taken place or the room for it would go'),
});
export type RefitOutcome = z.infer<typeof RefitOutcome>;

export const vesselRefusals = refusals({
  vessel_name_taken: { status: 409, message: 'Another of your vessels has this name.' },
  vessel_in_use: { status: 409, message: 'This vessel has voyages or lines.' },
  crew_is_full: { status: 409, message: `A vessel has at most ${MAX_CREW} crew.` },
});

export const listVessels = route({
  method: 'GET',
  path: '/api/office/vessels',
  access: 'operator',
  summary: "The carrier's vessels",
  reply: listOf(VesselRow),
});

export const getVessel = route({
  method: 'GET',
  path: '/api/office/vessels/:id',
  access: 'operator',
  summary: 'A vessel with its layout and crew',
  params: ById,
  reply: OfficeVessel,
});

export const previewVessel = route({
  method: 'POST',
  path: '/api/office/vessels/:id/preview',
  access: 'operator',
  summary: 'What saving a vessel would do to its future voyages',
  params: ById,
  body: VesselInput,
  shown: { version: VesselForm },
  reply: RefitOutcome,
});

export const saveVessel = route({
  method: 'PUT',
  path: '/api/office/vessels/:id',
  access: 'operator',
  summary: "Add a vessel under the caller's id, or change it",
  params: ById,
  body: VesselInput,
  shown: { version: VesselForm, figures: RefitOutcome },
  reply: RefitOutcome,
});

export const deleteVessel = route({
  method: 'DELETE',
  path: '/api/office/vessels/:id',
  access: 'operator',
  summary: 'Delete a vessel that has no voyages',
  params: ById,
  reply: Done,
});

export const addCrew = route({
  method: 'POST',
  path: '/api/office/vessels/:id/crew',
  access: 'operator',
  summary: 'Add someone to the crew, whether or not they have an account yet',
  params: ById,
  body: z.object({ phone: Phone }),
  reply: CrewMember,
});

export const removeCrew = route({
  method: 'DELETE',
  path: '/api/office/vessels/:id/crew/:userId',
  access: 'operator',
  summary: 'Take someone off the crew, at once',
  params: ById.extend({ userId: Id }),
  reply: Done,
});
