import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { Signal } from './signal.ts';
import { parseJson, type Store } from './store/store.ts';
import { settings } from './store/tables.ts';

/** A small value that survives a restart: a preference, a draft, a state machine's snapshot. */
export interface Setting<Value> {
  name: string;
  schema: z.ZodType<Value>;
  initial: Value;
  /** `device` outlives sign-out. By default a setting belongs to the account and is wiped with it. */
  scope?: 'device' | 'account';
}

export function defineSetting<Value>(setting: Setting<Value> & { initial: NoInfer<Value> }): Setting<Value> {
  return setting;
}

type Saved = typeof settings.$inferSelect;

/** All settings, read once at start so that the first paint has them. */
export class Settings {
  readonly changed = new Signal();
  readonly #store: Store;
  readonly #saved: Map<string, Saved>;
  readonly #parsed = new WeakMap<Saved, unknown>();
  readonly #unwritten = new Set<string>();

  private constructor(store: Store, saved: Saved[]) {
    this.#store = store;
    this.#saved = new Map(saved.map((setting) => [setting.name, setting]));
  }

  static async load(store: Store): Promise<Settings> {
    return new Settings(store, await store.run((db) => db.select().from(settings)));
  }

  get<Value>({ name, schema, initial }: Setting<Value>): Value {
    const saved = this.#saved.get(name);
    if (!saved) return initial;
    if (!this.#parsed.has(saved)) this.#parsed.set(saved, parseJson(schema, saved.json));
    const value = this.#parsed.get(saved) as Value | undefined;
    return value === undefined ? initial : value;
  }

  /** Shows at once; the promise settles when the value is on disk. */
  set<Value>({ name, scope = 'account' }: Setting<Value>, value: Value): Promise<void> {
    const json = JSON.stringify(value ?? null);
    if (this.#saved.get(name)?.json !== json) {
      this.#saved.set(name, { name, scope, json });
      this.#unwritten.add(name);
      this.changed.emit();
    }
    return this.#write();
  }

  /** The memory side of wiping an account. */
  forgetAccount(): void {
    for (const { name, scope } of this.#saved.values()) if (scope === 'account') this.#saved.delete(name);
    this.changed.emit();
  }

  /** Whatever changed while waiting for the store goes in one statement, so typing into a draft stays cheap. */
  #write(): Promise<void> {
    return this.#store.run(async (db) => {
      const batch = [...this.#unwritten].flatMap((name) => this.#saved.get(name) ?? []);
      if (batch.length === 0) return;
      await db
        .insert(settings)
        .values(batch)
        .onConflictDoUpdate({ target: settings.name, set: { json: sql`excluded.json` } });
      for (const saved of batch) if (this.#saved.get(saved.name) === saved) this.#unwritten.delete(saved.name);
    });
  }
}
