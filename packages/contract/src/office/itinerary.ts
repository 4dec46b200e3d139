import { MAX_LINE_STOPS } from '@river-ferry/domain/timetable';
import { z } from 'zod';
import { Id } from '../fields.ts';
import { MAX_STOPS, Prices, ReturnRule, StopIndex } from '../trips.ts';

export const ClockTime = z.iso.time({ precision: -1 }).describe("HH:MM on the pier's clock");

export const Call = z.object({
  pierId: Id,
  arrive: ClockTime,
  depart: ClockTime,
  extraDays: z.int().min(0).max(6).default(0),
});

export const PairFare = Prices.extend({ from: StopIndex, to: StopIndex });
export type PairFare = z.infer<typeof PairFare>;

const isDistinct = (keys: readonly unknown[]): boolean => new Set(keys).size === keys.length;

/** What a voyage charges and gives back. A pair of stops with no fare is not sold. */
export const Tariff = z.object({
  fares: z
    .array(PairFare.refine(({ from, to }) => from < to, 'A fare runs from a stop to a later one'))
    .min(1)
    .max((MAX_STOPS * MAX_STOPS) / 2)
    .refine((fares) => isDistinct(fares.map(({ from, to }) => `${from} ${to}`)), 'A pair of stops has one fare'),
  returnRule: ReturnRule.refine(
    (rule) => isDistinct(rule.map((row) => row.hoursBefore)),
    'Two rows have the same hours',
  ),
});
export type Tariff = z.infer<typeof Tariff>;

/** What a line and a single voyage have in common. */
export const Itinerary = Tariff.extend({
  vesselId: Id,
  calls: z
    .array(Call)
    .min(2)
    .max(MAX_LINE_STOPS)
    .refine(
      (calls) => calls.every((call, index) => call.pierId !== calls[index - 1]?.pierId),
      'A stop repeats the one before it',
    ),
});
export type Itinerary = z.infer<typeof Itinerary>;
