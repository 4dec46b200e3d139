import { signOut } from '@river-ferry/contract/accounts';
import { getCaptain } from '@river-ferry/contract/captains';
import { getEarnings } from '@river-ferry/contract/earnings';
import { decideDispute, listDisputes } from '@river-ferry/contract/office/captains';
import { versionOf } from '@river-ferry/contract/shown';
import { cancelOrder, disputeOrder, dropOffer, markPaidDirectly } from '@river-ferry/contract/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import { describe, expect, it } from 'vitest';
import { act, addAdmin, addPerson, createWorld } from '../../testing/index.ts';
import { onAnotherPhone } from '../../testing/people.ts';
import { acceptBid, addCaptain, addRide, bid, fetchOrder, goOnline, orderTaxi, toldOf } from '../../testing/taxi.ts';
import { changeServiceSettings } from '../service-settings/index.ts';

function onNewPhone(world, person) {
  world.clock.advance(MINUTE / 2);
  return onAnotherPhone(world, person);
}

async function offered() {
  const world = await createWorld();
  const [passenger, captain] = [await addPerson(world), await addCaptain(world)];
  const orderId = await orderTaxi(world, passenger);
  return { world, passenger, captain, orderId, offerId: await bid(world, captain, orderId) };
}

const isOnline = async (captain) => (await captain.api(getCaptain)).captain.online;

describe('signing out', () => {
  it('takes a captain offline and voids their offers', async () => {
    const { world, passenger, captain, orderId, offerId } = await offered();
    await captain.api(signOut);
    await expect(acceptBid(world, passenger, orderId, offerId)).rejects.toMatchObject({ code: 'offer_gone' });
    expect(await isOnline(await onNewPhone(world, captain))).toBe(false);
  });

  it.each([
    ['accepted', { status: 'cancelled', cancelCause: 'captain', due: 0 }],
    ['on_board', { status: 'on_board' }],
  ])('that arrives when a ride is %s leaves nobody waiting for the boat', async (status, after) => {
    const world = await createWorld();
    const { orderId, passenger, captain } = await addRide(world, status);
    await captain.api(signOut);
    expect(await fetchOrder(passenger, orderId)).toMatchObject(after);
  });

  it('that arrives after the captain has gone online anew changes nothing', async () => {
    const { world, passenger, captain, orderId, offerId } = await offered();
    const again = await onNewPhone(world, captain);
    await goOnline(again);
    await captain.api(signOut);
    expect(await isOnline(again)).toBe(true);
    expect((await acceptBid(world, passenger, orderId, offerId)).status).toBe('accepted');
  });

  it('of a dead phone keeps the ride for the new one, and says that the captain is offline', async () => {
    const world = await createWorld();
    const { orderId, captain } = await addRide(world, 'accepted');
    const spare = await onNewPhone(world, captain);
    await captain.api(signOut);
    expect((await fetchOrder(spare, orderId)).status).toBe('accepted');
    expect(await toldOf(world, spare, spare.userId)).toContainEqual(expect.stringMatching(/^You are offline/));
  });
});

it.each([
  [
    'Another boat was chosen',
    async ({ world, passenger, orderId }) =>
      acceptBid(world, passenger, orderId, await bid(world, await addCaptain(world), orderId)),
  ],
  [
    'Your offer was declined',
    ({ world, passenger, orderId, offerId }) => act(world, passenger, dropOffer, { orderId, offerId }),
  ],
  ['The order was cancelled', ({ world, passenger, orderId }) => act(world, passenger, cancelOrder, { orderId })],
  ['The order has expired', ({ world }) => world.advance(10 * MINUTE)],
])('tells a captain how their offer ended: %s', async (title, end) => {
  const scene = await offered();
  await end(scene);
  expect(await toldOf(scene.world, scene.captain, scene.orderId)).toContainEqual(
    expect.stringMatching(`^${title}.*1 000 ₽`),
  );
});

describe('a verdict', () => {
  async function disputed() {
    const world = await createWorld();
    await world.app.transaction((tx) => changeServiceSettings(tx, { commissionPct: 10 }));
    const [admin, ride] = [await addAdmin(world), await addRide(world, 'finished')];
    const { orderId, passenger, captain } = ride;
    await act(world, passenger, disputeOrder, { orderId, reason: 'Too dear' });
    const look = async () => versionOf(decideDispute, (await admin.api(listDisputes, { query: {} })).items[0]);
    const decide = (verdict, version) =>
      admin.api(decideDispute, {
        params: { id: orderId },
        body: { clientId: world.random.uuid(), verdict, answer: '' },
        shown: { version },
      });
    const told = async (person) => (await toldOf(world, person, orderId)).join('\n');
    return { ...ride, look, decide, told, takeCash: () => act(world, captain, markPaidDirectly, { orderId }) };
  }

  it.each([
    ['upheld', /1 000 ₽ stands/],
    ['waived', /1 000 ₽ is waived/],
  ])('of %s reaches the captain too', async (verdict, words) => {
    const { captain, decide, told } = await disputed();
    await decide(verdict);
    expect(await told(captain)).toMatch(words);
  });

  it('is refused if the fare was paid directly since the judge looked', async () => {
    const { look, decide, takeCash } = await disputed();
    const version = await look();
    await takeCash();
    await expect(decide('waived', version)).rejects.toMatchObject({ code: 'record_changed' });
    await decide('waived', await look());
  });

  it.each(['before', 'after'])(
    'that waives a fare paid directly %s it tells both who must give it back',
    async (when) => {
      const { orderId, passenger, captain, decide, told, takeCash } = await disputed();
      if (when === 'before') await takeCash();
      await decide('waived');
      if (when === 'after') await takeCash();
      expect(await told(passenger)).toMatch(/captain took it directly, and is told to give it back/);
      expect(await told(captain)).toMatch(/Give back 1 000 ₽/);
      expect(await fetchOrder(passenger, orderId)).toMatchObject({ settlement: 'direct', due: 0, refunds: [] });
      expect((await captain.api(getEarnings, { query: {} })).balance).toMatchObject({ owed: 0, direct: 0 });
    },
  );
});
