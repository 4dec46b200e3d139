import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { DEFAULT_TRAVELLER_RULES } from '@river-ferry/domain/fares';
import { TRIP_STATUSES } from '@river-ferry/domain/trip';
import { z } from 'zod';
import { ById, Day, Id, listOf, Money, Price, queryInt, Time } from './fields.ts';
import { Layout } from './layout.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const MAX_STOPS = 100;
export const StopIndex = z.int().min(0).max(MAX_STOPS);

export const Prices = z.object({ adult: Price, child: Price, concession: Price });

export const ReturnRule = z
  .array(z.object({ hoursBefore: z.int().min(0).max(8760), refundPct: z.int().min(0).max(100) }))
  .max(10)
  .readonly();

export const TripStop = z.object({
  index: z.int(),
  pierId: Id.nullable(),
  name: z.string(),
  nameEn: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  arriveAt: Time.describe('Expected: the timetable plus the announced delay'),
  departAt: Time.describe('Expected: the timetable plus the announced delay'),
  leavesAt: Time.describe("When sales and returns close: `departAt`, or when the crew's mark reached the server"),
  delayMin: z.int(),
  wasMoved: z.boolean().optional().describe('An earlier announcement allowed a full return, and that stands'),
  isEstimate: z.boolean().optional().describe("A shared ride's point after its first, whose time is not promised"),
  arrivedAt: Time.nullable().describe('When the crew made the mark'),
  departedAt: Time.nullable(),
  dropped: z.boolean(),
});
export type TripStop = z.infer<typeof TripStop>;

export const CarrierTerms = z.object({
  name: z.string(),
  supportPhone: z.string().nullable(),
  childUnderAge: z.int(),
  lapChildMaxAge: z.int(),
  aloneFromAge: z.int().default(DEFAULT_TRAVELLER_RULES.aloneFromAge).describe('Anyone younger needs an adult'),
  needsSexAndCitizenship: z.boolean(),
  concessionText: z.string().describe('Who qualifies, in the words of the carrier'),
  concessionTextEn: z.string(),
});
export type CarrierTerms = z.infer<typeof CarrierTerms>;

export const VoyageSummary = z.object({
  id: Id,
  fromStop: z.int().describe('Tells two calls at one pier apart'),
  departAt: Time,
  arriveAt: Time,
  delayMin: z.int(),
  stopsBetween: z.int(),
  vesselName: z.string(),
  hasCabins: z.boolean(),
  lowestPrice: Money.describe("An adult's ticket in the cheapest place; another fare only if no adult travels"),
  partyPrice: Money,
  freePlaces: z.int(),
});
export type VoyageSummary = z.infer<typeof VoyageSummary>;

export const Voyage = z.object({
  id: Id,
  status: z.enum(TRIP_STATUSES),
  vesselName: z.string(),
  carrier: CarrierTerms,
  from: TripStop,
  to: TripStop,
  via: z.array(TripStop),
  fares: Prices,
  returnRule: ReturnRule,
  layout: Layout,
});
export type Voyage = z.infer<typeof Voyage>;

export const PlaceState = z.object({
  placeId: z.string(),
  kind: z.enum(['seat', 'cabin']),
  cabinId: z.string().nullable(),
  state: z.enum(['free', 'held', 'sold']),
});
export type PlaceState = z.infer<typeof PlaceState>;

export const tripRefusals = refusals({
  route_not_sold: { status: 422, message: 'This voyage sells no tickets between these piers.' },
  not_on_sale: { status: 409, message: 'This trip has left or was cancelled.' },
  too_few_places: {
    status: 409,
    message: 'Too few places: {wanted} wanted, {free} free.',
    facts: z.object({ wanted: z.int(), free: z.int() }),
  },
  place_taken: {
    status: 409,
    message: 'Already taken: {placeIds}.',
    facts: z.object({ placeIds: z.array(z.string()) }),
  },
  unknown_place: {
    status: 422,
    message: 'This vessel has no place {placeIds}.',
    facts: z.object({ placeIds: z.array(z.string()) }),
  },
});

const Piers = z.object({ from: Id, to: Id });
const Head = queryInt(0, MAX_TRAVELLERS).default(0);
const PartyQuery = Piers.extend({ adult: Head, child: Head, concession: Head });
const LegQuery = Piers.extend({ fromStop: queryInt(0, MAX_STOPS).optional() });

export const searchVoyages = route({
  method: 'GET',
  path: '/api/voyages',
  access: 'user',
  summary: 'Voyages still to leave on a calendar day at the origin pier, sold-out ones too',
  query: PartyQuery.extend({ date: Day }),
  reply: listOf(VoyageSummary).extend({ nextDate: Day.nullable().describe('The next later day with a voyage') }),
});

export const listVoyageDays = route({
  method: 'GET',
  path: '/api/voyage-days',
  access: 'user',
  summary: 'The days of a period that have voyages, each with its lowest price',
  query: PartyQuery.extend({ start: Day, days: queryInt(1, 62).default(14) }),
  reply: listOf(z.object({ date: Day, lowestPrice: Money })),
});

export const listDestinations = route({
  method: 'GET',
  path: '/api/destinations',
  access: 'user',
  summary: 'The ids of the piers to which a voyage from this one is on sale',
  query: Piers.pick({ from: true }),
  reply: listOf(Id),
});

export const getVoyage = route({
  method: 'GET',
  path: '/api/voyages/:id',
  access: 'user',
  summary: "A voyage between two of its piers, with its fares, terms and the vessel's layout",
  params: ById,
  query: LegQuery,
  reply: Voyage,
});

export const listPlaces = route({
  method: 'GET',
  path: '/api/voyages/:id/places',
  access: 'user',
  summary: 'The state of each place between two piers',
  params: ById,
  query: LegQuery,
  reply: listOf(PlaceState).extend({ freePlaces: z.int() }),
});
