import { simulate } from './simulate.ts';

/** Runs the seeds that its parent sends, one at a time. */
process.on('message', async ({ seed, isTraced }: { seed: number; isTraced: boolean }) => {
  process.send?.(await simulate(seed, isTraced ? console.log : undefined));
});
