import type { Transport } from '@river-ferry/contract/client';
import { SECOND } from '@river-ferry/domain/time';
import type { TestServer } from '../apps/mobile/src/sync/testing/test-network.ts';
import { DatabaseDown } from '../apps/server/src/infra/database/database.ts';
import { createFakeTime } from '../apps/server/src/testing/fake-time.ts';
import { openWorld, WORLD_START, type World } from '../apps/server/src/testing/open-world.ts';
import { UnrulyBank } from './bank.ts';
import { emptyDatabase } from './database.ts';
import { Stage } from './stage.ts';

/** The server looks for jobs and sweeps no more often than this. Idle looks would be most of a run's cost. */
const UPKEEP_EVERY = 5 * SECOND;
const DATABASE_FAILURES = 0.004;

export interface Backend {
  stage: Stage;
  world: World;
  bank: UnrulyBank;
  /** The server as phones reach it. */
  door: TestServer;
}

/** The real server with its real workers, on an empty database that fails now and then. */
export async function openBackend(seed: number, print?: (line: string) => void): Promise<Backend> {
  const clock = createFakeTime(WORLD_START);
  const stage = new Stage(seed, clock, print);
  const bank = new UnrulyBank(stage);
  const world = await openWorld({
    seed,
    clock,
    database: await emptyDatabase(),
    providers: () => ({ payments: bank }),
    timers: { after: (delay, run) => stage.after(Math.max(delay, UPKEEP_EVERY), run) },
  });

  const { database, log } = world.app;
  const { withConnection } = database;
  const dice = stage.dice('database');
  database.withConnection = async (work) => {
    stage.stir();
    if (!stage.isStormy || !dice.chance(DATABASE_FAILURES)) return withConnection(work).finally(() => stage.stir());
    stage.count('fault: database out of reach');
    throw new DatabaseDown(new Error('The simulation took the database away'));
  };

  const isInjected = (err: unknown): boolean => err instanceof DatabaseDown || /did not answer/.test(String(err));
  const onLog = ({ err }: { err?: unknown }): void => void (isInjected(err) || stage.fail(err));
  Object.assign(log, { error: onLog, warn: onLog });

  return { stage, world, bank, door: { server: world.server, transport: watched(stage, world.transport) } };
}

/** Notes every exchange, and holds each copy of a command to the answer that the first one got. */
function watched(stage: Stage, transport: Transport): Transport {
  const firstAnswers = new Map<string, string>();
  return async (request) => {
    stage.stir();
    const response = await transport(request);
    const { status } = response;
    const text = await response.text();
    stage.count('requests');
    stage.note(`server: ${request.method} ${request.url} ${request.body ?? ''} -> ${status} ${text}`);
    if (status === 500) stage.violate('errors', `${request.method} ${request.url} answered 500`);

    const clientId: string | undefined = request.body && JSON.parse(String(request.body)).clientId;
    if (clientId && status < 500) {
      const { id, code } = JSON.parse(text);
      const answer = `${status} ${id ?? code}`;
      const first = firstAnswers.get(clientId) ?? answer;
      if (first !== answer) stage.violate('actions', `${request.url} answered ${first}, and its repeat ${answer}`);
      firstAnswers.set(clientId, first);
    }
    return response;
  };
}
