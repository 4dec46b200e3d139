import { commonRefusals } from '@river-ferry/contract/refusal';
import { changed, topic } from '@river-ferry/contract/topics';
import { and, eq, inArray } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { crew, type Vessel, vessels } from './tables.ts';

const selectVessel = ({ db }: Scope, carrierId: string, id: string) =>
  db
    .select()
    .from(vessels)
    .where(and(eq(vessels.id, id), eq(vessels.carrierId, carrierId)));

function theVessel([vessel]: Vessel[]): Vessel {
  if (!vessel) throw commonRefusals.not_found({ what: 'vessel' });
  return vessel;
}

export async function readOwnVessel(scope: Scope, carrierId: string, id: string): Promise<Vessel> {
  return theVessel(await selectVessel(scope, carrierId, id));
}

/** Whatever gives a vessel a voyage or a layout takes this lock, before any trip's. */
export async function lockOwnVessel(tx: Tx, carrierId: string, id: string): Promise<Vessel> {
  return theVessel(await selectVessel(tx, carrierId, id).for('no key update'));
}

/** Their phones list the vessels' voyages afresh. */
export async function tellCrews(tx: Tx, vesselIds: string[]): Promise<void> {
  const members = await tx.db
    .selectDistinct({ userId: crew.userId })
    .from(crew)
    .where(inArray(crew.vesselId, vesselIds));
  for (const { userId } of members) tx.publish(topic('user', userId), changed('crew'));
}
