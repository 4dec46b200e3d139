import { simulate } from './simulate.ts';

/** Runs the seeds that its parent sends, one at a time. */
process.on('message', async ({ seed, isTraced }: { seed: number; isTraced: boolean }) => {
  // A run that is stuck has nothing left to wait for, so the process ends and its seed is reported.
  process.channel?.unref();
  const outcome = await simulate(seed, isTraced ? console.log : undefined);
  process.channel?.ref();
  process.send?.(outcome);
});
