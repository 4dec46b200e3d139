import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import type { Instant } from '@river-ferry/domain/time';
import { and, eq, gte, lt, or, type SQL, sql } from 'drizzle-orm';
import type { Database, Db } from '../../infra/database/database.ts';
import type { PaymentService } from '../../providers/payments/payment-service.ts';
import { ProviderRefused } from '../../providers/providers.ts';
import { payments, refunds } from '../payments/tables.ts';
import type { Fault } from './fault.ts';

export interface Period {
  from: Instant;
  until: Instant;
}

export interface Reconciliation {
  faults: Fault[];
  /** By the provider's books. */
  taken: Kopecks;
  givenBack: Kopecks;
  /** Done at the provider, and still on their way into the ledger. */
  inFlight: number;
}

interface Movement {
  providerId: string | null;
  status: string;
  amount: Kopecks;
}

type Own = Movement & { id: string };
type Remote = Movement & { providerId: string; paymentId?: string | null };
type Table = typeof payments | typeof refunds;

function readOwn(db: Db, table: Table, where: SQL | undefined): Promise<Own[]> {
  const { id, providerId, status, amount } = table;
  return db.select({ id, providerId, status, amount }).from(table).where(where).execute();
}

/** One that is not in the period's list may have reached the provider just outside it, so it is asked for by id. */
async function unconfirmed(
  kind: Fault['kind'],
  own: Own[],
  listed: Remote[],
  ask: (providerId: string) => Promise<Remote>,
): Promise<Fault[]> {
  const byId = new Map(listed.map((remote) => [remote.providerId, remote]));
  const faults: Fault[] = [];
  for (const { id, providerId, amount } of own) {
    const remote =
      byId.get(String(providerId)) ??
      (await ask(String(providerId)).catch((error: unknown) => {
        if (!(error instanceof ProviderRefused)) throw error;
      }));
    if (remote?.status === 'succeeded' && remote.amount === amount) continue;
    faults.push({ kind, id, facts: { providerId, amount, thereStatus: remote?.status, thereAmount: remote?.amount } });
  }
  return faults;
}

/** A pending row may not know its id at the provider yet. A payment's own id comes back; a refund goes by its amount. */
function unrecorded(kind: Fault['kind'], done: Remote[], own: Own[]): Pick<Reconciliation, 'faults' | 'inFlight'> {
  const linked = new Map(own.map((row) => [row.providerId, row]));
  const unlinked = own.filter(({ providerId }) => providerId === null);
  const faults: Fault[] = [];
  let inFlight = 0;
  for (const { providerId, paymentId, amount } of done) {
    const isIt = (row: Own): boolean => (paymentId === undefined ? row.amount === amount : row.id === paymentId);
    const row = linked.get(providerId) ?? unlinked.find(isIt);
    if (row?.providerId === null) unlinked.splice(unlinked.indexOf(row), 1);
    if (row?.status === 'pending') inFlight += 1;
    else if (row?.status !== 'succeeded' || row.amount !== amount)
      faults.push({ kind, id: providerId, facts: { amount, hereId: row?.id, hereStatus: row?.status } });
  }
  return { faults, inFlight };
}

/**
 * Compares what was created in a period, here and at the provider. Success is final on both sides, so each side's
 * successes are compared with a later reading of the other, and money that moves meanwhile raises no false alarm.
 */
export async function reconcile(
  database: Database,
  provider: PaymentService,
  { from, until }: Period,
): Promise<Reconciliation> {
  const read = (table: Table, ...where: (SQL | undefined)[]): Promise<Own[]> =>
    database.withConnection(({ db }) => readOwn(db, table, and(...where)));
  const succeededIn = (table: Table): Promise<Own[]> =>
    read(table, eq(table.status, 'succeeded'), gte(table.createdAt, from), lt(table.createdAt, until), isOnline(table));
  const counterparts = (table: Table, done: Remote[]): Promise<Own[]> => {
    const ids = sql.param(done.map(({ providerId }) => providerId));
    return read(table, or(sql`${table.providerId} = any(${ids}::text[])`, eq(table.status, 'pending')));
  };

  const [paid, refunded] = [await succeededIn(payments), await succeededIn(refunds)];
  const books = await provider.readBooks(from, until);
  const taken = books.payments.filter(({ status }) => status === 'succeeded');
  const givenBack = books.refunds.filter(({ status }) => status === 'succeeded');
  const extras = [
    unrecorded('payment_only_at_provider', taken, await counterparts(payments, taken)),
    unrecorded('refund_only_at_provider', givenBack, await counterparts(refunds, givenBack)),
  ];
  return {
    faults: [
      ...(await unconfirmed('payment_not_at_provider', paid, books.payments, (id) => provider.getStatus(id))),
      ...(await unconfirmed('refund_not_at_provider', refunded, books.refunds, (id) => provider.getRefund(id))),
      ...extras.flatMap(({ faults }) => faults),
    ],
    taken: sumOf(taken, ({ amount }) => amount),
    givenBack: sumOf(givenBack, ({ amount }) => amount),
    inFlight: sumOf(extras, ({ inFlight }) => inFlight),
  };
}

/** A refund paid out at the window, or by other means after the provider refused it, never went through the provider. */
function isOnline(table: Table): SQL | undefined {
  if (table !== refunds) return undefined;
  return sql`not exists (select from ledger l where l.refund_id = refunds.id and l.tender <> 'online')`;
}
