import { type Api, createApi, Unreachable } from '@river-ferry/contract/client';
import { isRefusal } from '@river-ferry/contract/refusal';
import { SECOND } from '@river-ferry/domain/time';
import { StoreClosed } from '../apps/mobile/src/sync/store/store.ts';
import { type Fault, TestNetwork } from '../apps/mobile/src/sync/testing/test-network.ts';
import type { TestPerson } from '../apps/server/src/testing/people.ts';
import type { Dice } from './dice.ts';
import type { Backend } from './server.ts';
import type { Stage } from './stage.ts';

const TRIES = 4;

/** A delay past 20 s outlasts a phone's patience, so that request or reply lands after its own retry. */
const FAULTS: Record<string, (dice: Dice) => Fault> = {
  'request lost': () => ({ lose: 'request' }),
  'reply lost': () => ({ lose: 'reply' }),
  'request repeated': () => ({ repeat: true }),
  'request delayed': (dice) => ({ delayRequest: dice.between(SECOND, 30 * SECOND) }),
  'reply delayed': (dice) => ({ delayReply: dice.between(SECOND, 30 * SECOND) }),
  'proxy error': () => ({ answer: 502 }),
};

/** Someone at the far end of a bad link. By itself, that is a browser in the back office. */
export class Actor {
  readonly name: string;
  person: TestPerson;
  readonly dice: Dice;
  readonly stage: Stage;
  readonly network: TestNetwork;

  constructor({ stage, door }: Backend, name: string, person: TestPerson) {
    this.name = name;
    this.person = person;
    this.stage = stage;
    this.dice = stage.dice(name);
    this.network = new TestNetwork(door, stage);

    const dice = stage.dice(`${name}'s link`);
    const faultRate = dice.pick([0.02, 0.05, 0.2]);
    this.network.faultFor = ({ method }) => {
      // Ordinary latency, which is enough to reorder requests and replies.
      const latency = { delayRequest: dice.between(20, 300), delayReply: dice.between(20, 300) };
      if (!stage.isStormy || !dice.chance(method === 'GET' ? faultRate : 3 * faultRate)) return latency;
      const [fault, make] = dice.pick(Object.entries(FAULTS));
      stage.count(`fault: ${fault}`);
      return { ...latency, ...make(dice) };
    };
  }

  get api(): Api {
    return createApi({ transport: (request) => this.network.http(request), token: () => this.person.token });
  }

  get isPresent(): boolean {
    return true;
  }

  /** Tries again under the same `clientId` when there is no answer, as any client may. */
  async insist<Reply>(send: (api: Api, clientId: string) => Promise<Reply>): Promise<Reply> {
    const [api, clientId] = [this.api, this.dice.uuid()];
    for (let tries = 1; ; tries += 1) {
      try {
        return await send(api, clientId);
      } catch (error) {
        if (!(error instanceof Unreachable) || tries === TRIES) throw error;
        await this.stage.wait(this.dice.between(SECOND, 5 * SECOND));
      }
    }
  }

  /** Does not wait for the end: an app that is killed meanwhile never gets there. */
  attempt(what: string, work: () => Promise<unknown>): void {
    this.stage.note(`${this.name}: ${what}`);
    work().then(
      () => this.stage.count(what),
      (error: unknown) => {
        if (isRefusal(error) && error.code !== 'invalid_request') this.stage.count(`refused: ${error.code}`);
        else if (!(error instanceof Unreachable || error instanceof StoreClosed)) this.stage.fail(error);
      },
    );
  }
}
