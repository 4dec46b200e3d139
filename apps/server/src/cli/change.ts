import type { Tx } from '../infra/scope.ts';

type Changes = typeof import('../serve/changes.ts');

/** Makes one change to the service and prints the outcome. The server loads late, so that --help answers at once. */
export async function makeChange(change: (changes: Changes, tx: Tx) => Promise<string>): Promise<void> {
  const [{ changeOnce }, changes] = await Promise.all([import('../serve/service.ts'), import('../serve/changes.ts')]);
  console.log(await changeOnce(process.env, (tx) => change(changes, tx)));
}
