import { ALL_TARGETS, buildStale, parseTargets } from '../../scripts/support/builds.ts';

/** Builds what is stale. `BUILD=server,captain` limits that to the targets named. */
export default async function globalSetup(): Promise<void> {
  const targets = process.env.BUILD ? parseTargets(process.env.BUILD.split(',')) : ALL_TARGETS;
  if (!(await buildStale(targets))) throw new Error('A build failed.');
}
