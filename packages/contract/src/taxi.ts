/**
 * Events: `changed('order', id)` on `taxi_order:{id}` and on the `user` topics of its passenger and captain, for
 * every change, new messages included; `changed('messages', orderId)` on `messages:{orderId}`; `changed('feed')` on
 * `order_feed:{captainId}`. Sailing into an order's range sends nothing, so an open feed is also fetched now and then.
 */
import { isSamePlace } from '@river-ferry/domain/geo';
import {
  AFTER_CANCEL_STATES,
  BID_OBSTACLES,
  CANCEL_CAUSES,
  DISPUTE_STATUSES,
  FEED_OBSTACLES,
  MAX_ETA_MIN,
  MAX_FARE,
  MAX_MESSAGE_LENGTH,
  MAX_PARTY,
  MIN_FARE,
  OFFER_STATUSES,
  ORDER_STATUSES,
  RIDE_STEPS,
  SETTLEMENTS,
} from '@river-ferry/domain/taxi';
import { z } from 'zod';
import { BoatPosition, CaptainCard } from './captains.ts';
import {
  ById,
  Command,
  Coordinates,
  Done,
  Id,
  listOf,
  Money,
  pageOf,
  paragraphs,
  queryInt,
  Time,
  Version,
} from './fields.ts';
import { Payment, PaymentRequest, Refund } from './payments.ts';
import { refusals } from './refusal.ts';
import { action, route } from './route.ts';

export const MAX_MESSAGES_PER_PERSON = 2000;
export const MAX_OFFERS_PER_CAPTAIN = 10;
export const MAX_ORDERS_PER_HOUR = 30;

const OrderStatus = z.enum(ORDER_STATUSES);
export const Fare = z.int().min(MIN_FARE).max(MAX_FARE);

export const Pin = Coordinates.extend({
  pier: Coordinates.partial()
    .extend({ id: Id, name: z.string(), nameEn: z.string() })
    .nullable()
    .describe('The one within 1 km, if any'),
});
export type Pin = z.infer<typeof Pin>;

const Bid = z.object({
  id: Id,
  status: z.enum(OFFER_STATUSES),
  price: Money,
  etaMin: z.int(),
  cancelFee: Money.describe('What cancelling would cost once the boat has arrived'),
  createdAt: Time,
});

export const Offer = Bid.extend({ captain: CaptainCard });
export type Offer = z.infer<typeof Offer>;

const Request = z.object({
  id: Id,
  pickup: Pin,
  dropoff: Pin,
  pax: z.int(),
  createdAt: Time.describe("Like all of an order's times, with the offset of the pier nearest to the pickup"),
  expiresAt: Time.describe('Unless accepted by then'),
});

export const Order = Request.extend({
  status: OrderStatus,
  passenger: z.object({ id: Id, name: z.string() }),
  captain: CaptainCard.nullable(),
  offers: z.array(Offer).describe('Oldest first, void ones too. A captain gets only their own'),
  acceptedOfferId: Id.nullable(),
  price: Money.nullable().describe("The accepted offer's"),
  etaMin: z.int().nullable().describe("The accepted offer's, counted from `acceptedAt`"),
  cancelFee: Money.describe("The accepted offer's"),
  fee: Money.describe('What cancelling costs now, or what it did cost'),
  due: Money.describe('The fare or fee that can be paid now'),
  settlement: z.enum(SETTLEMENTS).nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  dispute: z.object({ status: z.enum(DISPUTE_STATUSES), reason: z.string(), answer: z.string().nullable() }).nullable(),
  rating: z.int().nullable(),
  payments: z.array(Payment).describe("Oldest first; the passenger's only"),
  refunds: z.array(Refund),
  incomingMessages: z.int().describe('How many the other person has sent'),
  acceptedAt: Time.nullable(),
  arrivedAt: Time.nullable().describe('Like the next two, when it happened, which may be long before the server heard'),
  startedAt: Time.nullable(),
  endedAt: Time.nullable(),
  waitingSince: Time.nullable()
    .default(null)
    .describe('The fee and the wait for a no-show run from then. Null in `arriving` while the boat is over 1 km away'),
  endReceivedAt: Time.nullable()
    .default(null)
    .describe('When the server heard of the end. The chat closes a day later'),
  afterCancel: z
    .enum(AFTER_CANCEL_STATES)
    .nullable()
    .default(null)
    .describe('For a ride that is said to have taken place although it was cancelled'),
  sharedRideId: Id.nullable()
    .default(null)
    .describe(
      'Set where this is no taxi ride, but the bill for a shared ride that was refunded and then recorded as made',
    ),
  version: Version,
});
export type Order = z.infer<typeof Order>;

