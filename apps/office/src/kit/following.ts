import { SECOND } from '@river-ferry/domain/time';
import { useEffect, useSyncExternalStore } from 'react';

const USUAL_INTERVAL = 15 * SECOND;

const listeners = new Set<() => void>();
let holders = 0;

function count(step: number): void {
  holders += step;
  for (const listener of listeners) listener();
}

function listen(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Stops the page from following others' changes, so that a figure can't turn into another under a person's finger. */
export function useHoldStill(): void {
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, []);
}

interface Following {
  refetchInterval: number | false;
  refetchOnWindowFocus: boolean;
}

/** Options for a read that follows changes made elsewhere, unless the page is held still. */
export function useFollowing(interval: number = USUAL_INTERVAL): Following {
  const isFree = useSyncExternalStore(listen, () => holders === 0);
  return { refetchInterval: isFree && interval, refetchOnWindowFocus: isFree };
}
