import type { PositionReport } from '@river-ferry/contract/captains';

export type TrackingProblem = 'denied' | 'unavailable';

export interface TrackingListener {
  onFix(fix: PositionReport): Promise<void>;
  onProblem(problem: TrackingProblem): void;
}

export interface BoatTracker {
  /** Asks for permission if it must. `notice` stays in Android's shade for as long as the boat is followed. */
  start(listener: TrackingListener, notice: { title: string; body: string }): void;
  stop(): void;
}

/** Metres a second. Below it, a receiver's course is noise. */
const STEERAGE_WAY = 0.5;

type Coordinates = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'heading' | 'speed'>;

export function fixOf({ latitude, longitude, heading, speed }: Coordinates): PositionReport {
  const isUnderWay = heading !== null && heading >= 0 && (speed ?? 0) >= STEERAGE_WAY;
  return { lat: latitude, lon: longitude, heading: isUnderWay ? heading : null };
}
