import { ANSWERS_KEPT, commandRefusals } from '@river-ferry/contract/commands';
import { commonRefusals, Refusal } from '@river-ferry/contract/refusal';
import { DAY } from '@river-ferry/domain/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import { insertInto, prepared, type Slots } from './database/prepared.ts';
import type { App, Chore } from './feature.ts';
import type { Tx } from './scope.ts';
import { answers, type Outcome } from './tables.ts';

export interface OnceRequest {
  userId: string;
  clientId: string;
  /** What was asked. Only its keyed hash is kept. */
  content: unknown;
  /** A command's route, which gives the answer its shape when it is settled. */
  path?: string;
}

/** A refusal that must leave a trace although its transaction rolls back, such as an item for staff. */
export class RecordedRefusal extends Refusal {
  readonly record: (tx: Tx) => Promise<void>;

  constructor(refusal: Refusal, record: (tx: Tx) => Promise<void>) {
    super(refusal.status, refusal.body);
    this.record = record;
  }
}

/** Makes one user's commands take turns, on every instance. It comes before any other lock. */
export const lockUser = prepared((db, slot: Slots<{ userId: string }>) =>
  db.select({ locked: sql`1` }).from(sql`pg_advisory_xact_lock(hashtextextended(${slot.userId}::text, 0))`),
);

const findAnswer = prepared((db, slot: Slots<{ userId: string; clientId: string }>) =>
  db
    .select({ fingerprint: answers.fingerprint, outcome: answers.outcome })
    .from(answers)
    .where(and(eq(answers.userId, slot.userId), eq(answers.clientId, slot.clientId))),
);

const insertAnswers = insertInto(answers);

/** The fingerprint of a `clientId` that was closed before its request came. */
const ANY_CONTENT = '';

type Answer = Pick<typeof answers.$inferSelect, 'fingerprint' | 'outcome'>;

/** The stored answer, or else the one that `decide` gives, stored in the transaction of its effect. */
function firstAnswer(app: App, userId: string, clientId: string, decide: (tx: Tx) => Promise<Answer>): Promise<Answer> {
  return app.transaction(async (tx) => {
    const [, [first]] = await Promise.all([lockUser(tx, { userId }), findAnswer(tx, { userId, clientId })]);
    if (first) return first;
    const answer = await decide(tx);
    tx.queue(insertAnswers, [{ userId, clientId, ...answer, createdAt: tx.now }]);
    return answer;
  });
}

/** What became of a request. One that hasn't come is refused for good, so that a delayed copy can't land later. */
export async function outcomeOf(app: App, userId: string, clientId: string): Promise<Outcome> {
  const closed = { fingerprint: ANY_CONTENT, outcome: refused(commandRefusals.never_arrived()) };
  return (await firstAnswer(app, userId, clientId, async () => closed)).outcome;
}

/**
 * Runs `work` for the first copy of a request and gives every later copy the same answer. The answer is saved in
 * the transaction of its effect. Refusals are saved too: a replayed queue must not find that "no" has become "yes".
 */
export async function once<T>(app: App, request: OnceRequest, work: (tx: Tx) => Promise<T>): Promise<T> {
  const { userId, clientId, path } = request;
  const fingerprint = app.keyring.hash(JSON.stringify(request.content));

  async function answerWith(decide: (tx: Tx) => Promise<Outcome>): Promise<Outcome> {
    const first = await firstAnswer(app, userId, clientId, async (tx) => ({ fingerprint, outcome: await decide(tx) }));
    const isSame = first.fingerprint === fingerprint || first.fingerprint === ANY_CONTENT;
    return isSame ? first.outcome : refused(commonRefusals.client_id_reused());
  }

  const outcome = await answerWith(async (tx) => ({ result: await work(tx), path })).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    return answerWith(async (tx) => {
      if (error instanceof RecordedRefusal) await error.record(tx);
      return refused(error);
    });
  });
  if ('refusal' in outcome) throw new Refusal(outcome.status, outcome.refusal);
  return outcome.result as T;
}

function refused(refusal: Refusal): Outcome {
  return { status: refusal.status, refusal: refusal.body };
}

export const forgetOldAnswers: Chore = {
  name: 'forget old answers',
  every: DAY / 24,
  run: (app) => app.read(async ({ db, now }) => db.delete(answers).where(lt(answers.createdAt, now - ANSWERS_KEPT))),
};
