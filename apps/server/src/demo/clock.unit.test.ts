import { expect, test } from 'vitest';
import { createDemoClock } from './clock.ts';

test("the demo's clock ticks on, without going back, when the machine's is set back", () => {
  let real = 10_000;
  const machine = { now: () => real };
  const clock = createDemoClock(machine, { offset: 500, latest: 0 });
  expect(clock.now()).toBe(10_500);

  real = 4000;
  clock.advance(100);
  expect(clock.now()).toBe(10_600);
  real += 7;
  const saved = clock.state();
  expect(saved.latest).toBe(10_607);

  real = 1000;
  expect(createDemoClock(machine, saved).now()).toBe(10_607);
});
