import type { Instant } from './time.ts';

/** The time for which a voyage keeps its vessel busy. */
export interface Duty {
  vesselId: string;
  departAt: Instant;
  arriveAt: Instant;
}

export interface Clash<Proposed, Other> {
  voyage: Proposed;
  /** Under way at the same time; a saved voyage or another proposed one. */
  other: Proposed | Other;
}

/**
 * The proposed voyages that would put a vessel in two places at once, each with one voyage in its way. Of two
 * proposed voyages the later is reported. A vessel may leave in the minute that it arrives.
 */
export function findClashes<Proposed extends Duty, Saved extends Duty>(
  proposed: readonly Proposed[],
  saved: readonly Saved[],
): Clash<Proposed, Saved>[] {
  const duties = [
    ...saved.map((duty) => ({ duty, voyage: undefined })),
    ...proposed.map((duty) => ({ duty, voyage: duty })),
  ].sort((a, b) => a.duty.departAt - b.duty.departAt);
  const clashes = new Map<Proposed, Proposed | Saved>();
  const lastToEnd = new Map<string, Proposed | Saved>();
  // A proposed voyage that is itself clear so far; only one can be under way at a time.
  const lastClear = new Map<string, Proposed>();

  for (const { duty, voyage } of duties) {
    const busyWith = lastToEnd.get(duty.vesselId);
    const clear = lastClear.get(duty.vesselId);
    if (!voyage) {
      if (clear && clear.arriveAt > duty.departAt && !clashes.has(clear)) clashes.set(clear, duty);
    } else if (busyWith && busyWith.arriveAt > duty.departAt) clashes.set(voyage, busyWith);
    else lastClear.set(duty.vesselId, voyage);
    if (!busyWith || duty.arriveAt > busyWith.arriveAt) lastToEnd.set(duty.vesselId, duty);
  }
  return [...clashes].map(([voyage, other]) => ({ voyage, other }));
}
