import { SECOND } from '@river-ferry/domain/time';
import type { Signal } from '../../apps/mobile/src/sync/testing/test-network.ts';
import type { Handset } from '../handset.ts';
import { always, type Behaviour, behaviour } from './behaviour.ts';

const OUTAGES: Signal[] = ['down', 'down', 'hanging', 'portal'];

/** What befalls a phone, whoever holds it. */
export const mishaps: Behaviour<Handset>[] = [
  behaviour(
    'fault: signal lost',
    4,
    ({ network }) => (network.signal === 'up' ? OUTAGES : []),
    async (phone, outage) => {
      phone.setSignal(outage);
      await phone.stage.wait(phone.dice.between(5 * SECOND, 70 * SECOND));
      phone.setSignal('up');
    },
  ),
  // It dies between two SQL statements of whatever it does next, and starts again on a later turn.
  behaviour('fault: app killed', 3, always, async ({ device, dice }) =>
    device.kill({ afterStatements: dice.between(0, 14) }),
  ),
  behaviour('fault: socket cut', 1, always, async ({ network }) => network.cutSockets()),
  behaviour('fault: clock changed', 2, always, async (phone) => phone.skewClock()),
];
