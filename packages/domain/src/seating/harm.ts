import type { Place } from '../layout.ts';
import { clustersOf } from './clusters.ts';

/** Someone of a party who needs a place. */
export interface Sitter {
  isChild: boolean;
  /** The kind of place that they had or want. With none, they want to pay no supplement. */
  kind: Place['kind'] | null;
  /** A place that a person chose for them, which is not the service's to change. */
  chosen?: Place | undefined;
}

/** What is wrong with a party's places, weighed so that any amount of a lesser harm is better than a greater one. */
export const HARM = {
  /** The service put a child in a cabin with no adult of their party. */
  childPutAlone: 2 ** 42,
  /** A child is in the saloon while the adults are in cabins, or in a berth chosen for them with no adult beside. */
  childApart: 2 ** 33,
  otherKind: 2 ** 22,
  /** For each cluster after the first. */
  split: 2 ** 11,
  moved: 1,
} as const;

export const SEATING_NOTES = ['split', 'seat_for_berth', 'berth_for_seat', 'child_apart'] as const;
export type SeatingNote = (typeof SEATING_NOTES)[number];

export function isOtherKind({ kind, chosen }: Sitter, place: Place): boolean {
  return !chosen && (kind === null ? place.supplement > 0 : kind !== place.kind);
}

/** The saloon counts as one room. A child who travels with no adult is not apart from anyone there. */
function isApart(party: readonly Sitter[], places: readonly Place[], index: number): boolean {
  if (!party[index]?.isChild) return false;
  const cabinId = places[index]?.cabinId;
  if (party.some(({ isChild }, other) => !isChild && places[other]?.cabinId === cabinId)) return false;
  return cabinId !== null || party.some(({ isChild }) => !isChild);
}

export function isPutAlone(party: readonly Sitter[], places: readonly Place[], index: number): boolean {
  return !party[index]?.chosen && places[index]?.kind === 'cabin' && isApart(party, places, index);
}

export function clusterCount(places: readonly Place[]): number {
  const isOneRun = places.every((place, index) => {
    const before = places[index - 1];
    return (
      !before || (place.order === before.order + 1 && place.row === before.row && place.cabinId === before.cabinId)
    );
  });
  return isOneRun ? Math.min(1, places.length) : clustersOf(places).length;
}

/** `places` has one for each sitter, in order. Being in up to `allowedClusters` is no harm. */
export function harmOf(party: readonly Sitter[], places: readonly Place[], allowedClusters = 1): number {
  let harm = Math.max(0, clusterCount(places) - allowedClusters) * HARM.split;
  for (const [index, place] of places.entries()) {
    const sitter = party[index];
    if (sitter && isOtherKind(sitter, place)) harm += HARM.otherKind;
    if (isApart(party, places, index)) harm += isPutAlone(party, places, index) ? HARM.childPutAlone : HARM.childApart;
  }
  return harm;
}

/** What whoever confirms these places must be told first. */
export function notesOn(party: readonly Sitter[], places: readonly Place[], allowedClusters = 1): SeatingNote[] {
  const loses = (kind: Place['kind']): boolean =>
    party.some((sitter, index) => !sitter.chosen && sitter.kind === kind && places[index]?.kind !== kind);
  const isSo: Record<SeatingNote, boolean> = {
    split: clusterCount(places) > allowedClusters,
    seat_for_berth: loses('cabin'),
    berth_for_seat: loses('seat'),
    child_apart: party.some((_, index) => isApart(party, places, index)),
  };
  return SEATING_NOTES.filter((note) => isSo[note]);
}
