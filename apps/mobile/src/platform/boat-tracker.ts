import { SECOND } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { type BoatTracker, fixOf, type TrackingListener } from './tracking.ts';

const TASK = 'boat-position';
const switching = new Mutex();
let listener: TrackingListener | null = null;

// At the top level, where the system looks for it when it wakes the app.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (error) return listener?.onProblem('unavailable');
  const latest = data.locations.at(-1);
  if (latest) await listener?.onFix(fixOf(latest.coords));
});

export const boatTracker: BoatTracker = {
  start(own, { title, body }) {
    listener = own;
    async function begin(): Promise<void> {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return own.onProblem('denied');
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
      if (!(await Location.hasServicesEnabledAsync())) own.onProblem('unavailable');
    }
    switching.runExclusive(begin).catch(() => own.onProblem('unavailable'));
  },

  stop() {
    listener = null;
    // The task outlives the app, so it may be running without this launch having started it.
    async function end(): Promise<void> {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    }
    switching.runExclusive(end).catch(console.error);
  },
};
