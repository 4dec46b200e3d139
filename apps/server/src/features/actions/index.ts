import { type ActionResult, type QueuedAction, sendActions } from '@river-ferry/contract/actions';
import { settleCommand } from '@river-ferry/contract/commands';
import { Id, TimeInput } from '@river-ferry/contract/fields';
import { commonRefusals, invalidRequest, Refusal } from '@river-ferry/contract/refusal';
import { DAY } from '@river-ferry/domain/time';
import { z } from 'zod';
import { DatabaseDown, QueryError } from '../../infra/database/database.ts';
import type { App, Caller, Feature } from '../../infra/feature.ts';
import { handle } from '../../infra/handlers.ts';
import { type OnceRequest, once, RecordedRefusal } from '../../infra/once.ts';
import { spendQuota } from '../../infra/quota.ts';
import { raiseAttention } from '../attention/index.ts';
import { settle } from './settle.ts';

const MAX_CRASHES = 5;
/** SQLSTATE classes that blame the database's state, not the action: connection, rollback, resources, shutdown. */
const PASSING_FAULT = /^(08|40|53|57|58|E[A-Z]+$)/;

async function carryOut(app: App, caller: Caller, queued: QueuedAction): Promise<unknown> {
  const handler = app.features
    .flatMap(({ actions = [] }) => actions)
    .find(({ action }) => action.name === queued.action);
  if (!handler) throw invalidRequest([{ path: ['action'], message: 'There is no such action' }]);
  const envelope = z.object({ clientId: Id, createdAt: TimeInput.optional() }).safeParse(queued);
  if (!envelope.success) throw invalidRequest(envelope.error.issues);
  const parsed = handler.action.payload.safeParse(queued.payload);
  if (!parsed.success) throw invalidRequest(parsed.error.issues);

  const { clientId, createdAt } = envelope.data;
  const request = { userId: caller.userId, clientId, content: [queued.action, parsed.data] };
  try {
    return await once(app, request, async (tx) => {
      const actedAt = createdAt ? Math.min(Date.parse(createdAt), tx.now) : tx.now;
      const result = await handler.run(tx, { caller, payload: parsed.data, clientId, actedAt });
      return handler.action.result.parse(result ?? {});
    });
  } catch (err) {
    if (err instanceof Refusal || err instanceof DatabaseDown) throw err;
    app.log.error({ err, action: queued.action }, 'An action failed');
    if (!(await hasCrashedTooOften(app, request, err))) throw err;
    return handOverToStaff(app, request, { ...queued, payload: parsed.data });
  }
}

async function hasCrashedTooOften(app: App, { userId, clientId }: OnceRequest, error: unknown): Promise<boolean> {
  if (error instanceof QueryError && PASSING_FAULT.test(error.code ?? '08')) return false;
  const name = `crashes of ${userId} ${clientId}`;
  return (await app.read((scope) => spendQuota(scope, name, MAX_CRASHES - 1, 90 * DAY))) !== null;
}

/** Refuses for good, so that the phone's queue moves on, and keeps the whole action so that nothing is lost. */
function handOverToStaff(app: App, request: OnceRequest, queued: QueuedAction): Promise<unknown> {
  return once(app, request, () => {
    throw new RecordedRefusal(commonRefusals.action_failed(), (tx) =>
      raiseAttention(tx, {
        kind: 'action_failed',
        subjectId: request.clientId,
        facts: { action: queued.action, userId: request.userId },
        sealed: tx.keyring.seal(JSON.stringify(queued)),
      }),
    );
  });
}

export const actionsFeature: Feature = {
  endpoints: [
    handle(settleCommand, settle),
    handle(sendActions, async (app, { caller, body }) => {
      const results: ActionResult[] = [];
      for (const queued of body.actions) {
        const { clientId } = queued;
        try {
          results.push({ clientId, ok: true, result: await carryOut(app, caller, queued) });
        } catch (error) {
          // Later actions may depend on this one, so they wait for its retry.
          if (!(error instanceof Refusal)) break;
          results.push({ clientId, ok: false, error: error.body });
        }
      }
      return { results };
    }),
  ],
};
