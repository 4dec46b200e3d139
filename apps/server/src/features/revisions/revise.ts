import type { KeepReason } from '@river-ferry/contract/office/revisions';
import { type Heir, type Inheritance, inherit, type Leeway, type Timetabled } from '@river-ferry/domain/inheritance';
import { haveSamePiers } from '@river-ferry/domain/stop-map';
import type { Instant } from '@river-ferry/domain/time';
import { expectedDeparture, stopAt } from '@river-ferry/domain/trip';
import type { Scope } from '../../infra/scope.ts';
import type { Use } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import type { Sailing } from '../voyages/index.ts';
import { NO_TIES, outlivesBookings, readTies, type Ties } from './ties.ts';

/** A voyage as a line or a file gives it. */
export interface Offer extends Timetabled {
  vesselId: string;
  vesselName: string;
  /** Unknown for a vessel that a feed is about to make. */
  layoutId?: string;
  /** The timetable's name for it. */
  sourceKey: string | null;
  /** The voyage belongs to another timetable, and takes this as if it were set by hand. */
  isByHand?: boolean;
}

export interface Proposal {
  saved: Trip;
  offer?: Offer;
  /** The timetable does not list this departure. Should it have to stay, it still takes the offer's fares. */
  isDropped?: boolean;
}

/** What a voyage with tickets takes from its timetable. */
export type SoldPolicy = 'nothing' | 'tariff' | 'tariff_and_times';

export interface VoyageRevision extends Omit<Inheritance, 'offered'> {
  fate: 'changed' | 'kept' | 'removed' | 'unchanged';
  before: Trip;
  /** Present where some of it is not taken. */
  offered?: Inheritance['offered'];
  /** The offer's. */
  vesselName: string;
  sourceKey: string | null;
  isByHand: boolean;
  /** Why what is `held` stays, or why the whole voyage does. */
  heldFor: KeepReason | null;
  use: Use;
  ties: Ties;
  /** Old bookings name a stop that goes, so they keep this voyage, cancelled, and a new one takes over the rest. */
  isReplaced: boolean;
}

const FREE: Leeway = { stops: 'any', vesselId: true, fares: true, returnRule: true };
const FIXED: Leeway = { stops: 'none', vesselId: false, fares: false, returnRule: false };
const TARIFF_ONLY: Leeway = { ...FREE, stops: 'none', vesselId: false };
const SOLD: Record<SoldPolicy, Leeway> = {
  nothing: FIXED,
  tariff: TARIFF_ONLY,
  tariff_and_times: { ...TARIFF_ONLY, stops: 'times_as_delay' },
};
const UNUSED: Use = { hasTickets: false, hasClaims: false, hasHistory: false, isOnPhone: false };

export function hasBegun({ status, departAt }: Pick<Trip, 'status' | 'departAt'>, now: Instant): boolean {
  return status !== 'cancelled' && (status !== 'scheduled' || departAt <= now);
}

/** Somebody has a place on it, or may have bought one from a crew with no signal. */
export const isSpokenFor = (use: Use | undefined): boolean => Boolean(use?.hasTickets || use?.isOnPhone);

const isRewritten = (before: Heir, after: Heir): boolean =>
  JSON.stringify(before.inherited) !== JSON.stringify(after.inherited);

/** False when `reviseVoyages` would surely leave the voyage alone. */
export function differsFrom(saved: Trip, offer: Offer): boolean {
  const { changed, after } = inherit(saved, offer, FREE);
  return changed.length > 0 || isRewritten(saved, after);
}

async function hasPlaces(scope: Scope, { layoutId }: Offer, { places }: Ties): Promise<boolean> {
  const seating = layoutId === undefined ? [] : (await readSeating(scope, layoutId)).places;
  const placeIds = new Set<string | null>(seating.map(({ placeId }) => placeId));
  return places.every(({ placeId }) => placeIds.has(placeId));
}

type Limits = [Leeway, KeepReason];

function limitsOf(saved: Trip, use: Use, policy: SoldPolicy, now: Instant): Limits | undefined {
  if (saved.status === 'cancelled') return [FIXED, 'cancelled'];
  if (hasBegun(saved, now)) return [FIXED, 'under_way'];
  if (use.hasTickets) return [SOLD[policy], 'sold'];
  // A sale in the phone's queue names its stops by position, and a place on this vessel.
  return use.isOnPhone ? [TARIFF_ONLY, 'on_crew_phone'] : undefined;
}

type Decision = Omit<Inheritance, 'offered'> & Pick<VoyageRevision, 'offered' | 'heldFor'>;

