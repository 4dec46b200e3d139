import type { Api } from '@river-ferry/contract/client';
import type { Action } from '@river-ferry/contract/route';
import type { Topic } from '@river-ferry/contract/topics';
import type { Instant } from '@river-ferry/domain/time';
import type { z } from 'zod';
import type { OutboxItem, Pending } from './outbox-item.ts';

export interface Scope<Params> {
  params: Params;
  userId: string;
}

export interface FetchContext<Data, Params> extends Scope<Params> {
  api: Api;
  now: Instant;
  /** What is saved now, for a fetch that asks only for changes. */
  saved: Data;
  /** When `saved` was last complete. Null asks for everything: nothing is saved, or the user pulled to refresh. */
  refreshedAt: Instant | null;
  /** Saves and shows a part of the answer while the rest is still on its way. */
  savePart(part: Data): Promise<void>;
}

interface Definition<Data, Row, Params, A extends Action> {
  /** Unique in the app: the saved rows are filed under it. */
  name: string;
  /** Parses a saved row. A row with a numeric `version` takes a lower one only from a fetch that began after it was saved. */
  schema: z.ZodType<Row>;
  /** For rows whose version can start over. Then only the order of the requests decides. */
  ignoresVersions?: boolean;
  /** For a long list with no overlay, whose highest keys matter most: at a start they show before the rest is read. */
  showsEarly?: boolean;
  /** Everything that the server lists: a saved row that is left out is removed. So is all, after a 403 or 404. */
  fetch(context: FetchContext<Data, Params>): Promise<Data>;
  /** The `what` of the `changed` events that make it stale. It is polled while its topics aren't live. */
  refreshOn?: readonly string[];
  /** Where those events come from. By default, the user's own topic. */
  topics?(scope: Scope<Params>): Topic[];
  /** The least time from one automatic refresh to the next, for something large or seldom changed. */
  minInterval?: number;
  /** When it leaves the phone. By default, one with parameters leaves 30 days after its last refresh. */
  expiresAt?(saved: Data, params: Params): Instant | null;
  /** The actions that `overlay` shows. An answer to one of them also refreshes the resource. */
  actions?: readonly A[];
  /**
   * Lays actions over the saved data, oldest first, without changing its arguments. After a lost reply the saved data
   * may already show an action's effect, so laying it again must do no harm.
   */
  overlay?(saved: Data, pending: Pending<A>[], scope: Scope<Params>): Data;
  /** Whether the refusal of one of its actions has stopped being true, and is to go unread. `data` may be old. */
  outlives?(data: Data, refused: OutboxItem): boolean;
}

interface ListDefinition<Row, Params, A extends Action> extends Definition<readonly Row[], Row, Params, A> {
  key(row: Row): string;
  compare(a: Row, b: Row): number;
  /** With it, an event that names a row fetches only that row, and a screen can follow a row that isn't listed. */
  fetchRow?(context: Scope<Params> & { api: Api; key: string }): Promise<Row>;
  /** Shown until the first refresh. */
  bundled?: readonly Row[];
}

/** Server data that is saved on the phone. Declare one with `defineList` or `defineValue`, anywhere. */
export interface Resource<Data, Row, Params> extends Definition<Data, Row, Params, Action> {
  key(row: Row): string;
  fetchRow?(context: Scope<Params> & { api: Api; key: string }): Promise<Row>;
  bundled?: readonly Row[];
  toRows(data: Data): readonly Row[];
  fromRows(rows: readonly Row[]): Data;
}

export type ListResource<Row, Params = void> = Resource<readonly Row[], Row, Params>;
export type ValueResource<Value, Params = void> = Resource<Value | null, Value, Params>;

export function defineList<Row, Params = void, const A extends Action = never>(
  definition: ListDefinition<Row, Params, A>,
): ListResource<Row, Params> {
  return {
    ...(definition as unknown as ListDefinition<Row, Params, Action>),
    toRows: (rows) => rows,
    fromRows: (rows) => [...rows].sort(definition.compare),
  };
}

export function defineValue<Value, Params = void, const A extends Action = never>(
  definition: Definition<Value | null, Value, Params, A>,
): ValueResource<Value, Params> {
  return {
    ...(definition as unknown as Definition<Value | null, Value, Params, Action>),
    key: () => '',
    toRows: (value) => (value === null ? [] : [value]),
    fromRows: ([value]) => value ?? null,
  };
}

/** Orders by a text such as a UTC time. Unlike `localeCompare` it is quick on every engine. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
