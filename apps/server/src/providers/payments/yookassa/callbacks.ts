import { commonRefusals, invalidRequest } from '@river-ferry/contract/refusal';
import ipaddr from 'ipaddr.js';
import type { Feature } from '../../../infra/feature.ts';
import { ProviderRefused } from '../../providers.ts';
import type { Hint } from '../payment-service.ts';
import { YooCallback } from './messages.ts';

export const YOOKASSA_CALLBACK_PATH = '/callbacks/yookassa';

export const YOOKASSA_SENDERS = [
  '185.71.76.0/27',
  '185.71.77.0/27',
  '77.75.153.0/25',
  '77.75.154.128/25',
  '77.75.156.11/32',
  '77.75.156.35/32',
  '2a02:5180::/32',
];

/** Callbacks are not signed. Only the id is taken from one, and the sender's address keeps out idle traffic. */
export function callbackRoute(senders: readonly string[], follow: (hint: Hint) => Promise<void>): Feature {
  const ranges = { known: senders.map((range) => ipaddr.parseCIDR(range)) };
  return {
    mount(server) {
      server.post(YOOKASSA_CALLBACK_PATH, async (request) => {
        const sender = ipaddr.isValid(request.ip) && ipaddr.subnetMatch(ipaddr.process(request.ip), ranges);
        if (sender !== 'known') throw commonRefusals.forbidden();
        const callback = YooCallback.safeParse(request.body);
        if (!callback.success) throw invalidRequest(callback.error.issues);

        const [about] = callback.data.event.split('.');
        if (about !== 'payment' && about !== 'refund') return {};
        // Any other failure answers 500, and YooKassa sends the callback again.
        await follow({ about, providerId: callback.data.object.id }).catch((error: unknown) => {
          if (!(error instanceof ProviderRefused)) throw error;
        });
        return {};
      });
    },
  };
}
