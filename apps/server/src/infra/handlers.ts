import type { Action, ReplyOf, Route } from '@river-ferry/contract/route';
import type { z } from 'zod';
import type { ActionHandler, App, Call, Caller, Endpoint } from './feature.ts';
import { once } from './once.ts';
import type { Scope, Tx } from './scope.ts';

type Handler<Context, R extends Route> = (context: Context, call: Call<R>) => Promise<ReplyOf<R>>;

/** For a route that calls a provider or runs several transactions. */
export function handle<R extends Route>(route: R, answer: Handler<App, R>): Endpoint {
  return { route, answer } satisfies Endpoint<R> as Endpoint;
}

export function handleRead<R extends Route>(route: R, answer: Handler<Scope, R>): Endpoint {
  return handle(route, (app, call) => app.read((scope) => answer(scope, call)));
}

/** One transaction, for a change that is harmless to repeat. */
export function handleWrite<R extends Route>(route: R, answer: Handler<Tx, R>): Endpoint {
  return handle(route, (app, call) => app.transaction((tx) => answer(tx, call)));
}

type CommandRoute = Route & { body: z.ZodType<{ clientId: string }> };

/** One transaction, once for each `clientId`. */
export function handleCommand<R extends CommandRoute>(route: R, answer: Handler<Tx, R>): Endpoint {
  return handle(route, (app, call) => {
    const { caller, params, body } = call as { caller: Caller; params?: unknown; body: { clientId: string } };
    const request = { userId: caller.userId, clientId: body.clientId, content: [route.path, params, body] };
    return once(app, request, (tx) => answer(tx, call));
  });
}

/** One transaction, once for each `clientId`. */
export function handleAction<A extends Action>(action: A, run: ActionHandler<A>['run']): ActionHandler {
  return { action, run } satisfies ActionHandler<A> as ActionHandler;
}
