import { type Api, unreadableIn } from '@river-ferry/contract/client';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { Instant } from '@river-ferry/domain/time';
import type { Outbox } from './outbox.ts';
import type { Resource, Scope } from './resource.ts';
import type { SavedRows } from './saved-rows.ts';

interface FetcherContext {
  api: Api;
  outbox: Outbox;
  now(): Instant;
}

/** Asks the server for one collection's rows, and saves what it says. When to ask is the collection's business. */
export class Fetcher<Data, Row, Params> {
  /** The next fetch of the whole takes nothing that is saved on trust. */
  wantsEverything = false;
  readonly #resource: Resource<Data, Row, Params>;
  readonly #scope: Scope<Params>;
  readonly #saved: SavedRows<Row>;
  readonly #context: FetcherContext;

  constructor(
    resource: Resource<Data, Row, Params>,
    scope: Scope<Params>,
    saved: SavedRows<Row>,
    context: FetcherContext,
  ) {
    this.#resource = resource;
    this.#scope = scope;
    this.#saved = saved;
    this.#context = context;
  }

  /** A held row stays although the list leaves it out. Gives the keys of those, to be fetched by themselves. */
  async fetchWhole(heldKeys: () => string[], onPartSaved: () => void): Promise<string[]> {
    const { outbox, now } = this.#context;
    const unreadableIds = new Set<unknown>();
    const api: Api = async (route, ...request) => {
      const reply = await this.#context.api(route, ...request);
      for (const row of unreadableIn(reply as object)) unreadableIds.add(idOf(row));
      return reply;
    };
    const since = this.#saved.beginFetch();
    const whole = { refreshedAt: now(), mark: outbox.mark };
    const refreshedAt = this.wantsEverything ? null : this.#saved.header.refreshedAt;
    const saved = this.#resource.fromRows([...this.#saved.byKey.values()]);
    const savePart = async (part: Data): Promise<void> => {
      await this.#saved.merge({ since, rows: this.#resource.toRows(part) });
      onPartSaved();
    };
    this.wantsEverything = false;
    try {
      const rows = this.#resource.toRows(
        await this.#resource.fetch({ ...this.#scope, api, now: now(), saved, refreshedAt, savePart }),
      );
      const isListed = (key: string): boolean => rows.some((row) => this.#resource.key(row) === key);
      const unlisted = this.#resource.fetchRow ? heldKeys().filter((key) => !isListed(key)) : [];
      const kept = unlisted.flatMap((key) => this.#saved.byKey.get(key) ?? []);
      // The server still has a row that this version can't read, so the saved copy stays: it may be a ticket.
      const unread = [...this.#saved.byKey.values()].filter((row) => unreadableIds.has(idOf(row) ?? row));
      await this.#saved.merge({ since, rows: [...unread, ...rows, ...kept], whole });
      return unlisted;
    } catch (error) {
      if (isDenial(error)) await this.#saved.merge({ since, rows: [], whole: { ...whole, refreshedAt: null } });
      throw error;
    }
  }

  async fetchRow(key: string): Promise<void> {
    const since = this.#saved.beginFetch();
    try {
      const row = await this.#resource.fetchRow?.({ ...this.#scope, api: this.#context.api, key });
      await this.#saved.merge({ since, rows: row === undefined ? [] : [row] });
    } catch (error) {
      if (isDenial(error)) await this.#saved.merge({ since, rows: [], gone: [key] });
      throw error;
    }
  }
}

function idOf(row: unknown): unknown {
  return (row as { id?: unknown } | null)?.id;
}

/** The row is gone, or this user's tie to it has ended. */
export function isDenial(error: unknown): boolean {
  return isRefusal(error) && (error.status === 403 || error.status === 404);
}
