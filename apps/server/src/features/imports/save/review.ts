import type { Revision } from '@river-ferry/contract/office/revisions';
import { findClashes } from '@river-ferry/domain/clashes';
import { dutySpan } from '@river-ferry/domain/disruptions';
import { haveSamePiers } from '@river-ferry/domain/stop-map';
import { batchesOf, forEachPaced } from '../../../infra/pace.ts';
import type { Scope } from '../../../infra/scope.ts';
import { isoIn } from '../../../infra/zones.ts';
import { movedSailing, Preview, type Proposal, reviseVoyages, type VoyageRevision } from '../../revisions/index.ts';
import { readUse } from '../../trips/index.ts';
import type { Trip } from '../../trips/tables.ts';
import { endOf, itemAt, startOf } from '../timetable.ts';
import { offerTo, stopsOf } from './draft.ts';
import { asTimetabled, identityOfDraft, sameButVessel } from './match.ts';
import type { Entry, Plan } from './plan.ts';

export interface Review {
  /** Of every saved voyage that differs from the file or is not in it. */
  revisions: VoyageRevision[];
  /** Voyages with tickets whose times or fares differ. */
  soldCount: number;
  /** The missing voyages that could be removed. */
  missingCount: number;
}

/** The saved voyages that an import may write to. */
export function touchedBy({ entries, dropped, missing }: Plan): Trip[] {
  const differing = entries.flatMap(({ change, saved }) => (change === 'changed' && saved ? [saved] : []));
  return [...differing, ...dropped, ...missing];
}

function labelOf(trip: Trip): { value: string; at: string } {
  const [first, last] = [itemAt(trip.stops, 0), itemAt(trip.stops, -1)];
  return { value: `${first.name} – ${last.name}`, at: isoIn(first.timeZone, trip.departAt) };
}

async function reviseAll<Item>(
  scope: Scope,
  { terms }: Plan,
  items: readonly Item[],
  proposalOf: (item: Item) => Proposal,
): Promise<VoyageRevision[]> {
  const revisions: VoyageRevision[] = [];
  for (const batch of batchesOf(items)) {
    const proposals = batch.map(proposalOf);
    const uses = await readUse(
      scope,
      proposals.map(({ saved }) => saved.id),
    );
    revisions.push(...(await reviseVoyages(scope, proposals, uses, terms.changeSold ? 'tariff_and_times' : 'nothing')));
  }
  return revisions;
}

/** Whether leave to change sold voyages makes a difference to this one. */
function needsLeave({ before, offered, use, changed, held, heldFor }: VoyageRevision): boolean {
  if (!use.hasTickets || (heldFor !== null && heldFor !== 'sold')) return false;
  const keepsPiers = !offered || haveSamePiers(before.stops, offered.stops);
  return [...changed, ...held].some((part) => part !== 'vesselId' && (part !== 'stops' || keepsPiers));
}

function warnIfHeld({ timetable: { findings }, terms }: Plan, { voyage }: Entry, revision: VoyageRevision): void {
  const { heldFor, before } = revision;
  if (heldFor === null) return;
  const booked = !terms.changeSold && needsLeave(revision) ? 'kept_sold' : 'kept_booked';
  const code = heldFor === 'cancelled' ? 'kept_cancelled' : heldFor === 'under_way' ? 'kept_under_way' : booked;
  findings.warn(voyage.origin, code, labelOf(before));
}

/** A second boat on a departure may be meant, or be a corrected vessel that the file gave too little sign of. */
function warnOfSecondBoats({ entries, saved, terms, timetable }: Plan, revisions: VoyageRevision[]): void {
  if (terms.addOnly) return;
  const removed = revisions.flatMap(({ fate, before }) => (fate === 'removed' ? [before] : []));
  const known = new Set([...removed, ...entries.map((entry) => entry.saved)]);
  const others = saved.filter((trip) => trip.status === 'scheduled' && !known.has(trip));
  const departures = new Set(others.map((trip) => sameButVessel(asTimetabled(trip))));
  const twins = entries.filter(
    (entry) => entry.change === 'new' && departures.has(sameButVessel(identityOfDraft(entry))),
  );
  if (twins[0]) timetable.findings.warn(twins[0].voyage.origin, 'second_boat', { count: twins.length });
}

