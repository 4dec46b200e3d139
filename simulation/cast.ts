import { keepOnVoyage } from '@river-ferry/contract/office/keeps';
import { addCrew } from '@river-ferry/contract/office/vessels';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { downloadLists } from '../apps/mobile/src/sync/list-downloads.ts';
import { positionSender } from '../apps/mobile/src/sync/positions.ts';
import { bookingsResource } from '../apps/mobile/src/sync/resources/bookings.ts';
import { captainResource } from '../apps/mobile/src/sync/resources/captain.ts';
import { captainOrdersResource } from '../apps/mobile/src/sync/resources/captain-orders.ts';
import { documentsResource } from '../apps/mobile/src/sync/resources/documents.ts';
import { feedResource } from '../apps/mobile/src/sync/resources/feed.ts';
import { ordersResource } from '../apps/mobile/src/sync/resources/orders.ts';
import { ownRidesResource } from '../apps/mobile/src/sync/resources/own-rides.ts';
import { passengerListResource } from '../apps/mobile/src/sync/resources/passenger-list.ts';
import { stockResource } from '../apps/mobile/src/sync/resources/stock.ts';
import { userResource } from '../apps/mobile/src/sync/resources/user.ts';
import { keepStock, openStock, phoneIdSetting } from '../apps/mobile/src/sync/selling.ts';
import { openSqlJs } from '../apps/mobile/src/sync/testing/sql-js.ts';
import { addOperatorOf, addVesselOf, vesselInput } from '../apps/server/src/testing/operators.ts';
import { addPeople, addPerson, type TestPerson } from '../apps/server/src/testing/people.ts';
import { addCaptain, kmNorth } from '../apps/server/src/testing/taxi.ts';
import { addVoyage, type TestVoyage } from '../apps/server/src/testing/voyages.ts';
import { Actor } from './actor.ts';
import { type Behaviour, type Town, takeTurn } from './behaviours/behaviour.ts';
import { captainBehaviours } from './behaviours/captain.ts';
import { crewBehaviours } from './behaviours/crew.ts';
import { sendTicket, shareRide } from './behaviours/links.ts';
import { mishaps } from './behaviours/mishaps.ts';
import { adminBehaviours, cashierBehaviours, operatorBehaviours } from './behaviours/office.ts';
import { taxiBehaviours } from './behaviours/taxi.ts';
import { ticketBehaviours } from './behaviours/tickets.ts';
import { ActionLog } from './checks/actions.ts';
import { Handset, type HandsetParts } from './handset.ts';
import type { Backend } from './server.ts';

const FERRY_PASSENGERS = 12;
const TAXI_PASSENGERS = 5;
const CAPTAINS = 3;
const SEATS = 16;
const MISHAP_RATE = 0.12;
const POSITION_EVERY = 20 * SECOND;

export interface Cast {
  town: Town;
  phones: Handset[];
  /** Each one's turn, and the usual time until their next. */
  turns: { actor: Actor; pace: number; take(): void }[];
}

async function openPassengerApp(phone: Handset): Promise<void> {
  phone.follow(userResource);
  phone.follow(bookingsResource);
  phone.follow(documentsResource);
}

async function openTaxiApp(phone: Handset): Promise<void> {
  phone.follow(bookingsResource);
  phone.follow(ordersResource);
}

async function openCaptainApp(phone: Handset): Promise<void> {
  const { account, stage } = phone;
  phone.follow(captainResource);
  phone.follow(captainOrdersResource);
  phone.follow(feedResource);
  phone.follow(ownRidesResource);
  const send = positionSender(account);
  account.ports.clock.after(SECOND, function onFix() {
    if (phone.account !== account) return;
    account.ports.clock.after(POSITION_EVERY, onFix);
    send(kmNorth(1)).catch(stage.fail);
  });
}

async function openCrewApp(phone: Handset, voyages: TestVoyage[]): Promise<void> {
  const { account, device } = phone;
  downloadLists(device.phone, account);
  keepStock(device.phone, account);
  for (const { id } of voyages) phone.follow(passengerListResource, id);
  await openStock(device.phone, account);
  phone.follow(stockResource, String(device.phone.settings.get(phoneIdSetting)));
}

