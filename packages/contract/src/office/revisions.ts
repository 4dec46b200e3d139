import { z } from 'zod';
import { Prices, ReturnRule } from '../trips.ts';
import { VoyageLabel } from './voyages.ts';

/** Why a voyage does not follow its timetable, in whole or in part. */
export const KEEP_REASONS = [
  'sold',
  'on_crew_phone',
  'places_off_sale',
  'own_vessel',
  'own_fares',
  'cancelled',
  'under_way',
  'vessel_busy',
  'not_listed',
] as const;
export const KeepReason = z.enum(KEEP_REASONS);
export type KeepReason = z.infer<typeof KeepReason>;

/** `kept` stays as it is although the timetable differs. `omitted` is not made, since one that stays has its vessel. */
export const VOYAGE_FATES = ['new', 'changed', 'removed', 'kept', 'omitted'] as const;
export type VoyageFate = (typeof VOYAGE_FATES)[number];

const Pier = VoyageLabel.shape.from;
const Calls = z
  .array(Pier.extend({ arrive: z.string(), depart: z.string() }))
  .describe('Expected, as HH:MM at the pier');
const keptFor = KeepReason.nullable().describe('When set, the old value stays');

export const Difference = z.discriminatedUnion('part', [
  z.object({ part: z.literal('stops'), keptFor, was: Calls, now: Calls }),
  z.object({ part: z.literal('vessel'), keptFor, was: z.string(), now: z.string() }),
  z.object({ part: z.literal('returnRule'), keptFor, was: ReturnRule, now: ReturnRule }),
  z.object({
    part: z.literal('fares'),
    keptFor,
    pairs: z
      .array(z.object({ from: Pier, to: Pier, was: Prices.nullable(), now: Prices.nullable() }))
      .describe('Only those that differ; null where the pair is not sold'),
  }),
]);
export type Difference = z.infer<typeof Difference>;

/** What was set on a voyage and ends with this edit. */
export const Losses = z
  .object({
    vesselName: z.string(),
    fares: z.array(Prices.extend({ from: Pier, to: Pier })),
    returnRule: ReturnRule,
    delay: z.object({ minutes: z.int(), reason: z.string().nullable() }),
    droppedStops: z.array(Pier),
    placeIds: z.array(z.string()).describe('Off sale or kept for a crew'),
  })
  .partial();
export type Losses = z.infer<typeof Losses>;

export const RevisedVoyage = VoyageLabel.extend({
  fate: z.enum(VOYAGE_FATES),
  vesselName: z.string(),
  reason: KeepReason.nullable(),
  differences: z.array(z.int()).describe("Positions in the revision's `differences`"),
  loses: Losses.optional(),
  isReplaced: z.boolean().optional().describe('Past bookings keep this id, cancelled, and the voyage gets a new one'),
});
export type RevisedVoyage = z.infer<typeof RevisedVoyage>;

/** What saving a line or a file does, voyage by voyage. A saved voyage is named as it stands before. */
export const Revision = z.object({
  voyages: z.array(RevisedVoyage).describe('By departure'),
  differences: z.array(Difference).describe('Each once, since a season repeats a few of them thousands of times'),
  digest: z.string().describe('Of both lists'),
});
export type Revision = z.infer<typeof Revision>;
