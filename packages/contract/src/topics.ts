import { z } from 'zod';

export const TOPIC_KINDS = [
  'user',
  'trip_places',
  'trip_crew',
  'taxi_order',
  'boat_position',
  'messages',
  'order_feed',
  'news',
] as const;
export type TopicKind = (typeof TOPIC_KINDS)[number];
export type Topic = `${TopicKind}:${string}`;

export function topic(kind: TopicKind, id: string): Topic {
  return `${kind}:${id}`;
}

/** There is one feed, so its topic has the nil id. */
export const NEWS_FEED_ID = '00000000-0000-0000-0000-000000000000';
export const NEWS_TOPIC = topic('news', NEWS_FEED_ID);

export const TopicEvent = z.discriminatedUnion('kind', [
  /** A hint to fetch again. `what` names the kind of row: `booking`, `order`, `user`, `places` and so on. */
  z.object({ kind: z.literal('changed'), what: z.string(), id: z.string().optional() }),
  /** A small fact that is useful at once and stale soon, such as a boat's position. */
  z.object({ kind: z.literal('data'), what: z.string(), data: z.unknown() }),
]);
export type TopicEvent = z.infer<typeof TopicEvent>;

export function changed(what: string, id?: string): TopicEvent {
  return { kind: 'changed', what, id };
}
