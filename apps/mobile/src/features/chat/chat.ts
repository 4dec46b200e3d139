import type { ChatSubject, Message, Order } from '@river-ferry/contract/taxi';
import { chatIdOf } from '@river-ferry/contract/taxi';
import { MINUTE } from '@river-ferry/domain/time';
import { type ResourceState, useNow, useResource, useSession } from '../../data/index.ts';
import { bookingMessagesResource, messagesResource } from '../../sync/resources/messages.ts';
import { useIsChatOpen } from './chat-state.ts';
import { useTexts } from './texts.ts';

/** A chat as this user sees it, about a taxi order or a booking on a shared ride. */
export interface Chat {
  subject: ChatSubject;
  isOpen: boolean;
  /** The other person, and what they are in this ride. */
  name: string | null | undefined;
  role: string | undefined;
  /** Any time in the ride's zone. */
  zoneOf: string;
  /** The chat's own screen, and the ride's. */
  path: string;
  ridePath: string;
  /** How many the other person has written, where that is known ahead of the messages. */
  incoming?: number;
}

export function useOrderChat(order: Order): Chat {
  const t = useTexts();
  const isPassenger = useSession().user?.id === order.passenger.id;
  return {
    subject: { orderId: order.id },
    isOpen: useIsChatOpen(order),
    name: isPassenger ? order.captain?.name : order.passenger.name,
    role: isPassenger ? order.captain?.boat.name : t('passenger'),
    zoneOf: order.createdAt,
    path: `/order/${order.id}/chat`,
    ridePath: `/order/${order.id}`,
    incoming: order.incomingMessages,
  };
}

export function useBookingChat(
  { id, chatUntil }: { id: string; chatUntil: string | null },
  view: Omit<Chat, 'subject' | 'isOpen'>,
): Chat {
  const now = useNow(MINUTE);
  return { ...view, subject: { bookingId: id }, isOpen: chatUntil !== null && now < Date.parse(chatUntil) };
}

export function useMessages({ subject }: Chat): ResourceState<readonly Message[]> {
  return useResource('orderId' in subject ? messagesResource : bookingMessagesResource, chatIdOf(subject));
}
