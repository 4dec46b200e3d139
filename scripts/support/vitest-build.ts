import { buildStale } from './builds.ts';

export default async function setup(): Promise<void> {
  if (!(await buildStale(['server']))) throw new Error('The server did not build.');
}
