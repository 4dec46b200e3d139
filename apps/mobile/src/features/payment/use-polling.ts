import { SECOND } from '@river-ferry/domain/time';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../data/index.ts';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = 10 * SECOND;
const SLOWING = 1.1;

/** Asks for the outcome while money may be moving: less often as time passes, and at once on coming back to the app. */
export function usePaymentPolling(isWaiting: boolean, refresh: () => Promise<unknown>): void {
  const isOn = useIsOnline() && isWaiting;
  const ask = useEffectEvent(refresh);
  useEffect(() => {
    if (!isOn) return;
    let timer: ReturnType<typeof setTimeout>;
    let isStopped = false;
    function askAfter(pause: number): void {
      if (isStopped) return;
      clearTimeout(timer);
      const next = Math.min(LONGEST_PAUSE, Math.max(FIRST_PAUSE, pause * SLOWING));
      timer = setTimeout(() => void ask().finally(() => askAfter(next)), pause);
    }
    askAfter(FIRST_PAUSE);
    const focus = AppState.addEventListener('change', (state) => state === 'active' && askAfter(0));
    return () => {
      isStopped = true;
      clearTimeout(timer);
      focus.remove();
    };
  }, [isOn]);
}
