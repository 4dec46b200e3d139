import { getMe } from '@river-ferry/contract/accounts';
import { Unreachable } from '@river-ferry/contract/client';
import { CommandSender, Intent, type LostCommand } from '@river-ferry/contract/command-sender';
import { settleCommand } from '@river-ferry/contract/commands';
import { useSyncExternalStore } from 'react';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { commandApi, serverNow } from './api.ts';
import { refreshReads } from './query-client.ts';
import { useUser } from './user.ts';

const senders = new Map<string, CommandSender>();

function readIntents(key: string): Intent[] {
  try {
    return z.array(Intent).parse(JSON.parse(localStorage.getItem(key) ?? '[]'));
  } catch {
    return [];
  }
}

/** What is stored names no traveller, so it stays through a sign-out and is settled when the same user is back. */
function openCommands(userId: string): CommandSender {
  const key = `office.commands.${userId}`;
  const commands = new CommandSender({
    async api(route, ...request) {
      // Tabs share the session. Asked in another user's name, the server would say that the command never came.
      if (route.path === settleCommand.path && (await commandApi(getMe)).id !== userId) throw new Unreachable();
      return commandApi(route, ...request);
    },
    newId: uuid,
    now: serverNow,
    refresh: async () => refreshReads(),
    read: () => readIntents(key),
    write: async (intents) =>
      intents.length > 0 ? localStorage.setItem(key, JSON.stringify(intents)) : localStorage.removeItem(key),
  });
  window.addEventListener('storage', () => commands.reread());
  senders.set(userId, commands);
  return commands;
}

export function useCommands(): CommandSender {
  const { id } = useUser();
  return senders.get(id) ?? openCommands(id);
}

/** The commands that got no answer, each until the user has been told what became of it. */
export function useLostCommands(): readonly LostCommand[] {
  const commands = useCommands();
  return useSyncExternalStore(commands.listen, commands.lost);
}
