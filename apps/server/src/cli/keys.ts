import { isoUtc } from '@river-ferry/domain/time';
import { Command } from 'commander';

async function rotateSigningKey({ urgent = false }: { urgent?: boolean }): Promise<void> {
  const [{ changeOnce }, { addSigningKey }] = await Promise.all([
    import('../serve/service.ts'),
    import('../infra/keyring.ts'),
  ]);
  const { id, usedFrom } = await changeOnce(process.env, (tx) => addSigningKey(tx, urgent));
  console.log(
    `Key ${id} goes out to crews now, and signs tickets from ${isoUtc(usedFrom)}. Tickets already sold stay good.`,
  );
}

export const keysCommand = new Command('keys').description("Manage the service's keys");

keysCommand
  .command('rotate-signing')
  .description('Replace the key that signs tickets, in three days. It takes the settings of "serve"')
  .option('--urgent', 'in two minutes instead; a crew that stays offline will then accept only tickets on its list')
  .action(rotateSigningKey);
