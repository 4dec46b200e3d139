import type { Reminder } from '@river-ferry/contract/command-sender';
import type { CommandOf, CommandRoute, NoCommand } from '@river-ferry/contract/commands';
import { listPiers, type Pier } from '@river-ferry/contract/piers';
import type { ReplyOf, RequestOf, Route } from '@river-ferry/contract/route';
import type { Carrying } from '@river-ferry/contract/shown';
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { api } from './api.ts';
import { useCommands } from './commands.ts';
import { useFollowing } from './following.ts';
import { refreshReads } from './query-client.ts';
import { useKitTexts } from './texts.ts';
import { noteFailure, rescue, useVanishing } from './unread.ts';

const call = api as <R extends Route>(route: R, request: unknown) => Promise<ReplyOf<R>>;

interface ReadOptions {
  enabled?: boolean;
  /** Every read follows changes made elsewhere, by default within 15 seconds. */
  refetchInterval?: number;
  /** 0 keeps no copy once the page closes, so that a form never starts from an old one. */
  gcTime?: number;
  /** Shows the last answer while a changed request loads. Not for anything that a person confirms. */
  keepPrevious?: boolean;
}

type ReadArguments<R extends Route> =
  unknown extends RequestOf<R>
    ? [request?: object, options?: ReadOptions]
    : [request: RequestOf<R>, options?: ReadOptions];

/** Reads a route, and again after every change made from this page and from time to time. */
export function useRead<R extends Route>(
  route: R,
  ...[request, options]: ReadArguments<R>
): UseQueryResult<ReplyOf<R>> {
  const { keepPrevious, ...rest } = options ?? {};
  return useQuery<ReplyOf<R>>({
    queryKey: ['api', route.method, route.path, request ?? {}],
    queryFn: () => call(route, request),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...rest,
    ...useFollowing(rest.refetchInterval),
  });
}

export interface PageOf<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<PageOf<Item>>>;
type ItemOf<R extends Route> = ReplyOf<R> extends PageOf<infer Item> ? Item : never;

/** Reads a route that takes a `cursor` and answers `{items, nextCursor}`. */
export function usePages<R extends Route>(
  route: R,
  request: RequestOf<R> & { query: object },
  options: Omit<ReadOptions, 'keepPrevious'> = {},
): Pages<ItemOf<R>> {
  return useInfiniteQuery({
    queryKey: ['api', 'pages', route.path, request],
    queryFn: async ({ pageParam }) =>
      (await call(route, { ...request, query: { ...request.query, cursor: pageParam } })) as PageOf<ItemOf<R>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    ...options,
    ...useFollowing(options.refetchInterval),
  });
}

function useChange<Reply, Request>(
  send: (request: Request) => Promise<Reply>,
): UseMutationResult<Reply, Error, Request> {
  const isMounted = useVanishing();
  return useMutation({
    mutationFn: send,
    onMutate: () => noteFailure(null),
    onError(error) {
      noteFailure(error);
      if (!isMounted()) rescue(error);
    },
    // Also after a refusal, which often means that the page is out of date.
    onSettled: refreshReads,
  });
}

/** For a change that is harmless to repeat. */
export function useWrite<R extends Route>(
  route: R & NoCommand<R>,
): UseMutationResult<ReplyOf<R>, Error, RequestOf<R> & Carrying<R>> {
  return useChange((request) => call<R>(route, request));
}

/** For a request with a `clientId`. If its outcome comes late, it is named by `remind`, or else by the page's title. */
export function useCommand<R extends CommandRoute>(
  route: R,
  remind?: (request: CommandOf<R>) => Partial<Reminder>,
): UseMutationResult<ReplyOf<R>, Error, CommandOf<R> & Carrying<R>> {
  const t = useKitTexts();
  const commands = useCommands();
  return useChange((request) => {
    const page = document.querySelector('h1')?.textContent ?? '';
    return commands.send(route, request, {
      what: t('changeOn', { page }),
      done: t('doNotRepeat'),
      ...remind?.(request),
    });
  });
}

const NO_PIERS: Pier[] = [];

/** Every pier; none while they load. */
export function usePiers(): Pier[] {
  return useRead(listPiers).data?.items ?? NO_PIERS;
}
