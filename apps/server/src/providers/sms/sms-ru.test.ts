import { requestCode, verifyCode } from '@river-ferry/contract/accounts';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../infra/clock.ts';
import { secureRandom } from '../../infra/random.ts';
import { addPerson, addVoyage, adult, alterTrip, buy, createWorld } from '../../testing/index.ts';
import { startSmsRu } from '../../testing/simulators/sms-ru.ts';
import { ProviderRefused } from '../providers.ts';
import { smsCodes } from '../sign-in-codes/sms-codes.ts';
import { createSmsRu } from './sms-ru.ts';

const phone = '+79001234567';

async function setUp(settings?) {
  const gateway = await startSmsRu();
  onTestFinished(gateway.close);
  const sms = createSmsRu({ ...gateway, from: 'RiverFerry' }, pino({ level: 'silent' }));
  const world = await createWorld({
    settings,
    providers: () => ({ sms, signInCodes: smsCodes(sms, secureRandom(systemClock)) }),
  });
  world.app.log.level = 'silent';
  const ask = () => world.apiFor(null)(requestCode, { body: { phone } });
  const enterLastCode = () =>
    world.apiFor(null)(verifyCode, { body: { phone, code: gateway.sent.at(-1).msg.slice(0, 6) } });
  return { world, gateway, sms, ask, enterLastCode };
}

test('a code goes out as one segment that lives five minutes, with no private address', async () => {
  const { gateway, sms, ask, enterLastCode } = await setUp();
  await ask();
  expect(gateway.sent).toEqual([
    {
      api_id: gateway.apiId,
      to: '79001234567',
      from: 'RiverFerry',
      json: '1',
      ttl: '5',
      msg: expect.stringMatching(/^\d{6}.{1,64}$/),
    },
  ]);
  expect((await enterLastCode()).user.phone).toBe(phone);
  await sms.send({ id: '1', phone, text: 'a&b=c', address: '::ffff:93.184.216.34' });
  expect(gateway.sent[1]).toMatchObject({ msg: 'a&b=c', ip: '93.184.216.34' });
});

test.each([221, 202, 233, { request: 201 }])(
  'status %o is not a sent code, whatever the top level says',
  async (fault) => {
    const { gateway, ask } = await setUp();
    gateway.failNext(fault);
    await expect(ask()).rejects.toMatchObject({ code: 'code_not_sent' });
    expect(gateway.sent).toEqual([]);
  },
);

test('a passing fault is tried once more, and a final one is told from one that may pass', async () => {
  const { gateway, sms } = await setUp();
  const send = () => sms.send({ id: '1', phone, text: 'Text' });
  gateway.failNext(220, 100, 500, 500, 209);
  await send();
  await expect(send()).rejects.not.toThrow(ProviderRefused);
  await expect(send()).rejects.toThrow(ProviderRefused);
  expect(gateway.sent).toHaveLength(1);
  await gateway.close();
  await expect(sms.send({ id: '1', phone, text: 'Text' }).then(send)).rejects.toThrow('could not be reached');
});

test('after a lost reply the code stays valid and is not sent again', async () => {
  const { gateway, ask, enterLastCode } = await setUp();
  gateway.failNext('lost');
  await ask();
  expect(gateway.sent).toHaveLength(1);
  expect((await enterLastCode()).user.phone).toBe(phone);
});

test('a big change is texted to the buyer and the travellers, under a cap of its own', async () => {
  const { world, gateway, ask } = await setUp({ disruptionSmsPerDay: 6 });
  const [buyer, voyage] = [await addPerson(world), await addVoyage(world)];
  await buy(world, buyer, voyage, {
    travellers: [
      adult(world, { phone }),
      adult(world, { phone: buyer.phone }),
      adult(world, { phone: '+36201234567' }),
    ],
  });
  async function textsAfter(changes) {
    const before = gateway.sent.length;
    await alterTrip(world, voyage, changes);
    await world.settle();
    await world.advance(MINUTE);
    return gateway.sent.slice(before);
  }
  const delay =
    (delayMin) =>
    ({ stops }) => ({ stops: stops.map((stop) => ({ ...stop, delayMin })) });

  expect(await textsAfter(delay(29))).toEqual([]);
  gateway.failNext(232);
  const texts = await textsAfter(delay(30));
  expect(texts.map(({ to }) => `+${to}`).sort()).toEqual([buyer.phone, phone].sort());
  expect(texts[0].msg).toContain('is delayed. It now leaves Wed, 2 Jun, 15:30');
  expect(await textsAfter(delay(-10))).toHaveLength(2);
  expect((await textsAfter(() => ({ status: 'cancelled' })))[0].msg).toContain('being refunded');

  const next = await addVoyage(world);
  await buy(world, buyer, next);
  await alterTrip(world, next, () => ({ status: 'cancelled' }));
  await world.settle();
  expect(gateway.sent).toHaveLength(6);
  await ask();
  expect(gateway.sent).toHaveLength(7);
});

test('a cancellation is still texted once an empty account has money again, and nothing after the trip', async () => {
  const { world, gateway } = await setUp({ disruptionSmsPerDay: 2 });
  const [early, late] = [await addPerson(world), await addPerson(world)];
  const voyages = [await addVoyage(world, { departsIn: HOUR }), await addVoyage(world)];
  await buy(world, early, voyages[0]);
  await buy(world, late, voyages[1]);
  for (const voyage of voyages) await alterTrip(world, voyage, () => ({ status: 'cancelled' }));
  for (const wait of [0, HOUR, HOUR]) {
    gateway.failNext({ request: 201 }, { request: 201 });
    await world.advance(wait);
  }
  expect(gateway.sent).toEqual([]);
  await world.advance(HOUR);
  expect(gateway.sent.map(({ to }) => `+${to}`)).toEqual([late.phone]);
});
