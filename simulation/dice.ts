import type { Clock } from '../apps/server/src/infra/clock.ts';
import { seededRandom } from '../apps/server/src/testing/fake-time.ts';

const STEPS = 2 ** 30;

/** One party's own stream of chance, so that what one of them draws never shifts another's luck. */
export class Dice {
  readonly below: (limit: number) => number;
  readonly uuid: () => string;

  constructor(seed: string, clock: Clock) {
    ({ below: this.below, uuid: this.uuid } = seededRandom(seed, clock));
  }

  /** From 0 up to 1. */
  readonly fraction = (): number => this.below(STEPS) / STEPS;

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  between(least: number, most: number): number {
    return least + this.below(most - least + 1);
  }

  pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('There is nothing to pick');
    return items[this.below(items.length)] as Item;
  }

  pickByWeight<Item extends { weight: number }>(items: readonly Item[]): Item {
    return this.pick(items.flatMap((item) => Array<Item>(item.weight).fill(item)));
  }
}
