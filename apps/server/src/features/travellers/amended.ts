import { jobKind } from '../../infra/jobs/queue.ts';

export interface TicketsAmended {
  bookingId: string;
  amendment: 'corrected' | 'lap_child_added';
  byStaff: boolean;
}

/** The buyer is due the tickets as they stand, and word of it if the carrier's staff made the change. */
export const ticketsAmendedJob = jobKind<TicketsAmended>('booking.amended', 'messages');
