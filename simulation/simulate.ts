import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { assembleCast, type Cast } from './cast.ts';
import { checkBooks, checkBooksAtRest } from './checks/books.ts';
import { checkScreens } from './checks/phones.ts';
import { type Backend, openBackend } from './server.ts';
import type { Violation } from './stage.ts';

const ROUNDS = 4;
const ROUND = 25 * SECOND;
/** After these rounds everything sleeps for minutes, so that holds and orders lapse and the vessel leaves. */
const ROUNDS_BEFORE_A_LEAP = [1, 3];
/** Enough for a slow request, a phone's longest back-off and a poll. It is far short of a phone's five-minute round. */
const RECOVERY = 70 * SECOND;
/** Past every hold, order and job's lease. */
const LAST_LEAP = 21 * MINUTE;

export interface Outcome {
  seed: number;
  violations: Violation[];
  fingerprint: string;
  counts: Record<string, number>;
}

async function storm(backend: Backend, { turns }: Cast): Promise<void> {
  const { stage } = backend;
  const dice = stage.dice('stage');
  let isOver = false;
  for (const { actor, pace, take } of turns) {
    stage.after(actor.dice.below(pace), function turn() {
      if (isOver) return;
      stage.after(actor.dice.between(pace / 4, (7 * pace) / 4), turn);
      take();
    });
  }

  for (let round = 1; round <= ROUNDS && stage.violations.length === 0; round += 1) {
    stage.isStormy = true;
    await stage.pass(ROUND);
    if (ROUNDS_BEFORE_A_LEAP.includes(round)) await stage.leap(dice.between(2, 17) * MINUTE);
    // No time passes during a check, and its own queries are spared.
    stage.isStormy = false;
    await checkBooks(backend);
  }
  isOver = true;
}

async function calm({ stage, bank }: Backend, { phones }: Cast): Promise<void> {
  stage.note('The faults stop');
  for (const phone of phones) {
    if (phone.isPresent) phone.device.kill({ afterStatements: Number.POSITIVE_INFINITY });
    else await phone.launch();
    phone.setSignal('up');
  }
  const confirmHeld = (): Promise<unknown> =>
    Promise.all(
      phones.flatMap(({ account: { outbox } }) => outbox.items.map(({ clientId }) => outbox.confirm(clientId))),
    );
  await confirmHeld();
  await stage.pass(RECOVERY);
  await confirmHeld();
  await stage.pass(5 * SECOND);
  await stage.leap(LAST_LEAP);
  bank.expireLinks();
  await stage.pass(RECOVERY / 2);
}

/** Runs one seed. With `print`, it tells all that happens. */
export async function simulate(seed: number, print?: (line: string) => void): Promise<Outcome> {
  const backend = await openBackend(seed, print);
  const { stage, world } = backend;
  const cast = await assembleCast(backend);
  world.start();
  // Mail and push are left queued: drawing the tickets' PDFs would take most of a run.
  world.workers.start(['money']);
  for (const phone of cast.phones) await phone.launch();
  await stage.pass(3 * SECOND);

  await storm(backend, cast);
  if (stage.violations.length === 0) {
    await calm(backend, cast);
    await checkBooksAtRest(backend);
    cast.town.log.checkOutcomes();
    await checkScreens(stage, cast.phones);
  }
  const { violations, fingerprint, counts } = stage;
  const outcome = structuredClone({ seed, violations, fingerprint, counts });

  for (const phone of cast.phones) phone.close();
  // Calls that the provider is still sitting on must end before the workers can.
  await stage.leap(MINUTE);
  await world.close();
  return outcome;
}
