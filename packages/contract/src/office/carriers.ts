import { z } from 'zod';
import { STAFF_ROLES } from '../accounts.ts';
import { ById, Done, Id, line, listOf, Phone, TimeZone } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

export const MAX_STAFF = 500;

const CarrierInput = z.object({ name: line(100), timeZone: TimeZone.describe('Its reports count days in it') });
export type CarrierInput = z.infer<typeof CarrierInput>;

export const StaffMember = z.object({
  userId: Id,
  phone: z.string().nullable(),
  lostPhone: z.string().nullable().describe('Stands for `phone` once that number has passed to someone else'),
  name: z.string().nullable(),
  role: z.enum(STAFF_ROLES),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const CarrierRow = z.object({
  id: Id,
  name: z.string(),
  timeZone: z.string(),
  staff: z.int(),
  vessels: z.int(),
});
export type CarrierRow = z.infer<typeof CarrierRow>;

export const carrierRefusals = refusals({
  carrier_name_taken: { status: 409, message: 'Another carrier has this name.' },
  carrier_in_use: { status: 409, message: 'This carrier has vessels, voyages or payouts.' },
  works_elsewhere: {
    status: 409,
    message: 'This person works for {carrier}. Remove them there first.',
    facts: z.object({ carrier: z.string() }),
  },
  staff_is_full: { status: 409, message: `A carrier has at most ${MAX_STAFF} staff.` },
});

export const listCarriers = route({
  method: 'GET',
  path: '/api/office/carriers',
  access: 'admin',
  summary: 'Every carrier',
  reply: listOf(CarrierRow),
});

export const getCarrier = route({
  method: 'GET',
  path: '/api/office/carriers/:id',
  access: 'admin',
  summary: 'A carrier and its staff',
  params: ById,
  reply: CarrierRow.extend({ members: z.array(StaffMember) }),
});

export const saveCarrier = route({
  method: 'PUT',
  path: '/api/office/carriers/:id',
  access: 'admin',
  summary: 'Add a carrier under a new id, or change one',
  params: ById,
  body: CarrierInput,
  shown: { version: CarrierRow.pick({ name: true, timeZone: true }) },
  reply: Done,
});

export const deleteCarrier = route({
  method: 'DELETE',
  path: '/api/office/carriers/:id',
  access: 'admin',
  summary: 'Delete a carrier that has nothing but staff',
  params: ById,
  reply: Done,
});

export const saveStaff = route({
  method: 'POST',
  path: '/api/office/carriers/:id/staff',
  access: 'admin',
  summary: 'Give a phone number a role with the carrier, or change its role',
  params: ById,
  body: z.object({ phone: Phone, role: z.enum(STAFF_ROLES) }),
  shown: { version: StaffMember.pick({ role: true }).nullable() },
  reply: z.object({ userId: Id }),
});

export const removeStaff = route({
  method: 'DELETE',
  path: '/api/office/carriers/:id/staff/:userId',
  access: 'admin',
  summary: "End a person's access, also in sessions that are open",
  params: ById.extend({ userId: Id }),
  reply: Done,
});
