import { listAudit } from '@river-ferry/contract/office/audit';
import { findCancelledRides, recordTookPlace } from '@river-ferry/contract/office/cancelled-rides';
import * as captains from '@river-ferry/contract/office/captains';
import * as carriers from '@river-ferry/contract/office/carriers';
import { deleteNews, listOfficeNews, saveNews } from '@river-ferry/contract/office/news';
import { addPayout, getPayee, listPayees, listPayouts } from '@river-ferry/contract/office/payouts';
import { deletePier, savePier } from '@river-ferry/contract/office/piers';
import { getServiceSettings, saveServiceSettings } from '@river-ferry/contract/office/settings';
import type { RequestOf } from '@river-ferry/contract/route';
import { DEFAULT_SERVICE_SETTINGS } from '@river-ferry/contract/service-settings';
import { cancelOrder, disputeOrder } from '@river-ferry/contract/taxi';
import { act } from '../../testing/steps.ts';
import { addCaptain, addRide, PICKUP } from '../../testing/taxi.ts';
import { addCarrier, addPier } from '../../testing/voyages.ts';
import { own, type Probe, theirs } from '../probe.ts';
import type { Scene } from '../scene.ts';

const ofCarrier = ({ voyage }: Scene): { params: { id: string } } => ({ params: { id: voyage.carrierId } });
const asPayee = ({ voyage }: Scene): RequestOf<typeof getPayee> => ({
  params: { kind: 'carrier', id: voyage.carrierId },
});

function newsItem({ world }: Scene): RequestOf<typeof saveNews> {
  const texts = { title: 'Title', body: 'Body', titleEn: 'Title', bodyEn: 'Body' };
  const body = { ...texts, kind: 'news', photoId: null, publishedAt: '2027-06-01T00:00:00Z' } as const;
  return { params: { id: world.random.uuid() }, body };
}

async function dispute({ world, people, orderId }: Scene): Promise<void> {
  await act(world, people.passenger, disputeOrder, { orderId, reason: 'Secret reason' });
}

async function cancelledRide({ world, people: { passenger, captain } }: Scene): Promise<string> {
  const { orderId } = await addRide(world, 'accepted', { passenger, captain });
  await act(world, passenger, cancelOrder, { orderId });
  return orderId;
}

export const adminProbes: Probe[] = [
  own(listAudit, ['admin', 'operator']),

  theirs(carriers.listCarriers, 'admin'),
  theirs(carriers.getCarrier, 'admin', ofCarrier),
  theirs(carriers.saveCarrier, 'admin', (scene) => ({
    ...ofCarrier(scene),
    body: { name: 'New Lines', timeZone: 'Europe/Samara' },
  })),
  theirs(carriers.deleteCarrier, 'admin', async ({ world }) => ({
    params: { id: await addCarrier(world, { name: 'Idle Lines' }) },
  })),
  theirs(carriers.saveStaff, 'admin', (scene) => ({
    ...ofCarrier(scene),
    body: { phone: '+79990000004', role: 'operator' as const },
  })),
  theirs(carriers.removeStaff, 'admin', ({ voyage, people }) => ({
    params: { id: voyage.carrierId, userId: people.cashier.userId },
  })),

  theirs(listPayees, 'admin', () => ({ params: { kind: 'captain' as const } })),
  theirs(getPayee, 'admin', asPayee),
  theirs(listPayouts, 'admin', (scene) => ({ ...asPayee(scene), query: {} })),
  theirs(addPayout, 'admin', (scene) => ({
    ...asPayee(scene),
    body: scene.command({ amount: 100, note: 'Transfer', isAdvance: true }),
  })),
  theirs(addPayout, 'admin', ({ people, command }) => ({
    params: { kind: 'captain' as const, id: people.captain.userId },
    body: command({ amount: 100, note: 'Transfer', isAdvance: true }),
  })),

  theirs(captains.findCaptains, 'admin', () => ({ query: {}, body: { text: 'Test' } })),
  theirs(captains.getOfficeCaptain, 'admin', ({ people }) => ({ params: { id: people.captain.userId } })),
  theirs(captains.approveCaptain, 'admin', async ({ world }) => ({
    params: { id: (await addCaptain(world, { isVerified: false })).userId },
    body: { version: 1 },
  })),
  theirs(captains.barCaptain, 'admin', ({ people, command }) => ({
    params: { id: people.captain.userId },
    body: command({ reason: 'No licence' }),
  })),
  theirs(captains.listDisputes, 'admin', (scene) => dispute(scene).then(() => ({ query: {} }))),
  theirs(captains.decideDispute, 'admin', async (scene) => {
    await dispute(scene);
    return { params: { id: scene.orderId }, body: scene.command({ verdict: 'waived' as const, answer: 'Sorry' }) };
  }),
  theirs(findCancelledRides, 'admin', (scene) =>
    cancelledRide(scene).then(() => ({ query: {}, body: { text: 'Test' } })),
  ),
  theirs(recordTookPlace, 'admin', async (scene) => ({
    params: { kind: 'taxi' as const, id: await cancelledRide(scene) },
    body: scene.command({ settlement: 'due' as const, fare: 100_000, note: 'Rang both' }),
  })),

  theirs(listOfficeNews, 'admin'),
  theirs(saveNews, 'admin', newsItem),
  theirs(deleteNews, 'admin', async (scene) => {
    const item = newsItem(scene);
    await scene.people.admin.api(saveNews, item);
    return { params: item.params };
  }),
  theirs(savePier, 'admin', ({ voyage }) => ({
    params: { id: voyage.from },
    body: { ...PICKUP, name: 'Новый', nameEn: 'New', timeZone: 'Europe/Moscow' },
  })),
  theirs(deletePier, 'admin', async ({ world }) => ({ params: { id: (await addPier(world)).id } })),
  theirs(getServiceSettings, 'admin'),
  theirs(saveServiceSettings, 'admin', () => ({ body: DEFAULT_SERVICE_SETTINGS })),
];
