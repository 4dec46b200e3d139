import { type Dispute, decideDispute, listDisputes } from '@river-ferry/contract/office/captains';
import { chargeOf } from '@river-ferry/domain/taxi';
import { eq, inArray } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import { isoIn } from '../../infra/zones.ts';
import { users } from '../accounts/tables.ts';
import { auditAdmin } from '../audit/index.ts';
import { lockOrder, readOrder, readOrders, settleDispute, showOrder } from '../taxi/index.ts';
import { type OrderRow, orders } from '../taxi/tables.ts';

/** What the judge is shown beyond what the two sides see. */
function evidenceOf(order: OrderRow): Pick<Dispute, 'charge' | 'positions' | 'disputedAt' | 'settledAt'> {
  const { positions, disputedAt, settledAt, timeZone } = order;
  return {
    positions,
    charge: chargeOf(order),
    disputedAt: disputedAt === null ? null : isoIn(timeZone, disputedAt),
    settledAt: settledAt === null ? null : isoIn(timeZone, settledAt),
  };
}

export const disputesFeature: Feature = {
  endpoints: [
    handleRead(listDisputes, async (scope, { caller, query: { state, cursor, limit } }) => {
      const isInState =
        state === 'open' ? eq(orders.disputeStatus, 'open') : inArray(orders.disputeStatus, ['upheld', 'waived']);
      const records = await readOrders(scope, isInState, limit + 1, cursor);
      const ids = records.flatMap(({ order }) => [order.passengerId, order.captainId ?? []].flat());
      const people = await scope.db.select().from(users).where(inArray(users.id, ids));
      const phoneOf = (id: string | null): string | null => people.find((person) => person.id === id)?.phone ?? null;
      const disputes = records.map(async (record) => ({
        ...(await showOrder(scope, caller.userId, record)),
        ...evidenceOf(record.order),
        passengerPhone: phoneOf(record.order.passengerId),
        captainPhone: phoneOf(record.order.captainId),
      }));
      return pageFrom(await Promise.all(disputes), limit);
    }),
    handleCommand(
      decideDispute,
      async (tx, { caller, params: { id }, body: { verdict, answer } }) => {
        await settleDispute(tx, id, verdict, answer || null);
        const { order } = await readOrder(tx, id);
        auditAdmin(tx, caller, `dispute.${verdict}`, id, { amount: chargeOf(order), note: answer });
        return {};
      },
      {
        lock: (tx, { params }) => lockOrder(tx, params.id),
        async version(tx, { params }) {
          const { order } = await readOrder(tx, params.id);
          return { settlement: order.settlement, charge: chargeOf(order) };
        },
      },
    ),
  ],
};
