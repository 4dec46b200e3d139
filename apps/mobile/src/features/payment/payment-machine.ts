import type { Payment } from '@river-ferry/contract/payments';
import type { PaymentMethod } from '@river-ferry/domain/payments';
import { assign, fromPromise, setup } from 'xstate';

export interface PaymentPorts {
  start(method: PaymentMethod): Promise<Payment>;
}

interface PaymentContext extends PaymentPorts {
  method: PaymentMethod;
  /** The attempts as the server last told them, oldest first. */
  payments: readonly Payment[];
  /** The attempt on screen: waited for, or declined. */
  attempt: Payment | null;
  error: unknown;
}

type PaymentEvent =
  | { type: 'choose'; method: PaymentMethod }
  | { type: 'pay' }
  | { type: 'payAnotherWay' }
  | { type: 'seen'; payments: readonly Payment[] };

function openAttempt({ payments, attempt, method }: PaymentContext): Payment | undefined {
  return [attempt, ...payments].findLast((each) => each?.status === 'pending' && each.method === method) ?? undefined;
}

/** A pending attempt only ever gains a link or an outcome, so the copy that has one is the newer. */
function freshest(attempt: Payment | null, payments: readonly Payment[]): Payment | null {
  const seen = payments.find(({ id }) => id === attempt?.id);
  return seen && attempt?.status === 'pending' && (seen.status !== 'pending' || seen.payUrl) ? seen : attempt;
}

function takingUp(payments: readonly Payment[]): Pick<PaymentContext, 'payments' | 'attempt' | 'method'> {
  const last = payments.at(-1);
  return { payments, attempt: last && last.status !== 'succeeded' ? last : null, method: last?.method ?? 'sbp' };
}

/** One payer's attempts at one bill. Whether the bill is paid is for the owner of the bill to say. */
export const paymentMachine = setup({
  types: {
    context: {} as PaymentContext,
    events: {} as PaymentEvent,
    input: {} as PaymentPorts & { payments: readonly Payment[] },
  },
  actors: {
    start: fromPromise<Payment, PaymentContext>(({ input: { start, method } }) => start(method)),
  },
}).createMachine({
  id: 'payment',
  context: ({ input }) => ({ ...input, ...takingUp(input.payments), error: null }),
  initial: 'waiting',
  on: {
    seen: {
      actions: assign(({ context, event: { payments } }) => ({
        payments,
        attempt: freshest(context.attempt, payments),
      })),
    },
  },
  states: {
    choosing: {
      on: {
        seen: {
          // The app was killed before it had saved this attempt, or another device began it.
          guard: ({ context: { payments, attempt }, event }) => {
            const last = event.payments.at(-1);
            return last?.status === 'pending' && ![attempt, ...payments].some((each) => each?.id === last.id);
          },
          target: 'waiting',
          actions: assign(({ event }) => takingUp(event.payments)),
        },
        choose: { actions: assign({ method: ({ event }) => event.method }) },
        pay: [
          {
            // A second open link for the same method would only invite paying twice.
            guard: ({ context }) => openAttempt(context) !== undefined,
            target: 'waiting',
            actions: assign({ attempt: ({ context }) => openAttempt(context) ?? null }),
          },
          { target: 'starting' },
        ],
      },
      exit: assign({ error: null }),
    },
    starting: {
      entry: assign({ attempt: null }),
      invoke: {
        src: 'start',
        input: ({ context }) => context,
        onDone: {
          target: 'waiting',
          actions: assign({ attempt: ({ context, event }) => freshest(event.output, context.payments) }),
        },
        onError: {
          target: 'choosing',
          actions: assign({ error: ({ event }) => event.error }),
        },
      },
    },
    waiting: {
      always: { guard: ({ context: { attempt } }) => !attempt || attempt.status === 'cancelled', target: 'choosing' },
      on: { payAnotherWay: 'choosing' },
    },
  },
});
