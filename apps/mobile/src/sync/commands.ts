import { type Api, Unreachable } from '@river-ferry/contract/client';
import { CommandSender, Intent } from '@river-ferry/contract/command-sender';
import { settleCommand } from '@river-ferry/contract/commands';
import { z } from 'zod';
import type { Account } from './account.ts';
import { defineSetting, type Settings } from './settings.ts';

const intentsSetting = defineSetting({ name: 'commands', schema: z.array(Intent), initial: [] });

interface CommandsContext extends Pick<Account, 'ports' | 'link'> {
  settings: Settings;
  api: Api;
  /** A closed account must leave nothing in the next user's settings. */
  isClosed(): boolean;
  refresh(): Promise<unknown>;
}

/** An account's commands, remembered among its settings. */
export function openCommands({ ports, link, settings, api, isClosed, refresh }: CommandsContext): CommandSender {
  return new CommandSender({
    newId: () => ports.newId(),
    now: link.now,
    refresh,
    api: (route, ...request) =>
      route.path === settleCommand.path && !link.isOnline ? Promise.reject(new Unreachable()) : api(route, ...request),
    read: () => settings.get(intentsSetting),
    write: async (intents) => (isClosed() ? undefined : settings.set(intentsSetting, [...intents])),
  });
}
