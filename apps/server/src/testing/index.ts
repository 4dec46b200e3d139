import { onTestFinished } from 'vitest';
import { openWorld, type World, type WorldOptions } from './open-world.ts';

export * from './books.ts';
export * from './open-world.ts';
export * from './operators.ts';
export * from './people.ts';
export * from './steps.ts';
export * from './voyages.ts';

/** A world for the current test, closed when the test ends. */
export async function createWorld(options?: WorldOptions): Promise<World> {
  const world = await openWorld(options);
  onTestFinished(world.close);
  return world;
}
