import { Command, InvalidArgumentError } from 'commander';
import { makeChange } from './change.ts';

const MAX_DAYS = 60;

function parseDays(text: string): number {
  if (!/^\d+$/.test(text) || +text < 1 || +text > MAX_DAYS)
    throw new InvalidArgumentError(`Give a number from 1 to ${MAX_DAYS}.`);
  return Number(text);
}

export const reviewerCommand = new Command('reviewer')
  .description('Make a passenger account for an app store\'s reviewer, with the settings of "serve"')
  .option('--days <number>', 'how long it works', parseDays, 14)
  .action(({ days }: { days: number }) => makeChange((changes, tx) => changes.addStoreReviewer(tx, days)));
