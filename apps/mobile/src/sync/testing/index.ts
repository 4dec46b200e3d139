import { onTestFinished } from 'vitest';
import { Fleet, type FleetWorld } from './fleet.ts';

export type { Fault } from './test-network.ts';
export type { TestPhone } from './test-phone.ts';

/** Phones for the current test, stopped when it ends. */
export function createFleet(world: FleetWorld): Fleet {
  const fleet = new Fleet(world);
  onTestFinished(() => fleet.close());
  return fleet;
}
