import { SECOND } from '@river-ferry/domain/time';
import { type BoatTracker, passOn, type TrackingListener } from './tracking.ts';

/** A browser follows the boat only while the page is open, and tells only of changes, so its last word is repeated. */
export function createBoatTracker(listener: TrackingListener): BoatTracker {
  let end: (() => void) | undefined;
  let hasFailed = false;

  function stop(): void {
    end?.();
    end = undefined;
  }

  return {
    start(_notice, isByTap) {
      if (end && !isByTap && !hasFailed) return;
      stop();
      hasFailed = false;
      let last: GeolocationCoordinates | null = null;
      const repeat = (): void => void (last && passOn(listener, last));
      const timer = setInterval(repeat, SECOND);
      const watch = navigator.geolocation.watchPosition(
        ({ coords }) => {
          last = coords;
          repeat();
        },
        (error) => {
          last = null;
          // A denial waits for a tap.
          hasFailed = error.code !== error.PERMISSION_DENIED;
          void listener.onProblem(hasFailed ? 'unavailable' : 'denied');
        },
        { enableHighAccuracy: true },
      );
      end = () => {
        clearInterval(timer);
        navigator.geolocation.clearWatch(watch);
      };
    },
    stop,
  };
}
