import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useAccount, usePhone, useResource, useSession } from '../../data/index.ts';
import { captainResource, isOnDuty } from '../../sync/resources/captain.ts';
import { captainOrdersResource } from '../../sync/resources/captain-orders.ts';
import { ownRidesResource } from '../../sync/resources/own-rides.ts';
import { noteFollowedSince, retryRequested } from './boat-state.ts';
import { boatTracker } from './follow-boat.ts';
import { useTexts } from './texts.ts';

function start(isByTap: boolean): void {
  boatTracker.start({ title: useTexts.now('trackingTitle'), body: useTexts.now('trackingBody') }, isByTap);
}

/** Only a screen can start the tracker. It then runs until the duty ends, with or without one. */
function useTracking(isWanted: boolean | undefined): void {
  const phone = usePhone();
  const account = useAccount();
  useEffect(() => {
    if (isWanted === undefined) return;
    if (!isWanted) return boatTracker.stop();
    noteFollowedSince(account.link.now());
    start(false);
    const stopListening = retryRequested.listen(() => start(true));
    // Android starts the service only for an app on screen, and the user may come from the settings or the shade.
    const returns = [
      AppState.addEventListener('change', (state) => state === 'active' && start(false)),
      Platform.OS === 'android' ? AppState.addEventListener('focus', () => start(false)) : null,
    ];
    return () => {
      for (const subscription of returns) subscription?.remove();
      stopListening();
      noteFollowedSince(null);
      if (phone.account !== account) boatTracker.stop();
    };
  }, [phone, account, isWanted]);
}

/** Whatever the screen: sends the boat's position while on duty, and keeps the rides saved for a dead zone. */
export function Duty(): null {
  const account = useAccount();
  const { data: captain, status } = useResource(captainResource);
  const isCaptain = captain !== null;
  const isSignedIn = useSession().status === 'signed_in';
  useTracking(isSignedIn && status === 'loading' ? undefined : isSignedIn && isOnDuty(captain));
  useEffect(() => (isCaptain ? account.open(captainOrdersResource).hold() : undefined), [account, isCaptain]);
  useEffect(() => (isCaptain ? account.open(ownRidesResource).hold() : undefined), [account, isCaptain]);
  return null;
}
