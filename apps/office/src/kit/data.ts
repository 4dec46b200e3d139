import { Unreachable } from '@river-ferry/contract/client';
import { listPiers, type Pier } from '@river-ferry/contract/piers';
import type { ReplyOf, RequestOf, Route } from '@river-ferry/contract/route';
import type { Carrying } from '@river-ferry/contract/shown';
import {
  type InfiniteData,
  keepPreviousData,
  QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { api } from './api.ts';

export const queryClient = new QueryClient({
  defaultOptions: {
    // "Offline" means that our server doesn't answer, whatever the browser believes.
    queries: { networkMode: 'always', retry: (failures, error) => error instanceof Unreachable && failures < 1 },
    mutations: { networkMode: 'always' },
  },
});

const call = api as <R extends Route>(route: R, request: unknown) => Promise<ReplyOf<R>>;

interface ReadOptions {
  enabled?: boolean;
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

/** Reads a route, and again after every change made from this page. */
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
  });
}

function useChange<Reply, Request>(
  send: (request: Request) => Promise<Reply>,
): UseMutationResult<Reply, Error, Request> {
  return useMutation({
    mutationFn: send,
    // Also after a refusal, which often means that the page is out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['api'] }),
  });
}

export function useWrite<R extends Route>(route: R): UseMutationResult<ReplyOf<R>, Error, RequestOf<R> & Carrying<R>> {
  return useChange((request) => call(route, request));
}

type CommandOf<R extends Route> =
  RequestOf<R> extends { body: infer Body }
    ? Omit<RequestOf<R>, 'body'> & { body: Omit<Body, 'clientId'> } & Carrying<R>
    : never;

/** Adds the `clientId`. The same request keeps its id until the server answers, so a double click or a retry acts once. */
export function useCommand<R extends Route>(route: R): UseMutationResult<ReplyOf<R>, Error, CommandOf<R>> {
  const unanswered = useRef(new Map<string, string>());
  return useChange(async (request: CommandOf<R>) => {
    const content = JSON.stringify({ ...request, shown: undefined });
    const clientId = unanswered.current.get(content) ?? uuid();
    unanswered.current.set(content, clientId);
    try {
      const reply = await call(route, { ...request, body: { ...request.body, clientId } });
      unanswered.current.delete(content);
      return reply;
    } catch (error) {
      if (!(error instanceof Unreachable)) unanswered.current.delete(content);
      throw error;
    }
  });
}

const NO_PIERS: Pier[] = [];

/** Every pier; none while they load. */
export function usePiers(): Pier[] {
  return useRead(listPiers).data?.items ?? NO_PIERS;
}
