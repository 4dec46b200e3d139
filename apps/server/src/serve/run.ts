import { setTimeout as sleep } from 'node:timers/promises';
import { crashOf } from '@river-ferry/contract/crashes';
import { SECOND } from '@river-ferry/domain/time';
import type { Instance } from '../app.ts';
import { claimOrigins, WEB_APPS } from '../cli/origins.ts';
import { stopOnSignal } from '../cli/shutdown.ts';
import { serveWebApps } from '../cli/web-apps.ts';
import { createCrashReports } from './crash-reports.ts';
import { connect } from './database.ts';
import { readVariables, Variables } from './environment.ts';
import { createLog, requestLog } from './log.ts';
import { createMonitoring } from './monitoring.ts';
import { openService } from './service.ts';

const DATABASE_PATIENCE_SECONDS = 120;
/** Longer than a provider may take to answer a call that is under way. */
const TIME_TO_FINISH = 40 * SECOND;

export async function runService(environment: NodeJS.ProcessEnv): Promise<void> {
  const variables = readVariables(Variables, environment);
  const { HOST: host, PORT: port, METRICS_PORT: metricsPort = port + WEB_APPS.length } = variables;
  const monitoring = createMonitoring();
  const crashes = variables.CRASH_REPORTS_DSN ? createCrashReports(variables.CRASH_REPORTS_DSN) : undefined;
  let reporting: Promise<void> | undefined;
  const log = createLog(variables.LOG_LEVEL, (err) => {
    monitoring.countError();
    if (err) reporting = crashes?.send('server', crashOf(err));
  });
  // Whatever a lost promise was doing is in a transaction or a job, and will be done again.
  process.on('unhandledRejection', (err) => log.error({ err }, 'A failure went unhandled'));
  process.on('uncaughtException', async (err) => {
    log.fatal({ err }, 'The server crashed');
    await reporting;
    process.exit(1);
  });

  const origins = await claimOrigins(host, port, { host: 'HOST', port: 'PORT' });
  await monitoring.listen(variables.METRICS_HOST, metricsPort);
  let running: Instance | undefined;
  const notice = variables.DRAIN_SECONDS * SECOND;
  stopOnSignal(async () => {
    if (!running) return;
    log.info('Draining');
    running.withdraw();
    await sleep(notice);
    await origins.close();
    await running.stop();
    log.info('Stopped');
  }, notice + TIME_TO_FINISH);

  const database = await connect(variables, log, DATABASE_PATIENCE_SECONDS);
  const features = [requestLog, monitoring.feature, ...(crashes ? [crashes.feature] : [])];
  const service = await openService(variables, { database, log }, features);
  await serveWebApps(service.server, port);
  await service.server.ready();
  running = service;
  service.start();
  origins.open(service.server.server);
  log.info({ host, port, metricsPort }, 'Ready');
}
