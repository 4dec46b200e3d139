import type { QueuedAction } from '@river-ferry/contract/actions';
import { scanTicket, undoCheckIn } from '@river-ferry/contract/boarding';
import { handOverUnsent } from '@river-ferry/contract/devices';
import { Id } from '@river-ferry/contract/fields';
import { sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { commonRefusals, Refusal } from '@river-ferry/contract/refusal';
import { readScan } from '@river-ferry/domain/boarding';
import { sumOf } from '@river-ferry/domain/money';
import { DAY } from '@river-ferry/domain/time';
import { and, eq, exists, inArray, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from '../../infra/feature.ts';
import { handleWrite } from '../../infra/handlers.ts';
import { lockUser } from '../../infra/once.ts';
import { requireQuota } from '../../infra/quota.ts';
import type { Tx } from '../../infra/scope.ts';
import { answers } from '../../infra/tables.ts';
import { authenticate } from '../accounts/index.ts';
import { revokedSessions } from '../accounts/tables.ts';
import { raiseAttention } from '../attention/index.ts';
import { attentionItems } from '../attention/tables.ts';
import { scans } from '../boarding/tables.ts';
import { trips } from '../trips/tables.ts';
import { crew } from '../vessels/tables.ts';

const HANDOVERS_PER_DAY = 30;

type Sender = Pick<typeof revokedSessions.$inferSelect, 'userId' | 'vesselIds'>;

const Work = z.intersection(
  z.object({ clientId: Id, createdAt: z.string().max(40).optional() }),
  z.discriminatedUnion('action', [
    z.object({ action: z.literal(scanTicket.name), payload: scanTicket.payload }),
    z.object({ action: z.literal(undoCheckIn.name), payload: undoCheckIn.payload }),
    z.object({ action: z.literal(sellKeptPlaces.name), payload: sellKeptPlaces.payload }),
  ]),
);
type Work = z.infer<typeof Work>;

async function readRevoked({ db, keyring }: Tx, token: string): Promise<Sender | undefined> {
  return (
    await db
      .select()
      .from(revokedSessions)
      .where(eq(revokedSessions.tokenHash, keyring.hash(token)))
  )[0];
}

/** An expired session leaves nothing to show, so whoever signed in next vouches for its work. */
async function readSuccessor(tx: Tx, token: string): Promise<Sender | undefined> {
  const caller = await authenticate(tx, token);
  if (caller instanceof Refusal) return undefined;
  const posts = await tx.db.select().from(crew).where(eq(crew.userId, caller.userId));
  return { userId: caller.userId, vesselIds: posts.map(({ vesselId }) => vesselId) };
}

/** A phone can't tell a request that never arrived from one whose reply was lost. */
async function readUnanswered({ db }: Tx, userId: string, actions: QueuedAction[]): Promise<Work[]> {
  const work = actions.flatMap((action) => Work.safeParse(action).data ?? []);
  const ids = work.map(({ clientId }) => clientId);
  const answered = await db
    .select({ clientId: answers.clientId })
    .from(answers)
    .where(and(eq(answers.userId, userId), inArray(answers.clientId, ids)));
  return work.filter(({ clientId }) => !answered.some((answer) => answer.clientId === clientId));
}

function findWorkedTrips(
  { db }: Tx,
  { userId, vesselIds }: Sender,
  work: Work[],
): Promise<{ tripId: string; carrierId: string | null }[]> {
  const scanned = db
    .select({ id: scans.id })
    .from(scans)
    .where(and(eq(scans.tripId, trips.id), eq(scans.scannedBy, userId)));
  const wasCrew = or(inArray(trips.vesselId, vesselIds), eq(trips.captainId, userId), exists(scanned));
  const named = work.map(({ payload }) => payload.tripId);
  return db
    .select({ tripId: trips.id, carrierId: trips.carrierId })
    .from(trips)
    .where(and(inArray(trips.id, named), wasCrew));
}

function summaryOf(work: Work[]): Record<string, unknown> {
  const boarded = new Set<string>();
  for (const { action, payload } of work) {
    const code = action === sellKeptPlaces.name ? undefined : readScan(payload.code)?.code;
    if (code && action === undoCheckIn.name) boarded.delete(code);
    if (code && action === scanTicket.name && !payload.turnedAway) boarded.add(code);
  }
  const sold = work.flatMap(({ action, payload }) => (action === sellKeptPlaces.name ? payload.tickets : []));
  return { codes: [...boarded], placeIds: sold.map(({ placeId }) => placeId), amount: sumOf(sold, ({ fare }) => fare) };
}

async function raise(
  tx: Tx,
  userId: string,
  work: Work[],
  trip?: { tripId: string; carrierId: string | null },
): Promise<void> {
  const subjectId = work[0]?.clientId;
  if (!subjectId) return;
  // Also one that was settled: the phone repeats a handover until it hears a reply.
  const isIt = and(eq(attentionItems.kind, 'work_not_sent'), eq(attentionItems.subjectId, subjectId));
  if ((await tx.db.$count(attentionItems, isIt)) > 0) return;
  const [facts, sealed] = [{ ...summaryOf(work), userId }, tx.keyring.seal(JSON.stringify(work))];
  await raiseAttention(tx, { ...trip, kind: 'work_not_sent', subjectId, facts, sealed });
}

/** A device that was signed out may be a thief's, so a person judges its work and nothing is carried out. */
export const handoverFeature: Feature = {
  endpoints: [
    handleWrite(handOverUnsent, async (tx, { body }) => {
      const sender = await (body.userId ? readSuccessor : readRevoked)(tx, body.token);
      if (!sender) throw commonRefusals.not_found({ what: 'session' });
      const { userId = sender.userId } = body;
      await lockUser(tx, sender);
      await requireQuota(tx, `handovers of ${sender.userId}`, HANDOVERS_PER_DAY, DAY);
      const work = await readUnanswered(tx, userId, body.actions);
      const worked = await findWorkedTrips(tx, sender, work);
      for (const trip of worked)
        await raise(
          tx,
          userId,
          work.filter(({ payload }) => payload.tripId === trip.tripId),
          trip,
        );
      // What names a trip that the sender didn't crew goes to an administrator, so that no carrier can be pestered.
      await raise(
        tx,
        userId,
        work.filter(({ payload }) => !worked.some(({ tripId }) => tripId === payload.tripId)),
      );
      return {};
    }),
  ],
};
