import { getMe, requestCode, updateMe, verifyCode } from '@river-ferry/contract/accounts';
import { addCrew } from '@river-ferry/contract/office/vessels';
import { changeMyNumber } from '@river-ferry/contract/recovery';
import { DAY } from '@river-ferry/domain/time';
import { expect, test, vi } from 'vitest';
import { addStoreReviewer } from '../../serve/changes.ts';
import { holdNumber } from '../../testing/accounts.ts';
import * as t from '../../testing/index.ts';

test("a store's reviewer signs in with no SMS as an ordinary passenger, until the account expires", async () => {
  const deliver = vi.fn(async () => undefined);
  const world = await t.createWorld({ providers: ({ signInCodes }) => ({ signInCodes: { ...signInCodes, deliver } }) });
  const [, phone, code] = /(\+1\d{10})\nCode: (\d{6})/.exec(
    await world.app.transaction((tx) => addStoreReviewer(tx, 14)),
  );
  const guest = world.apiFor(null);
  await guest(requestCode, { body: { phone } });
  await expect(guest(verifyCode, { body: { phone, code: '123456' } })).rejects.toMatchObject({ code: 'wrong_code' });
  const { token, user } = await guest(verifyCode, { body: { phone, code } });
  expect([user.role, user.isAdmin, user.staff, deliver.mock.calls]).toEqual(['passenger', false, null, []]);

  const api = world.apiFor(token);
  await api(updateMe, { body: { name: 'Store Reviewer', consent: true } });
  const voyage = await t.addVoyage(world);
  expect((await t.hold(world, { api }, voyage)).status).toBe('held');
  const operator = await t.addOperatorOf(world, voyage);
  await expect(operator.api(addCrew, { params: { id: voyage.vesselId }, body: { phone } })).rejects.toMatchObject({
    status: 422,
  });
  await expect(api(changeMyNumber, { body: await holdNumber(world, '+79001234567') })).rejects.toMatchObject({
    code: 'forbidden',
  });

  world.clock.advance(14 * DAY - 1);
  await guest(requestCode, { body: { phone } });
  world.clock.advance(1);
  await expect(api(getMe)).rejects.toMatchObject({ status: 401 });
  await expect(guest(verifyCode, { body: { phone, code } })).rejects.toMatchObject({ code: 'code_expired' });
  await expect(guest(requestCode, { body: { phone } })).rejects.toMatchObject({ code: 'country_not_served' });
  await world.advance(0);
  await expect(api(getMe)).rejects.toMatchObject({ facts: { wipe: 'account_deleted' } });
});
