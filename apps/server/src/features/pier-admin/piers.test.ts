import { saveLine } from '@river-ferry/contract/office/lines';
import { deletePier, savePier } from '@river-ferry/contract/office/piers';
import { getOfficeVoyage } from '@river-ferry/contract/office/voyages';
import { listPiers } from '@river-ferry/contract/piers';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';

test('an edit reaches the tickets of voyages still to sail, and never moves their times', async () => {
  const world = await t.createWorld();
  const voyage = await t.addVoyage(world);
  const past = await t.addVoyage(world, { stops: voyage.piers, departsIn: -5 * HOUR, carrier: voyage.carrierId });
  const [admin, passenger] = [await t.addAdmin(world), await t.addPerson(world)];
  const booking = await t.buy(world, passenger, voyage);
  const [pier, other] = voyage.piers;
  const save = (changes) => admin.api(savePier, { params: pier, body: { ...pier, ...changes } });

  await expect(save({ name: other.nameEn.toUpperCase() })).rejects.toMatchObject({ code: 'pier_name_taken' });
  await expect(save({ timeZone: 'Europe/Samara' })).rejects.toMatchObject({ code: 'pier_zone_in_use' });
  expect(await save({ nameEn: 'New Quay', lat: 55.8, timeZone: 'Europe/Kirov' })).toEqual({ voyagesChanged: 1 });

  const after = await t.refetch(passenger, booking);
  expect(after.trip.from).toMatchObject({ nameEn: 'New Quay', lat: 55.8, departAt: booking.trip.from.departAt });
  expect(after.version).toBeGreaterThan(booking.version);
  const operator = await t.addOperatorOf(world, voyage);
  expect((await operator.api(getOfficeVoyage, { params: past })).stops[0].nameEn).toBe(pier.nameEn);
});

test('only a pier that nothing calls at can be deleted', async () => {
  const world = await t.createWorld();
  const voyage = await t.addVoyage(world);
  const [admin, operator] = [await t.addAdmin(world), await t.addOperatorOf(world, voyage)];
  const [onLine, unused] = [await t.addPier(world), await t.addPier(world)];
  const vesselId = await t.addVesselOf(world, operator, t.vesselInput(4));
  const body = t.lineInput(vesselId, [voyage.from, onLine.id]);
  await operator.api(saveLine, { params: { id: world.random.uuid() }, body });

  for (const id of [voyage.to, onLine.id])
    await expect(admin.api(deletePier, { params: { id } })).rejects.toMatchObject({ code: 'pier_in_use' });
  await admin.api(deletePier, { params: unused });
  expect((await admin.api(listPiers)).items).toHaveLength(3);
});
