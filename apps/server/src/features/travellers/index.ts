import type { Booking } from '@river-ferry/contract/bookings';
import {
  addLapChildInOffice,
  correctInOffice,
  getOfficeTicketHolder,
  moveLapChildInOffice,
} from '@river-ferry/contract/office/travellers';
import {
  addLapChild,
  correctTicketHolder,
  getTicketHolder,
  moveLapChild,
  type TicketHolder,
} from '@river-ferry/contract/travellers';
import type { Caller, Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { audit } from '../audit/index.ts';
import {
  bookingView,
  lockTicket,
  type MayTouch,
  readBooking,
  readTicket,
  type TicketRecord,
} from '../bookings/index.ts';
import { correct, holderOf } from './correct.ts';
import { addToLap, moveToLap } from './lap-children.ts';

export * from './amended.ts';

interface TicketCall {
  caller: Caller;
  params: { id: string };
}

interface TicketAccess {
  lock(tx: Tx, call: TicketCall): Promise<TicketRecord>;
  /** Who is on the ticket, which is what a correction's form was filled from. */
  version(scope: Scope, call: TicketCall): Promise<TicketHolder>;
}

function accessFor(mayTouch: (caller: Caller) => MayTouch): TicketAccess {
  return {
    lock: (tx, { caller, params }) => lockTicket(tx, params.id, mayTouch(caller)),
    version: async (scope, { caller, params }) => holderOf(scope, await readTicket(scope, params.id, mayTouch(caller))),
  };
}

const asBuyer = accessFor(
  ({ userId }) =>
    ({ booking }) =>
      booking.userId === userId,
);
const asStaff = accessFor(
  ({ staff }) =>
    ({ trip }) =>
      trip.carrierId === staff?.carrierId,
);

async function byBuyer(tx: Tx, call: TicketCall, amend: (record: TicketRecord) => Promise<unknown>): Promise<Booking> {
  const record = await asBuyer.lock(tx, call);
  await amend(record);
  return bookingView(tx, await readBooking(tx, record.booking.id));
}

/** The audit log holds no names, so an entry tells tickets apart by a place: for a lap child, their adult's. */
function placeOf({ tickets }: TicketRecord, ticketId: string): { placeIds: string[] } {
  return { placeIds: tickets.flatMap(({ id, placeId }) => (id === ticketId && placeId ? [placeId] : [])) };
}

export const travellersFeature: Feature = {
  endpoints: [
    handleRead(getTicketHolder, asBuyer.version),
    handleCommand(
      correctTicketHolder,
      (tx, call) => byBuyer(tx, call, (record) => correct(tx, record, call.body, 'buyer')),
      asBuyer,
    ),
    handleCommand(addLapChild, (tx, call) => byBuyer(tx, call, (record) => addToLap(tx, record, call.body, false))),
    handleCommand(moveLapChild, (tx, call) => byBuyer(tx, call, (record) => moveToLap(tx, record, call.body.to))),

    handleRead(getOfficeTicketHolder, asStaff.version),
    handleCommand(
      correctInOffice,
      async (tx, call) => {
        const record = await asStaff.lock(tx, call);
        const facts = { ...placeOf(record, record.ticket.lapOf ?? record.ticket.id), reason: call.body.reason };
        if (await correct(tx, record, call.body, 'operator'))
          audit(tx, call.caller, 'booking.correct', record.booking.id, facts);
        return {};
      },
      asStaff,
    ),
    handleCommand(addLapChildInOffice, async (tx, call) => {
      const record = await asStaff.lock(tx, call);
      await addToLap(tx, record, call.body, true);
      audit(tx, call.caller, 'booking.add_lap_child', record.booking.id, placeOf(record, record.ticket.id));
      return {};
    }),
    handleCommand(moveLapChildInOffice, async (tx, call) => {
      const record = await asStaff.lock(tx, call);
      if (await moveToLap(tx, record, call.body.to))
        audit(tx, call.caller, 'booking.move_lap_child', record.booking.id, placeOf(record, call.body.to));
      return {};
    }),
  ],
};
