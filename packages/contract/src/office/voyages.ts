import { DOCUMENT_TYPES } from '@river-ferry/domain/documents';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { MAX_PLACES } from '@river-ferry/domain/layout';
import { CLAIM_STATES } from '@river-ferry/domain/places';
import { TRIP_STATUSES } from '@river-ferry/domain/trip';
import { z } from 'zod';
import { SEXES } from '../documents.ts';
import { ById, Command, Day, Done, Id, LatinName, line, listOf, pageOf, queryInt, Time } from '../fields.ts';
import { Layout } from '../layout.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { ReturnRule, StopIndex, TripStop } from '../trips.ts';
import { Itinerary, PairFare, Tariff } from './itinerary.ts';

/** How many voyages a preview names; it counts the rest. */
export const MAX_NAMED_VOYAGES = 50;

const Named = TripStop.pick({ name: true, nameEn: true });

/** Enough to name a voyage. One that is not saved yet has no id. */
export const VoyageLabel = z.object({ id: Id.nullable(), departAt: Time, from: Named, to: Named });
export type VoyageLabel = z.infer<typeof VoyageLabel>;

export const VoyageRow = z.object({
  id: Id,
  status: z.enum(TRIP_STATUSES),
  lineId: Id.nullable(),
  vesselId: Id.nullable(),
  vesselName: z.string(),
  capacity: z.int(),
  notice: z.string().nullable(),
  stops: z.array(TripStop),
  sold: z.int().describe('Tickets that stand'),
  held: z.int(),
  aboard: z.int().describe('Tickets checked in'),
  peak: z.int().describe('Tickets on the fullest leg'),
});
export type VoyageRow = z.infer<typeof VoyageRow>;

export const OfficeVoyage = VoyageRow.extend({
  fares: z.array(PairFare),
  returnRule: ReturnRule,
  layout: Layout,
  claims: z.array(
    z.object({ from: z.int(), to: z.int(), state: z.enum(CLAIM_STATES), placeIds: z.array(z.string().nullable()) }),
  ),
  canDelete: z.boolean(),
});
export type OfficeVoyage = z.infer<typeof OfficeVoyage>;

/** Fares and legs name stops by position, so they mean something else once these change. */
const Piers = z.array(TripStop.pick({ pierId: true }));

export const ManifestEntry = z.object({
  ticketId: Id,
  fullName: z.string().nullable(),
  latinName: LatinName,
  birthDate: Day.nullable(),
  documentType: z.enum(DOCUMENT_TYPES).nullable(),
  documentNumber: z.string().nullable(),
  sex: z.enum(SEXES).nullable(),
  citizenship: z.string().nullable(),
  fareType: z.enum(FARE_TYPES),
  placeId: z.string().nullable().describe('Null for a child on a lap'),
  from: z.int(),
  to: z.int(),
  isAboard: z.boolean(),
});
export type ManifestEntry = z.infer<typeof ManifestEntry>;

export const voyageRefusals = refusals({
  vessel_busy: {
    status: 409,
    message: 'The vessel is on another voyage then, which leaves at {departAt}.',
    facts: z.object({ voyageId: Id.nullable(), departAt: Time }),
  },
  leg_takes_no_time: {
    status: 422,
    message: 'Stop {stop} is reached in no time. Times are local to each pier.',
    facts: z.object({ stop: z.int().describe('From 1') }),
  },
  no_such_stop: { status: 422, message: 'The voyage makes no such stop.' },
  leaves_in_the_past: { status: 422, message: 'That departure is in the past.' },
  voyage_is_over: { status: 409, message: 'This voyage has arrived or was cancelled.' },
  voyage_cannot_be_deleted: {
    status: 409,
    message: 'This voyage has had bookings or belongs to a line. Cancel it instead.',
  },
});

export const listOfficeVoyages = route({
  method: 'GET',
  path: '/api/office/voyages',
  access: 'operator',
  summary: "The carrier's voyages by departure; with no dates, those that have not yet arrived",
  query: z.object({
    from: Day.optional().describe('The first day, at the first pier'),
    to: Day.optional(),
    lineId: Id.optional(),
    vesselId: Id.optional(),
    cursor: z
      .string()
      .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'Not a cursor of this list')
      .optional(),
    limit: queryInt(1, 200).default(50),
  }),
  reply: pageOf(VoyageRow),
});

export const getOfficeVoyage = route({
  method: 'GET',
  path: '/api/office/voyages/:id',
  access: 'operator',
  summary: 'A voyage with its fares, layout and taken places',
  params: ById,
  reply: OfficeVoyage,
});

export const addVoyage = route({
  method: 'POST',
  path: '/api/office/voyages',
  access: 'operator',
  summary: 'Add a single voyage',
  body: Itinerary.extend({ ...Command.shape, date: Day }),
  reply: OfficeVoyage,
});

export const setVoyageTariff = route({
  method: 'PUT',
  path: '/api/office/voyages/:id/tariff',
  access: 'operator',
  summary: 'Change the fares and the return rule; tickets and holds keep their own',
  params: ById,
  body: Tariff,
  shown: { version: OfficeVoyage.pick({ fares: true, returnRule: true }).extend({ stops: Piers }) },
  reply: OfficeVoyage,
});

export const deleteVoyage = route({
  method: 'DELETE',
  path: '/api/office/voyages/:id',
  access: 'operator',
  summary: 'Delete a single voyage that was never booked',
  params: ById,
  reply: Done,
});

export const setPlacesOnSale = route({
  method: 'POST',
  path: '/api/office/voyages/:id/places',
  access: 'operator',
  summary: 'Take places off sale between two stops, or put them back',
  params: ById,
  body: Command.extend({
    placeIds: z.array(line(12)).min(1).max(MAX_PLACES),
    from: StopIndex,
    to: StopIndex,
    onSale: z.boolean(),
  }),
  shown: { version: OfficeVoyage.pick({ vesselId: true, layout: true }).extend({ stops: Piers }) },
  reply: Done,
});

export const getManifest = route({
  method: 'GET',
  path: '/api/office/voyages/:id/manifest',
  access: 'operator',
  summary: 'Everyone with a ticket, with their documents',
  params: ById,
  reply: listOf(ManifestEntry),
});
