import * as office from '@river-ferry/contract/office/travellers';
import * as travellers from '@river-ferry/contract/travellers';
import { adult, buy, childDocument } from '../../testing/steps.ts';
import { type Probe, theirs } from '../probe.ts';
import { PASSPORT, type Scene } from '../scene.ts';

const CORRECTED = { ...PASSPORT, fullName: 'Secret Corrected' };

const ofTicket = ({ ticket: { id } }: Scene): { params: { id: string } } => ({ params: { id } });

function newLapChild(scene: Scene) {
  return { ...ofTicket(scene), body: scene.command({ document: childDocument(scene.world, '2026-01-01') }) };
}

async function lapMove({ world, people, voyage, command }: Scene) {
  const party = [adult(world, { lapChild: { document: childDocument(world, '2026-01-01') } }), adult(world)];
  const [, child, father] = (await buy(world, people.passenger, voyage, { travellers: party })).tickets;
  return { params: { id: String(child?.id) }, body: command({ to: String(father?.id) }) };
}

export const travellerProbes: Probe[] = [
  theirs(travellers.getTicketHolder, 'passenger', ofTicket),
  theirs(travellers.correctTicketHolder, 'passenger', (scene) => ({
    ...ofTicket(scene),
    body: scene.command({ document: CORRECTED }),
  })),
  theirs(travellers.addLapChild, 'passenger', newLapChild),
  theirs(travellers.moveLapChild, 'passenger', lapMove),
  theirs(office.getOfficeTicketHolder, 'operator', ofTicket),
  theirs(office.correctInOffice, 'operator', (scene) => ({
    ...ofTicket(scene),
    body: scene.command({ document: CORRECTED, reason: 'A typo' }),
  })),
  theirs(office.addLapChildInOffice, ['cashier', 'operator'], newLapChild),
  theirs(office.moveLapChildInOffice, ['cashier', 'operator'], lapMove),
];
