import { type Booking, holdPlaces } from '@river-ferry/contract/bookings';
import { isRefusal } from '@river-ferry/contract/refusal';
import { getVoyage, type Voyage } from '@river-ferry/contract/trips';
import type { Party } from '@river-ferry/domain/fares';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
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
import { type CheckoutPorts, checkoutMachine } from './checkout-machine.ts';
import { Draft, EMPTY_DRAFT, type Sailing } from './draft.ts';
import { isHeldAt } from './own-holds.ts';

export type Checkout = Actor<typeof checkoutMachine>;

const savedDraft = defineSetting({ name: 'checkout.draft', schema: Draft, initial: EMPTY_DRAFT });
const checkoutByAccount = new WeakMap<object, Checkout>();

/** The account's one checkout. It outlives its screens, so going back loses nothing. */
export function useCheckout(): Checkout {
  const phone = usePhone();
  const account = useAccount();
  const running = checkoutByAccount.get(account);
  if (running) return running;

  const bookings = account.open(bookingsResource);
  const ports: CheckoutPorts = {
    newId: randomUUID,
    ownHolds: () => bookings.view().data.filter((booking) => isHeldAt(booking, phone.link.now())),
    async hold(body) {
      try {
        const booking = await account.api(holdPlaces, { body });
        await bookings.save(booking);
        return booking;
      } catch (error) {
        // The cause may be a booking of the user's own that this phone hasn't heard of.
        if (isRefusal(error)) bookings.invalidate();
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
    router.push('/checkout/seats');
  };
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
