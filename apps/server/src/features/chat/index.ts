import { commonRefusals } from '@river-ferry/contract/refusal';
import {
  chatIdOf,
  listBookingMessages,
  listMessages,
  MAX_MESSAGES_PER_PERSON,
  type Message,
  sendMessage,
  taxiRefusals,
} from '@river-ferry/contract/taxi';
import { changed, topic } from '@river-ferry/contract/topics';
import { happenedAt } from '@river-ferry/domain/action-time';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import type { ActionCall, Call, Caller, Feature } from '../../infra/feature.ts';
import { handleAction, handleRead } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { type NewNotification, notify } from '../notifications/index.ts';
import { messages } from './tables.ts';

export interface Chat {
  isOpen: boolean;
  timeZone: string;
}

export interface LockedChat extends Pick<Chat, 'isOpen'> {
  openedAt: Instant | null;
  /** How many messages it has had: in all, and from the one who is writing. */
  total: number;
  own: number;
  /** Who reads what is being written, and on which screen. */
  reader: Pick<NewNotification, 'opens'> & { userId: string };
  /** For a subject that keeps its own count. */
  onPosted?(): Promise<unknown>;
}

/** What a passenger and a captain can chat about. To anybody else, such a chat is not found. */
export interface ChatHost {
  find(scope: Scope, userId: string, id: string): Promise<Chat | null>;
  lock(tx: Tx, userId: string, id: string): Promise<LockedChat>;
}

type Subject = 'orderId' | 'bookingId';

export function chatFeature(hosts: Record<Subject, ChatHost>): Feature {
  /** Numbered under its subject's lock, so whoever has read up to a number has missed nothing before it. */
  async function post(
    tx: Tx,
    { caller, payload, clientId, actedAt }: ActionCall<typeof sendMessage>,
  ): Promise<{ id: string }> {
    const subject = 'orderId' in payload ? 'orderId' : 'bookingId';
    const subjectId = chatIdOf(payload);
    const chat = await hosts[subject].lock(tx, caller.userId, subjectId);
    if (!chat.isOpen) throw taxiRefusals.chat_closed();
    if (chat.own >= MAX_MESSAGES_PER_PERSON) throw taxiRefusals.chat_full();

    const [previous] = await tx.db
      .select({ sentAt: messages.sentAt })
      .from(messages)
      .where(and(eq(messages[subject], subjectId), eq(messages.number, chat.total)));
    const sentAt = happenedAt(actedAt, tx.now, [previous?.sentAt ?? chat.openedAt]);
    const id = tx.random.uuid();
    const sent = { id, number: chat.total + 1, senderId: caller.userId, clientId, sentAt };
    await tx.db.insert(messages).values({ ...payload, ...sent });
    tx.publish(topic('messages', subjectId), changed('messages', subjectId));
    await chat.onPosted?.();
    await notify(tx, chat.reader.userId, {
      type: 'status',
      refId: subjectId,
      title: { en: 'New message', ru: 'Новое сообщение' },
      body: { en: 'Open the chat to read it.', ru: 'Откройте чат, чтобы прочитать.' },
      opens: chat.reader.opens,
    });
    return { id };
  }

  async function read(
    scope: Scope,
    subject: Subject,
    { caller, params, query }: Call<typeof listMessages>,
  ): Promise<{ items: Message[] }> {
    const chat = await hosts[subject].find(scope, caller.userId, params.id);
    if (!chat) throw commonRefusals.not_found({ what: 'chat' });
    const rows = await scope.db
      .select()
      .from(messages)
      .where(and(eq(messages[subject], params.id), gt(messages.number, query.after)))
      .orderBy(messages.number);
    return { items: rows.map((row) => ({ ...row, sentAt: isoIn(chat.timeZone, row.sentAt) })) };
  }

  async function mayFollow(scope: Scope, { userId }: Caller, id: string): Promise<boolean> {
    const chat = (await hosts.orderId.find(scope, userId, id)) ?? (await hosts.bookingId.find(scope, userId, id));
    return chat?.isOpen ?? false;
  }

  return {
    endpoints: [
      handleRead(listMessages, (scope, call) => read(scope, 'orderId', call)),
      handleRead(listBookingMessages, (scope, call) => read(scope, 'bookingId', call)),
    ],
    actions: [handleAction(sendMessage, post)],
    topics: [{ kind: 'messages', mayFollow }],
  };
}
