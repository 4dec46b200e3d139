import { type CrewMember, MAX_CREW, vesselRefusals } from '@river-ferry/contract/office/vessels';
import { changed, topic } from '@river-ferry/contract/topics';
import { and, eq } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { accountFor } from '../accounts/index.ts';
import { lastNumberOf, users } from '../accounts/tables.ts';
import { crew } from '../vessels/tables.ts';

/** Numbers only: a name would tell any operator who owns whichever number they type. */
export async function readCrew({ db }: Scope, vesselId: string | null): Promise<CrewMember[]> {
  if (vesselId === null) return [];
  const rows = await db
    .select({ userId: users.id, phone: users.phone, lostPhone: users.lostPhone })
    .from(crew)
    .innerJoin(users, eq(users.id, crew.userId))
    .where(eq(crew.vesselId, vesselId))
    .orderBy(users.phone);
  return rows.map((row) => ({
    userId: row.userId,
    phone: lastNumberOf(row) ?? '',
    hasLostNumber: row.lostPhone !== null,
  }));
}

export async function enlist(tx: Tx, vesselId: string, phone: string): Promise<CrewMember> {
  const userId = await accountFor(tx, phone);
  await tx.db.insert(crew).values({ vesselId, userId }).onConflictDoNothing();
  if ((await tx.db.$count(crew, eq(crew.vesselId, vesselId))) > MAX_CREW) throw vesselRefusals.crew_is_full();
  tx.publish(topic('user', userId), changed('crew'));
  return { userId, phone, hasLostNumber: false };
}

export async function discharge(tx: Tx, vesselId: string, userId: string): Promise<void> {
  const gone = await tx.db
    .delete(crew)
    .where(and(eq(crew.vesselId, vesselId), eq(crew.userId, userId)))
    .returning();
  if (gone.length === 0) return;
  tx.publish(topic('user', userId), changed('crew'));
  // This checks every topic that the person follows.
  tx.recheck(topic('user', userId));
}
