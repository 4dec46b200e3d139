import { sql } from 'drizzle-orm';
import { type Fault, findFaults, reconcile } from '../../apps/server/src/features/checks/index.ts';
import type { Backend } from '../server.ts';
import type { Invariant } from '../stage.ts';

const ALL_TIME = { from: 0, until: Date.parse('2100-01-01') };

/** Each lists the rows that break it. They add to the rules that `river-ferry check` has. */
type Rule = [Invariant, what: string, query: string];

const AT_EVERY_COMMIT: Rule[] = [
  [
    'money',
    'a date was changed, but its old tickets still stand or brought back less than was promised',
    `select b.id, b.exchange, sum(old.refunded) as refunded from bookings b
     join tickets old on b.exchange::jsonb -> 'ticketIds' ? old.id::text
     where b.status in ('paid', 'partly_refunded', 'refunded') group by b.id
     having bool_or(old.status <> 'refunded') or sum(old.refunded) < (b.exchange ->> 'refund')::int`,
  ],
  [
    'rides',
    'a captain is on two rides, or not marked as on their one',
    `select c.id, c.ride_id, array_agg(ride.id) as rides from captains c left join (
       select id, captain_id from taxi_orders where status in ('accepted', 'arriving', 'on_board')
       union all select id, captain_id from trips where kind = 'shared' and status = 'departed') ride
       on ride.captain_id = c.id
     group by c.id having array_agg(ride.id) <> array[c.ride_id]`,
  ],
  [
    'rides',
    'a captain is online in a session that has ended, or has an offer while offline',
    `select c.id, c.online from captains c where case when c.online
       then not exists (select from sessions s where s.user_id = c.id and s.created_at = c.duty_signed_in_at)
       else exists (select from offers o where o.captain_id = c.id and o.status = 'sent') end`,
  ],
  [
    'times',
    "a taxi ride's statuses are out of order in time, or its earnings are dated otherwise",
    `select o.id, accepted_at, arrived_at, started_at, o.ended_at from taxi_orders o
     left join earnings e on e.id = o.id and e.kind = 'taxi'
     where arrived_at < accepted_at or started_at < arrived_at or e.ended_at <> o.ended_at
       or o.ended_at < greatest(accepted_at, arrived_at, started_at)`,
  ],
  [
    'places',
    "a place that was kept for a phone was taken when it sold it, on the voyage's own vessel",
    `select a.subject_id, a.facts from attention_items a join trips t on t.id = a.trip_id
     where a.kind = 'sale_conflict' and a.facts -> 'conflicts' = '["place_taken"]' and t.vessel_name = 'Test Vessel'`,
  ],
];

const AT_REST: Rule[] = [
  ['money', 'a payment is still pending', `select id from payments where status = 'pending'`],
  ['money', 'a refund is still pending', `select id from refunds where status = 'pending'`],
  ['places', 'a hold has outlived its deadline', `select id from bookings where status = 'held'`],
];

function invariantOf({ kind }: Fault): Invariant {
  if (kind === 'ride_mispriced') return 'rides';
  return kind.includes('place') ? 'places' : 'money';
}

async function checkRules({ world, stage }: Backend, rules: Rule[]): Promise<void> {
  for (const [invariant, what, query] of rules) {
    const rows = await world.app.read(async ({ db }) =>
      db.select({ row: sql`to_json(broken)` }).from(sql.raw(`(${query}) broken`)),
    );
    for (const { row } of rows) stage.violate(invariant, `${what}: ${JSON.stringify(row)}`);
  }
}

/** What must hold at any moment. Gives what the provider holds, and how much is still on its way into the ledger. */
export async function checkBooks(backend: Backend): Promise<{ balance: number; inFlight: number }> {
  const { world, stage, bank } = backend;
  const { faults, taken, givenBack, inFlight } = await reconcile(world.app.database, bank, ALL_TIME);
  for (const fault of [...(await world.app.read(findFaults)), ...faults]) {
    stage.violate(invariantOf(fault), JSON.stringify(fault));
  }
  await checkRules(backend, AT_EVERY_COMMIT);
  return { balance: taken - givenBack, inFlight };
}

export async function checkBooksAtRest(backend: Backend): Promise<void> {
  const { balance, inFlight } = await checkBooks(backend);
  if (inFlight > 0) backend.stage.violate('money', `${inFlight} payments or refunds never reached the ledger`);
  const differs = `select sum(amount) from ledger where tender = 'online' having coalesce(sum(amount), 0) <> ${balance}`;
  await checkRules(backend, [...AT_REST, ['money', `the provider holds ${balance}, unlike the ledger`, differs]]);
}
