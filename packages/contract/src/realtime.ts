import { SECOND } from '@river-ferry/domain/time';
import { z } from 'zod';
import { RefusalBody, refusals } from './refusal.ts';
import { TopicEvent } from './topics.ts';

export const SOCKET_PATH = '/api/socket';
export const MAX_FRAME_BYTES = 8192;
export const MAX_TOPICS = 50;
/** A socket may send this many frames, and ask for this many topics, in any `RATE_WINDOW`. */
export const MAX_FRAMES_PER_WINDOW = 200;
export const RATE_WINDOW = 10 * SECOND;
export const MAX_SOCKETS_PER_USER = 20;
/** A client pings this often. */
export const HEARTBEAT_INTERVAL = 20 * SECOND;
/** Longer than a minute, which is how seldom a browser lets a hidden tab's timers run. */
export const SILENCE_LIMIT = 90 * SECOND;

export const CLOSE_CODES = {
  notSignedIn: 4401,
  silent: 4408,
  tooFast: 4429,
  goingAway: 1001,
  serverError: 1011,
} as const;

/** Something a phone tells the server often and never queues, such as its position. */
export interface Report {
  name: string;
  payload: z.ZodType;
}

export function report<const R extends Report>(definition: R): R {
  return definition;
}

const TopicName = z.string().max(100);
const TopicNames = z.array(TopicName).max(MAX_TOPICS);

export const ClientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  z.object({ type: z.literal('subscribe'), topics: TopicNames }),
  z.object({ type: z.literal('unsubscribe'), topics: TopicNames }),
  z.object({ type: z.literal('report'), name: z.string().max(100), payload: z.unknown() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof ClientFrame>;

export const ServerFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), now: z.number() }),
  z.object({ type: z.literal('pong'), now: z.number() }),
  /** From here on no event of these topics is missed. What came before must be fetched. */
  z.object({ type: z.literal('subscribed'), topics: z.array(z.string()) }),
  /** The topic was refused, or access to it has ended. */
  z.object({ type: z.literal('dropped'), topic: z.string(), error: RefusalBody }),
  z.object({ type: z.literal('event'), topic: z.string(), event: TopicEvent }),
  /** The server may have missed events: fetch everything again. */
  z.object({ type: z.literal('gap') }),
  z.object({ type: z.literal('refused'), error: RefusalBody }),
]);
export type ServerFrame = z.infer<typeof ServerFrame>;

export const realtimeRefusals = refusals({
  too_many_topics: { status: 409, message: `A socket follows at most ${MAX_TOPICS} topics.` },
  too_many_sockets: { status: 429, message: `An account has at most ${MAX_SOCKETS_PER_USER} sockets open.` },
});
