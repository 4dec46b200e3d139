import { getPassengerList } from '@river-ferry/contract/boarding';
import { saveLine } from '@river-ferry/contract/office/lines';
import {
  addCrew,
  deleteVessel,
  getVessel,
  listVessels,
  previewVessel,
  removeCrew,
  saveVessel,
} from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage, listOfficeVoyages, setPlacesOnSale } from '@river-ferry/contract/office/voyages';
import { expect, test } from 'vitest';
import {
  addOperatorOf,
  addPerson,
  addVesselOf,
  addVoyage,
  auditedActions,
  buy,
  createWorld,
  lineInput,
  refetch,
  vesselInput,
} from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';

async function scene() {
  const world = await createWorld();
  const voyage = await addVoyage(world, { seats: 8 });
  return {
    world,
    voyage,
    params: { id: voyage.vesselId },
    operator: await addOperatorOf(world, voyage),
    person: await addPerson(world),
  };
}

test('a new layout reaches future voyages, but never takes a place from a ticket', async () => {
  const { world, voyage, params, operator, person } = await scene();
  await operator.api(saveLine, {
    params: { id: world.random.uuid() },
    body: lineInput(voyage.vesselId, [voyage.from, voyage.to]),
  });
  const [fitting] = (await operator.api(listOfficeVoyages, { query: {} })).items;
  await buy(world, person, { ...voyage, id: fitting.id }, { placeIds: ['1A'] });
  await operator.api(setPlacesOnSale, {
    params: fitting,
    body: { clientId: world.random.uuid(), placeIds: ['2A'], from: 0, to: 1, onSale: false },
  });
  const booking = await buy(world, person, voyage, { placeIds: ['2D'] });

  const body = vesselInput(4, { name: 'Renamed' });
  const shown = await operator.api(previewVessel, { params, body });
  expect(shown).toMatchObject({ updated: 5, keptCount: 1, kept: [{ id: voyage.id, missingPlaceIds: ['2D'] }] });
  expect(await operator.api(saveVessel, { params, body })).toEqual(shown);

  expect(await refetch(person, booking)).toMatchObject({ placeIds: ['2D'], trip: { vesselName: 'Renamed' } });
  expect((await operator.api(getOfficeVoyage, { params: voyage })).capacity).toBe(8);
  expect(await operator.api(getOfficeVoyage, { params: fitting })).toMatchObject({
    capacity: 4,
    layout: body.layout,
    claims: [{ state: 'sold' }],
  });
});

test('a voyage keeps its capacity when more people than the new one have tickets', async () => {
  const { world, voyage, params, operator, person } = await scene();
  await buy(world, person, voyage, { travellers: 3 });
  expect((await operator.api(previewVessel, { params, body: vesselInput(8, { capacity: 3 }) })).keptCount).toBe(0);
  expect((await operator.api(saveVessel, { params, body: vesselInput(8, { capacity: 2 }) })).keptCount).toBe(1);
});

test('names are unique, and only a vessel without voyages can be deleted', async () => {
  const { world, params, operator } = await scene();
  const id = await addVesselOf(world, operator, vesselInput(4, { name: 'Орёл' }));
  await expect(addVesselOf(world, operator, vesselInput(4, { name: 'орел' }))).rejects.toMatchObject({
    code: 'vessel_name_taken',
  });
  await expect(operator.api(deleteVessel, { params })).rejects.toMatchObject({ code: 'vessel_in_use' });
  await operator.api(deleteVessel, { params: { id } });
  expect((await operator.api(listVessels)).items).toMatchObject([{ ...params, seats: 8, berths: 0 }]);
  expect(await auditedActions(world, operator)).toEqual(['vessel.delete', 'vessel.save']);
});

test('crew join by number as typed, and lose the list and the socket’s topic at once', async () => {
  const { world, voyage, params, operator, person } = await scene();
  const typed = `8 (${person.phone.slice(2, 5)}) ${person.phone.slice(5)}`;
  for (const phone of [typed, person.phone]) await operator.api(addCrew, { params, body: { phone } });
  expect((await operator.api(getVessel, { params })).crew).toEqual([
    { userId: person.userId, phone: person.phone, hasLostNumber: false },
  ]);
  expect((await operator.api(listVessels)).items[0].crewCount).toBe(1);
  const socket = await openSocket(await world.listen(), person.token);
  expect(await socket.subscribe(`trip_crew:${voyage.id}`)).toHaveLength(1);

  await operator.api(removeCrew, { params: { ...params, userId: person.userId } });
  await expect(person.api(getPassengerList, { params: voyage })).rejects.toMatchObject({ code: 'not_found' });
  await expect.poll(() => socket.framesOf('dropped')).toHaveLength(1);
});
