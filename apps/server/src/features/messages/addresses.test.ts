import { getMe, updateMe } from '@river-ferry/contract/accounts';
import { expect, test } from 'vitest';
import { addPerson, addVoyage, createWorld, hold, refetch, startPaying } from '../../testing/index.ts';
import { createWorldOnYooKassa } from '../../testing/simulators/yookassa-world.ts';
import { updateUser } from '../accounts/index.ts';

test('a profile with a look-alike address or no name in its name is refused, and told why', async () => {
  const person = await addPerson(await createWorld());
  const save = (body) => person.api(updateMe, { body });
  await expect(save({ email: '\u0430nna@mail.ru' })).rejects.toThrow('before the @, and "\u0430" is Cyrillic');
  await expect(save({ email: 'anna@m\u0430il.ru' })).rejects.toThrow('mixes Latin letters with Cyrillic');
  await expect(save({ name: '12345 !!!' })).rejects.toThrow('name: A name is written in letters');
  expect((await save({ email: ' test@погода.рф ' })).email).toBe('test@погода.рф');
});

test.each([
  ['in a Cyrillic domain', 'test@погода.рф'],
  ['that was stored before such ones were refused', '\u0430nna@m\u0430il.ru'],
])('the provider takes a payment with an address %s', async (_, email) => {
  const { world, shop } = await createWorldOnYooKassa();
  const person = await addPerson(world);
  await world.app.transaction((tx) => updateUser(tx, person.userId, { email }));
  const booking = await hold(world, person, await addVoyage(world));
  await startPaying(world, person, booking);
  await shop.finish(shop.payments[0].id);
  expect([(await refetch(person, booking)).status, (await person.api(getMe)).email]).toEqual(['paid', email]);
});
