import { daysBetween } from '@river-ferry/domain/time';
import { MAX_SEASON_DAYS, MAX_SEASON_VOYAGES } from '@river-ferry/domain/timetable';
import { z } from 'zod';
import { ById, Day, Done, Id, line, listOf } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { ClockTime, Itinerary } from './itinerary.ts';
import { KeepReason, Revision } from './revisions.ts';
import { VoyageLabel } from './voyages.ts';

export const MAX_LINES = 500;
export const MAX_OTHER_STARTS = 60;

const Days = z.array(Day).max(MAX_SEASON_DAYS);

export const Season = z
  .object({ firstDay: Day, lastDay: Day, weekdays: z.array(z.int().min(1).max(7)).max(7), except: Days, also: Days })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay && daysBetween(firstDay, lastDay) < MAX_SEASON_DAYS, {
    path: ['lastDay'],
    message: `A season lasts 1 to ${MAX_SEASON_DAYS} days`,
  });

export const LineInput = Itinerary.extend({
  name: line(100),
  otherStarts: z
    .array(ClockTime)
    .max(MAX_OTHER_STARTS)
    .describe('More departures of the day, with the same running times'),
  season: Season,
});
export type LineInput = z.infer<typeof LineInput>;

export const Line = LineInput.extend({ id: Id });
export type Line = z.infer<typeof Line>;

export const LineRow = Line.omit({ fares: true, returnRule: true }).extend({
  vesselName: z.string(),
  voyagesAhead: z.int(),
});
export type LineRow = z.infer<typeof LineRow>;

export const SeasonOutcome = z.object({
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  keptCount: z.int(),
  kept: z.array(VoyageLabel.extend({ reason: KeepReason })).describe('The first of them'),
  clashCount: z.int(),
  clashes: z
    .array(z.object({ voyage: VoyageLabel, other: VoyageLabel }))
    .describe('The first of them; any refuses the save'),
  revision: Revision,
  nextDayWarnings: z
    .array(VoyageLabel.shape.from.extend({ minutes: z.int() }))
    .describe('Stops whose time is taken for the next day, which makes a leg or a stay of over 12 hours'),
});
export type SeasonOutcome = z.infer<typeof SeasonOutcome>;

export const lineRefusals = refusals({
  too_many_voyages: {
    status: 422,
    message: `A line makes at most ${MAX_SEASON_VOYAGES} voyages; this one would make {voyages}.`,
    facts: z.object({ voyages: z.int(), max: z.int() }),
  },
  too_many_lines: { status: 409, message: `A carrier keeps at most ${MAX_LINES} lines.` },
  season_is_empty: { status: 422, message: 'This season has no voyage still to come.' },
  line_has_bookings: { status: 409, message: 'This line has had bookings. End its season instead.' },
});

export const listLines = route({
  method: 'GET',
  path: '/api/office/lines',
  access: 'operator',
  summary: "The carrier's lines",
  reply: listOf(LineRow),
});

export const getLine = route({
  method: 'GET',
  path: '/api/office/lines/:id',
  access: 'operator',
  summary: 'A line with its stops, fares and season',
  params: ById,
  reply: Line,
});

export const previewLine = route({
  method: 'POST',
  path: '/api/office/lines/:id/preview',
  access: 'operator',
  summary: 'What saving a line would do to its voyages',
  params: ById,
  body: LineInput,
  shown: { version: Line },
  reply: SeasonOutcome,
});

export const saveLine = route({
  method: 'PUT',
  path: '/api/office/lines/:id',
  access: 'operator',
  summary: "Add a line under the caller's id, or change it, and make the season's voyages match",
  params: ById,
  body: LineInput,
  shown: { version: Line, figures: z.object({ revision: Revision.pick({ digest: true }) }) },
  reply: SeasonOutcome.omit({ revision: true }),
});

export const deleteLine = route({
  method: 'DELETE',
  path: '/api/office/lines/:id',
  access: 'operator',
  summary: 'Delete a line that was never booked, with its voyages',
  params: ById,
  reply: Done,
});
