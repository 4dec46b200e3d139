import { z } from 'zod';
import { RefusalBody } from './refusal.ts';
import { route } from './route.ts';

const MAX_ACTIONS_PER_REQUEST = 1000;

/** Loose on purpose: each action is validated alone, so that one bad item can't jam a phone's queue. */
export const QueuedAction = z
  .object({
    clientId: z.string().max(100).catch(''),
    action: z.string().max(100).catch(''),
    payload: z.unknown().optional(),
    createdAt: z.unknown().optional().describe('ISO 8601: when the person acted'),
  })
  .catch({ clientId: '', action: '' });
export type QueuedAction = z.infer<typeof QueuedAction>;

export const ActionResult = z.discriminatedUnion('ok', [
  z.object({ clientId: z.string(), ok: z.literal(true), result: z.unknown() }),
  z.object({ clientId: z.string(), ok: z.literal(false), error: RefusalBody }),
]);
export type ActionResult = z.infer<typeof ActionResult>;

export const sendActions = route({
  method: 'POST',
  path: '/api/actions',
  access: 'user',
  summary: 'Carry out queued actions one by one, in order. After a passing failure, the results so far come back',
  body: z.object({ actions: z.array(QueuedAction).max(MAX_ACTIONS_PER_REQUEST) }),
  reply: z.object({ results: z.array(ActionResult) }),
});
