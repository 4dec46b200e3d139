import type { PositionReport } from '@river-ferry/contract/captains';
import type { Instant } from '@river-ferry/domain/time';
import { isExact, type LocationProblem } from './accuracy.ts';

/** It may be called with no screen, in a process that the system started for it. */
export interface TrackingListener {
  /** `takenAt` is by the phone's clock or the satellites'. A browser's fix has none. */
  onFix(fix: PositionReport, takenAt?: Instant): Promise<void>;
  onProblem(problem: LocationProblem): Promise<void>;
  /** Location is on and allowed, though the first fix may take a while. */
  onAllowed(): void;
}

export interface BoatTracker {
  /**
   * Safe to repeat: it shows a dialog only the first time, or for a tap. `notice` stays in Android's shade for as long
   * as the boat is followed.
   */
  start(notice: { title: string; body: string }, isByTap: boolean): void;
  stop(): void;
}

/** Metres a second. Below it, a receiver's course is noise. */
const STEERAGE_WAY = 0.5;

type Coordinates = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'heading' | 'speed'> & {
  accuracy: number | null;
};

export function passOn(listener: TrackingListener, coords: Coordinates, takenAt?: Instant): Promise<void> {
  if (!isExact(coords)) return listener.onProblem('inexact');
  const { latitude, longitude, heading, speed } = coords;
  const isUnderWay = heading !== null && heading >= 0 && (speed ?? 0) >= STEERAGE_WAY;
  return listener.onFix({ lat: latitude, lon: longitude, heading: isUnderWay ? heading : null }, takenAt);
}
