import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount, useResource, useSession } from '../../data/index.ts';
import { boatTracker } from '../../platform/boat-tracker.ts';
import type { TrackingListener } from '../../platform/tracking.ts';
import { positionSender } from '../../sync/positions.ts';
import { captainResource, isOnDuty } from '../../sync/resources/captain.ts';
import { captainOrdersResource } from '../../sync/resources/captain-orders.ts';
import { ownRidesResource } from '../../sync/resources/own-rides.ts';
import { boatState, noteFix, retryRequested, setBoatState } from './boat-state.ts';
import { useTexts } from './texts.ts';

function useTracking(isWanted: boolean): void {
  const account = useAccount();
  useEffect(() => {
    if (!isWanted) return boatTracker.stop();
    const send = positionSender(account);
    const listener: TrackingListener = {
      onFix(fix) {
        noteFix(fix, account.link.now());
        return send(fix);
      },
      onProblem: (problem) => setBoatState({ problem }),
    };
    const start = (): void =>
      boatTracker.start(listener, { title: useTexts.now('trackingTitle'), body: useTexts.now('trackingBody') });
    start();
    const stopListening = retryRequested.listen(start);
    // Android starts the service only for an app on screen. A denial waits for a tap, or its dialog would loop.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active' && boatState().problem === 'unavailable') start();
    });
    return () => {
      foreground.remove();
      stopListening();
      boatTracker.stop();
      setBoatState({ fix: null, problem: null });
    };
  }, [account, isWanted]);
}

/** Whatever the screen: sends the boat's position while on duty, and keeps the rides saved for a dead zone. */
export function Duty(): null {
  const account = useAccount();
  const captain = useResource(captainResource).data;
  const isCaptain = captain !== null;
  useTracking(useSession().status === 'signed_in' && isOnDuty(captain));
  useEffect(() => (isCaptain ? account.open(captainOrdersResource).hold() : undefined), [account, isCaptain]);
  useEffect(() => (isCaptain ? account.open(ownRidesResource).hold() : undefined), [account, isCaptain]);
  return null;
}
