import { formatPhone, normalizePhone } from '@river-ferry/domain/phone';
import { Command } from 'commander';
import { StartError } from '../infra/settings.ts';

async function addAdministrator(words: string[]): Promise<void> {
  const phone = normalizePhone(words.join(' '));
  if (phone === null) throw new StartError('That is not a phone number. Give one like +79001234567.');
  const [{ changeOnce }, { accountFor, updateUser }] = await Promise.all([
    import('../serve/service.ts'),
    import('../features/accounts/index.ts'),
  ]);
  await changeOnce(process.env, async (tx) => {
    if (!tx.settings.signIn.allowedPrefixes.some((prefix) => phone.startsWith(prefix))) {
      throw new StartError(`${formatPhone(phone)} could not sign in: it has none of the PHONE_PREFIXES.`);
    }
    await updateUser(tx, await accountFor(tx, phone), { isAdmin: true });
  });
  console.log(`${formatPhone(phone)} is an administrator, and signs in to the back office with a code by SMS.`);
}

export const adminCommand = new Command('admin').description("Manage the service's administrators");

adminCommand
  .command('add')
  .description('Make a phone number an administrator. It takes the settings of "serve"')
  .argument('<phone...>', 'such as +79001234567')
  .action(addAdministrator);