export const FeedOrder = Request.extend({
  distanceKm: z.number().describe('From the boat to the pickup'),
  offer: Bid.nullable().describe("The captain's own latest"),
});
export type FeedOrder = z.infer<typeof FeedOrder>;

export const Feed = listOf(FeedOrder).extend({
  obstacle: z.enum(FEED_OBSTACLES).nullable().describe('Why no order can be shown'),
  commissionPct: z.int(),
});
export type Feed = z.infer<typeof Feed>;

export const Message = z.object({
  id: Id,
  number: z.int().describe('Its place in the chat, from 1'),
  senderId: Id,
  text: z.string(),
  sentAt: Time,
  clientId: Id,
});
export type Message = z.infer<typeof Message>;

const InStatus = z.object({ status: OrderStatus });

export const taxiRefusals = refusals({
  order_active: { status: 409, message: 'You already have an active order.', facts: z.object({ orderId: Id }) },
  unpaid_order: {
    status: 409,
    message: 'Pay or dispute the {due} kopecks of an earlier ride first.',
    facts: z.object({ orderId: Id, due: Money }),
  },
  too_many_orders: { status: 409, message: `No more than ${MAX_ORDERS_PER_HOUR} orders an hour are taken.` },
  order_closed: { status: 409, message: 'This order takes no more offers: it is {status}.', facts: InStatus },
  cannot_bid: {
    status: 409,
    message: "You can't bid on this order: {obstacle}.",
    facts: z.object({ obstacle: z.enum(BID_OBSTACLES) }),
  },
  too_many_offers: { status: 409, message: `No more than ${MAX_OFFERS_PER_CAPTAIN} offers for one order are taken.` },
  offer_gone: { status: 409, message: 'This offer no longer stands. Choose another.' },
  captain_taken: { status: 409, message: 'This captain has just taken another ride. Choose another offer.' },
  status_out_of_order: { status: 409, message: "That can't be done while the order is {status}.", facts: InStatus },
  order_cancelled: {
    status: 409,
    message: 'This order was cancelled.',
    facts: z.object({ context: z.literal('reported').optional().describe('Staff were told that it took place') }),
  },
  fee_changed: {
    status: 409,
    message: 'Cancelling now costs {fee} kopecks. Confirm that amount.',
    facts: z.object({ fee: Money }),
  },
  no_show_too_soon: { status: 409, message: 'Wait 10 minutes at the pickup before reporting a no-show.' },
  nothing_due: { status: 409, message: 'There is nothing to pay for this order now.' },
  not_disputable: { status: 409, message: 'This order has no charge that can be disputed.' },
  dispute_open: { status: 409, message: 'Wait for the answer to your open dispute first.' },
  dispute_settled: { status: 409, message: 'This dispute is already settled.' },
  already_rated: { status: 409, message: 'This ride is already rated.' },
  chat_closed: { status: 409, message: 'The chat is open from accepting an offer until a day after the ride.' },
  chat_full: { status: 409, message: `No more than ${MAX_MESSAGES_PER_PERSON} messages each are taken for a ride.` },
});

const OfOrder = z.object({ orderId: Id });
const FromBoat = OfOrder.extend({ position: Coordinates.optional().describe('Where the boat was at the press') });
const Page = z.object({ cursor: Id.optional(), limit: queryInt(1, 200).default(100) });

export const NewOrder = z
  .object({ id: Id, pickup: Coordinates, dropoff: Coordinates, pax: z.int().min(1).max(MAX_PARTY) })
  .refine(({ pickup, dropoff }) => !isSamePlace(pickup, dropoff), {
    path: ['dropoff'],
    message: 'The destination is the same as the pickup',
  });
export type NewOrder = z.infer<typeof NewOrder>;

