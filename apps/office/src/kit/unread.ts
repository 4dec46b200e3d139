import { Unanswered } from '@river-ferry/contract/command-sender';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

/** What a refresh took off the screen before it was read: a refusal, or an open dialog with this title. */
export type Unread = { error: unknown } | { dialog: string };

const listeners = new Set<() => void>();
let unread: Unread | null = null;
/** The failure of the last change, until the person moves on from it. */
let lastFailure: unknown = null;

export function showUnread(next: Unread | null): void {
  unread = next;
  for (const listener of listeners) listener();
}

function listen(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useUnread(): Unread | null {
  return useSyncExternalStore(listen, () => unread);
}

/** A command with no answer is left out: it is told of when it is settled. */
export function noteFailure(error: unknown): void {
  lastFailure = error instanceof Unanswered ? null : error;
}

/** Gives the last change's failure a dialog of its own, since the place that would show it has gone. */
export function rescue(error: unknown): void {
  if (!error || error !== lastFailure) return;
  lastFailure = null;
  showUnread({ error });
}

/** Calls back when the component goes while the address stays. The result says whether it is still there. */
export function useVanishing(onVanish?: () => void): () => boolean {
  const isMounted = useRef(false);
  const address = useRef('');
  const vanish = useEffectEvent(() => onVanish?.());
  useEffect(() => {
    address.current = window.location.href;
  });
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (window.location.href === address.current) vanish();
    };
  }, []);
  return () => isMounted.current;
}

/** For a component that shows a change's failure: if a refresh takes the component away, the failure stays. */
export function useRescue(error: unknown): void {
  useVanishing(() => rescue(error));
}
