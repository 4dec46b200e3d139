import {
  type CarrierRow,
  carrierRefusals,
  deleteCarrier,
  getCarrier,
  listCarriers,
  MAX_STAFF,
  removeStaff,
  saveCarrier,
  saveStaff,
} from '@river-ferry/contract/office/carriers';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { topic } from '@river-ferry/contract/topics';
import { foldName } from '@river-ferry/domain/look-alikes';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockRow } from '../../infra/database/lock-row.ts';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { accountFor, updateUser } from '../accounts/index.ts';
import { users } from '../accounts/tables.ts';
import { auditAdmin } from '../audit/index.ts';
import { carriers, staff } from '../carriers/tables.ts';
import { carrierPayouts } from '../payouts/tables.ts';
import { trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';

async function readCarriers({ db }: Scope, where?: SQL): Promise<CarrierRow[]> {
  return db
    .select({
      id: carriers.id,
      name: carriers.name,
      timeZone: carriers.timeZone,
      staff: db.$count(staff, eq(staff.carrierId, carriers.id)),
      vessels: db.$count(vessels, eq(vessels.carrierId, carriers.id)),
    })
    .from(carriers)
    .where(where)
    .orderBy(carriers.name);
}

async function readCarrier(scope: Scope, id: string): Promise<CarrierRow> {
  const [carrier] = await readCarriers(scope, eq(carriers.id, id));
  if (!carrier) throw commonRefusals.not_found({ what: 'carrier' });
  return carrier;
}

/** Requests check the staff table each time, so only open sockets and the profile need telling. */
async function announceRole(tx: Tx, userId: string): Promise<void> {
  await updateUser(tx, userId);
  tx.recheck(topic('user', userId));
}

async function dismiss(tx: Tx, where: SQL | undefined): Promise<number> {
  const gone = await tx.db.delete(staff).where(where).returning();
  for (const { userId } of gone) await announceRole(tx, userId);
  return gone.length;
}

async function employ(tx: Tx, { caller, params: { id }, body }: Call<typeof saveStaff>): Promise<{ userId: string }> {
  await readCarrier(tx, id);
  const { phone, role } = body;
  // This also locks the person, so that two carriers can't take them at once.
  const userId = await accountFor(tx, phone);
  const [post] = await tx.db.select().from(staff).where(eq(staff.userId, userId));
  if (post && post.carrierId !== id)
    throw carrierRefusals.works_elsewhere({ carrier: (await readCarrier(tx, post.carrierId)).name });
  await tx.db
    .insert(staff)
    .values({ userId, carrierId: id, role })
    .onConflictDoUpdate({ target: staff.userId, set: { role } });
  if ((await readCarrier(tx, id)).staff > MAX_STAFF) throw carrierRefusals.staff_is_full();
  await announceRole(tx, userId);
  auditAdmin(tx, caller, 'staff.save', id, { userId, role }, id);
  return { userId };
}

export const carrierAdminFeature: Feature = {
  endpoints: [
    handleRead(listCarriers, async (scope) => ({ items: await readCarriers(scope) })),
    handleRead(getCarrier, async (scope, { params: { id } }) => ({
      ...(await readCarrier(scope, id)),
      members: await scope.db
        .select({
          userId: users.id,
          phone: users.phone,
          lostPhone: users.lostPhone,
          name: users.name,
          role: staff.role,
        })
        .from(staff)
        .innerJoin(users, eq(users.id, staff.userId))
        .where(eq(staff.carrierId, id))
        .orderBy(users.phone),
    })),
    handleWrite(
      saveCarrier,
      async (tx, { caller, params: { id }, body }) => {
        const isTaken = (await readCarriers(tx)).some(
          (other) => other.id !== id && foldName(other.name) === foldName(body.name),
        );
        if (isTaken) throw carrierRefusals.carrier_name_taken();
        await tx.db
          .insert(carriers)
          .values({ ...body, id, createdAt: tx.now })
          .onConflictDoUpdate({ target: carriers.id, set: body });
        auditAdmin(tx, caller, 'carrier.save', id, body, id);
        return {};
      },
      {
        lock: (tx, { params }) => lockRow(tx, carriers, params.id),
        version: (tx, { params }) => readCarrier(tx, params.id),
      },
    ),
    handleWrite(deleteCarrier, async (tx, { caller, params: { id } }) => {
      await tx.db.select({ id: carriers.id }).from(carriers).where(eq(carriers.id, id)).for('update');
      const { name } = await readCarrier(tx, id);
      for (const table of [vessels, trips, carrierPayouts])
        if ((await tx.db.$count(table, eq(table.carrierId, id))) > 0) throw carrierRefusals.carrier_in_use();
      await dismiss(tx, eq(staff.carrierId, id));
      await tx.db.delete(carriers).where(eq(carriers.id, id));
      auditAdmin(tx, caller, 'carrier.delete', id, { name });
      return {};
    }),
    handleWrite(saveStaff, employ, {
      lock: (tx, { body }) => accountFor(tx, body.phone),
      async version({ db }, { params, body }) {
        const [post] = await db
          .select({ role: staff.role })
          .from(staff)
          .innerJoin(users, eq(users.id, staff.userId))
          .where(and(eq(staff.carrierId, params.id), eq(users.phone, body.phone)))
          .for('update', { of: staff });
        return post ?? null;
      },
    }),
    handleWrite(removeStaff, async (tx, { caller, params: { id, userId } }) => {
      if ((await dismiss(tx, and(eq(staff.carrierId, id), eq(staff.userId, userId)))) > 0)
        auditAdmin(tx, caller, 'staff.remove', id, { userId }, id);
      return {};
    }),
  ],
};
