import { setImmediate } from 'node:timers/promises';

const BATCH = 500;

/** Visits every item, letting the event loop turn between batches so that the server keeps answering. */
export async function forEachPaced<T>(items: Iterable<T>, visit: (item: T) => void, batch = BATCH): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % batch === 0) await setImmediate();
  }
}

export function* batchesOf<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += BATCH) yield items.slice(start, start + BATCH);
}
