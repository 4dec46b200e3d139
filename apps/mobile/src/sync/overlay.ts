import { asPending, type OutboxItem } from './outbox-item.ts';
import type { Resource, Scope } from './resource.ts';

type Rows<Row> = ReadonlyMap<string, Row> | readonly Row[];

/** Works out what a screen shows, and does so again only when the rows or the actions that matter have changed. */
export class Overlay<Data, Row, Params> {
  readonly #resource: Resource<Data, Row, Params>;
  readonly #scope: Scope<Params>;
  #last?: { rows: Rows<Row>; items: readonly OutboxItem[]; mark: number; laid: OutboxItem[]; data: Data };

  constructor(resource: Resource<Data, Row, Params>, scope: Scope<Params>) {
    this.#resource = resource;
    this.#scope = scope;
  }

  /** A delivered action stays laid over until rows come from a fetch that began after it, so nothing flickers. */
  over(rows: Rows<Row>, items: readonly OutboxItem[], mark: number): Data {
    const last = this.#last;
    if (last?.rows === rows && last.items === items && last.mark === mark) return last.data;

    const names = new Set(this.#resource.actions?.map(({ name }) => name));
    const laid = items.filter(
      (item) => names.has(item.action) && item.state !== 'refused' && (item.mark ?? Infinity) > mark,
    );
    const isSame =
      last?.rows === rows && last.laid.length === laid.length && laid.every((item, at) => item === last.laid[at]);
    const data = last && isSame ? last.data : this.#lay(rows, laid);
    this.#last = { rows, items, mark, laid, data };
    return data;
  }

  #lay(rows: Rows<Row>, items: OutboxItem[]): Data {
    const { fromRows, toRows, overlay, actions = [] } = this.#resource;
    const saved = fromRows([...rows.values()]);
    const pending = items.flatMap((item) =>
      actions.flatMap((action) => (action.name === item.action && asPending(item, action)) || []),
    );
    return overlay && pending.length > 0 ? fromRows(toRows(overlay(saved, pending, this.#scope))) : saved;
  }
}
