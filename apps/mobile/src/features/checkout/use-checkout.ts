import { type Booking, holdPlaces, type Ticket } from '@river-ferry/contract/bookings';
import { holdExchange } from '@river-ferry/contract/exchanges';
import { isRefusal } from '@river-ferry/contract/refusal';
import { getVoyage, type Voyage } from '@river-ferry/contract/trips';
import type { Party } from '@river-ferry/domain/fares';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect } from 'react';
import { type Actor, createActor } from 'xstate';
import {
  bookingsResource,
  defineSetting,
  useAccount,
  useApi,
  useNow,
  usePhone,
  useResource,
} from '../../data/index.ts';
import type { Account } from '../../sync/account.ts';
import { type CheckoutPorts, checkoutMachine } from './checkout-machine.ts';
import { Draft, EMPTY_DRAFT, type Sailing } from './draft.ts';
import { isHeldAt } from './own-holds.ts';
import { useTexts } from './texts.ts';

export type Checkout = Actor<typeof checkoutMachine>;

interface Flow {
  savedDraft: ReturnType<typeof defineSetting<Draft>>;
  checkoutByAccount: WeakMap<object, Checkout>;
  paths: { search: string; seats: string; next: string };
}

function flowOf(name: string, paths: Flow['paths']): Flow {
  const savedDraft = defineSetting({ name, schema: Draft, initial: EMPTY_DRAFT });
  return { savedDraft, checkoutByAccount: new WeakMap<object, Checkout>(), paths };
}

/** A change of date goes through the steps of a purchase, but has its own draft: starting one loses nothing typed. */
export const PURCHASE = flowOf('checkout.draft', {
  search: '/search',
  seats: '/checkout/seats',
  next: '/checkout/travellers',
});
export const EXCHANGE = flowOf('checkout.exchange', {
  search: '/trips',
  seats: '/change/seats',
  next: '/change/review',
});
export const FlowContext = createContext(PURCHASE);

/** The user's live holds at this very moment, newest first. */
export function liveHolds(account: Account): Booking[] {
  return account
    .open(bookingsResource)
    .view()
    .data.filter((booking) => isHeldAt(booking, account.link.now()));
}

/** The account's one checkout of a flow. It outlives its screens, so going back loses nothing. */
export function useCheckout(flow?: Flow): Checkout {
  const flowOnScreen = useContext(FlowContext);
  const { savedDraft, checkoutByAccount } = flow ?? flowOnScreen;
  const phone = usePhone();
  const account = useAccount();
  const queryClient = useQueryClient();
  const running = checkoutByAccount.get(account);
  if (running) return running;

  const bookings = account.open(bookingsResource);
  const ports: CheckoutPorts = {
    takeUp: (isExchange) => account.commands.takeUp(isExchange ? holdExchange : holdPlaces),
    ownHolds: () => liveHolds(account),
    async hold(body) {
      const reminder = { what: useTexts.now('holding') };
      try {
        const booking = await ('travellers' in body
          ? account.commands.send(holdPlaces, { body }, reminder)
          : account.commands.send(holdExchange, { body }, reminder));
        await bookings.save(booking);
        return booking;
      } catch (error) {
        // The cause may be a booking of the user's own that this phone hasn't heard of.
        if (isRefusal(error)) bookings.invalidate();
        if (isRefusal(error, 'total_changed')) await queryClient.invalidateQueries({ queryKey: ['voyage'] });
        throw error;
      }
    },
  };
  const checkout = createActor(checkoutMachine, { input: { ports, draft: phone.settings.get(savedDraft) } }).start();
  checkout.subscribe(({ context }) => {
    // An answer that comes after signing out must not leave these passports to the next user.
    if (phone.account === account) void phone.settings.set(savedDraft, Draft.parse(context));
  });
  checkoutByAccount.set(account, checkout);
  return checkout;
}

export function useStartCheckout(): (sailing: Sailing, party: Party) => void {
  const checkout = useCheckout();
  return (sailing, party) => {
    checkout.send({ type: 'open', sailing, party });
    router.push(PURCHASE.paths.seats);
  };
}

export function useStartExchange(): (sailing: Sailing, bookingId: string, tickets: readonly Ticket[]) => void {
  const checkout = useCheckout(EXCHANGE);
  return (sailing, bookingId, tickets) => {
    checkout.send({ type: 'openExchange', sailing, bookingId, tickets });
    router.push(EXCHANGE.paths.seats);
  };
}

/** Opens the payment when the checkout gets its hold, if this screen is still in front. */
export function usePayOnceHeld(checkout: Checkout): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    return checkout.on('held', ({ bookingId }) => router.push(`/booking/${bookingId}/pay`)).unsubscribe;
  }, [checkout, isFocused]);
}

/** The user's live holds, newest first. */
export function useOwnHolds(): Booking[] {
  const now = useNow(5 * SECOND);
  return useResource(bookingsResource).data.filter((booking) => isHeldAt(booking, now));
}

export function useVoyage({ voyageId, ...query }: Sailing): UseQueryResult<Voyage> {
  const api = useApi();
  return useQuery({
    queryKey: ['voyage', voyageId, query],
    queryFn: () => api(getVoyage, { params: { id: voyageId }, query }),
    staleTime: 2 * MINUTE,
  });
}
