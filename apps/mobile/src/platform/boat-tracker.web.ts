import type { PositionReport } from '@river-ferry/contract/captains';
import { SECOND } from '@river-ferry/domain/time';
import { type BoatTracker, fixOf } from './tracking.ts';

let end: (() => void) | undefined;

/** A browser follows the boat only while the page is open, and tells only of changes, so its last word is repeated. */
export const boatTracker: BoatTracker = {
  start(listener) {
    boatTracker.stop();
    let last: PositionReport | null = null;
    const repeat = (): void => void (last && listener.onFix(last));
    const timer = setInterval(repeat, SECOND);
    const watch = navigator.geolocation.watchPosition(
      ({ coords }) => {
        last = fixOf(coords);
        repeat();
      },
      (error) => {
        last = null;
        listener.onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable');
      },
      { enableHighAccuracy: true },
    );
    end = () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watch);
    };
  },
  stop: () => end?.(),
};
