import { randomBytes } from 'node:crypto';
import { ACCOUNTS } from '../../apps/server/src/demo/seed/accounts.ts';
import { keepVolgaAhead, seed } from '../../apps/server/src/demo/seed/seed.ts';
import { seedVolga } from '../../apps/server/src/demo/seed/volga.ts';
import { systemClock } from '../../apps/server/src/infra/clock.ts';
import { YOOKASSA_CALLBACK_PATH } from '../../apps/server/src/providers/payments/yookassa/callbacks.ts';
import { changeOnce } from '../../apps/server/src/serve/service.ts';
import { type ExpoPushSimulator, startExpoPush } from '../../apps/server/src/testing/simulators/expo-push.ts';
import { type SmsRuSimulator, startSmsRu } from '../../apps/server/src/testing/simulators/sms-ru.ts';
import { type SmtpSimulator, startSmtp } from '../../apps/server/src/testing/simulators/smtp.ts';
import { startYooKassa, type YooKassaSimulator } from '../../apps/server/src/testing/simulators/yookassa.ts';
import { freePorts } from '../../scripts/support/ports.ts';
import { type RunningCommand, riverFerry } from './command.ts';
import type { Demo } from './demo.ts';
import { startReverseProxy } from './proxy.ts';

export interface ServiceInstance {
  origin: string;
  metricsOrigin: string;
  /** The process of the latest start. */
  command(): RunningCommand;
  /** What all its starts have printed. */
  output(): string;
  /** Resolves when it is ready. */
  start(env?: NodeJS.ProcessEnv): Promise<void>;
}

/** `signIn` and `open` take it in place of a demo. `accounts.code` is the one that was last sent by SMS. */
export interface Service extends Pick<Demo, 'urls' | 'accounts' | 'now' | 'settlePayment' | 'output'> {
  env: NodeJS.ProcessEnv;
  /** Not started yet. The proxy sends the passenger app to the first, and the captain app and the office to the second. */
  instances: [ServiceInstance, ServiceInstance];
  shop: YooKassaSimulator;
  sms: SmsRuSimulator;
  smtp: SmtpSimulator;
  push: ExpoPushSimulator;
  /** Puts in the demo's carriers, accounts and timetable. */
  seed(): Promise<void>;
  /** Runs another `river-ferry` command with the same settings. */
  run(args: string[], env?: NodeJS.ProcessEnv): Promise<{ code: number | null; output: string }>;
  stop(): Promise<void>;
}

function instanceAt(port: number, common: NodeJS.ProcessEnv): ServiceInstance & { kill(): Promise<unknown> } {
  const origin = `http://127.0.0.1:${port}`;
  const starts: RunningCommand[] = [];
  return {
    origin,
    metricsOrigin: `http://127.0.0.1:${port + 3}`,
    command() {
      const latest = starts.at(-1);
      if (!latest) throw new Error('This instance has not been started');
      return latest;
    },
    output: () => starts.map((command) => command.output()).join(''),
    start(env) {
      const command = riverFerry(['serve'], { ...common, PORT: String(port), ...env });
      starts.push(command);
      return command.ready(origin);
    },
    kill: () => Promise.all(starts.map((command) => command.stop('SIGKILL'))),
  };
}

/** Two instances of the built `river-ferry serve` behind one proxy, with the real adapters on the simulators. */
export async function prepareService(databaseUrl: string, settings: NodeJS.ProcessEnv = {}): Promise<Service> {
  const simulators = await Promise.all([startYooKassa(systemClock), startSmsRu(), startSmtp(), startExpoPush()]);
  const [shop, sms, smtp, push] = simulators;
  const port = await freePorts(8);
  const proxy = await startReverseProxy([port, port + 5, port + 6]);
  const urlOf = (offset: number): string => `http://localhost:${proxy.firstPort + offset}`;
  const urls = { passenger: urlOf(0), captain: urlOf(1), office: urlOf(2) };
  const env = {
    DATABASE_URL: databaseUrl,
    MASTER_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: urls.passenger,
    MAP_STYLE_URL: `${urls.passenger}/no-map.json`,
    DRAIN_SECONDS: '0',
    YOOKASSA_URL: shop.baseUrl,
    YOOKASSA_SHOP_ID: shop.shopId,
    YOOKASSA_SECRET_KEY: shop.secretKey,
    YOOKASSA_CALLBACK_SENDERS: '127.0.0.1',
    SMS_RU_URL: sms.baseUrl,
    SMS_RU_API_ID: sms.apiId,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'River Ferry <tickets@example.com>',
    EXPO_BASE_URL: push.baseUrl,
    ...settings,
  };
  const instances = [instanceAt(port, env), instanceAt(port + 4, env)] as const;
  // To the instance that did not create the payment.
  shop.options.callbackUrl = urls.captain + YOOKASSA_CALLBACK_PATH;

  return {
    env,
    urls,
    instances: [...instances],
    shop,
    sms,
    smtp,
    push,
    get accounts() {
      return { ...ACCOUNTS, code: /\d{6}/.exec(sms.sent.at(-1)?.msg ?? '')?.[0] ?? '' };
    },
    now: async () => Date.now(),
    output: () => instances.map((instance) => instance.output()).join(''),
    async settlePayment(paymentId, status) {
      const payment = shop.payments.find(({ metadata }) => metadata?.paymentId === paymentId);
      await shop.finish(String(payment?.id), status === 'cancelled' ? 'general_decline' : undefined);
    },
    seed: () =>
      changeOnce(env, async (tx) => {
        await seed(tx, seedVolga);
        await keepVolgaAhead(tx);
      }),
    async run(args, own) {
      const command = riverFerry(args, { ...env, ...own });
      return { code: await command.exited, output: command.output() };
    },
    async stop() {
      await Promise.all(instances.map((instance) => instance.kill()));
      proxy.close();
      await Promise.all(simulators.map((simulator) => simulator.close()));
    },
  };
}
