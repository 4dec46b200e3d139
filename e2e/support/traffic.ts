import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page, Request } from '@playwright/test';
import { ROOT } from '../../scripts/support/commands.ts';

export const FIRST_LOAD_LIMIT = 900_000;
export const PURCHASE_LIMITS = { roundTrips: 8, bytes: 20_000 };

/** Status polls, the probe that a slow answer sets off, and Home's own lists, which any event may refresh. */
const UNCOUNTED = /\/api\/(bookings\/[^/]+$|ready|orders|notifications)/;
const QUIET_FOR = 1500;

/** The built passenger app as it is sent: everything that it needs to start and to work offline, the map aside. */
export async function firstLoadBytes(): Promise<number> {
  const folder = join(ROOT, 'apps/mobile/dist/passenger');
  const worker = await readFile(join(folder, 'sw.js'), 'utf8');
  const saved = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, name]) => join(folder, name ?? ''));
  if (!/entry-\w+\.js/.test(saved.join())) throw new Error("The service worker's list of files was not found");
  const sent = await Promise.all(saved.map((path) => stat(`${path}.br`).catch(() => stat(path))));
  return sent.reduce((total, { size }) => total + size, 0);
}

/**
 * Resolves once a sign-in that starts after this call has fetched the lists that the app always keeps. A socket that
 * connects late has them fetched again, so it also waits for that, and then for the requests to cease.
 */
export async function firstRefresh(page: Page): Promise<void> {
  await Promise.all([
    ...['news', 'piers', 'documents'].map((list) => page.waitForResponse(`**/api/${list}*`)),
    page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived')),
  ]);
  while (await page.waitForRequest('**/api/**', { timeout: QUIET_FOR }).catch(() => null));
}

/** Counts API requests and their bodies as sent, until the function that it gives is called. */
export function countTraffic(page: Page): () => Promise<{ paths: string[]; bytes: number }> {
  const requests: Request[] = [];
  function count(request: Request): void {
    if (request.url().includes('/api/') && !UNCOUNTED.test(request.url())) requests.push(request);
  }
  page.on('request', count);
  return async () => {
    page.off('request', count);
    const sizes = await Promise.all(requests.map((request) => request.sizes()));
    return {
      paths: requests.map((request) => new URL(request.url()).pathname),
      bytes: sizes.reduce((sum, size) => sum + size.requestBodySize + size.responseBodySize, 0),
    };
  };
}
