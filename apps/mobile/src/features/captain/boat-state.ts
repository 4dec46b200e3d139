import type { PositionReport } from '@river-ferry/contract/captains';
import { isPositionFresh } from '@river-ferry/domain/captain';
import type { Point } from '@river-ferry/domain/geo';
import type { Instant } from '@river-ferry/domain/time';
import { useSyncExternalStore } from 'react';
import type { TrackingProblem } from '../../platform/tracking.ts';
import { Signal } from '../../sync/signal.ts';

export interface BoatState {
  fix: PositionReport | null;
  problem: TrackingProblem | null;
}

const changed = new Signal();
let state: BoatState = { fix: null, problem: null };
let fixedAt: Instant = 0;

export const retryRequested = new Signal();

export function setBoatState(changes: Partial<BoatState>): void {
  state = { ...state, ...changes };
  changed.emit();
}

/** A moored boat's fixes are all the same, and must not redraw its map every second. */
export function noteFix(fix: PositionReport, at: Instant): void {
  fixedAt = at;
  const isSame = fix.lat === state.fix?.lat && fix.lon === state.fix.lon && fix.heading === state.fix.heading;
  if (!isSame || state.problem) setBoatState({ fix, problem: null });
}

export function lastFixAt(): Instant {
  return fixedAt;
}

/** Where the boat is, unless its last fix is too old to say. */
export function boatAt(now: Instant): Point | undefined {
  return state.fix && isPositionFresh(fixedAt, now) ? { lat: state.fix.lat, lon: state.fix.lon } : undefined;
}

export function boatState(): BoatState {
  return state;
}

/** Where this phone is, while the captain is on duty. */
export function useBoat(): BoatState {
  return useSyncExternalStore(changed.listen, boatState);
}
