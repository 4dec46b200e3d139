import { listAudit } from '@river-ferry/contract/office/audit';
import { deleteCarrier, getCarrier, removeStaff, saveCarrier, saveStaff } from '@river-ferry/contract/office/carriers';
import { getServiceSettings, saveServiceSettings } from '@river-ferry/contract/office/settings';
import { getToday } from '@river-ferry/contract/office/today';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';

test('a role works from the moment it is given until the moment it is taken, in one session', async () => {
  const world = await t.createWorld();
  const [admin, person] = [await t.addAdmin(world), await t.addPerson(world)];
  const params = { id: world.random.uuid() };
  const save = (body) => admin.api(saveCarrier, { params, body: { name: 'New Lines', timeZone: 'UTC', ...body } });
  const employ = (role, id = params.id) =>
    admin.api(saveStaff, { params: { id }, body: { phone: person.phone, role } });
  const rival = await t.addVoyage(world);
  await expect(save({ name: ' test  LINES' })).rejects.toMatchObject({ code: 'carrier_name_taken' });
  for (const timeZone of ['MSK', '+03:00', 'Europe/Nowhere'])
    await expect(save({ timeZone })).rejects.toMatchObject({ code: 'invalid_request' });
  await save({});

  await employ('operator');
  expect((await person.api(getToday)).items).toEqual([]);
  expect(await admin.api(getCarrier, { params })).toMatchObject({
    staff: 1,
    vessels: 0,
    members: [{ role: 'operator' }],
  });
  await expect(employ('operator', rival.carrierId)).rejects.toMatchObject({ code: 'works_elsewhere' });
  await admin.api(removeStaff, { params: { ...params, userId: person.userId } });
  await expect(person.api(getToday)).rejects.toMatchObject({ code: 'forbidden' });

  await employ('cashier');
  await admin.api(deleteCarrier, { params });
  await expect(admin.api(deleteCarrier, { params: { id: rival.carrierId } })).rejects.toMatchObject({
    code: 'carrier_in_use',
  });
  expect(await t.auditedActions(world, admin)).toEqual([
    'carrier.delete',
    'carrier.save',
    'staff.remove',
    'staff.save',
    'staff.save',
  ]);
});

test('an operator’s log holds nothing that a colleague did as administrator for others', async () => {
  const world = await t.createWorld();
  const [carrierId, rivalId] = [await t.addCarrier(world), await t.addCarrier(world, { name: 'Rival' })];
  const admin = await t.addPerson(world, { isAdmin: true, staff: { carrierId, role: 'operator' } });
  for (const id of [carrierId, rivalId])
    await admin.api(saveCarrier, { params: { id }, body: { name: id, timeZone: 'Europe/Samara' } });
  await admin.api(saveServiceSettings, { body: { ...(await admin.api(getServiceSettings)), commissionPct: 7 } });
  expect(await admin.api(getServiceSettings)).toMatchObject({ commissionPct: 7 });

  const operator = await t.addOperatorOf(world, { carrierId });
  expect((await operator.api(listAudit, { query: {} })).items).toMatchObject([{ subjectId: carrierId }]);
  expect((await admin.api(listAudit, { query: {} })).items).toHaveLength(3);
  expect((await admin.api(listAudit, { query: { thing: 'settings' } })).items).toHaveLength(1);
});
