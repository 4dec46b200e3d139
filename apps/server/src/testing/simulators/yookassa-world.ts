import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { systemTimers } from '../../infra/clock.ts';
import { secureRandom } from '../../infra/random.ts';
import { YOOKASSA_CALLBACK_PATH } from '../../providers/payments/yookassa/callbacks.ts';
import { createYooKassa, type YooKassaSettings } from '../../providers/payments/yookassa/yookassa.ts';
import type { Providers } from '../../providers/providers.ts';
import { createWorld, type World } from '../index.ts';
import { startYooKassa, type YooKassaSimulator } from './yookassa.ts';

/** A world that pays through the real adapter, with the simulator calling back over HTTP. */
export async function createWorldOnYooKassa(
  settings: Partial<YooKassaSettings> = {},
  others: Partial<Providers> = {},
): Promise<{ world: World; shop: YooKassaSimulator }> {
  const clock = { now: (): number => world.clock.now() };
  const shop = await startYooKassa(clock);
  onTestFinished(shop.close);
  const payments = createYooKassa(
    {
      ...shop,
      paymentMode: 'full_payment',
      sbpConfirmation: 'redirect',
      callbackSenders: ['127.0.0.0/8'],
      ...settings,
    },
    { clock, timers: systemTimers, random: secureRandom(clock), log: pino({ level: 'silent' }) },
  );
  const world: World = await createWorld({ providers: () => ({ ...others, payments }), features: [payments.feature] });
  shop.options.callbackUrl = `${await world.listen()}${YOOKASSA_CALLBACK_PATH}`;
  return { world, shop };
}
