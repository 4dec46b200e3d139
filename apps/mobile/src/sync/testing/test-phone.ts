import { getMe } from '@river-ferry/contract/accounts';
import { createApi } from '@river-ferry/contract/client';
import type { AppName, Notification } from '@river-ferry/contract/notifications';
import type { Account } from '../account.ts';
import type { View } from '../collection.ts';
import { watchNotifications } from '../notifications.ts';
import { Phone } from '../phone.ts';
import type { Cancel, DeviceClock, Ports, SqlDriver } from '../ports.ts';
import { type Reminder, watchReminders } from '../reminders.ts';
import type { Resource } from '../resource.ts';
import type { Signal, TestNetwork } from './test-network.ts';

export interface TestPhoneParts extends Pick<Ports, 'clock' | 'random' | 'newId' | 'onError'> {
  app: AppName;
  disk: SqlDriver;
  network: TestNetwork;
}

/** A phone with no screen: the real sync code on a real SQLite, which can lose its signal or be killed at any point. */
export class TestPhone {
  readonly network: TestNetwork;
  /** Outlives a restart, as does the keychain. */
  readonly disk: SqlDriver;
  readonly keychain = new Map<string, string>();
  /** Every notification that it has shown. */
  readonly shown: Notification[] = [];
  reminders: Reminder[] = [];
  /** How far its clock is ahead of the server's. */
  skew = 0;
  readonly #parts: TestPhoneParts;
  #run: { isAlive: boolean; statementsLeft: number } = { isAlive: false, statementsLeft: 0 };
  #phone: Phone | undefined;

  constructor(parts: TestPhoneParts) {
    this.#parts = parts;
    this.network = parts.network;
    this.disk = parts.disk;
  }

  get phone(): Phone {
    if (!this.#phone) throw new Error('The app has not been started');
    return this.#phone;
  }

  get account(): Account {
    return this.phone.account;
  }

  get isRunning(): boolean {
    return this.#run.isAlive;
  }

  /** What a screen would show now. Like a screen that stays open, it keeps the resource fresh until a restart. */
  async show<Data, Row, Params = void>(resource: Resource<Data, Row, Params>, params?: Params): Promise<View<Data>> {
    const collection = this.account.open(resource, params as Params);
    collection.hold();
    await collection.loaded;
    return collection.view();
  }

  /** Takes over a session that the test opened. */
  async signIn({ token }: { token: string }): Promise<void> {
    const user = await createApi({ transport: this.network.server.transport, token: () => token })(getMe);
    await this.phone.signIn(token, user);
  }

  /** The system tells the app of `up` and `down`. It knows nothing of the other two. */
  setSignal(signal: Signal): void {
    const wasDown = this.network.signal === 'down';
    this.network.signal = signal;
    if (signal === 'down') this.network.cutSockets();
    if (wasDown !== (signal === 'down')) void this.phone.link.probeAfresh();
  }

  /** The app dies with no chance to tidy up: now, or as it is about to run a later SQL statement. */
  kill({ afterStatements = 0 } = {}): void {
    this.#run.statementsLeft = afterStatements;
    if (afterStatements > 0) return;
    this.#run.isAlive = false;
    this.network.cutSockets();
  }

  async restart(): Promise<void> {
    this.kill();
    // What SQLite does when it opens a file with a transaction left unfinished.
    await this.disk.query('savepoint probe', []);
    await this.disk.query('rollback', []);
    const phone = await Phone.start(this.#portsOfNewRun());
    this.#phone = phone;

    let cancels: Cancel[] = [];
    const watch = (): void => {
      for (const cancel of cancels) cancel();
      cancels = [
        watchNotifications(phone.account, phone.settings, this.#parts.app, (shown) => this.shown.push(shown)),
        watchReminders(phone.account, (reminders) => {
          this.reminders = reminders;
        }),
      ];
    };
    phone.sessionChanged.listen(watch);
    watch();
  }

  #portsOfNewRun(): Ports {
    const run = { isAlive: true, statementsLeft: Number.POSITIVE_INFINITY };
    this.#run = run;
    const { clock, random, newId, onError } = this.#parts;
    const whileAlive =
      <Args extends unknown[], Result>(work: (...args: Args) => Promise<Result>) =>
      (...args: Args): Promise<Result> =>
        new Promise((resolve, reject) => {
          if (!run.isAlive) return;
          work(...args).then(
            (result) => run.isAlive && resolve(result),
            (error) => run.isAlive && reject(error),
          );
        });
    const deviceClock: DeviceClock = {
      now: () => clock.now() + this.skew,
      after: (delay, callback) => clock.after(delay, () => run.isAlive && callback()),
    };
    return {
      clock: deviceClock,
      uptime: () => clock.now(),
      random,
      newId,
      onError,
      http: whileAlive((request) => this.network.http(request)),
      sql: {
        query: whileAlive(async (sql, params) => {
          if (run.statementsLeft-- > 0) return this.disk.query(sql, params);
          this.kill();
          return [];
        }),
      },
      secrets: {
        get: whileAlive(async (key) => this.keychain.get(key) ?? null),
        set: whileAlive(async (key, value) => void this.keychain.set(key, value)),
        remove: whileAlive(async (key) => void this.keychain.delete(key)),
      },
      openSocket: (listener) =>
        this.network.openSocket({
          onOpen: () => run.isAlive && listener.onOpen(),
          onMessage: (text) => run.isAlive && listener.onMessage(text),
          onClose: (code) => run.isAlive && listener.onClose(code),
        }),
    };
  }
}
