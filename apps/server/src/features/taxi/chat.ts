import { isChatOpen } from '@river-ferry/domain/taxi';
import type { ChatHost } from '../chat/index.ts';
import { findOrderRow, isParty, lockOwnOrder, saveOrder } from './store.ts';

export const orderChat: ChatHost = {
  async find(scope, userId, id) {
    const [order] = await findOrderRow(scope, { id });
    if (!order || !isParty(order, userId, 'either')) return null;
    return { isOpen: isChatOpen(order, scope.now), timeZone: order.timeZone };
  },

  async lock(tx, userId, id) {
    const { order } = await lockOwnOrder(tx, userId, 'either', id);
    const isPassenger = order.passengerId === userId;
    const counter = isPassenger ? 'passengerMessages' : 'captainMessages';
    return {
      isOpen: isChatOpen(order, tx.now),
      openedAt: order.acceptedAt,
      total: order.passengerMessages + order.captainMessages,
      own: order[counter],
      reader: {
        userId: isPassenger ? String(order.captainId) : order.passengerId,
        opens: { app: isPassenger ? 'captain' : 'passenger', path: `/order/${id}/chat` },
      },
      onPosted: () => saveOrder(tx, order, { [counter]: order[counter] + 1 }),
    };
  },
};
