import { Command } from 'commander';
import { makeChange } from './change.ts';

export const keysCommand = new Command('keys').description("Manage the service's keys");

keysCommand
  .command('rotate-signing')
  .description('Replace the key that signs tickets, in three days. It takes the settings of "serve"')
  .option('--urgent', 'in two minutes instead; a crew that stays offline will then accept only tickets on its list')
  .action(({ urgent = false }: { urgent?: boolean }) =>
    makeChange((changes, tx) => changes.rotateSigningKey(tx, urgent)),
  );
