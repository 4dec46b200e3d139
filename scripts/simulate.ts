import { Command, InvalidArgumentError } from 'commander';
import { describeFailure, runSeeds, totalCounts } from '../simulation/runner.ts';
import { CORES } from './support/commands.ts';

const PROGRESS_EVERY = 10;

function count(text: string): number {
  if (!/^[1-9]\d{0,6}$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1 to 9,999,999.');
  return Number(text);
}

const { seeds, from, workers, trace, counts } = new Command('npm run simulate --')
  .option('--seeds <count>', 'how many seeds to run', count, 20)
  .option('--from <seed>', 'the first of them', count, 1)
  .option('--workers <count>', 'how many processes share them', count, CORES)
  .option('--trace', 'print every event and request')
  .option('--counts', 'end with how often each behaviour, fault and refusal came up')
  .parse()
  .opts<{ seeds: number; from: number; workers: number; trace?: boolean; counts?: boolean }>();

const started = performance.now();
const seconds = (): number => Math.round((performance.now() - started) / 1000);
let [ran, failed] = [0, 0];
const outcomes = await runSeeds(
  Array.from({ length: seeds }, (_, index) => from + index),
  {
    workers,
    isTraced: trace,
    onOutcome(outcome) {
      ran += 1;
      if (outcome.violations.length > 0) {
        failed += 1;
        console.log(describeFailure(outcome));
      }
      if (ran % PROGRESS_EVERY === 0 || ran === seeds)
        console.log(`${ran} of ${seeds} seeds, ${failed} failed, ${seconds()} s`);
      return false;
    },
  },
);
if (counts) console.table(totalCounts(outcomes));
process.exitCode = failed > 0 ? 1 : 0;
