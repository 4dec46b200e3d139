import type { Settlement, settleCommand } from '@river-ferry/contract/commands';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { Route } from '@river-ferry/contract/route';
import type { App, Call, Caller } from '../../infra/feature.ts';
import { requireAccess } from '../../infra/http/access.ts';
import { outcomeOf } from '../../infra/once.ts';

function mayStillCall(app: App, { access }: Route, caller: Caller): boolean {
  try {
    if (access !== 'public') requireAccess(app, access, caller);
    return true;
  } catch (error) {
    if (isRefusal(error, 'forbidden')) return false;
    throw error;
  }
}

/** Tells what became of a command without running it, and shows no more than its own route would. */
export async function settle(app: App, { caller, params }: Call<typeof settleCommand>): Promise<Settlement> {
  const first = await outcomeOf(app, caller.userId, params.id);
  if ('refusal' in first) return { outcome: 'refused', status: first.status, error: first.refusal };
  const endpoint = app.features
    .flatMap(({ endpoints = [] }) => endpoints)
    .find(({ route }) => route.method === 'POST' && route.path === first.path);
  if (!endpoint || endpoint.route.reply === 'file' || !mayStillCall(app, endpoint.route, caller))
    return { outcome: 'done' };
  const reply = endpoint.recall ? await endpoint.recall(app, first.result) : first.result;
  return { outcome: 'done', reply: endpoint.route.reply.safeParse(reply).data };
}
