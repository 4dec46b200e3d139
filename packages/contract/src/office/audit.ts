import { z } from 'zod';
import { Id, pageOf, queryInt, Time } from '../fields.ts';
import { route } from '../route.ts';

export const AuditEntry = z.object({
  id: Id,
  at: Time,
  actor: z.object({ name: z.string().nullable(), phone: z.string().nullable() }),
  carrierName: z.string().nullable(),
  action: z.string().describe('`thing.verb`'),
  subjectId: Id.nullable(),
  facts: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const listAudit = route({
  method: 'GET',
  path: '/api/office/audit',
  access: 'office',
  summary: "Changes made in the back office, newest first: all for an administrator, their carrier's for an operator",
  query: z.object({
    thing: z
      .string()
      .regex(/^[a-zA-Z]{1,30}$/)
      .optional(),
    cursor: Id.optional(),
    limit: queryInt(1, 200).default(50),
  }),
  reply: pageOf(AuditEntry),
});