function checkClashes({ entries, saved, vessels, timetable }: Plan, revisions: VoyageRevision[]): void {
  const real = new Set<string | null>(vessels.filter((vessel) => !vessel.isFromFeed).map(({ id }) => id));
  const gone = new Set(revisions.flatMap(({ fate, before }) => (fate === 'removed' ? [before.id] : [])));
  const proposed = entries.flatMap(({ change, vessel: { vesselId }, voyage, revision }) => {
    if (change === 'new') return [{ vesselId, departAt: startOf(voyage), arriveAt: endOf(voyage), voyage }];
    const sailing = revision && movedSailing(revision);
    if (!sailing) return [];
    gone.add(revision.before.id);
    return [{ vesselId: String(sailing.vesselId), ...dutySpan(sailing.stops), voyage }];
  });
  const standing = saved
    .filter((trip) => trip.status !== 'cancelled' && !gone.has(trip.id) && real.has(trip.vesselId))
    .map((trip) => ({ vesselId: String(trip.vesselId), ...dutySpan(trip.stops), trip }));

  const ofRealVessels = proposed.filter(({ vesselId }) => real.has(vesselId));
  for (const { voyage: proposal, other } of findClashes(ofRealVessels, standing)) {
    const { origin } = proposal.voyage;
    if ('trip' in other) timetable.findings.problem(origin, 'vessel_busy', labelOf(other.trip));
    else timetable.findings.problem(origin, 'vessel_twice', { row: other.voyage.origin.row ?? 0 });
  }
}

/** Settles what becomes of each saved voyage, and reports a vessel in two places at once. */
export async function review(scope: Scope, plan: Plan): Promise<Review> {
  const { timetable, terms, entries } = plan;
  const { findings } = timetable;
  const differing = entries.filter((entry): entry is Entry & { saved: Trip } => entry.change === 'changed');
  const listed = await reviseAll(scope, plan, differing, (entry) => ({
    saved: entry.saved,
    offer: offerTo(entry.saved, entry),
  }));
  for (const [index, revision] of listed.entries()) {
    const entry = itemAt(differing, index);
    Object.assign(entry, { revision, change: revision.fate });
    warnIfHeld(plan, entry, revision);
  }
  const past = entries.filter(({ change }) => change === 'past');
  if (past[0]) findings.warn(past[0].voyage.origin, 'past_voyages', { count: past.length });

  const dropped = await reviseAll(scope, plan, plan.dropped, (saved) => ({ saved, isDropped: true }));
  const missing = await reviseAll(scope, plan, plan.missing, (saved) => ({ saved, isDropped: true }));
  const beyond = await reviseAll(scope, plan, plan.beyond, (saved) => ({ saved }));
  const unlisted = [
    ...dropped,
    ...(terms.removeMissing ? missing : missing.map(leftOnSale)),
    ...beyond.map(leftOnSale),
  ];
  for (const { fate, heldFor, before } of unlisted) {
    const stays = heldFor === 'not_listed' ? 'missing_stays' : 'missing_booked';
    findings.warn({}, fate === 'removed' ? 'missing_removed' : stays, labelOf(before));
  }

  const revisions = [...listed, ...unlisted];
  warnOfSecondBoats(plan, revisions);
  checkClashes(plan, revisions);
  const missingCount = missing.filter(({ fate }) => fate === 'removed').length;
  return { revisions, soldCount: listed.filter(needsLeave).length, missingCount };
}

function leftOnSale(revision: VoyageRevision): VoyageRevision {
  return revision.fate === 'removed' ? { ...revision, fate: 'kept', heldFor: 'not_listed' } : revision;
}

/** A file that touches nothing saved has an empty one, since its own list of voyages says it all. */
export async function revisionOf({ entries }: Plan, { revisions }: Review): Promise<Revision> {
  const preview = new Preview();
  await forEachPaced(revisions, (revision) => preview.add(revision));
  if (revisions.length > 0 || entries.some(({ saved }) => saved)) {
    const added = entries.filter(({ change }) => change === 'new');
    await forEachPaced(added, (entry) => preview.addNew(stopsOf(entry), entry.vessel.vesselName));
  }
  return preview.finish();
}
