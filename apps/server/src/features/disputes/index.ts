import { decideDispute, listDisputes } from '@river-ferry/contract/office/captains';
import { chargeOf } from '@river-ferry/domain/taxi';
import { eq, inArray } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import { users } from '../accounts/tables.ts';
import { auditAdmin } from '../audit/index.ts';
import { readOrder, readOrders, settleDispute, showOrder } from '../taxi/index.ts';
import { orders } from '../taxi/tables.ts';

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
        charge: chargeOf(record.order),
        passengerPhone: phoneOf(record.order.passengerId),
        captainPhone: phoneOf(record.order.captainId),
      }));
      return pageFrom(await Promise.all(disputes), limit);
    }),
    handleCommand(decideDispute, async (tx, { caller, params: { id }, body: { verdict, answer } }) => {
      await settleDispute(tx, id, verdict, answer || null);
      const { order } = await readOrder(tx, id);
      auditAdmin(tx, caller, `dispute.${verdict}`, id, { amount: chargeOf(order) });
      return {};
    }),
  ],
};
