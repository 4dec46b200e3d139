import { createLink, revokeLink } from '@river-ferry/contract/links';
import type { LinkKind } from '@river-ferry/domain/links';
import { isUnderWay } from '@river-ferry/domain/taxi';
import { SECOND } from '@river-ferry/domain/time';
import { ordersResource } from '../../apps/mobile/src/sync/resources/orders.ts';
import type { Handset } from '../handset.ts';
import { behaviour, rowsOf } from './behaviour.ts';
import { ticketsOn } from './tickets.ts';

/** Null if the visit was lost on the way. A Wi-Fi login page answers 200 to anything, and is no answer of ours. */
async function visit({ network }: Handset, url: string): Promise<{ status: number; page: string } | null> {
  if (network.signal === 'portal') return null;
  const reply = await network.http({ method: 'GET', url: new URL(url).pathname, headers: {} }).catch(() => null);
  return reply && { status: reply.status, page: await reply.text() };
}

/** The link is opened a while later, when its trip may have changed, and again once it is revoked. */
async function share(phone: Handset, params: { kind: LinkKind; id: string }): Promise<void> {
  const { dice, stage } = phone;
  const url = String((await phone.insist((api) => api(createLink, { params }))).url);
  await stage.wait(dice.between(SECOND, 20 * SECOND));
  if (/Test (Traveller|Passenger)/.test((await visit(phone, url))?.page ?? '')) {
    stage.violate('links', `The page of ${params.kind} ${params.id} names its passenger`);
  }
  await phone.insist((api) => api(revokeLink, { params }));
  if ((await visit(phone, url))?.status === 200) {
    stage.violate('links', `The revoked link to ${params.kind} ${params.id} still opens`);
  }
}

export const sendTicket = behaviour('send a ticket', 1, ticketsOn, (phone, { ticket: { id } }) =>
  share(phone, { kind: 'ticket', id }),
);

export const shareRide = behaviour(
  'share a ride',
  1,
  rowsOf(ordersResource, ({ status }) => isUnderWay(status)),
  (phone, { id }) => share(phone, { kind: 'order', id }),
);
