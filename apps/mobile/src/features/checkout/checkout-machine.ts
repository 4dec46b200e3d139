import type { Booking, Ticket, VoyageHold } from '@river-ferry/contract/bookings';
import type { ExchangeHold } from '@river-ferry/contract/exchanges';
import { correctionIn } from '@river-ferry/contract/pier-sales';
import { isRefusal } from '@river-ferry/contract/refusal';
import { tripRefusals } from '@river-ferry/contract/trips';
import type { Party } from '@river-ferry/domain/fares';
import type { SeatingNote } from '@river-ferry/domain/seating/harm';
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
  /** Settles an earlier request that got no answer, and gives the hold that it made, if any. */
  takeUp(isExchange: boolean): Promise<Booking | undefined>;
  hold(
    request: (Omit<VoyageHold, 'clientId'> | Omit<ExchangeHold, 'clientId'>) & Pick<Submit, 'total'>,
  ): Promise<Booking>;
  /** The user's live holds, newest first. */
  ownHolds(): readonly Booking[];
}

interface CheckoutContext extends Draft {
  ports: CheckoutPorts;
  /** What is being held right now. */
  submitted: Submit | null;
  /** What the screen said of the places when that was submitted. */
  toldNotes: SeatingNote[];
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

/** How the free tickets that were just refused would have fallen short. Submitting again accepts that. */
export function shortfallIn(error: unknown): SeatingNote[] {
  return correctionIn(error)?.seatingNotes ?? [];
}

const contentOf = (submit: Submit): string => JSON.stringify(submit);

/** Nothing has changed since a request whose hold still stands, and so does any payment for it. */
function isHeld({ sent, ports }: CheckoutContext, submit: Submit): boolean {
  return sent?.content === contentOf(submit) && ports.ownHolds().some(({ id }) => id === sent.bookingId);
}

/** The last request got no answer, and has turned out to have made this hold. */
function havingLanded({ sent, submitted }: CheckoutContext, hold: Booking | undefined): Draft['sent'] {
  const isOurs = sent?.bookingId === null && hold && hold.voyageId === submitted?.sailing.voyageId;
  return isOurs ? { ...sent, bookingId: hold.id } : sent;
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
    takeUp: fromPromise<Booking | undefined, CheckoutContext>(({ input }) =>
      input.ports.takeUp(input.exchange !== null),
    ),
    hold: fromPromise<Booking, CheckoutContext>(async ({ input: { ports, submitted, toldNotes } }) => {
      if (!submitted) throw new Error('Only a submitted draft can be held');
      const { type, sailing, ...who } = submitted;
      const replaces = holdToReplace(sailing, ports.ownHolds())?.id ?? null;
      return ports.hold({ replaces, ...sailing, ...who, seatingNotes: toldNotes });
    }),
  },
  actions: {
    announceHold: emit(({ context }) => ({ type: 'held', bookingId: String(context.sent?.bookingId) }) as const),
  },
}).createMachine({
  id: 'checkout',
  context: ({ input: { ports, draft } }) => ({ ...draft, ports, submitted: null, toldNotes: [], ...UNTROUBLED }),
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
        submit: {
          target: 'holding',
          actions: assign(({ context, event }) => ({
            ...UNTROUBLED,
            submitted: event,
            toldNotes: shortfallIn(context.error),
          })),
        },
        paid: {
          guard: ({ context, event }) => context.sent?.bookingId === event.bookingId,
          actions: assign(({ context }) => afterPurchase(context)),
        },
      },
    },
    holding: {
      initial: 'settling',
      exit: assign({ submitted: null }),
      states: {
        settling: {
          invoke: {
            src: 'takeUp',
            input: ({ context }) => context,
            onDone: {
              target: 'deciding',
              actions: assign({ sent: ({ context, event }) => havingLanded(context, event.output) }),
            },
            onError: { target: '#checkout.editing', actions: assign({ error: ({ event }) => event.error }) },
          },
        },
        deciding: {
          always: [
            {
              guard: ({ context }) => context.submitted !== null && isHeld(context, context.submitted),
              target: '#checkout.editing',
              actions: 'announceHold',
            },
            { target: 'sending' },
          ],
        },
        sending: {
          entry: assign({
            sent: ({ context: { submitted } }) => submitted && { content: contentOf(submitted), bookingId: null },
          }),
          invoke: {
            src: 'hold',
            input: ({ context }) => context,
            onDone: {
              target: '#checkout.editing',
              actions: [
                assign({ sent: ({ context: { sent }, event }) => sent && { ...sent, bookingId: event.output.id } }),
                'announceHold',
              ],
            },
            onError: {
              target: '#checkout.editing',
              actions: assign(({ context, event }) => afterFailure(context, event.error)),
            },
          },
        },
      },
    },
  },
});
