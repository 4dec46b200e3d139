/**
 * Events: `user:{id}` carries `changed('captain')`, and `boat_position:{captainId}` carries
 * `{kind: 'data', what: 'position', data: BoatPosition}` to the passenger of the active ride.
 */
import { CAPTAIN_STATUSES, MAX_BOAT_CAPACITY, RIDE_KINDS } from '@river-ferry/domain/captain';
import { z } from 'zod';
import { Coordinates, Done, Id, line, Time, Version } from './fields.ts';
import { report } from './realtime.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const Boat = z.object({
  name: z.string(),
  regNumber: z.string(),
  capacity: z.int().describe('Passengers'),
  photoId: Id.nullable(),
});

/** What a passenger learns of a captain. */
export const CaptainCard = z.object({
  id: Id.describe("The captain's user id"),
  name: z.string(),
  rating: z.number().nullable().describe('1 to 5, to one decimal; null until rated'),
  ratingCount: z.int(),
  boat: Boat,
});
export type CaptainCard = z.infer<typeof CaptainCard>;

export const Captain = CaptainCard.extend({
  status: z.enum(CAPTAIN_STATUSES),
  statusNote: z.string().nullable().describe("The administrator's reason for blocking"),
  licenceNumber: z.string(),
  online: z.boolean(),
  activeRide: z.object({ kind: z.enum(RIDE_KINDS), id: Id }).nullable(),
  version: Version,
});
export type Captain = z.infer<typeof Captain>;

export const Onboarding = z.object({
  boatName: line(60),
  regNumber: line(30),
  capacity: z.int().min(1).max(MAX_BOAT_CAPACITY),
  licenceNumber: line(30),
  photoId: Id,
});
export type Onboarding = z.infer<typeof Onboarding>;

const Heading = z.number().min(0).max(360).nullish().describe('Degrees from north; leave out when unknown');

export const PositionReport = Coordinates.extend({ heading: Heading });
export type PositionReport = z.infer<typeof PositionReport>;

export const BoatPosition = Coordinates.extend({ heading: z.number().nullable(), at: Time });
export type BoatPosition = z.infer<typeof BoatPosition>;

export const captainRefusals = refusals({
  not_a_captain: { status: 403, message: 'Register your boat first.' },
  captain_not_verified: { status: 403, message: 'Your boat is still being checked.' },
  captain_blocked: { status: 403, message: 'This captain is blocked.' },
  captain_on_ride: { status: 409, message: 'Finish your active ride first.' },
  boat_in_use: {
    status: 409,
    message: "Go offline, and finish or cancel your rides, before changing the boat's papers or capacity.",
  },
});

export const getCaptain = route({
  method: 'GET',
  path: '/api/captain',
  access: 'user',
  summary: "The caller's boat and standing as a captain; null before onboarding",
  reply: z.object({ captain: Captain.nullable() }),
});

export const saveCaptain = route({
  method: 'PUT',
  path: '/api/captain',
  access: 'user',
  summary: 'Register a boat or change it. New papers or a new capacity must be verified again',
  body: Onboarding,
  shown: { version: Captain.pick({ boat: true, licenceNumber: true }) },
  reply: Captain,
});

export const setPresence = route({
  method: 'PUT',
  path: '/api/captain/presence',
  access: 'user',
  summary: "Go online or offline, and report a position. Going offline voids the captain's open offers",
  body: PositionReport.partial()
    .extend({ online: z.boolean() })
    .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'Give both lat and lon, or neither'),
  reply: z.object({ online: z.boolean(), lat: z.number().nullable(), lon: z.number().nullable(), captain: Captain }),
});

export const positionReport = report({ name: 'position', payload: PositionReport });

export const sendPosition = route({
  method: 'PUT',
  path: '/api/captain/position',
  access: 'user',
  summary: 'Report a position where there is no socket. It is kept only while online or on a ride',
  body: PositionReport,
  reply: Done,
});
