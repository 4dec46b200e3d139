import { MAX_MESSAGES_PER_PERSON, type Message, taxiRefusals } from '@river-ferry/contract/taxi';
import { changed, topic } from '@river-ferry/contract/topics';
import { happenedAt } from '@river-ferry/domain/action-time';
import { isChatOpen } from '@river-ferry/domain/taxi';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { messages } from '../chat/tables.ts';
import { notifyCaptain, notifyPassenger } from './notices.ts';
import { lockOwnOrder, readOwnOrder, saveOrder } from './store.ts';

type NewMessage = Record<'orderId' | 'senderId' | 'text' | 'clientId', string>;

/** Numbered under the order's lock, so whoever has read up to a number has missed nothing before it. */
export async function postMessage(tx: Tx, message: NewMessage, actedAt: Instant): Promise<string> {
  const { order } = await lockOwnOrder(tx, message.senderId, 'either', message.orderId);
  if (!isChatOpen(order, tx.now)) throw taxiRefusals.chat_closed();
  const isPassenger = order.passengerId === message.senderId;
  const counter = isPassenger ? 'passengerMessages' : 'captainMessages';
  if (order[counter] >= MAX_MESSAGES_PER_PERSON) throw taxiRefusals.chat_full();

  const id = tx.random.uuid();
  const number = order.passengerMessages + order.captainMessages + 1;
  const [previous] = await tx.db
    .select({ sentAt: messages.sentAt })
    .from(messages)
    .where(and(eq(messages.orderId, order.id), eq(messages.number, number - 1)));
  const sentAt = happenedAt(actedAt, tx.now, [previous?.sentAt ?? order.acceptedAt]);
  await tx.db.insert(messages).values({ ...message, id, number, sentAt });
  await saveOrder(tx, order, { [counter]: order[counter] + 1 });
  tx.publish(topic('messages', order.id), changed('messages', order.id));
  await (isPassenger ? notifyCaptain : notifyPassenger)(tx, order, 'message');
  return id;
}

export async function readChat(scope: Scope, userId: string, orderId: string, after: number): Promise<Message[]> {
  const { order } = await readOwnOrder(scope, userId, 'either', orderId);
  const rows = await scope.db
    .select()
    .from(messages)
    .where(and(eq(messages.orderId, orderId), gt(messages.number, after)))
    .orderBy(messages.number);
  return rows.map((row) => ({ ...row, sentAt: isoIn(order.timeZone, row.sentAt) }));
}
