import { taxiRefusals } from '@river-ferry/contract/taxi';
import { happenedAt } from '@river-ferry/domain/action-time';
import type { Kopecks } from '@river-ferry/domain/money';
import {
  type CancelCause,
  feeToCancel,
  isOpen,
  LONGEST_RIDE,
  mayCancel,
  mayReportNoShow,
  nextStep,
  type RideStep,
} from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { and, lte } from 'drizzle-orm';
import type { App } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { freeCaptain, lockCaptain, updateCaptain } from '../captains/index.ts';
import { isStillAway, noticeBoat } from './arrival.ts';
import { afterStatuses, lastPosition, type Press, positionsWith } from './moments.ts';
import { notifyCaptain, notifyPassenger } from './notices.ts';
import { withdraw } from './orders.ts';
import { refuseIfOvertaken } from './overtaken.ts';
import { lockOrder, lockOwnOrder, type OrderRecord, saveOrder, statusOf } from './store.ts';
import { isRiding, type OrderRow, orders } from './tables.ts';

const MOMENT_OF_STEP = { arriving: 'arrived', on_board: 'started', finished: 'ended' } as const;

export function outOfOrder(record: OrderRecord, now: Instant): Error {
  const status = statusOf(record, now);
  return status === 'cancelled' ? taxiRefusals.order_cancelled({}) : taxiRefusals.status_out_of_order({ status });
}

export async function takeStep(
  tx: Tx,
  captainId: string,
  orderId: string,
  step: RideStep,
  press: Press,
): Promise<void> {
  const record = await lockOwnOrder(tx, captainId, 'captain', orderId);
  const { order } = record;
  if (nextStep(order.status) === step) return advance(tx, order, step, press);
  // Staff have heard of the ride before its captain's phone found a signal.
  if (order.afterCancel === 'recorded') return;

  const at = happenedAt(press.actedAt, tx.now, [order.acceptedAt, order.arrivedAt, order.startedAt]);
  if (step === 'finished' && hasFinishedItself(order)) {
    const positions = positionsWith(order, 'ended', press, null);
    return void (await saveOrder(tx, order, { endedAt: Math.min(at, order.endedAt ?? at), positions }));
  }
  if (step !== 'arriving') refuseIfOvertaken(order, step === 'on_board' ? { startedAt: at } : { finishedAt: at });
  throw outOfOrder(record, tx.now);
}

function hasFinishedItself({ status, startReceivedAt, endedAt }: OrderRow): boolean {
  return status === 'finished' && (endedAt ?? 0) - (startReceivedAt ?? Infinity) >= LONGEST_RIDE;
}

async function advance(tx: Tx, order: OrderRow, step: RideStep, { actedAt, position }: Press): Promise<void> {
  const at = afterStatuses(order, actedAt, tx.now);
  const [press, last] = [{ actedAt: at, position }, await lastPosition(tx, order)];
  const isAway = step === 'arriving' && isStillAway(tx, order, press, last);
  const times = {
    arriving: { arrivedAt: at, waitingSince: isAway ? null : tx.now },
    on_board: { startedAt: at, startReceivedAt: tx.now },
    finished: { endedAt: at, endReceivedAt: tx.now },
  }[step];
  const positions = positionsWith(order, MOMENT_OF_STEP[step], press, last);
  await saveOrder(tx, order, { status: step, ...times, positions });
  if (step === 'finished' && order.captainId) await freeCaptain(tx, order.captainId, 'taxi', order.id);
  await notifyPassenger(tx, order, isAway ? 'arriving_away' : step, order.price ?? 0);
}

export async function finishForgottenRides(app: App): Promise<void> {
  const forgotten = await app.read(async ({ db, now }) =>
    db
      .select({ id: orders.id, passengerId: orders.passengerId })
      .from(orders)
      .where(and(isRiding, lte(orders.startReceivedAt, now - LONGEST_RIDE))),
  );
  for (const { id, passengerId } of forgotten) {
    await app.transaction(async (tx) => {
      const { order } = await lockOwnOrder(tx, passengerId, 'passenger', id);
      if (order.status !== 'on_board') return;
      await saveOrder(tx, order, { status: 'finished', endedAt: tx.now, endReceivedAt: tx.now });
      if (order.captainId) await freeCaptain(tx, order.captainId, 'taxi', id);
      await notifyPassenger(tx, order, 'finished', order.price ?? 0);
      await notifyCaptain(tx, order, 'finished_itself');
    });
  }
}

async function endEarly(tx: Tx, order: OrderRow, cancelCause: CancelCause, fee: Kopecks, press: Press): Promise<void> {
  const endedAt = afterStatuses(order, press.actedAt, tx.now);
  const positions = positionsWith(order, 'ended', { ...press, actedAt: endedAt }, await lastPosition(tx, order));
  if (isOpen(order.status)) await withdraw(tx, order, 'bid_cancelled');
  if (order.captainId) await freeCaptain(tx, order.captainId, 'taxi', order.id);
  await saveOrder(tx, order, { status: 'cancelled', cancelCause, fee, endedAt, endReceivedAt: tx.now, positions });
  if (cancelCause === 'passenger' || cancelCause === 'service') await notifyCaptain(tx, order, 'cancelled');
  if (cancelCause !== 'passenger')
    await notifyPassenger(tx, order, cancelCause === 'no_show' ? 'no_show' : 'cancelled', fee);
}

/** Gives what it cost. A passenger pays no more than the fee that they were shown. */
export async function cancel(
  tx: Tx,
  userId: string,
  orderId: string,
  feeShown: Kopecks,
  actedAt: Instant,
): Promise<Kopecks> {
  const record = await lockOwnOrder(tx, userId, 'either', orderId);
  if (!mayCancel(statusOf(record, tx.now))) throw outOfOrder(record, tx.now);
  const isPassenger = record.order.passengerId === userId;
  const order = isPassenger ? await noticeBoat(tx, record.order) : record.order;
  const fee = isPassenger ? feeToCancel(order) : 0;
  if (fee > feeShown) throw taxiRefusals.fee_changed({ fee });
  await endEarly(tx, order, isPassenger ? 'passenger' : 'captain', fee, { actedAt });
  return fee;
}

export async function giveUpWaiting(tx: Tx, captainId: string, orderId: string, press: Press): Promise<void> {
  const record = await lockOwnOrder(tx, captainId, 'captain', orderId);
  if (record.order.status !== 'arriving') throw outOfOrder(record, tx.now);
  const order = await noticeBoat(tx, record.order);
  if (!mayReportNoShow(order, tx.now)) throw taxiRefusals.no_show_too_soon();
  await endEarly(tx, order, 'no_show', order.cancelFee, press);
}

/** Calls off a ride at no charge, unless its passenger is aboard. Call it under the captain's lock. */
export async function callOffUnlessAboard(tx: Tx, orderId: string, cause: CancelCause = 'service'): Promise<void> {
  const { order } = await lockOrder(tx, orderId);
  if (mayCancel(order.status)) await endEarly(tx, order, cause, 0, { actedAt: tx.now });
}

export async function rate(tx: Tx, passengerId: string, orderId: string, rating: number): Promise<void> {
  const record = await lockOwnOrder(tx, passengerId, 'passenger', orderId);
  const { order } = record;
  if (order.status !== 'finished' || !order.captainId) throw outOfOrder(record, tx.now);
  if (order.rating !== null) throw taxiRefusals.already_rated();
  await saveOrder(tx, order, { rating });
  const captain = await lockCaptain(tx, order.captainId);
  await updateCaptain(tx, captain, { ratingSum: captain.ratingSum + rating, ratingCount: captain.ratingCount + 1 });
}
