import type { Tx } from '../../infra/scope.ts';
import { lockCaptain, updateCaptain } from '../captains/index.ts';
import { notify } from '../notifications/index.ts';
import { cancelFutureRides } from '../shared-rides/index.ts';
import { callOffUnlessAboard, voidOffersOf } from '../taxi/index.ts';

const opens = { app: 'captain', path: '/orders' } as const;

/** Also lifts a block. */
export async function verifyCaptain(tx: Tx, captainId: string): Promise<void> {
  const captain = await lockCaptain(tx, captainId);
  if (captain.status === 'verified') return;
  await updateCaptain(tx, captain, { status: 'verified', statusNote: null });
  await notify(tx, captainId, {
    type: 'status',
    refId: captainId,
    title: { en: 'Your boat is verified', ru: 'Катер прошёл проверку' },
    body: { en: 'Go online to see orders.', ru: 'Выйдите на линию, чтобы видеть заказы.' },
    opens,
  });
}

/** Takes effect at once: nobody new gets into this boat, while those who are aboard may be carried to the end. */
export async function blockCaptain(tx: Tx, captainId: string, reason: string): Promise<void> {
  const captain = await lockCaptain(tx, captainId);
  await updateCaptain(tx, captain, { status: 'blocked', statusNote: reason, online: false });
  await voidOffersOf(tx, captainId);
  if (captain.rideKind === 'taxi' && captain.rideId) await callOffUnlessAboard(tx, captain.rideId);
  await cancelFutureRides(tx, captainId);
  await notify(tx, captainId, {
    type: 'status',
    refId: captainId,
    title: { en: 'You are blocked as a captain', ru: 'Доступ капитана заблокирован' },
    body: { en: 'Open the app to see why.', ru: 'Причина указана в приложении.' },
    opens,
  });
}
