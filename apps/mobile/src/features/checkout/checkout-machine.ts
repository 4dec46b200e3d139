import type { Booking, Ticket, VoyageHold } from '@river-ferry/contract/bookings';
import type { ExchangeHold } from '@river-ferry/contract/exchanges';
import { isRefusal } from '@river-ferry/contract/refusal';
import { tripRefusals } from '@river-ferry/contract/trips';
import type { Party } from '@river-ferry/domain/fares';
import { assign, emit, fromPromise, setup } from 'xstate';
import {
  afterPurchase,
  type Draft,
  type DraftTraveller,
  opened,
  openedForExchange,
  type Sailing,
  withNewTraveller,
  withoutPlaces,
} from './draft.ts';
import { holdToReplace } from './own-holds.ts';

export interface CheckoutPorts {
  hold(request: VoyageHold | ExchangeHold): Promise<Booking>;
  /** The user's live holds, newest first. */
  ownHolds(): readonly Booking[];
  newId(): string;
}

interface CheckoutContext extends Draft {
  ports: CheckoutPorts;
  /** Why the last request for a hold failed. */
  error: unknown;
  /** Chosen places that someone else got first. */
  lostPlaces: string[];
}

type Who = Pick<VoyageHold, 'travellers'> | Pick<ExchangeHold, 'bookingId' | 'tickets' | 'refund'>;
type Submit = { type: 'submit'; sailing: Sailing; total: number | null } & Who;

export type CheckoutEvent =
  | { type: 'open'; sailing: Sailing; party: Party }
  | { type: 'openExchange'; sailing: Sailing; bookingId: string; tickets: readonly Ticket[] }
  | { type: 'edit'; key: number; change: Partial<DraftTraveller> }
  | { type: 'add' }
  | { type: 'remove'; key: number }
  | { type: 'chooseForMe' }
  | { type: 'placesLost'; placeIds: string[] }
  | Submit
  | { type: 'paid'; bookingId: string };

const UNTROUBLED = { error: null, lostPlaces: [] };

const contentOf = (submit: Submit): string => JSON.stringify(submit);

function requestFor({ sent, ports }: CheckoutContext, submit: Submit): Draft['sent'] {
  const content = contentOf(submit);
  // A request with no answer may have landed, so it is repeated to the letter.
  if (sent?.content === content && sent.bookingId === null) return sent;
  const replaces = holdToReplace(submit.sailing, ports.ownHolds())?.id ?? null;
  return { content, clientId: ports.newId(), replaces, bookingId: null };
}

function losing({ travellers }: Draft, placeIds: string[]): Partial<CheckoutContext> {
  return { error: null, lostPlaces: placeIds, travellers: withoutPlaces(travellers, placeIds) };
}

function afterFailure(context: CheckoutContext, error: unknown): Partial<CheckoutContext> {
  if (!isRefusal(error)) return { error };
  const places = tripRefusals.place_taken.facts.safeParse(error.facts).data;
  return { sent: null, ...(places ? losing(context, places.placeIds) : { error }) };
}

/** From a chosen voyage to a hold. The payment machine takes over from there. */
export const checkoutMachine = setup({
  types: {
    context: {} as CheckoutContext,
    events: {} as CheckoutEvent,
    input: {} as { ports: CheckoutPorts; draft: Draft },
    emitted: {} as { type: 'held'; bookingId: string },
  },
  actors: {
    hold: fromPromise<Booking, { context: CheckoutContext; event: CheckoutEvent }>(
      async ({ input: { context, event } }) => {
        if (event.type !== 'submit' || !context.sent) throw new Error('Only a submitted draft can be held');
        const { clientId, replaces } = context.sent;
        const { type, sailing, ...who } = event;
        return context.ports.hold({ clientId, replaces, ...sailing, ...who });
      },
    ),
  },
  actions: {
    announceHold: emit(({ context }) => ({ type: 'held', bookingId: String(context.sent?.bookingId) }) as const),
  },
}).createMachine({
  id: 'checkout',
  context: ({ input: { ports, draft } }) => ({ ...draft, ports, ...UNTROUBLED }),
  initial: 'editing',
  on: {
    open: {
      target: '.editing',
      actions: assign(({ context, event }) => ({ ...opened(context, event.sailing, event.party), ...UNTROUBLED })),
    },
    openExchange: {
      target: '.editing',
      actions: assign(({ event: { sailing, bookingId, tickets } }) => ({
        ...openedForExchange(sailing, bookingId, tickets),
        ...UNTROUBLED,
      })),
    },
  },
  states: {
    editing: {
      on: {
        edit: {
          actions: assign(({ context, event: { key, change } }) => ({
            error: null,
            lostPlaces: change.placeId ? [] : context.lostPlaces,
            travellers: context.travellers.map((each) => (each.key === key ? { ...each, ...change } : each)),
          })),
        },
        add: {
          actions: assign({ error: null, travellers: ({ context }) => withNewTraveller(context.travellers, 'adult') }),
        },
        remove: {
          actions: assign({
            error: null,
            travellers: ({ context, event }) => context.travellers.filter(({ key }) => key !== event.key),
          }),
        },
        chooseForMe: {
          actions: assign(({ context }) => ({ ...UNTROUBLED, travellers: withoutPlaces(context.travellers) })),
        },
        placesLost: { actions: assign(({ context, event }) => losing(context, event.placeIds)) },
        submit: [
          {
            // Back and forth with nothing changed: that hold still stands, and so does any payment for it.
            guard: ({ context: { sent, ports }, event }) =>
              sent?.content === contentOf(event) && ports.ownHolds().some(({ id }) => id === sent.bookingId),
            actions: 'announceHold',
          },
          {
            target: 'holding',
            actions: assign(({ context, event }) => ({ ...UNTROUBLED, sent: requestFor(context, event) })),
          },
        ],
        paid: {
          guard: ({ context, event }) => context.sent?.bookingId === event.bookingId,
          actions: assign(({ context }) => afterPurchase(context)),
        },
      },
    },
    holding: {
      invoke: {
        src: 'hold',
        input: ({ context, event }) => ({ context, event }),
        onDone: {
          target: 'editing',
          actions: [
            assign({ sent: ({ context: { sent }, event }) => sent && { ...sent, bookingId: event.output.id } }),
            'announceHold',
          ],
        },
        onError: { target: 'editing', actions: assign(({ context, event }) => afterFailure(context, event.error)) },
      },
    },
  },
});
