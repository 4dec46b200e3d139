import { chatIdOf, listBookingMessages, listMessages, Message, sendMessage } from '@river-ferry/contract/taxi';
import { topic } from '@river-ferry/contract/topics';
import { isoUtc } from '@river-ferry/domain/time';
import { defineList, type FetchContext, type ListResource } from '../resource.ts';

/** The same from the moment a message is queued, so it is shown once however its sending goes. */
export function messageKey({ senderId, clientId }: Pick<Message, 'senderId' | 'clientId'>): string {
  return `${senderId} ${clientId}`;
}

/** One chat, oldest first, by the id of what it is about. Messages never change, so only later ones are fetched. */
function chatResource(
  name: string,
  list: typeof listMessages | typeof listBookingMessages,
): ListResource<Message, string> {
  return defineList({
    name,
    schema: Message,
    key: (message: Message) => messageKey(message),
    compare: (a, b) => a.number - b.number,
    async fetch({ api, params, saved }: FetchContext<readonly Message[], string>) {
      const gap = saved.findIndex(({ number }, index) => number !== index + 1);
      const known = gap === -1 ? saved : saved.slice(0, gap);
      const { items } = await api(list, { params: { id: params }, query: { after: known.length } });
      return [...known, ...items];
    },
    refreshOn: ['messages'],
    topics: ({ params }) => [topic('messages', params)],
    actions: [sendMessage],
    overlay(saved, pending, { params, userId: senderId }) {
      const known = new Set(saved.map(messageKey));
      const unseen = pending.filter(
        ({ payload, clientId }) => chatIdOf(payload) === params && !known.has(messageKey({ senderId, clientId })),
      );
      const last = saved.at(-1)?.number ?? 0;
      return [
        ...saved,
        ...unseen.map(({ payload: { text }, clientId, createdAt }, index) => ({
          id: clientId,
          number: last + index + 1,
          senderId,
          text,
          sentAt: isoUtc(createdAt),
          clientId,
        })),
      ];
    },
  });
}

export const messagesResource = chatResource('messages', listMessages);
export const bookingMessagesResource = chatResource('booking-messages', listBookingMessages);
