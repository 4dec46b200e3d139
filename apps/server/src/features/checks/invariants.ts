import { sql } from 'drizzle-orm';
import type { Scope } from '../../infra/scope.ts';
import type { Fault } from './fault.ts';

const MOST_OF_A_KIND = 1000;

// A lapsed hold keeps its places until the statement that expires it, so no rule here needs the time.
const LIVE_TICKETS = `live as (
  select t.id, t.place_id, b.trip_id, b.from_stop, b.to_stop,
    case t.status when 'reserved' then 'held' else 'sold' end as state
  from tickets t join bookings b on b.id = t.booking_id
  where t.status in ('valid', 'used') or (t.status = 'reserved' and b.status = 'held'))`;

const CLAIM_OF_TICKET = `c.ticket_id = live.id and c.trip_id = live.trip_id and c.state = live.state
  and c.place_id is not distinct from live.place_id and c.from_stop = live.from_stop and c.to_stop = live.to_stop`;

/**
 * Each query lists the rows that break one rule. It is a single statement, so it sees one moment, and the rules hold
 * at every commit. They are plain SQL so that they share no code, and so no mistake, with what they check.
 */
const RULES: Partial<Record<Fault['kind'], string>> = {
  place_sold_twice: `with ${LIVE_TICKETS}
    select a.id, b.id as other_ticket, a.trip_id as trip, a.place_id as place
    from live a join live b on a.trip_id = b.trip_id and a.place_id = b.place_id and a.id < b.id
    where a.from_stop < b.to_stop and b.from_stop < a.to_stop`,

  ticket_without_place: `with ${LIVE_TICKETS}
    select id, trip_id as trip, place_id as place from live
    where not exists (select from place_claims c where ${CLAIM_OF_TICKET})`,

  place_without_ticket: `with ${LIVE_TICKETS}
    select booking_id as id, trip_id as trip, place_id as place from place_claims c
    where state in ('held', 'sold') and not exists (select from live where ${CLAIM_OF_TICKET})`,

  payment_off_ledger: `
    select coalesce(p.id, l.payment_id) as id, coalesce(p.kept, 0) as expected, coalesce(l.total, 0) as in_ledger
    from (select id, amount - refunded_amount as kept from payments where status = 'succeeded') p
    full join (select payment_id, sum(amount) as total from ledger where tender = 'online' group by 1) l
      on l.payment_id = p.id
    where p.kept is distinct from l.total`,

  refund_off_ledger: `
    select coalesce(r.id, l.refund_id) as id, coalesce(-r.amount, 0) as expected, coalesce(l.amount, 0) as in_ledger
    from (select id, amount from refunds where status = 'succeeded') r
    full join (select refund_id, amount from ledger where refund_id is not null) l on l.refund_id = r.id
    where -r.amount is distinct from l.amount`,

  sale_off_ledger: `
    select coalesce(b.id, l.subject_id) as id, coalesce(b.total, 0) as expected, coalesce(l.total, 0) as in_ledger
    from (select id, total from bookings
      where tender <> 'online' and status in ('paid', 'partly_refunded', 'refunded')) b
    full join (select subject_id, sum(amount) as total from ledger
      where tender <> 'online' and refund_id is null group by 1) l on l.subject_id = b.id
    where coalesce(b.total, 0) <> coalesce(l.total, 0)`,

  refunds_miscounted: `
    select p.id, p.promised_back, coalesce(r.asked, 0) as asked, p.refunded_amount, coalesce(r.made, 0) as made
    from payments p left join (
      select f.payment_id, sum(f.amount) as asked,
        sum(f.amount) filter (where f.status = 'succeeded' and l.tender is distinct from 'outside') as made
      from refunds f left join ledger l on l.refund_id = f.id group by 1) r on r.payment_id = p.id
    where p.promised_back <> coalesce(r.asked, 0) or p.refunded_amount <> coalesce(r.made, 0)`,

  payment_undelivered: `
    with delivered as (
      select payment_id, sum(worth) as worth from (
        select b.payment_id, t.fare - t.refunded as worth
        from bookings b join tickets t on t.booking_id = b.id where t.status <> 'reserved'
        union all
        select payment_id, case status when 'cancelled' then fee else price end
        from taxi_orders where settlement = 'online') bought
      group by 1)
    select p.id, p.amount as paid, p.promised_back, coalesce(d.worth, 0) as delivered
    from payments p left join delivered d on d.payment_id = p.id
    where p.status = 'succeeded' and p.amount - p.promised_back <> coalesce(d.worth, 0)`,

  tickets_unpaid: `
    select id, total from bookings b
    where tender = 'online' and total > 0
      and exists (select from tickets t where t.booking_id = b.id and t.status <> 'reserved')
      and not exists (select from payments p
        where p.id = b.payment_id and p.subject_id = b.id and p.status = 'succeeded')`,

  ride_unpaid: `
    select id, price, fee from taxi_orders o
    where settlement = 'online' and not exists (select from payments p
      where p.id = o.payment_id and p.subject_id = o.id and p.status = 'succeeded')`,

  ride_mispriced: `
    select o.id, o.price, offer.price as offered from taxi_orders o
    left join offers offer on offer.id = o.accepted_offer_id
    where o.price is distinct from offer.price`,

  payment_unwatched: `
    select id, amount from payments p
    where status = 'pending' and not exists (select from jobs j where j.id = p.id and j.run_at is not null)
      and not exists (select from attention_items a
        where a.kind = 'payment_stuck' and a.subject_id = p.id and a.settled_at is null)`,

  refund_unwatched: `
    select id, amount, status from refunds r
    where (status = 'pending' and not exists (select from jobs j
        where j.kind = 'refund.send' and j.payload ->> 'refundId' = r.id::text and j.run_at is not null))
      or (status = 'failed' and not exists (select from attention_items a
        where a.kind = 'refund_failed' and a.subject_id = r.id))`,
};

/** Empty for a sound database, also while sales go on and money is in flight. It only reads. */
export async function findFaults({ db }: Pick<Scope, 'db'>): Promise<Fault[]> {
  const faults: Fault[] = [];
  for (const [kind, query] of Object.entries(RULES) as [Fault['kind'], string][]) {
    const rows = await db
      .select({ broken: sql<{ id: string }>`to_json(broken)` })
      .from(sql.raw(`(${query}) broken`))
      .limit(MOST_OF_A_KIND);
    for (const { id, ...facts } of rows.map(({ broken }) => broken)) faults.push({ kind, id, facts });
  }
  return faults;
}
