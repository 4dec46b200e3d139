import { setImmediate } from 'node:timers/promises';

/** Visits every item, letting the event loop turn between batches so that the server keeps answering. */
export async function forEachPaced<T>(items: Iterable<T>, visit: (item: T) => void, batch = 500): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % batch === 0) await setImmediate();
  }
}
