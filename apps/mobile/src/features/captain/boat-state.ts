import type { PositionReport } from '@river-ferry/contract/captains';
import type { Instant } from '@river-ferry/domain/time';
import { useSyncExternalStore } from 'react';
import type { TrackingProblem } from '../../platform/tracking.ts';
import { Signal } from '../../sync/signal.ts';

export interface BoatState {
  fix: (PositionReport & { at: Instant }) | null;
  problem: TrackingProblem | null;
}

const changed = new Signal();
let state: BoatState = { fix: null, problem: null };

export const retryRequested = new Signal();

export function setBoatState(changes: Partial<BoatState>): void {
  state = { ...state, ...changes };
  changed.emit();
}

export function boatState(): BoatState {
  return state;
}

/** Where this phone is, while the captain is on duty. */
export function useBoat(): BoatState {
  return useSyncExternalStore(changed.listen, boatState);
}