export const NewOffer = OfOrder.extend({ id: Id, price: Fare, etaMin: z.int().min(0).max(MAX_ETA_MIN) });
export type NewOffer = z.infer<typeof NewOffer>;

export const createOrder = action({ name: 'order.create', payload: NewOrder, result: ById });
/** By the passenger, with the fee that they were shown, or by the ride's captain, at no charge. */
export const cancelOrder = action({
  name: 'order.cancel',
  payload: OfOrder.extend({ fee: z.int().min(0).max(MAX_FARE).default(0) }),
  shown: { field: 'fee' },
  result: z.object({ fee: Money }),
});
export const rateOrder = action({
  name: 'order.rate',
  payload: OfOrder.extend({ rating: z.int().min(1).max(5) }),
  result: Done,
});
export const disputeOrder = action({
  name: 'order.dispute',
  payload: OfOrder.extend({ reason: paragraphs(1000) }),
  result: Done,
});
export const sendOffer = action({ name: 'offer.send', payload: NewOffer, result: ById });
/** The passenger turns an offer down, or its captain takes it back. */
export const dropOffer = action({ name: 'offer.drop', payload: OfOrder.extend({ offerId: Id }), result: Done });
export const setRideStatus = action({
  name: 'ride.status',
  payload: FromBoat.extend({ status: z.enum(RIDE_STEPS) }),
  result: Done,
});
export const reportNoShow = action({ name: 'ride.noShow', payload: FromBoat, result: Done });
export const markPaidDirectly = action({ name: 'ride.paidDirectly', payload: OfOrder, result: Done });
/** What a chat is about. */
export type ChatSubject = { orderId: string } | { bookingId: string };

export function chatIdOf(subject: ChatSubject): string {
  return 'orderId' in subject ? subject.orderId : subject.bookingId;
}

const said = { text: paragraphs(MAX_MESSAGE_LENGTH) };

export const sendMessage = action({
  name: 'message.send',
  payload: z.union([OfOrder.extend(said), z.object({ bookingId: Id.describe('On a shared ride'), ...said })]),
  result: ById,
});

export const listOrders = route({
  method: 'GET',
  path: '/api/orders',
  access: 'user',
  summary: "The caller's orders as a passenger, newest first",
  query: Page,
  reply: pageOf(Order),
});

export const listCaptainOrders = route({
  method: 'GET',
  path: '/api/captain/orders',
  access: 'user',
  summary: "The orders on which the caller's offer was accepted, newest first",
  query: Page,
  reply: pageOf(Order),
});

export const getFeed = route({
  method: 'GET',
  path: '/api/captain/feed',
  access: 'user',
  summary: 'Open orders within 15 km that fit the boat, nearest first',
  reply: Feed,
});

export const getOrder = route({
  method: 'GET',
  path: '/api/orders/:id',
  access: 'user',
  summary: 'An order, for its passenger or its accepted captain',
  params: ById,
  reply: Order,
});

export const acceptOffer = route({
  method: 'POST',
  path: '/api/orders/:id/accept',
  access: 'user',
  summary: 'Accept an offer at its price',
  params: ById,
  body: Command.extend({ offerId: Id }),
  reply: Order,
});

export const payOrder = route({
  method: 'POST',
  path: '/api/orders/:id/payments',
  access: 'user',
  summary: 'Start an attempt to pay what is due. Poll the order for its outcome',
  params: ById,
  body: PaymentRequest,
  reply: Payment,
});

export const getBoatPosition = route({
  method: 'GET',
  path: '/api/orders/:id/position',
  access: 'user',
  summary: "Where the boat is, for the order's passenger; null unless the ride is under way",
  params: ById,
  reply: z.object({ position: BoatPosition.nullable() }),
});

export const listMessages = route({
  method: 'GET',
  path: '/api/orders/:id/messages',
  access: 'user',
  summary: "An order's chat, oldest first",
  params: ById,
  query: z.object({
    after: queryInt(0, 2 * MAX_MESSAGES_PER_PERSON)
      .default(0)
      .describe('Only later numbers'),
  }),
  reply: listOf(Message),
});

export const listBookingMessages = route({
  ...listMessages,
  path: '/api/bookings/:id/messages',
  summary: 'The chat of a booking on a shared ride, oldest first. It is open to the passenger and the captain',
});
