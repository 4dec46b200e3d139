import { listAudit } from '@river-ferry/contract/office/audit';
import { expect, test } from 'vitest';
import { addAdmin, createWorld } from '../testing/index.ts';
import { addAdministrator, removeAdministrator, rotateSigningKey } from './changes.ts';

test('what the command line changes is in the audit log, and what it refuses is not', async () => {
  const world = await createWorld();
  const phone = '+79001112233';
  async function run(change, value) {
    world.clock.advance(1);
    await world.app.transaction((tx) => change(tx, value));
  }
  await run(addAdministrator, phone);
  await run(removeAdministrator, phone);
  await expect(run(removeAdministrator, phone)).rejects.toThrow('is not an administrator');
  await expect(run(addAdministrator, '+77011234567')).rejects.toThrow('could not sign in');
  await run(rotateSigningKey, false);

  const { items } = await (await addAdmin(world)).api(listAudit, { query: {} });
  expect(items.map(({ action, actor }) => [action, actor])).toEqual([
    ['signingKey.add', null],
    ['admin.remove', null],
    ['account.authenticator', null],
    ['admin.add', null],
  ]);
  expect(JSON.stringify(items[2])).toContain(phone);
});
