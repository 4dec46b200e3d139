import type { PositionReport } from '@river-ferry/contract/captains';
import { isPositionFresh, POSITION_AGE_SHOWN_AFTER } from '@river-ferry/domain/captain';
import type { Point } from '@river-ferry/domain/geo';
import type { Instant } from '@river-ferry/domain/time';
import { useSyncExternalStore } from 'react';
import type { LocationProblem } from '../../platform/accuracy.ts';
import { Signal } from '../../sync/signal.ts';

export interface BoatState {
  fix: PositionReport | null;
  problem: LocationProblem | null;
}

const changed = new Signal();
let state: BoatState = { fix: null, problem: null };
let fixedAt: Instant = 0;
let followedSince: Instant | null = null;

export const retryRequested = new Signal();

function setBoatState(changes: Partial<BoatState>): void {
  state = { ...state, ...changes };
  changed.emit();
}

/** A moored boat's fixes are all the same, and must not redraw its map every second. */
export function noteFix(fix: PositionReport, at: Instant): void {
  fixedAt = at;
  const isSame = fix.lat === state.fix?.lat && fix.lon === state.fix.lon && fix.heading === state.fix.heading;
  if (!isSame || state.problem) setBoatState({ fix, problem: null });
}

/** The others last until the user changes a setting. */
const isPassing = (problem: LocationProblem): boolean => problem === 'inexact' || problem === 'unavailable';

export function noteAllowed(): void {
  if (state.problem && !isPassing(state.problem)) setBoatState({ problem: null });
}

export function noteProblem(problem: LocationProblem, at: Instant): void {
  // One poor fix under a bridge is no cause for a warning.
  if (problem === 'inexact' && state.fix && at - fixedAt <= POSITION_AGE_SHOWN_AFTER) return;
  if (problem !== state.problem) setBoatState({ problem, fix: isPassing(problem) ? state.fix : null });
}

/** Null when the boat stops being followed. */
export function noteFollowedSince(since: Instant | null): void {
  followedSince = since;
  if (since === null) setBoatState({ fix: null, problem: null });
}

/** How long a followed boat has gone without a fix, be it the first. */
export function timeWithoutFix(now: Instant): number {
  return followedSince === null ? 0 : now - Math.max(fixedAt, followedSince);
}

/** Where the boat is, unless its last fix is too old to say. */
export function boatAt(now: Instant): Point | undefined {
  return state.fix && isPositionFresh(fixedAt, now) ? { lat: state.fix.lat, lon: state.fix.lon } : undefined;
}

function boatState(): BoatState {
  return state;
}

/** Where this phone is, while the captain is on duty. */
export function useBoat(): BoatState {
  return useSyncExternalStore(changed.listen, boatState);
}
