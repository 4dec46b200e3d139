import { z } from 'zod';
import { ById, Coordinates, Done, line, TimeZone } from '../fields.ts';
import { Pier } from '../piers.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

export const PierInput = Coordinates.extend({ name: line(200), nameEn: line(200), timeZone: TimeZone });
export type PierInput = z.infer<typeof PierInput>;

export const pierRefusals = refusals({
  pier_name_taken: { status: 409, message: 'Another pier has this name.' },
  pier_in_use: { status: 409, message: 'Voyages or lines call at this pier.' },
  pier_zone_in_use: {
    status: 409,
    message: 'That zone would change the times of voyages that are still to call here. Cancel or delete them first.',
  },
});

export const savePier = route({
  method: 'PUT',
  path: '/api/office/piers/:id',
  access: 'admin',
  summary: 'Add a pier under a new id, or change one, also in the voyages still to sail',
  params: ById,
  body: PierInput,
  shown: { version: Pier.omit({ utcOffsetMinutes: true }) },
  reply: z.object({ voyagesChanged: z.int() }),
});

export const deletePier = route({
  method: 'DELETE',
  path: '/api/office/piers/:id',
  access: 'admin',
  summary: 'Delete a pier that nothing calls at',
  params: ById,
  reply: Done,
});
