import { taxiRefusals } from '@river-ferry/contract/taxi';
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
import { RecordedRefusal } from '../../infra/once.ts';
import type { Tx } from '../../infra/scope.ts';
import { raiseAttention } from '../attention/index.ts';
import { freeCaptain, lockCaptain, updateCaptain } from '../captains/index.ts';
import { notifyCaptain, notifyPassenger } from './notices.ts';
import { withdraw } from './orders.ts';
import { lockOrder, lockOwnOrder, type OrderRecord, saveOrder, statusOf } from './store.ts';
import { isRiding, type OrderRow, orders } from './tables.ts';

const TIME_OF_STEP = { arriving: 'arrivedAt', on_board: 'startedAt', finished: 'endedAt' } as const;

export function outOfOrder(record: OrderRecord, now: Instant): Error {
  const status = statusOf(record, now);
  return status === 'cancelled' ? taxiRefusals.order_cancelled() : taxiRefusals.status_out_of_order({ status });
}

export async function takeStep(
  tx: Tx,
  captainId: string,
  orderId: string,
  step: RideStep,
  actedAt: Instant,
): Promise<void> {
  const record = await lockOwnOrder(tx, captainId, 'captain', orderId);
  const { order } = record;
  if (step === 'on_board' && order.cancelCause === 'passenger') {
    // The passenger may be aboard a ride that nobody will be charged for.
    const facts = { captainId, price: order.price, startedAt: actedAt, cancelledAt: order.endedAt };
    throw new RecordedRefusal(taxiRefusals.order_cancelled(), (later) =>
      raiseAttention(later, { kind: 'started_after_cancel', subjectId: orderId, facts }),
    );
  }
  if (nextStep(order.status) !== step) throw outOfOrder(record, tx.now);
  await advance(tx, order, step);
}

async function advance(tx: Tx, order: OrderRow, step: RideStep): Promise<void> {
  await saveOrder(tx, order, { status: step, [TIME_OF_STEP[step]]: tx.now });
  if (step === 'finished' && order.captainId) await freeCaptain(tx, order.captainId, 'taxi', order.id);
  await notifyPassenger(tx, order, step, order.price ?? 0);
}

export async function finishForgottenRides(app: App): Promise<void> {
  const forgotten = await app.read(async ({ db, now }) =>
    db
      .select({ id: orders.id, passengerId: orders.passengerId })
      .from(orders)
      .where(and(isRiding, lte(orders.startedAt, now - LONGEST_RIDE))),
  );
  for (const { id, passengerId } of forgotten) {
    await app.transaction(async (tx) => {
      const { order } = await lockOwnOrder(tx, passengerId, 'passenger', id);
      if (order.status === 'on_board') await advance(tx, order, 'finished');
    });
  }
}

async function endEarly(tx: Tx, order: OrderRow, cancelCause: CancelCause, fee: Kopecks): Promise<void> {
  if (isOpen(order.status)) await withdraw(tx, order);
  if (order.captainId) await freeCaptain(tx, order.captainId, 'taxi', order.id);
  await saveOrder(tx, order, { status: 'cancelled', cancelCause, fee, endedAt: tx.now });
  if (cancelCause === 'passenger' || cancelCause === 'service') await notifyCaptain(tx, order, 'cancelled');
  if (cancelCause !== 'passenger')
    await notifyPassenger(tx, order, cancelCause === 'no_show' ? 'no_show' : 'cancelled', fee);
}

/** Gives what it cost. A passenger pays no more than the fee that they were shown. */
export async function cancel(tx: Tx, userId: string, orderId: string, feeShown: Kopecks): Promise<Kopecks> {
  const record = await lockOwnOrder(tx, userId, 'either', orderId);
  const { order } = record;
  if (!mayCancel(statusOf(record, tx.now))) throw outOfOrder(record, tx.now);
  const isPassenger = order.passengerId === userId;
  const fee = isPassenger ? feeToCancel(order.status, order.cancelFee) : 0;
  if (fee > feeShown) throw taxiRefusals.fee_changed({ fee });
  await endEarly(tx, order, isPassenger ? 'passenger' : 'captain', fee);
  return fee;
}

export async function giveUpWaiting(tx: Tx, captainId: string, orderId: string): Promise<void> {
  const record = await lockOwnOrder(tx, captainId, 'captain', orderId);
  const { order } = record;
  if (order.status !== 'arriving') throw outOfOrder(record, tx.now);
  if (!mayReportNoShow(order.status, order.arrivedAt, tx.now)) throw taxiRefusals.no_show_too_soon();
  await endEarly(tx, order, 'no_show', order.cancelFee);
}

/** Calls off a ride at no charge, unless its passenger is aboard. Call it under the captain's lock. */
export async function callOffUnlessAboard(tx: Tx, orderId: string): Promise<void> {
  const { order } = await lockOrder(tx, orderId);
  if (mayCancel(order.status)) await endEarly(tx, order, 'service', 0);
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
