import { normalizePhone } from '@river-ferry/domain/phone';
import { Command } from 'commander';
import { StartError } from '../infra/settings.ts';

type Change = 'addAdministrator' | 'removeAdministrator';

async function apply(change: Change, words: string[]): Promise<void> {
  const phone = normalizePhone(words.join(' '));
  if (phone === null) throw new StartError('That is not a phone number. Give one like +79001234567.');
  const [{ changeOnce }, changes] = await Promise.all([
    import('../serve/service.ts'),
    import('../serve/administrators.ts'),
  ]);
  console.log(await changeOnce(process.env, (tx) => changes[change](tx, phone)));
}

function commandFor(name: string, change: Change, description: string): Command {
  return new Command(name)
    .description(description)
    .argument('<phone...>', 'such as +79001234567')
    .action((words: string[]) => apply(change, words));
}

export const adminCommand = new Command('admin')
  .description('Manage the administrators, with the settings of "serve"')
  .addCommand(commandFor('add', 'addAdministrator', 'Make a phone number an administrator'))
  .addCommand(commandFor('remove', 'removeAdministrator', 'Take that right away, at once'));
