import { chatIdOf, type Message, sendMessage } from '@river-ferry/contract/taxi';
import { useMemo } from 'react';
import { isUnsent, type OutboxItem, useOutbox, useSession } from '../../data/index.ts';
import { inZoneOf } from '../../i18n/index.ts';
import { messageKey } from '../../sync/resources/messages.ts';
import type { Chat } from './chat.ts';

export interface Line {
  key: string;
  clientId: string;
  text: string;
  /** In the ride's zone. */
  at: string;
  state: 'incoming' | 'sending' | 'sent' | 'refused';
  error?: OutboxItem['error'];
}

/** The messages with how far each has got, then those that the server refused. */
export function useLines({ subject, zoneOf }: Chat, messages: readonly Message[]): Line[] {
  const id = chatIdOf(subject);
  const { items } = useOutbox();
  const userId = useSession().user?.id;
  return useMemo(() => {
    const unsent = new Set(items.filter(isUnsent).map(({ clientId }) => clientId));
    const lines = messages.map((message): Line => {
      const { clientId, text, sentAt, senderId } = message;
      const ownState = unsent.has(clientId) ? 'sending' : 'sent';
      return {
        key: messageKey(message),
        clientId,
        text,
        at: inZoneOf(zoneOf, Date.parse(sentAt)),
        state: senderId === userId ? ownState : 'incoming',
      };
    });
    for (const { action, state, payload, clientId, createdAt, error } of items) {
      if (action !== sendMessage.name || state !== 'refused') continue;
      const { data } = sendMessage.payload.safeParse(payload);
      if (data && chatIdOf(data) === id)
        lines.push({ key: clientId, clientId, text: data.text, at: inZoneOf(zoneOf, createdAt), state, error });
    }
    return lines;
  }, [items, messages, id, zoneOf, userId]);
}
