import { onTestFinished } from 'vitest';
import { Fleet, type FleetWorld } from './fleet.ts';
import type { TestPhone } from './test-phone.ts';

export type { Fault } from './test-network.ts';
export type { TestPhone } from './test-phone.ts';

/** Phones for the current test, stopped when it ends. */
export function createFleet(world: FleetWorld): Fleet {
  const fleet = new Fleet(world);
  onTestFinished(() => fleet.close());
  return fleet;
}

/** Every row of a phone's store. */
export async function everythingOn({ disk }: TestPhone): Promise<string> {
  const tables = await disk.query("select name from sqlite_master where type = 'table'", []);
  return JSON.stringify(await Promise.all(tables.map(([name]) => disk.query(`select * from "${name}"`, []))));
}
