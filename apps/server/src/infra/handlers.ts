import type { CommandRoute } from '@river-ferry/contract/commands';
import { Refusal } from '@river-ferry/contract/refusal';
import type { Action, ReplyOf, Route } from '@river-ferry/contract/route';
import type { ActionHandler, App, Call, Caller, Endpoint } from './feature.ts';
import { once } from './once.ts';
import type { Scope, Tx } from './scope.ts';
import { type Current, type CurrentIfShown, requireAsShown } from './shown.ts';

type Handler<Context, R extends Route> = (context: Context, call: Call<R>) => Promise<ReplyOf<R>>;

/** For a route that calls a provider or runs several transactions. */
export function handle<R extends Route>(route: R, answer: Handler<App, R>): Endpoint {
  return { route, answer } satisfies Endpoint<R> as Endpoint;
}

function checked<Context, R extends Route>(
  route: R,
  answer: Handler<Context, R>,
  [current]: Current<Context, R>[],
): Handler<Context, R> {
  if (!current) return answer;
  return (context, call) => requireAsShown(context, route, call, current).then(() => answer(context, call));
}

type Locked<R extends Route> = CurrentIfShown<Tx, R, { lock: unknown }>;

export function handleRead<R extends Route>(
  route: R,
  read: Handler<Scope, R>,
  ...current: CurrentIfShown<Scope, R>
): Endpoint {
  const answer = checked(route, read, current);
  return handle(route, (app, call) => app.read((scope) => answer(scope, call)));
}

/** One transaction, for a change that is harmless to repeat. */
export function handleWrite<R extends Route>(route: R, write: Handler<Tx, R>, ...current: Locked<R>): Endpoint {
  const answer = checked(route, write, current);
  return handle(route, (app, call) => app.transaction((tx) => answer(tx, call)));
}

/** One transaction, once for each `clientId`. */
export function handleCommand<R extends CommandRoute>(
  route: R,
  write: Handler<Tx, R>,
  ...current: Locked<R>
): Endpoint {
  const answer = checked(route, write, current);
  return handle(route, (app, call) => {
    const { caller, params, body } = call as { caller: Caller; params?: unknown; body: { clientId: string } };
    const { path } = route;
    const request = { userId: caller.userId, clientId: body.clientId, path, content: [path, params, body] };
    return once(app, request, (tx) => answer(tx, call));
  });
}

/** One transaction, once for each `clientId`. */
export function handleAction<A extends Action>(action: A, run: ActionHandler<A>['run']): ActionHandler {
  return { action, run } satisfies ActionHandler<A> as ActionHandler;
}

/** For a guess at a secret: `work` gives its refusal instead of throwing it, so that a wrong guess is counted. */
export async function commitBeforeRefusing<T>(app: App, work: (tx: Tx) => Promise<T | Refusal>): Promise<T> {
  const outcome = await app.transaction(work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
