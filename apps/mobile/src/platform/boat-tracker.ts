import { SECOND } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { locationObstacle } from './location.ts';
import { type BoatTracker, passOn, type TrackingListener } from './tracking.ts';

const TASK = 'boat-position';
const switching = new Mutex();

// The task outlives the app, so it may be running without this launch having started it.
async function end(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

export function createBoatTracker(listener: TrackingListener): BoatTracker {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (error) return listener.onProblem((await locationObstacle(false)) ?? 'unavailable');
    const latest = data.locations.at(-1);
    if (latest) await passOn(listener, latest.coords, latest.timestamp);
  });

  return {
    start({ title, body }, isByTap) {
      async function begin(): Promise<void> {
        const obstacle = await locationObstacle(isByTap);
        if (obstacle) {
          // Android would keep the notice in its shade with nothing to send.
          await end();
          return listener.onProblem(obstacle);
        }
        listener.onAllowed();
        await Location.startLocationUpdatesAsync(TASK, {
          accuracy: Location.Accuracy.High,
          // Often enough to steer by. A moored boat must report too, or it drops out of the feed.
          timeInterval: SECOND,
          distanceInterval: 0,
          pausesUpdatesAutomatically: false,
          activityType: Location.ActivityType.OtherNavigation,
          showsBackgroundLocationIndicator: true,
          foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
        });
      }
      switching.runExclusive(begin).catch(() => listener.onProblem('unavailable'));
    },

    stop: () => void switching.runExclusive(end).catch(console.error),
  };
}
