import { expect, test } from 'vitest';
import { runSeeds } from './runner.ts';

const SEEDS = Array.from({ length: 60 }, (_, index) => index + 1);

/** Each is planted by changing the source on its way into the bundle. The files themselves are never touched. */
const BUGS = [
  {
    name: 'a late payment gets its tickets without asking whether the places are still free',
    invariant: 'places',
    file: 'features/bookings/pay.ts',
    sound: 'await holdAgain(tx, record)',
    broken: 'true',
  },
  {
    name: 'a refund is sent again under a new key when the answer is lost',
    invariant: 'money',
    file: 'features/payments/refunds.ts',
    sound: '      idempotencyKey,\n',
    broken: '      idempotencyKey: crypto.randomUUID(),\n',
  },
  {
    name: 'a pending payment is asked about only once, so a lost callback strands it',
    invariant: 'money',
    file: 'features/payments/watch.ts',
    sound: 'return nextLook(payment.createdAt, app.clock.now())',
    broken: "return Date.parse('2099-01-01')",
  },
  {
    name: 'a phone gives an action a new id at each attempt to send it',
    invariant: 'actions',
    file: 'sync/outbox.ts',
    sound: 'attempts: item.attempts + 1',
    broken: 'attempts: item.attempts + 1, clientId: this.#context.ports.newId()',
  },
  {
    name: 'the server forgets the answers that it gave',
    invariant: 'actions',
    file: 'infra/once.ts',
    sound: 'tx.queue(insertAnswers,',
    broken: 'void (insertAnswers,',
  },
  {
    name: 'a phone sends its newest action first',
    invariant: 'actions',
    file: 'sync/outbox-item.ts',
    sound: 'batch.push(item)',
    broken: 'batch.unshift(item)',
  },
  {
    name: 'a captain may start a shared ride during a taxi ride',
    invariant: 'rides',
    file: 'features/captains/store.ts',
    sound: 'throw captainRefusals.captain_on_ride()',
    broken: 'void 0',
  },
  {
    name: 'a ride is priced by the latest offer instead of the accepted one',
    invariant: 'rides',
    file: 'features/taxi/offers.ts',
    sound: 'captainId, price, etaMin',
    broken: 'captainId, price: record.offers.at(-1).price, etaMin',
  },
  {
    name: 'a queued action is recorded at its arrival',
    invariant: 'times',
    file: 'features/actions/index.ts',
    sound: 'Math.min(Date.parse(createdAt), tx.now)',
    broken: 'tx.now',
  },
  {
    name: "the wait for a no-show runs from the time on the captain's phone",
    invariant: 'times',
    file: 'features/taxi/ride.ts',
    sound: 'isAway ? null : tx.now',
    broken: 'isAway ? null : at',
  },
  {
    name: 'a captain who signs out stays online',
    invariant: 'rides',
    file: 'features/taxi/index.ts',
    sound: 'onSessionsEnded: goOffDuty,',
    broken: '',
  },
  {
    name: 'nobody tells the phone that a payment or a refund has ended',
    invariant: 'phones',
    file: 'features/payments/ledger.ts',
    sound: 'if (userId) tx.publish',
    broken: 'if (false) tx.publish',
  },
];

test.each(BUGS)('it catches that $name', async ({ name, invariant, file, sound, broken }) => {
  let planted = 0;
  function edit(path, source) {
    if (!path.endsWith(`/src/${file}`)) return source;
    planted = source.split(sound).length - 1;
    return source.replace(sound, broken);
  }
  const catches = ({ violations }) => violations.some((violation) => violation.invariant === invariant);
  const outcomes = await runSeeds(SEEDS, {
    edit,
    onOutcome: (outcome) => planted !== 1 || catches(outcome),
  });

  expect(planted, `${file} has changed: plant this bug afresh`).toBe(1);
  const caught = outcomes.find(catches);
  expect(caught).toBeDefined();
  console.log(`Seed ${caught.seed} shows that ${name}: ${caught.violations[0].detail.slice(0, 200)}`);
});
