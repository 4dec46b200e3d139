import { ById, Command, Done, line } from '../fields.ts';
import { PierPerson } from '../pier-sales.ts';
import { route } from '../route.ts';
import { Correction, LapMove, ONE_CORRECTION, ShownHolder, TicketHolder } from '../travellers.ts';

export const getOfficeTicketHolder = route({
  method: 'GET',
  path: '/api/office/tickets/:id/traveller',
  access: 'operator',
  summary: "The name and document on one of the carrier's tickets",
  params: ById,
  reply: TicketHolder,
});

export const correctInOffice = route({
  method: 'POST',
  path: '/api/office/tickets/:id/traveller',
  access: 'operator',
  summary: 'Correct the name or document on a ticket. Its buyer is told, and keeps their own one correction',
  params: ById,
  body: Correction.extend({ reason: line(300) }).refine(...ONE_CORRECTION),
  shown: { version: ShownHolder },
  reply: Done,
});

export const addLapChildInOffice = route({
  method: 'POST',
  path: '/api/office/tickets/:id/lap-child',
  access: 'cashier',
  summary: "Add a lap child to an adult's ticket, with what a sale at the pier would ask of them",
  params: ById,
  body: Command.extend(PierPerson.shape),
  reply: Done,
});

export const moveLapChildInOffice = route({
  method: 'POST',
  path: '/api/office/tickets/:id/move',
  access: 'cashier',
  summary: "Move a lap child's ticket to another adult of the booking",
  params: ById,
  body: LapMove,
  reply: Done,
});
