import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { saveCaptain } from '@river-ferry/contract/captains';
import { saveDocument } from '@river-ferry/contract/documents';
import { keepOnVoyage } from '@river-ferry/contract/office/keeps';
import { type LineInput, saveLine } from '@river-ferry/contract/office/lines';
import { addCrew } from '@river-ferry/contract/office/vessels';
import { getOwnShift, sellAtWindow } from '@river-ferry/contract/office/window';
import { uploadPhoto } from '@river-ferry/contract/photos';
import { sendMessage } from '@river-ferry/contract/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import sharp from 'sharp';
import { raiseAttention } from '../features/attention/index.ts';
import type { World } from '../testing/open-world.ts';
import { addOperatorOf, addVesselOf, lineInput, vesselInput } from '../testing/operators.ts';
import { addPerson, type TestPerson } from '../testing/people.ts';
import { addSharedRide, type TestSharedRide } from '../testing/shared-rides.ts';
import { act, buy, hold } from '../testing/steps.ts';
import { addCaptain, addRide, goOnline, PICKUP, payForOrder } from '../testing/taxi.ts';
import { addVoyage, type TestVoyage } from '../testing/voyages.ts';
import { openSnapshots, type Snapshots } from './snapshot.ts';

/** The owners of the scene's rows. */
export const INSIDERS = ['passenger', 'captain', 'crew', 'cashier', 'operator', 'admin'] as const;
/** They have the same standing, and no tie to any of those rows. */
export const OUTSIDERS = ['stranger', 'otherCaptain', 'otherCrew', 'otherCashier', 'otherOperator'] as const;
export type Role = (typeof INSIDERS)[number] | (typeof OUTSIDERS)[number];

export const PASSPORT = {
  type: 'passport',
  number: '4510 987654',
  fullName: 'Secret Traveller',
  birthDate: '1983-03-17',
  sex: 'female',
  citizenship: 'Secret Land',
} as const;

export const BOAT = { boatName: 'Test Boat', regNumber: 'TEST 1', capacity: 6, licenceNumber: 'TEST-1' };

/** One carrier, one captain and one passenger, with a row of every kind. */
export interface Scene {
  world: World;
  people: Record<Role, TestPerson>;
  voyage: TestVoyage;
  /** The outsiders' carrier's. */
  otherVoyage: TestVoyage;
  spareVesselId: string;
  line: { id: string; input: LineInput };
  keepId: string;
  documentId: string;
  held: Booking;
  paid: Booking;
  ticket: Ticket;
  /** Sold at the window, in the shift `shiftId`. */
  sale: Booking;
  shiftId: string;
  /** Finished and paid, with a chat. */
  orderId: string;
  sharedRide: TestSharedRide;
  picture: Uint8Array;
  photoId: string;
  /** No outsider may be shown one of these. */
  secrets: string[];
  /** Passengers may see these, but another carrier's back office has no business with them. */
  carrierMarks: string[];
  snapshots: Snapshots;
  /** A body with a new `clientId`. */
  command<Body extends object>(body?: Body): Body & { clientId: string };
}

export function first<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error('The list is empty');
  return item;
}

async function addOutsiders(
  world: World,
  { carrierId, vesselId }: TestVoyage,
): Promise<Record<(typeof OUTSIDERS)[number], TestPerson>> {
  return {
    stranger: await addPerson(world),
    otherCaptain: await addCaptain(world, { at: null }),
    otherCrew: await addPerson(world, { crewOf: vesselId }),
    otherCashier: await addPerson(world, { staff: { carrierId, role: 'cashier' } }),
    otherOperator: await addOperatorOf(world, { carrierId }),
  };
}

