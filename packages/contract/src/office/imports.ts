import { MAX_PLACES } from '@river-ferry/domain/layout';
import { MAX_PRICE } from '@river-ferry/domain/money';
import type { ReturnRule as Rule } from '@river-ferry/domain/returns';
import { z } from 'zod';
import { Day, Id, Language, Money, queryInt, Time } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { ReturnRule } from '../trips.ts';
import { Revision } from './revisions.ts';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

/** A return rule in a query string: `24:90,2:50,0:0`. */
export function ruleAsText(rule: Rule): string {
  return rule.map(({ hoursBefore, refundPct }) => `${hoursBefore}:${refundPct}`).join(',');
}

const RuleText = z
  .string()
  .regex(/^(\d+:\d+(,\d+:\d+)*)?$/, 'Must be like 24:90,2:50,0:0')
  .transform((text): unknown =>
    [...text.matchAll(/(\d+):(\d+)/g)].map(([, hours, pct]) => ({
      hoursBefore: Number(hours),
      refundPct: Number(pct),
    })),
  )
  .pipe(ReturnRule);

const Flag = z.union([z.boolean(), z.stringbool()]);
// Coercion alone would read an empty value as a fare of 0.
const Kopecks = z.union([z.number(), z.string().regex(/^\d+$/).transform(Number)]).pipe(z.int().min(0).max(MAX_PRICE));

export const ImportQuery = z.object({
  dryRun: Flag.default(false).describe('Preview only'),
  language: Language.optional().describe("Of the messages; the operator's own by default"),
  returnRule: RuleText.optional().describe('`hoursBefore:refundPct` rows, such as `24:90,2:50,0:0`'),
  changeSold: Flag.default(false).describe('Also change the times and fares of voyages that have tickets'),
  removeMissing: Flag.default(false).describe('Remove unsold voyages of earlier imports that the file has dropped'),
  addOnly: Flag.default(false).describe(
    'The file is no new edition of an earlier one, however like it: replace nothing',
  ),
  firstDay: Day.optional().describe('For a feed; today by default'),
  lastDay: Day.optional().describe('For a feed; by default a year on, or as far as 30,000 trips go'),
  mergePairs: Flag.default(true).describe('For a feed: trips that leave a stop in one minute share their seats'),
  adult: Kopecks.optional().describe("For a feed: every journey's fare"),
  child: Kopecks.optional(),
  concession: Kopecks.optional(),
  seats: queryInt(1, MAX_PLACES).optional().describe('For a feed: new vessels get one saloon of this many seats'),
  layoutOf: Id.optional().describe('For a feed: new vessels copy the layout of this one instead'),
});
export type ImportQuery = z.output<typeof ImportQuery>;

export const Finding = z.object({
  code: z.string(),
  file: z.string().nullable().describe("A feed's file or a workbook's sheet"),
  row: z.int().nullable().describe('As a spreadsheet or an editor numbers it'),
  column: z.string().nullable(),
  message: z.string(),
});
export type Finding = z.infer<typeof Finding>;

/** `kept` differs from the saved voyage but is not applied, and `past` has already left. */
export const IMPORT_CHANGES = ['new', 'changed', 'unchanged', 'kept', 'past'] as const;
export type ImportChange = (typeof IMPORT_CHANGES)[number];

const GivenFare = Money.nullable().describe('Kopecks; null for a feed until the operator gives it');

export const ImportedVoyage = z.object({
  row: z.int().nullable(),
  vesselName: z.string(),
  stops: z.array(z.object({ pierName: z.string(), pierNameEn: z.string(), arriveAt: Time, departAt: Time })),
  fares: z.object({ adult: GivenFare, child: GivenFare, concession: GivenFare }),
  change: z.enum(IMPORT_CHANGES),
  movedFrom: Time.optional().describe("The saved voyage's departure, where that differs"),
  isGuess: z.boolean().describe('Several trips of a feed were taken for this one sailing'),
  isApproximate: z.boolean(),
});
export type ImportedVoyage = z.infer<typeof ImportedVoyage>;

const IMPORT_NEEDS = ['fares', 'layout', 'returnRule'] as const;
export type ImportNeed = (typeof IMPORT_NEEDS)[number];

export const ImportResult = z.object({
  kind: z.enum(['gtfs', 'spreadsheet']),
  voyages: z.array(ImportedVoyage).describe('In a preview only'),
  revision: Revision.optional().describe('In a preview only. Empty when the file has nothing to do with saved voyages'),
  problems: z.array(Finding).describe('The first 1,000. Nothing is saved while there is one'),
  problemCount: z.int(),
  warnings: z.array(Finding),
  needs: z.array(z.enum(IMPORT_NEEDS)).describe('What the operator must still give before a feed can be saved'),
  counts: z.record(z.enum(IMPORT_CHANGES), z.int()),
  soldCount: z.int().describe('Voyages with tickets that `changeSold` applies to'),
  missingCount: z.int().describe('Voyages that `removeMissing` applies to'),
  removedCount: z.int(),
  isEdition: z.boolean().describe('The file was taken for a new edition of an earlier import'),
  newPiers: z.array(z.string()),
  newVessels: z.array(z.string()),
});
export type ImportResult = z.infer<typeof ImportResult>;

/** While an import saves, this goes out as a `data` event on the operator's own topic. */
export const IMPORT_PROGRESS = 'import';
export const ImportProgress = z.object({ done: z.int(), total: z.int() });
export type ImportProgress = z.infer<typeof ImportProgress>;

export const importRefusals = refusals({
  unreadable_file: { status: 422, message: '{cause}', facts: z.object({ reason: z.string(), cause: z.string() }) },
  import_has_problems: {
    status: 422,
    message: 'Nothing was imported. {cause}',
    facts: z.object({ cause: z.string(), problems: z.array(Finding) }),
  },
  import_incomplete: {
    status: 422,
    message: 'A feed does not say everything. Still to be given: {needs}.',
    facts: z.object({ needs: z.array(z.enum(IMPORT_NEEDS)) }),
  },
  nothing_to_export: { status: 409, message: 'The carrier has no voyages ahead.' },
});

export const importTimetable = route({
  method: 'POST',
  path: '/api/office/imports',
  access: 'operator',
  summary: 'Previews or saves, all or nothing, a CSV file, an Excel workbook or a GTFS zip. Safe to repeat',
  query: ImportQuery,
  upload: { maxBytes: MAX_IMPORT_BYTES },
  shown: {
    figures: ImportResult.pick({
      counts: true,
      soldCount: true,
      missingCount: true,
      newPiers: true,
      newVessels: true,
    }).extend({ revision: Revision.pick({ digest: true }).optional() }),
  },
  reply: ImportResult,
});

export const getImportTemplate = route({
  method: 'GET',
  path: '/api/office/imports/template',
  access: 'operator',
  summary: 'An empty timetable to fill in',
  query: z.object({ language: Language.optional(), format: z.enum(['xlsx', 'csv']).default('xlsx') }),
  reply: 'file',
});

export const exportGtfs = route({
  method: 'GET',
  path: '/api/office/exports/gtfs',
  access: 'operator',
  summary: "The carrier's coming voyages as a GTFS zip, for journey planners",
  reply: 'file',
});
