import { normalizePhone } from '@river-ferry/domain/phone';
import { Command } from 'commander';
import { StartError } from '../infra/settings.ts';
import { makeChange } from './change.ts';

function commandFor(
  name: string,
  change: 'addAdministrator' | 'removeAdministrator' | 'resetAuthenticator',
  description: string,
): Command {
  return new Command(name)
    .description(description)
    .argument('<phone...>', 'such as +79001234567')
    .action((words: string[]) => {
      const phone = normalizePhone(words.join(' '));
      if (phone === null) throw new StartError('That is not a phone number. Give one like +79001234567.');
      return makeChange((changes, tx) => changes[change](tx, phone));
    });
}

export const adminCommand = new Command('admin')
  .description('Manage the administrators, with the settings of "serve"')
  .addCommand(commandFor('add', 'addAdministrator', 'Make a phone number an administrator'))
  .addCommand(commandFor('remove', 'removeAdministrator', 'Take that right away, at once'))
  .addCommand(
    commandFor(
      'link',
      'resetAuthenticator',
      "Stop an administrator's or operator's authenticator app, and print a link that sets up a new one",
    ),
  );
