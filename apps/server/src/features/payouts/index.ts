import {
  addPayout,
  getPayee,
  listPayees,
  listPayouts,
  type Payee,
  payoutRefusals,
} from '@river-ferry/contract/office/payouts';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { isoUtc } from '@river-ferry/domain/time';
import { and, desc, eq, lt } from 'drizzle-orm';
import { lockRow } from '../../infra/database/lock-row.ts';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { auditAdmin } from '../audit/index.ts';
import { captains } from '../captains/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { recordPayout } from '../earnings/index.ts';
import { payouts as captainPayouts } from '../earnings/tables.ts';
import { readCaptainPayees, readCarrierPayees } from './balances.ts';
import { carrierPayouts } from './tables.ts';

const BOOKS = {
  carrier: { read: readCarrierPayees, payees: carriers, payouts: carrierPayouts, payeeId: carrierPayouts.carrierId },
  captain: { read: readCaptainPayees, payees: captains, payouts: captainPayouts, payeeId: captainPayouts.captainId },
};

async function readPayee(scope: Scope, { params: { kind, id } }: Call<typeof getPayee>): Promise<Payee> {
  const [payee] = await BOOKS[kind].read(scope, id);
  if (!payee) throw commonRefusals.not_found({ what: kind });
  return payee;
}

function lockPayee(tx: Tx, { params: { kind, id } }: Call<typeof getPayee>): Promise<void> {
  return lockRow(tx, BOOKS[kind].payees, id);
}

export const payoutsFeature: Feature = {
  endpoints: [
    handleRead(listPayees, async (scope, { params }) => ({
      items: (await BOOKS[params.kind].read(scope)).sort((a, b) => b.owed - a.owed || a.name.localeCompare(b.name)),
    })),
    handleRead(getPayee, readPayee),
    handleRead(listPayouts, async ({ db }, { params, query: { cursor, limit } }) => {
      const { payouts, payeeId } = BOOKS[params.kind];
      const rows = await db
        .select({ id: payouts.id, amount: payouts.amount, note: payouts.note, at: payouts.at })
        .from(payouts)
        .where(and(eq(payeeId, params.id), cursor ? lt(payouts.id, cursor) : undefined))
        .orderBy(desc(payouts.id))
        .limit(limit + 1);
      const shown = rows.map((row) => ({ ...row, at: isoUtc(row.at) }));
      return pageFrom(shown, limit);
    }),
    handleCommand(
      addPayout,
      async (tx, call) => {
        const { caller, params, body } = call;
        const [{ kind, id }, { amount, note }] = [params, body];
        // Two administrators who record one transfer at once take turns, and the second sees that it is paid.
        await lockPayee(tx, call);
        const owed = Math.max(0, (await readPayee(tx, call)).owed);
        if (amount > owed && !body.isAdvance) throw payoutRefusals.more_than_owed({ owed });
        const payout = { amount, note, recordedBy: caller.userId };
        if (kind === 'captain') await recordPayout(tx, { ...payout, captainId: id });
        else await tx.db.insert(carrierPayouts).values({ ...payout, id: tx.random.uuid(), carrierId: id, at: tx.now });
        auditAdmin(tx, caller, `payout.${kind}`, id, { amount, note }, kind === 'carrier' ? id : null);
        return {};
      },
      { lock: lockPayee, version: readPayee },
    ),
  ],
};