/** One carrier with two small vessels, so that places run out. One of them leaves during the run. */
export async function assembleCast(backend: Backend): Promise<Cast> {
  const { world, bank } = backend;
  const soon = await addVoyage(world, {
    stops: 3,
    seats: SEATS,
    departsIn: 25 * MINUTE,
    legTime: 15 * MINUTE,
    returnRule: [{ hoursBefore: 0, refundPct: 40 }],
  });
  const { carrierId, piers } = soon;
  const voyages = [
    soon,
    await addVoyage(world, { carrier: carrierId, stops: piers, seats: SEATS, departsIn: 5 * HOUR }),
  ];
  const operator = await addOperatorOf(world, soon);
  const spareVesselId = await addVesselOf(world, operator, vesselInput(SEATS - 4));
  const mates = await addPeople(world, 2);
  for (const [index, { userId, phone }] of mates.entries()) {
    const vesselIds = [...voyages.map(({ vesselId }) => vesselId), ...(index === 0 ? [spareVesselId] : [])];
    for (const id of vesselIds) await operator.api(addCrew, { params: { id }, body: { phone } });
    for (const { id } of voyages) {
      const body = { clientId: world.random.uuid(), userId, from: 0, to: 2, count: 2 - index };
      await operator.api(keepOnVoyage, { params: { id }, body });
    }
  }

  const log = new ActionLog(backend);
  const town: Town = { voyages, spareVesselId, sharedRideIds: [], passengers: [], crew: [], bank, log };
  const cast: Cast = { town, phones: [], turns: [] };

  function addClerk(name: string, person: TestPerson, pace: number, behaviours: Behaviour<Actor>[]): void {
    const actor = new Actor(backend, name, person);
    cast.turns.push({ actor, pace, take: () => takeTurn(actor, behaviours, town) });
  }

  async function addPhones(
    role: string,
    people: TestPerson[],
    pace: number,
    behaviours: Behaviour<Handset>[],
    parts: Pick<HandsetParts, 'app' | 'onLaunch'>,
  ): Promise<Handset[]> {
    const phones: Handset[] = [];
    for (const [index, person] of people.entries()) {
      const phone = new Handset(backend, `${role} ${index}`, person, { ...parts, log, disk: await openSqlJs() });
      phone.network.blocksSockets = phone.dice.chance(0.06);
      function take(): void {
        if (!phone.device.isRunning) phone.attempt('start the app', () => phone.launch());
        if (phone.isPresent && phone.dice.chance(MISHAP_RATE)) takeTurn(phone, mishaps, town);
        if (phone.isPresent) takeTurn(phone, behaviours, town);
      }
      cast.turns.push({ actor: phone, pace, take });
      phones.push(phone);
    }
    cast.phones.push(...phones);
    return phones;
  }

  // The first of each kind of passenger has a second phone.
  const withSecondPhone = (people: TestPerson[]): TestPerson[] => [...people, ...people.slice(0, 1)];
  const buyers = withSecondPhone(await addPeople(world, FERRY_PASSENGERS));
  const riders = withSecondPhone(await addPeople(world, TAXI_PASSENGERS));
  const captains: TestPerson[] = [];
  while (captains.length < CAPTAINS) captains.push(await addCaptain(world));

  town.passengers = await addPhones('buyer', buyers, 25 * SECOND, [...ticketBehaviours, sendTicket], {
    app: 'passenger',
    onLaunch: openPassengerApp,
  });
  await addPhones('rider', riders, 12 * SECOND, [...taxiBehaviours, shareRide], {
    app: 'passenger',
    onLaunch: openTaxiApp,
  });
  await addPhones('captain', captains, 6 * SECOND, captainBehaviours, { app: 'captain', onLaunch: openCaptainApp });
  town.crew = await addPhones('mate', mates, 12 * SECOND, crewBehaviours, {
    app: 'captain',
    onLaunch: (phone) => openCrewApp(phone, voyages),
  });
  addClerk(
    'cashier',
    await addPerson(world, { staff: { carrierId, role: 'cashier' } }),
    15 * SECOND,
    cashierBehaviours,
  );
  addClerk('operator', operator, 25 * SECOND, operatorBehaviours);
  addClerk('administrator', await addPerson(world, { isAdmin: true }), 20 * SECOND, adminBehaviours);
  return cast;
}
