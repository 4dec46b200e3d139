import type { Order } from '@river-ferry/contract/taxi';
import { assign, fromPromise, setup } from 'xstate';
import type { Stage } from './standing.ts';

export interface OrderPorts {
  /** Settles once the saved order shows whatever the server said. */
  accept(offerId: string): Promise<Order>;
}

interface OrderContext {
  ports: OrderPorts;
  stage: Stage;
  /** The offer that was last chosen. */
  offerId: string | null;
  /** Why the last acceptance failed. */
  error: unknown;
}

type OrderEvent = { type: 'seen'; stage: Stage } | { type: 'accept'; offerId: string } | { type: 'dismiss' };

const STATE_OF = {
  queued: 'queued',
  held: 'held',
  searching: 'open',
  offered: 'open',
  accepted: 'underWay',
  arriving: 'underWay',
  on_board: 'underWay',
  finished: 'ended',
  cancelled: 'ended',
  expired: 'expired',
} as const satisfies Record<Stage, string>;

/**
 * One order, from the outbox to its end. The server may take it anywhere, even back from a cancellation that it
 * refused, so the states follow the saved order. That is also how the flow resumes after the app is killed.
 */
export const orderMachine = setup({
  types: {
    context: {} as OrderContext,
    events: {} as OrderEvent,
    input: {} as Pick<OrderContext, 'ports' | 'stage'>,
  },
  actors: {
    accept: fromPromise<Order, OrderContext>(async ({ input: { ports, offerId } }) => {
      if (!offerId) throw new Error('No offer was chosen');
      return ports.accept(offerId);
    }),
  },
}).createMachine({
  id: 'order',
  context: ({ input }) => ({ ...input, offerId: null, error: null }),
  initial: 'following',
  on: {
    seen: [
      {
        guard: ({ context, event }) => STATE_OF[event.stage] !== STATE_OF[context.stage],
        target: '.following',
        actions: assign(({ event }) => ({ stage: event.stage, offerId: null, error: null })),
      },
    ],
  },
  states: {
    following: {
      always: [...new Set(Object.values(STATE_OF))].map((target) => ({
        guard: ({ context }: { context: OrderContext }) => STATE_OF[context.stage] === target,
        target,
      })),
    },
    queued: {},
    held: {},
    open: {
      initial: 'choosing',
      states: {
        choosing: {
          on: {
            accept: {
              target: 'accepting',
              actions: assign(({ event: { offerId } }) => ({ offerId, error: null })),
            },
            dismiss: { actions: assign({ error: null }) },
          },
        },
        accepting: {
          invoke: {
            src: 'accept',
            input: ({ context }) => context,
            onDone: { target: '#order.following', actions: assign({ stage: ({ event }) => event.output.status }) },
            onError: {
              target: 'choosing',
              actions: assign({ error: ({ event }) => event.error }),
            },
          },
        },
      },
    },
    underWay: {},
    expired: {},
    ended: {},
  },
});
