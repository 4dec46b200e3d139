import { AuditFacts, EDITED_PARTS, listAudit } from '@river-ferry/contract/office/audit';
import { decideDispute } from '@river-ferry/contract/office/captains';
import { changeVoyage } from '@river-ferry/contract/office/disruptions';
import { saveLine } from '@river-ferry/contract/office/lines';
import { refundOutsideRule, resendTickets } from '@river-ferry/contract/office/passengers';
import { saveServiceSettings } from '@river-ferry/contract/office/settings';
import { addCrew, saveVessel } from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage } from '@river-ferry/contract/office/voyages';
import { DEFAULT_SERVICE_SETTINGS } from '@river-ferry/contract/service-settings';
import { disputeOrder } from '@river-ferry/contract/taxi';
import { expect, test } from 'vitest';
import { PROBES } from '../../guards/probes/index.ts';
import {
  act,
  addOperatorOf,
  addPerson,
  addVesselOf,
  addVoyage,
  buy,
  createWorld,
  lineInput,
  vesselInput,
} from '../../testing/index.ts';
import { addCaptain, addRide, PICKUP } from '../../testing/taxi.ts';

async function setUp() {
  const world = await createWorld();
  const voyage = await addVoyage(world, { stops: 3 });
  const operator = await addOperatorOf(world, voyage);
  const log = async (thing) => (await operator.api(listAudit, { query: { thing } })).items;
  return { world, voyage, operator, log, passenger: await addPerson(world) };
}

test('an entry names its voyage, stop, vessel and person, and gives no id among its facts', async () => {
  const { world, voyage, operator, passenger, log } = await setUp();
  const command = (route, params, body = {}) =>
    operator.api(route, { params, body: { clientId: world.random.uuid(), ...body } });
  const { stops } = await operator.api(getOfficeVoyage, { params: voyage });
  const spare = await addVesselOf(world, operator, { ...vesselInput(40), name: 'Spare' });
  await command(resendTickets, await buy(world, passenger, voyage));
  await command(changeVoyage, voyage, { change: { kind: 'delay', stop: 1, delayMin: 90 }, reason: 'Fog' });
  await command(changeVoyage, voyage, { change: { kind: 'swap', vesselId: spare } });
  await operator.api(addCrew, { params: { id: spare }, body: { phone: passenger.phone } });

  const changes = (await log('voyage')).sort((a, b) => a.action.localeCompare(b.action));
  expect(changes.map(({ facts }) => facts)).toEqual([{ delayMin: 90, reason: 'Fog' }, { reason: '' }]);
  expect(changes.map(({ about }) => about)).toMatchObject([
    { voyage: { id: voyage.id, departAt: stops[0].departAt }, stops: [{ name: stops[1].name }] },
    { name: 'Spare', stops: [] },
  ]);
  expect(await log('booking')).toMatchObject([{ about: { voyage: { id: voyage.id } } }]);
  expect((await log('vessel')).find(({ action }) => action === 'vessel.add_crew').about).toMatchObject({
    name: 'Spare',
    phone: passenger.phone,
  });
});

test("a vessel saved under a person's or a voyage's id reveals nothing of them", async () => {
  const { world, operator, passenger, log } = await setUp();
  for (const id of [passenger.userId, (await addVoyage(world)).id]) {
    await operator.api(saveVessel, { params: { id }, body: { ...vesselInput(4), name: id } });
  }
  const unrelated = { about: { voyage: null, phone: null } };
  expect(await log('vessel')).toMatchObject([unrelated, unrelated]);
});

test('the log has a fact for every field of every form that saves a record', () => {
  const forms = PROBES.map(({ target }) => target).filter(
    ({ method, path }) => method === 'PUT' && path.startsWith('/api/office'),
  );
  // A person goes in by id, and their number is looked up when the log is read.
  const fields = forms.flatMap(({ body }) => Object.keys(body.shape)).filter((field) => field !== 'phone');
  expect(fields).toContain('payInstructions');
  expect(fields.filter((field) => !(field in AuditFacts.shape) && !EDITED_PARTS.includes(field))).toEqual([]);
});

test('an entry tells a payment instruction, and what was edited in a line or a vessel', async () => {
  const { world, voyage, operator, log } = await setUp();
  const admin = await addPerson(world, { isAdmin: true });
  await admin.api(saveServiceSettings, { body: { ...DEFAULT_SERVICE_SETTINGS, payInstructions: 'Account 42' } });
  expect((await admin.api(listAudit, { query: {} })).items).toMatchObject([
    { facts: { payInstructions: 'Account 42' } },
  ]);

  const vesselId = await addVesselOf(world, operator, vesselInput(4));
  await operator.api(saveVessel, { params: { id: vesselId }, body: vesselInput(8) });
  const [params, body] = [{ id: world.random.uuid() }, lineInput(vesselId, [voyage.from, voyage.to])];
  await operator.api(saveLine, { params, body });
  await operator.api(saveLine, { params, body: { ...body, otherStarts: ['15:00'], returnRule: [] } });
  const edited = async (thing) => (await log(thing)).flatMap(({ facts }) => facts.edited);
  expect([await edited('vessel'), await edited('line')]).toEqual([['layout'], ['otherStarts', 'returnRule']]);
});

test("an entry names a refund's ticket, a dispute's ride, and a voyage by the piers that it still serves", async () => {
  const { world, voyage, operator, passenger, log } = await setUp();
  const command = (body) => ({ clientId: world.random.uuid(), ...body });
  const booking = await buy(world, passenger, voyage, { travellers: 2 });
  const [, { id, code }] = booking.tickets;
  await operator.api(refundOutsideRule, {
    params: booking,
    body: command({ reason: 'Ill', tickets: [{ id, amount: 100 }] }),
  });
  await operator.api(changeVoyage, { params: voyage, body: command({ change: { kind: 'drop_stop', stop: 0 } }) });
  expect(await log('booking')).toMatchObject([
    { facts: { ticketCodes: [code] }, about: { voyage: { from: { name: voyage.piers[1].name } } } },
  ]);

  const [admin, captain] = [await addPerson(world, { isAdmin: true }), await addCaptain(world)];
  const { orderId } = await addRide(world, 'finished', { passenger, captain });
  await act(world, passenger, disputeOrder, { orderId, reason: 'Late' });
  await admin.api(decideDispute, { params: { id: orderId }, body: command({ verdict: 'upheld', answer: '' }) });
  expect((await admin.api(listAudit, { query: { thing: 'dispute' } })).items).toMatchObject([
    { about: { ride: { pickup: PICKUP }, phone: captain.phone } },
  ]);
});
