import type { PlainApi } from '@river-ferry/contract/commands';
import type { Topic } from '@river-ferry/contract/topics';
import { type Instant, SECOND } from '@river-ferry/domain/time';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { POLL_INTERVAL } from '../sync/account.ts';
import type { TopicListener } from '../sync/realtime.ts';
import { useAccount, usePhone } from './provider.tsx';

/** For requests that need the network. Use it inside react-query for what lives only in memory. */
export function useApi(): PlainApi {
  return useAccount().api;
}

export function useIsOnline(): boolean {
  const { link } = usePhone();
  return useSyncExternalStore(link.onlineChanged.listen, () => link.isOnline);
}

export function useIsOutdated(): boolean {
  const { link } = usePhone();
  return useSyncExternalStore(link.outdatedChanged.listen, () => link.isOutdated);
}

/** The server's time, renewed at this interval. */
export function useNow(interval = SECOND): Instant {
  const { link } = usePhone();
  const [now, setNow] = useState(link.now);
  useEffect(() => {
    const tick = (): void => setNow(link.now());
    const timer = setInterval(tick, interval);
    const stopListening = link.clockChanged.listen(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [link, interval]);
  return now;
}

/** Whole seconds left by the server's clock, never below 0. */
export function useCountdown(deadline: Instant): number {
  const { link } = usePhone();
  useNow();
  return Math.max(0, Math.ceil((deadline - link.now()) / SECOND));
}

/** Follows a topic while mounted. `onGap` means "fetch again", and also comes every 15 s while the topic isn't live. */
export function useTopic(topic: Topic | null, listener: TopicListener): void {
  const { link } = usePhone();
  const { realtime } = useAccount();
  const onEvent = useEffectEvent(listener.onEvent);
  const onGap = useEffectEvent(() => listener.onGap?.());
  useEffect(() => {
    if (topic === null) return;
    const unfollow = realtime.follow(topic, { onEvent, onGap });
    const poll = setInterval(() => link.isOnline && !realtime.isLive(topic) && onGap(), POLL_INTERVAL);
    return () => {
      clearInterval(poll);
      unfollow();
    };
  }, [link, realtime, topic]);
}
