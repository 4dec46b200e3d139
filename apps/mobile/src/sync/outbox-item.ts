import { RefusalBody } from '@river-ferry/contract/refusal';
import type { Action } from '@river-ferry/contract/route';
import { z } from 'zod';

/** Keeps a batch of long messages under the server's limit on a body, and short enough for a weak link. */
const MAX_BATCH_CHARACTERS = 60_000;
const MAX_BATCH_ACTIONS = 200;

export const OutboxItem = z.object({
  /** The order of sending. A phone's clock can't be trusted for that. */
  seq: z.int(),
  clientId: z.string(),
  action: z.string(),
  payload: z.unknown(),
  createdAt: z.number(),
  /** Counted before a request leaves, so 0 means that the server can't have it. */
  attempts: z.int(),
  /** `held` waits for the user's word. `done` is kept until a refresh has had time to show its effect. */
  state: z.enum(['queued', 'held', 'done', 'refused']),
  subject: z.string().optional(),
  goal: z.string().nullish(),
  askAfter: z.number().optional(),
  holdAt: z.number().optional(),
  result: z.unknown().optional(),
  error: RefusalBody.optional(),
  doneAt: z.number().optional(),
  /** The outbox's count of delivered batches, this item's included. */
  mark: z.int().optional(),
});
export type OutboxItem = z.infer<typeof OutboxItem>;

export interface EnqueueOptions {
  /** What the action is about, such as an order's id. A held item holds up later items with its subject. */
  subject?: string;
  /**
   * What it tries to bring about, if that isn't its subject. Trying again ends the refusal of the earlier try. Null for
   * an action that replaces no other, such as a message.
   */
  goal?: string | null;
  /** Still unsent after this long, it is held until the user confirms or discards it. */
  askAfter?: number;
}

/** An action whose effect the saved rows may not show yet. */
export type Pending<A extends Action> = A extends Action
  ? {
      action: A['name'];
      payload: z.output<A['payload']>;
      /** The server's answer, once there is one. */
      result: z.output<A['result']> | undefined;
      clientId: string;
      createdAt: number;
      state: 'queued' | 'held' | 'done';
    }
  : never;

/** The refusals to tell of: of several with one subject and one cause, only the last. */
export function distinctRefusals(items: readonly OutboxItem[]): OutboxItem[] {
  const refused = items.filter(({ state }) => state === 'refused');
  return refused.filter((item) => !refused.some((later) => later.seq > item.seq && isRefusedAlike(later, item)));
}

export function isRefusedAlike(one: OutboxItem, other: OutboxItem): boolean {
  const hasSameCause =
    one.subject !== undefined && one.subject === other.subject && one.error?.code === other.error?.code;
  return one.state === 'refused' && (one.seq === other.seq || hasSameCause);
}

export function isUnsent(item: OutboxItem): boolean {
  return item.state === 'queued' || item.state === 'held';
}

export function isRetryOf(item: OutboxItem, earlier: OutboxItem): boolean {
  const goalOf = ({ goal, subject }: OutboxItem): string | null => (goal === undefined ? (subject ?? null) : goal);
  return (
    earlier.state === 'refused' &&
    earlier.action === item.action &&
    goalOf(item) !== null &&
    goalOf(earlier) === goalOf(item)
  );
}

const parsedItems = new WeakMap<OutboxItem, Pending<Action> | null>();

/** Null for an item that this version of the app can't read. It is still sent, and the server judges it. */
export function asPending(item: OutboxItem, action: Action): Pending<Action> | null {
  if (item.state === 'refused') return null;
  if (!parsedItems.has(item)) {
    const { clientId, createdAt, state } = item;
    const { success, data: payload } = action.payload.safeParse(item.payload);
    const result = state === 'done' ? action.result.safeParse(item.result).data : undefined;
    parsedItems.set(item, success ? { action: action.name, payload, result, clientId, createdAt, state } : null);
  }
  return parsedItems.get(item) ?? null;
}

export function nextBatch(items: readonly OutboxItem[]): OutboxItem[] {
  const heldSubjects = new Set<string | undefined>();
  const batch: OutboxItem[] = [];
  let characters = 0;
  for (const item of items) {
    if (item.state === 'held' && item.subject !== undefined) heldSubjects.add(item.subject);
    if (item.state !== 'queued' || heldSubjects.has(item.subject)) continue;
    batch.push(item);
    characters += JSON.stringify(item.payload ?? null).length;
    if (batch.length === MAX_BATCH_ACTIONS || characters >= MAX_BATCH_CHARACTERS) break;
  }
  return batch;
}
