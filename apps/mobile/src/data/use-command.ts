import { type LostCommand, type Reminder, Unanswered } from '@river-ferry/contract/command-sender';
import type { CommandOf, CommandRoute } from '@river-ferry/contract/commands';
import type { ReplyOf } from '@river-ferry/contract/route';
import type { Carrying } from '@river-ferry/contract/shown';
import { type UseMutationOptions, type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAccount } from './provider.tsx';

/** Sends a request that moves places or money. Show its `error` in a `FailureBanner`. */
export function useCommand<R extends CommandRoute>(
  route: R,
  reminder: Reminder,
  options?: Omit<UseMutationOptions<ReplyOf<R>, Error, CommandOf<R> & Carrying<R>>, 'mutationFn'>,
): UseMutationResult<ReplyOf<R>, Error, CommandOf<R> & Carrying<R>> {
  const { commands } = useAccount();
  return useMutation({ ...options, mutationFn: (request) => commands.send(route, request, reminder) });
}

/** The commands that got no answer, each until the user has been told what became of it. */
export function useLostCommands(): readonly LostCommand[] {
  const { commands } = useAccount();
  return useSyncExternalStore(commands.listen, commands.lost);
}

/** Whether there is an error to show. "No answer" stops being one when the outcome is known. */
export function useIsStanding(error: unknown): boolean {
  const lost = useLostCommands();
  if (!(error instanceof Unanswered)) return Boolean(error);
  return lost.some(({ clientId, settlement }) => clientId === error.clientId && !settlement);
}
