import type { Instant } from '@river-ferry/domain/time';
import { Command } from 'commander';
import { StartError } from '../infra/settings.ts';
import { parseTime } from './parse-time.ts';

const FAULTS_FOUND = 2;

async function check({ from, until }: { from?: Instant; until?: Instant }): Promise<void> {
  if (from === undefined && until !== undefined) throw new StartError('--until needs --from.');
  const period = from === undefined ? undefined : { from, until: until ?? Date.now() };
  if (period && period.from >= period.until)
    throw new StartError('--from must be before --until, which is now unless given.');
  const { runCheck } = await import('../serve/check.ts');
  if (!(await runCheck(process.env, period))) process.exitCode = FAULTS_FOUND;
}

export const checkCommand = new Command('check')
  .description('Verify places, the ledger and payments in the database in DATABASE_URL, also while it is in service')
  .option('--from <time>', "also compare with YooKassa's books, from this ISO 8601 time or date", parseTime)
  .option('--until <time>', 'up to this time (default: now)', parseTime)
  .addHelpText(
    'after',
    `\nIt exits with 0 when all is well, ${FAULTS_FOUND} when it finds faults and 1 when it cannot check.`,
  )
  .action(check);
