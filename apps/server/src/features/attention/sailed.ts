import type { CancelledRide } from '@river-ferry/contract/office/cancelled-rides';
import type { Kopecks } from '@river-ferry/domain/money';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { raiseAttention } from './raise.ts';
import { attentionItems as items } from './tables.ts';

/** What a captain's queued actions say of a ride that was cancelled before they arrived. */
export type SailingReport = {
  captainId: string;
  /** A taxi's. A shared ride's fare depends on scans that may be yet to come. */
  price?: Kopecks | null;
  checkedInAt?: Instant;
  startedAt?: Instant;
  finishedAt?: Instant;
  isPaidDirectly?: boolean;
};

export interface CancelledRideRow extends Pick<CancelledRide, 'id' | 'from' | 'to' | 'cancelCause' | 'fare'> {
  at: Instant;
  timeZone: string;
  captainId: string;
  passengerIds: string[];
}

export interface TookPlace extends Pick<SailingReport, 'startedAt' | 'finishedAt'> {
  settlement: 'due' | 'direct';
  /** As the administrator was shown it. */
  fare: Kopecks;
}

/** What a kind of ride gives the back office, so that one that was cancelled can be put right. */
export interface CancelledRides {
  /** Newest first. `userIds` are of captains or passengers. */
  find(
    scope: Scope,
    filter: { id?: string; userIds?: string[]; cursor?: string; limit: number },
  ): Promise<CancelledRideRow[]>;
  /** Finishes the ride, and tells both sides. */
  record(tx: Tx, id: string, how: TookPlace): Promise<void>;
  /** Staff have closed the captain's report and the ride stays cancelled. Does nothing for a ride of another kind. */
  decline?(tx: Tx, id: string): Promise<void>;
}

const isAbout = (rideIds: string[]): SQL | undefined =>
  and(eq(items.kind, 'started_after_cancel'), inArray(items.subjectId, rideIds));

/** A ride reaches staff once: what arrives later is added to that item, even if it is closed. */
export async function noteSailedAfterCancel(tx: Tx, rideId: string, report: SailingReport): Promise<void> {
  const known = await tx.db
    .update(items)
    .set({ facts: sql`${JSON.stringify(report)}::text::jsonb || ${items.facts}` })
    .where(isAbout([rideId]))
    .returning({ id: items.id });
  if (known.length === 0) await raiseAttention(tx, { kind: 'started_after_cancel', subjectId: rideId, facts: report });
}

export async function readSailingReports({ db }: Scope, rideIds: string[]): Promise<Map<string, SailingReport>> {
  const found = await db.select().from(items).where(isAbout(rideIds));
  return new Map(found.map(({ subjectId, facts }) => [subjectId, facts as SailingReport]));
}

export async function closeSailingReport(tx: Tx, rideId: string, settledBy: string, note: string): Promise<void> {
  await tx.db
    .update(items)
    .set({ settledAt: tx.now, settledBy, note })
    .where(and(isAbout([rideId]), isNull(items.settledAt)));
}
