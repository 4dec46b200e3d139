import { randomUUID } from 'node:crypto';
import { AppCrash, CRASH_PATH, type Crash } from '@river-ferry/contract/crashes';
import { HOUR, SECOND } from '@river-ferry/domain/time';
import { LRUCache } from 'lru-cache';
import manifest from '../../../../package.json' with { type: 'json' };
import type { Feature } from '../infra/feature.ts';

export interface CrashReports {
  /** Never fails, and sends the same crash once an hour. */
  send(source: 'server' | AppCrash['app'], crash: Crash): Promise<void>;
  /** Takes the apps' reports, so that no phone ever talks to the collector. */
  feature: Feature;
}

const MOST_AN_HOUR = 100;
const MAX_REPORT_BYTES = 8192;

function frameOf(text: string): object {
  const [filename, line, column] = text.split(':');
  return { filename, lineno: Number(line), colno: Number(column) };
}

/** Speaks Sentry's envelope protocol directly: an SDK gathers requests, addresses and messages unless told not to. */
export function createCrashReports(dsn: string): CrashReports {
  const { origin, username: key, pathname } = new URL(dsn);
  const url = `${origin}${pathname.replace(/\/(\d+)$/, '/api/$1')}/envelope/`;
  const headers = {
    'content-type': 'application/x-sentry-envelope',
    'x-sentry-auth': `Sentry sentry_version=7, sentry_key=${key}, sentry_client=${manifest.name}/${manifest.version}`,
  };
  // Apart, so that a flood of reports from outside can't crowd out the server's own.
  const recently = (): LRUCache<string, true> => new LRUCache({ max: MOST_AN_HOUR, ttl: HOUR, ttlAutopurge: true });
  const [ownSent, appsSent] = [recently(), recently()];

  async function send(source: string, { name, frames }: Crash): Promise<void> {
    const sent = source === 'server' ? ownSent : appsSent;
    const identity = [source, name, ...frames].join(' ');
    if (sent.has(identity) || sent.size >= MOST_AN_HOUR) return;
    sent.set(identity, true);

    const id = { event_id: randomUUID().replaceAll('-', '') };
    const event = {
      ...id,
      timestamp: new Date().toISOString(),
      platform: 'javascript',
      level: 'error',
      release: `${manifest.name}@${manifest.version}`,
      tags: { source },
      exception: { values: [{ type: name, stacktrace: { frames: frames.map(frameOf).reverse() } }] },
    };
    const body = [id, { type: 'event' }, event].map((line) => `${JSON.stringify(line)}\n`).join('');
    await fetch(url, { method: 'POST', headers, body, signal: AbortSignal.timeout(3 * SECOND) })
      .then((response) => response.arrayBuffer())
      .catch(() => sent.delete(identity));
  }

  return {
    send,
    feature: {
      mount(server) {
        const options = { schema: { body: AppCrash }, bodyLimit: MAX_REPORT_BYTES };
        server.post<{ Body: AppCrash }>(CRASH_PATH, options, async ({ body: { app, ...crash } }) => {
          await send(app, crash);
          return {};
        });
      },
    },
  };
}
