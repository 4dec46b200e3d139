import { ATTENTION_KINDS } from '@river-ferry/domain/attention';
import { KEEP_STATES, PIER_TENDERS } from '@river-ferry/domain/pier-sales';
import { z } from 'zod';
import { STAFF_ROLES } from '../accounts.ts';
import { Day, Id, Money, pageOf, queryInt, Time } from '../fields.ts';
import { route } from '../route.ts';
import { Pin } from '../taxi.ts';
import { TripStop } from '../trips.ts';
import { VoyageLabel } from './voyages.ts';

/** What can be done to each thing. An entry's action is `thing.verb`. */
export const AUDIT_VERBS = {
  voyage: [
    'add',
    'delete',
    'cancel',
    'delay',
    'swap',
    'reseat',
    'drop_stop',
    'end_early',
    'tariff',
    'block_places',
    'unblock_places',
  ],
  line: ['save', 'delete'],
  vessel: ['save', 'delete', 'add_crew', 'remove_crew'],
  timetable: ['import'],
  booking: ['refund', 'resend', 'correct', 'add_lap_child', 'move_lap_child'],
  attention: ['retry', 'paid_outside', 'close'],
  sale: ['create', 'return', 'payOut', 'void'],
  shift: ['close'],
  keep: ['create', 'recall', 'lose_phone'],
  lineKeep: ['create', 'end'],
  carrier: ['save', 'delete', 'terms'],
  staff: ['save', 'remove'],
  payout: ['carrier', 'captain'],
  pier: ['save', 'delete'],
  captain: ['verify', 'block'],
  dispute: ['upheld', 'waived'],
  ride: ['took_place'],
  news: ['save', 'delete'],
  settings: ['save'],
  admin: ['add', 'remove'],
  account: ['number', 'authenticator', 'reviewer'],
  signingKey: ['add'],
} as const;
export type AuditThing = keyof typeof AUDIT_VERBS;
export type AuditVerb<Thing extends AuditThing = AuditThing> = (typeof AUDIT_VERBS)[Thing][number];
export type AuditAction = { [Thing in AuditThing]: `${Thing}.${AuditVerb<Thing>}` }[AuditThing];

const Rule = z.array(z.object({ hoursBefore: z.number(), refundPct: z.number() })).readonly();

/** Parts of a line, a vessel or a news item that an entry names as edited without giving their values. */
export const EDITED_PARTS = [
  'name',
  'vesselId',
  'calls',
  'otherStarts',
  'season',
  'fares',
  'returnRule',
  'layout',
  'kind',
  'title',
  'titleEn',
  'body',
  'bodyEn',
  'photoId',
] as const;
export type EditedPart = (typeof EDITED_PARTS)[number];

/** An entry has some of these, and the back office has words for each. None holds a traveller's name or document. */
export const AuditFacts = z
  .object({
    name: z.string(),
    nameEn: z.string(),
    lat: z.number(),
    lon: z.number(),
    edited: z.array(z.enum(EDITED_PARTS)),
    publishedAt: Time,
    ticketCodes: z.array(z.string()),
    vessel: z.string(),
    regNumber: z.string(),
    role: z.enum(STAFF_ROLES),
    kind: z.enum([...ATTENTION_KINDS, 'gtfs', 'spreadsheet']),
    date: Day,
    departAt: Time,
    delayMin: z.int(),
    placeIds: z.array(z.string()),
    state: z.enum(KEEP_STATES),
    amount: Money,
    total: Money,
    refund: Money,
    tender: z.enum(PIER_TENDERS),
    cash: Money,
    terminal: Money,
    countedCash: Money.nullable(),
    count: z.int(),
    capacity: z.int(),
    added: z.int(),
    changed: z.int(),
    updated: z.int(),
    removed: z.int(),
    changeSold: z.boolean(),
    timeZone: z.string(),
    fares: z.array(z.object({ adult: Money, child: Money, concession: Money })),
    returnRule: Rule,
    childUnderAge: z.int(),
    lapChildMaxAge: z.int(),
    aloneFromAge: z.int(),
    needsSexAndCitizenship: z.boolean(),
    supportPhone: z.string().nullable(),
    vatCode: z.int(),
    commissionPct: z.int(),
    cancelFeePct: z.int(),
    sharedRideReturnRule: Rule,
    concessionText: z.string(),
    concessionTextEn: z.string(),
    payInstructions: z.string(),
    reason: z.string(),
    note: z.string(),
  })
  .partial();
export type AuditFacts = z.infer<typeof AuditFacts>;

export const AuditEntry = z.object({
  id: Id,
  at: Time,
  actor: z
    .object({ name: z.string().nullable(), phone: z.string().nullable() })
    .nullable()
    .describe('Null for the command line'),
  carrierName: z.string().nullable(),
  action: z.string().describe('`thing.verb`'),
  subjectId: Id.nullable(),
  about: z
    .object({
      voyage: VoyageLabel.nullable(),
      ride: z.object({ pickup: Pin, dropoff: Pin, orderedAt: Time }).nullable().describe('A taxi ride'),
      stops: z.array(TripStop.pick({ name: true, nameEn: true })),
      name: z.string().nullable().describe('Of a vessel or a line'),
      phone: z.string().nullable(),
    })
    .describe('What the entry refers to, as it is now'),
  facts: AuditFacts,
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const listAudit = route({
  method: 'GET',
  path: '/api/office/audit',
  access: 'office',
  summary: "Changes made in the back office, newest first: all for an administrator, their carrier's for an operator",
  query: z.object({
    thing: z.enum(Object.keys(AUDIT_VERBS) as AuditThing[]).optional(),
    cursor: Id.optional(),
    limit: queryInt(1, 200).default(50),
  }),
  reply: pageOf(AuditEntry),
});
