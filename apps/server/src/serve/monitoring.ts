import { SECOND } from '@river-ferry/domain/time';
import { count, isNull, sql } from 'drizzle-orm';
import Fastify from 'fastify';
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { attentionItems } from '../features/attention/tables.ts';
import { atInstant } from '../infra/database/columns.ts';
import type { App, Feature } from '../infra/feature.ts';
import { StartError } from '../infra/settings.ts';
import { jobs } from '../infra/tables.ts';

export interface Monitoring {
  /** Measures the instance that it is added to. */
  feature: Feature;
  countError(): void;
  /** `/health` and `/metrics` have a port of their own, which the proxy never forwards to. */
  listen(host: string, port: number): Promise<void>;
}

export function createMonitoring(): Monitoring {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const named = <Label extends string>(name: string, help: string, ...labelNames: Label[]) => ({
    name: `river_ferry_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  const requests = new Histogram({
    ...named('request_seconds', 'Time to answer a request', 'method', 'route', 'status'),
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
  });
  const errors = new Counter(named('errors_total', 'Lines logged as errors'));
  const sockets = new Gauge(named('sockets', 'Open WebSockets'));
  const databaseUp = new Gauge(named('database_up', 'Whether the database answers'));
  const jobDelay = new Gauge(named('job_delay_seconds', 'How long the oldest due job has waited', 'lane'));
  const jobsFailing = new Gauge(named('jobs_failing', 'Jobs that have failed three times or more in a row', 'lane'));
  const attention = new Gauge(named('attention_items', 'Open items that wait for staff', 'kind'));
  let measured: App | undefined;

  async function readBacklog(app: App): Promise<void> {
    await app.read(async ({ db, now }) => {
      const delay = sql<number>`greatest(0, extract(epoch from ${atInstant(now)} - min(${jobs.runAt})))::float`;
      const failing = sql<number>`(count(*) filter (where ${jobs.attempts} >= 3))::int`;
      const lanes = await db.select({ lane: jobs.lane, delay, failing }).from(jobs).groupBy(jobs.lane);
      for (const lane of jobs.lane.enumValues) {
        const row = lanes.find((each) => each.lane === lane);
        jobDelay.set({ lane }, row?.delay ?? 0);
        jobsFailing.set({ lane }, row?.failing ?? 0);
      }
      const { kind, settledAt } = attentionItems;
      const open = await db
        .select({ kind, items: count() })
        .from(attentionItems)
        .where(isNull(settledAt))
        .groupBy(kind);
      attention.reset();
      for (const { kind, items } of open) attention.set({ kind }, items);
    });
  }

  const server = Fastify({ forceCloseConnections: true });
  server.get('/health', async () => ({ alive: true }));
  server.get('/metrics', async (_request, reply) => {
    const isUp = (await measured?.database.isUp()) ?? false;
    databaseUp.set(Number(isUp));
    if (measured && isUp) await readBacklog(measured);
    return reply.type(registry.contentType).send(await registry.metrics());
  });

  return {
    countError: () => errors.inc(),
    async listen(host, port) {
      await server.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
        throw new StartError(`Cannot listen on ${host}, port ${port} (${code}): check METRICS_HOST and METRICS_PORT.`);
      });
    },
    feature: {
      mount(api, app) {
        measured = app;
        api.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
          requests.observe({ method, route: routeOptions.url ?? 'none', status }, elapsedTime / SECOND);
          done();
        });
        api.server.on('upgrade', (_request, socket) => {
          sockets.inc();
          socket.once('close', () => sockets.dec());
        });
      },
    },
  };
}
