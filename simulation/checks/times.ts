import { EARLIEST_START } from '@river-ferry/domain/shared-ride';
import { NO_SHOW_WAIT } from '@river-ferry/domain/taxi';
import { type Instant, isoUtc } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import type { OutboxItem } from '../../apps/mobile/src/sync/outbox-item.ts';
import { bookings, tickets } from '../../apps/server/src/features/bookings/tables.ts';
import { messages } from '../../apps/server/src/features/chat/tables.ts';
import { type OrderRow, orders } from '../../apps/server/src/features/taxi/tables.ts';
import { trips } from '../../apps/server/src/features/trips/tables.ts';
import type { Tx } from '../../apps/server/src/infra/scope.ts';
import type { Stage } from '../stage.ts';

/** The recorded events of an action's subject, by name. */
type Events = Record<string, Instant | null>;

async function readOrder({ db }: Tx, id: string): Promise<OrderRow | undefined> {
  return (await db.select().from(orders).where(eq(orders.id, id)))[0];
}

async function eventsOfOrder(tx: Tx, id: string): Promise<Events> {
  const order = await readOrder(tx, id);
  if (!order) return {};
  const { createdAt, acceptedAt, arrivedAt, startedAt, endedAt, settledAt, disputedAt } = order;
  const chat = await tx.db.select().from(messages).where(eq(messages.orderId, id));
  const said = Object.fromEntries(chat.map(({ number, sentAt }) => [`message ${number}`, sentAt]));
  return { createdAt, acceptedAt, arrivedAt, startedAt, endedAt, settledAt, disputedAt, ...said };
}

async function eventsOfTrip({ db }: Tx, id: string): Promise<Events> {
  const [trip] = await db.select().from(trips).where(eq(trips.id, id));
  if (!trip) return {};
  const sold = await db
    .select({ code: tickets.id, usedAt: tickets.usedAt })
    .from(tickets)
    .innerJoin(bookings, eq(bookings.id, tickets.bookingId))
    .where(eq(bookings.tripId, id));
  return Object.fromEntries([
    ['earliest start', trip.departAt - EARLIEST_START],
    ...sold.map(({ code, usedAt }) => [`check-in of ${code}`, usedAt]),
    ...trip.stops.flatMap(({ arrivedAt, departedAt }, stop) => [
      [`arrival at ${stop}`, arrivedAt],
      [`departure from ${stop}`, departedAt],
    ]),
  ]);
}

const OF_ORDER = { field: 'orderId', read: eventsOfOrder };
const SUBJECTS: Record<string, { field: string; read(tx: Tx, id: string): Promise<Events> }> = {
  'ride.status': OF_ORDER,
  'ride.noShow': OF_ORDER,
  'ride.paidDirectly': OF_ORDER,
  'order.cancel': OF_ORDER,
  'order.dispute': OF_ORDER,
  'message.send': OF_ORDER,
  'voyage.mark': { field: 'tripId', read: eventsOfTrip },
  'sharedRide.start': { field: 'rideId', read: eventsOfTrip },
  'sharedRide.finish': { field: 'rideId', read: eventsOfTrip },
};

/** Holds what a handler records, inside its transaction, to the time that the phone saved with the action. */
export class TimeCheck {
  readonly #stage: Stage;
  /** By order: when its "I have arrived" reached the server. Every boat here is at its pickup. */
  readonly #arrivalHeardAt = new Map<string, Instant>();

  constructor(stage: Stage) {
    this.#stage = stage;
  }

  async around<Result>(tx: Tx, item: OutboxItem | undefined, run: () => Promise<Result>): Promise<Result> {
    const subject = item && SUBJECTS[item.action];
    const id = subject && Reflect.get(Object(item.payload), subject.field);
    if (!item || !subject || !id) return run();
    const before = await subject.read(tx, id);
    const result = await run();
    const after = await subject.read(tx, id);
    for (const [event, at] of Object.entries(after)) {
      if (at !== null && at !== before[event]) this.#checkTime(item, `${event} of ${id}`, at, tx.now, before);
    }
    const order = subject === OF_ORDER ? await readOrder(tx, id) : undefined;
    if (order) this.#checkFee(item, order, tx.now);
    return result;
  }

  /** It is the press, no later than the arrival, unless another of the subject's events stood in the way. */
  #checkTime(item: OutboxItem, what: string, at: Instant, now: Instant, others: Events): void {
    const pressedAt = Math.min(item.createdAt, now);
    if (at === pressedAt && at < now) this.#stage.count('time kept from the press');
    if (at === pressedAt || (at <= now && Object.values(others).includes(at))) return;
    const times = `pressed at ${isoUtc(item.createdAt)} and arrived at ${isoUtc(now)}`;
    this.#stage.violate('times', `${item.action} was ${times}, but ${what} reads ${isoUtc(at)}`);
  }

  #checkFee({ action }: OutboxItem, order: OrderRow, now: Instant): void {
    const violate = (what: string): void => this.#stage.violate('times', `${action} on ${order.id} ${what}`);
    if (action === 'ride.status' && order.status === 'arriving') {
      this.#arrivalHeardAt.set(order.id, now);
      if (order.waitingSince !== now) violate('started the wait at another time than its arrival');
    }
    const heardAt = this.#arrivalHeardAt.get(order.id);
    if (action === 'ride.noShow' && now - (heardAt ?? now) < NO_SHOW_WAIT)
      violate('earned a fee before the wait was over');
    const fee = heardAt === undefined ? 0 : order.cancelFee;
    if (action === 'order.cancel' && order.cancelCause === 'passenger' && order.fee !== fee)
      violate(`cost ${order.fee}, not ${fee}`);
  }
}
