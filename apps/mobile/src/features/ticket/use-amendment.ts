import type { Booking } from '@river-ferry/contract/bookings';
import type { Reminder } from '@river-ferry/contract/command-sender';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { addLapChild, correctTicketHolder, moveLapChild } from '@river-ferry/contract/travellers';
import { bookingsResource, useAccount, useCommand } from '../../data/index.ts';

type Amendment = typeof addLapChild | typeof correctTicketHolder | typeof moveLapChild;

/** Changes who is on a paid booking. The phone has the new tickets saved by the time that it succeeds. */
export function useAmendment<R extends Amendment>(
  route: R,
  reminder: Reminder,
  onDone?: () => void,
): ReturnType<typeof useCommand<R>> {
  const bookings = useAccount().open(bookingsResource);
  return useCommand(route, reminder, {
    onSuccess: (booking) => bookings.save(booking as Booking).then(onDone),
    // A refusal often means that the booking has changed elsewhere.
    onError: (error) => void (isRefusal(error) && bookings.invalidate()),
  });
}