export async function setScene(world: World): Promise<Scene> {
  const command: Scene['command'] = (body) => Object.assign({ clientId: world.random.uuid() }, body);
  const snapshots = await openSnapshots(world);
  const otherVoyage = await addVoyage(world, { carrier: { name: 'Other Lines' } });
  const outsiders = await addOutsiders(world, otherVoyage);

  const voyage = await addVoyage(world, { stops: 4 });
  const { id: voyageId, carrierId, from, to } = voyage;
  const passenger = await addPerson(world, { name: 'Secret Passenger' });
  const captain = await addCaptain(world);
  const crew = await addPerson(world, { name: 'Secret Mate', crewOf: voyage.vesselId });
  const cashier = await addPerson(world, { name: 'Secret Cashier', staff: { carrierId, role: 'cashier' } });
  const operator = await addOperatorOf(world, voyage);
  const admin = await addPerson(world, { isAdmin: true });

  const spareVesselId = await addVesselOf(world, operator, vesselInput(20, { name: 'Secret Vessel' }));
  const lineVesselId = await addVesselOf(world, operator, vesselInput(4));
  await operator.api(addCrew, { params: { id: lineVesselId }, body: { phone: crew.phone } });
  const line = { id: world.random.uuid(), input: { ...lineInput(lineVesselId, [from, to]), name: 'Secret Line' } };
  await operator.api(saveLine, { params: line, body: line.input });
  const kept = command({ userId: crew.userId, from: 0, to: 3, count: 2, placeIds: ['5A', '5B'] });
  const { id: keepId } = await operator.api(keepOnVoyage, { params: { id: voyageId }, body: kept });

  const { id: documentId } = await act(world, passenger, saveDocument, { id: world.random.uuid(), ...PASSPORT });
  const paid = await buy(world, passenger, voyage, { travellers: [{ fareType: 'adult', documentId, placeId: '1A' }] });
  const held = await hold(world, passenger, voyage, { placeIds: ['1B'] });
  const travellers = [{ fareType: 'adult' as const, fullName: 'Secret Walker', placeId: '1C' }];
  const sold = command({ voyageId, from, to, travellers, tender: 'cash' as const });
  const sale = await cashier.api(sellAtWindow, { body: sold });
  const shiftId = String((await cashier.api(getOwnShift)).shift?.id);
  const ticket = first(paid.tickets);
  const facts = { bookingId: paid.id, code: ticket.code };
  await world.app.transaction((tx) =>
    raiseAttention(tx, { kind: 'double_scan', subjectId: ticket.id, carrierId, tripId: voyageId, facts }),
  );

  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();
  const { id: photoId } = await captain.api(uploadPhoto, { query: {}, body: picture });
  await captain.api(saveCaptain, { body: { ...BOAT, photoId } });
  const { orderId } = await addRide(world, 'finished', { passenger, captain });
  await act(world, passenger, sendMessage, { orderId, text: 'Secret message' });
  await payForOrder(world, passenger, orderId);
  const points = [PICKUP, { lat: 55.9, lon: 49.09 }];
  const sharedRide = await addSharedRide(world, { captain, points, departsIn: 30 * MINUTE });
  await goOnline(outsiders.otherCaptain);
  await world.settle();

  const insiders = { passenger, captain, crew, cashier, operator, admin };
  const secrets = [
    ...['Secret', PASSPORT.number, PASSPORT.birthDate, passenger.userId, passenger.email],
    ...[passenger, captain, crew, cashier].map(({ phone }) => phone),
    ...[documentId, held.id, paid.id, ticket.id, ticket.code, first(paid.payments).id, sale.id, orderId],
    ...[spareVesselId, line.id, keepId, shiftId],
  ];
  const carrierMarks = ['Test Lines', carrierId, voyageId, voyage.vesselId, lineVesselId];
  const rows = { voyage, spareVesselId, line, keepId, documentId, held, paid, ticket, sale, shiftId, orderId };
  const people = { ...insiders, ...outsiders };
  return {
    ...rows,
    world,
    people,
    otherVoyage,
    sharedRide,
    picture,
    photoId,
    secrets,
    carrierMarks,
    snapshots,
    command,
  };
}
