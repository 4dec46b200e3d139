import { listAudit } from '@river-ferry/contract/office/audit';
import { changeVoyage } from '@river-ferry/contract/office/disruptions';
import { resendTickets } from '@river-ferry/contract/office/passengers';
import { addCrew, saveVessel } from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage } from '@river-ferry/contract/office/voyages';
import { expect, test } from 'vitest';
import {
  addOperatorOf,
  addPerson,
  addVesselOf,
  addVoyage,
  buy,
  createWorld,
  vesselInput,
} from '../../testing/index.ts';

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