/** Undefined for a voyage that goes. `takesVessel` is false when the offered one lacks places that are off sale. */
function decide(
  { saved, offer, isDropped }: Proposal,
  limits: Limits | undefined,
  takesVessel: boolean,
  now: Instant,
): Decision | undefined {
  if (isDropped && !limits) return undefined;
  if (!offer) return { after: saved, changed: [], held: [], overridden: [], heldFor: limits?.[1] ?? 'not_listed' };

  const [leeway, reason] = limits ?? [takesVessel ? FREE : { ...FREE, vesselId: false }, 'places_off_sale'];
  const inPlace = (): Inheritance => inherit(saved, offer, { ...leeway, stops: 'none' });
  if (isDropped) return { ...inPlace(), held: [], heldFor: reason };
  const { after, offered, changed, held, overridden } = inherit(saved, offer, leeway);
  if (changed.includes('stops') && expectedDeparture(stopAt(after.stops, 0)) <= now) {
    return { ...inPlace(), heldFor: 'under_way' };
  }
  const heldFor = held.length > 0 || reason === 'cancelled' ? reason : null;
  return { after, changed, held, overridden, heldFor, offered: heldFor || overridden.length > 0 ? offered : undefined };
}

const GONE: Omit<Decision, 'after'> = { changed: [], held: [], overridden: [], heldFor: null };

function revisionOf({ saved, offer, isDropped }: Proposal, use: Use, ties: Ties, decision?: Decision): VoyageRevision {
  const { changed, held, overridden, heldFor, offered } = decision ?? GONE;
  const after = decision?.after ?? saved;
  const isKept = heldFor !== null || overridden.length > 0;
  return {
    fate: !decision ? 'removed' : changed.length > 0 ? 'changed' : isKept ? 'kept' : 'unchanged',
    before: saved,
    after,
    offered,
    changed,
    held,
    overridden,
    heldFor,
    use,
    ties,
    vesselName: offer?.vesselName ?? saved.vesselName,
    // One that is left at its old time keeps its old name, by which the timetable would know it again.
    sourceKey: offer && !isDropped && !held.includes('stops') ? offer.sourceKey : saved.sourceKey,
    isByHand: offer?.isByHand ?? false,
    isReplaced: changed.includes('stops') && !outlivesBookings(ties, saved, after),
  };
}

/** Decides what a new edition of a timetable does to a batch of its saved voyages. It writes nothing. */
export async function reviseVoyages(
  scope: Scope,
  proposals: readonly Proposal[],
  uses: ReadonlyMap<string, Use>,
  policy: SoldPolicy,
): Promise<VoyageRevision[]> {
  const useOf = ({ id }: Trip): Use => uses.get(id) ?? UNUSED;
  const touchesTies = ({ saved, offer, isDropped }: Proposal): boolean =>
    useOf(saved).hasHistory &&
    !isSpokenFor(useOf(saved)) &&
    (isDropped || offer?.vesselId !== saved.vesselId || !haveSamePiers(saved.stops, offer.stops));
  const tied = proposals.filter(touchesTies).map(({ saved }) => saved.id);
  const ties = await readTies(scope, tied);
  const revisions: VoyageRevision[] = [];
  for (const proposal of proposals) {
    const { saved, offer } = proposal;
    const [use, its] = [useOf(saved), ties.get(saved.id) ?? NO_TIES];
    const takesVessel = !offer || its.places.length === 0 || (await hasPlaces(scope, offer, its));
    const decision = decide(proposal, limitsOf(saved, use, policy, scope.now), takesVessel, scope.now);
    revisions.push(revisionOf(proposal, use, its, decision));
  }
  return revisions;
}

/** A change to nothing that shows may still have to be written, such as the vessel that a swap replaced. */
export function needsWriting({ before, after, changed, isByHand, heldFor }: VoyageRevision): boolean {
  if (changed.length > 0) return true;
  return heldFor !== 'cancelled' && heldFor !== 'under_way' && !isByHand && isRewritten(before, after);
}

/**
 * When the revised voyage has its vessel, if that is news. An announced delay is left out: it is a fact, and one that
 * runs into the next voyage must not stand in the way of a whole season.
 */
export function movedSailing({ before, after, changed }: VoyageRevision): Sailing | undefined {
  if (!changed.includes('stops') && !changed.includes('vesselId')) return undefined;
  const served = after.stops
    .map((stop, index) => ({ ...stop, delayMin: after.inherited?.movedMin?.[index] ?? 0 }))
    .filter(({ dropped }) => !dropped);
  return { id: before.id, vesselId: after.vesselId, stops: [stopAt(served, 0), stopAt(served, served.length - 1)] };
}
