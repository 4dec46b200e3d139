import { SECOND } from '@river-ferry/domain/time';
import { z } from 'zod';
import type { Services } from '../../../infra/services.ts';
import { ProviderRefused } from '../../providers.ts';

export interface Shop {
  baseUrl: string;
  shopId: string;
  secretKey: string;
  /** For a call with all its tries. YooKassa itself gives up after 30 s. */
  timeout?: number;
}

export interface YooKassaHttp {
  get<T>(path: string, shape: z.ZodType<T>): Promise<T>;
  post<T>(path: string, idempotenceKey: string, body: object, shape: z.ZodType<T>): Promise<T>;
  list<T>(path: string, filters: Record<string, string>, item: z.ZodType<T>): Promise<T[]>;
}

/** The key is wrong, or the shop may not do this. The request itself was not looked at. */
export class ShopRefused extends ProviderRefused {}

const TRIES = 3;
const FIRST_PAUSE = 1800;
const MAX_PAUSE = 5 * SECOND;

const ErrorBody = z
  .object({ code: z.string().optional(), parameter: z.string().optional(), retry_after: z.number().optional() })
  .catch({});

export function createYooKassaHttp(
  { baseUrl, shopId, secretKey, timeout = 35 * SECOND }: Shop,
  { timers, random, log }: Pick<Services, 'timers' | 'random' | 'log'>,
): YooKassaHttp {
  const authorization = `Basic ${Buffer.from(`${shopId}:${secretKey}`).toString('base64')}`;

  async function call<T>(path: string, shape: z.ZodType<T>, post?: { key: string; body: string }): Promise<T> {
    const headers = { authorization, ...(post && { 'Idempotence-Key': post.key, 'content-type': 'application/json' }) };
    const request = { method: post ? 'POST' : 'GET', headers, body: post?.body, signal: AbortSignal.timeout(timeout) };
    for (let tries = 1; ; tries += 1) {
      const response = await fetch(`${baseUrl}${path}`, request);
      if (response.status === 200) return shape.parse(await response.json());
      const { code, parameter, retry_after } = ErrorBody.parse(await response.json().catch(() => null));

      const isBusy = response.status === 202 || response.status === 429;
      if (isBusy && tries < TRIES) {
        const pause = Math.min(MAX_PAUSE, retry_after ?? FIRST_PAUSE * tries);
        await new Promise<void>((resume) => timers.after(pause + random.below(Math.ceil(pause / 4) + 1), resume));
        continue;
      }
      if (response.status === 401 || response.status === 403) {
        log.error({ code }, 'YooKassa refuses the shop or its key');
        if (code !== undefined) throw new ShopRefused(code);
      }
      // A clash of keys proves only that the first request arrived. Without a code, the answer is not YooKassa's.
      const isDefinite = !isBusy && response.status < 500 && code !== undefined && parameter !== 'Idempotence-Key';
      if (isDefinite) throw new ProviderRefused(parameter ? `${code}: ${parameter}` : code);
      throw new Error(`YooKassa answered ${response.status} ${code ?? ''}`.trim());
    }
  }

  return {
    get: (path, shape) => call(path, shape),
    post: (path, key, body, shape) => call(path, shape, { key, body: JSON.stringify(body) }),
    async list<T>(path: string, filters: Record<string, string>, item: z.ZodType<T>): Promise<T[]> {
      const Page = z.object({ items: z.array(item), next_cursor: z.string().optional() });
      const query = new URLSearchParams({ ...filters, limit: '100' });
      const items: T[] = [];
      for (;;) {
        const page = await call(`${path}?${query}`, Page);
        items.push(...page.items);
        if (!page.next_cursor) return items;
        query.set('cursor', page.next_cursor);
      }
    },
  };
}
