import { NEWS_FEED_ID, type TopicKind } from '@river-ferry/contract/topics';
import type { Probe } from '../probe.ts';
import type { Role, Scene } from '../scene.ts';
import { accountProbes } from './accounts.ts';
import { adminProbes } from './admin.ts';
import { captainProbes, rideAt } from './captain.ts';
import { operatorProbes } from './operator.ts';
import { passengerProbes } from './passenger.ts';
import { pierProbes } from './pier.ts';
import { travellerProbes } from './travellers.ts';

/** Every route and action needs one at least. */
export const PROBES: Probe[] = [
  ...passengerProbes,
  ...captainProbes,
  ...pierProbes,
  ...travellerProbes,
  ...operatorProbes,
  ...adminProbes,
  ...accountProbes,
];

interface TopicProbe {
  allowed: Role[] | 'anyone signed in';
  id(scene: Scene): string | Promise<string>;
}

export const TOPIC_PROBES: Record<TopicKind, TopicProbe> = {
  user: { allowed: ['passenger'], id: ({ people }) => people.passenger.userId },
  trip_places: { allowed: 'anyone signed in', id: ({ voyage }) => voyage.id },
  news: { allowed: 'anyone signed in', id: () => NEWS_FEED_ID },
  trip_crew: { allowed: ['crew'], id: ({ voyage }) => voyage.id },
  taxi_order: { allowed: ['passenger', 'captain'], id: ({ orderId }) => orderId },
  messages: { allowed: ['passenger', 'captain'], id: ({ orderId }) => orderId },
  order_feed: { allowed: ['captain'], id: ({ people }) => people.captain.userId },
  boat_position: {
    allowed: ['passenger'],
    id: (scene) => rideAt(scene, 'accepted').then(() => scene.people.captain.userId),
  },
};
