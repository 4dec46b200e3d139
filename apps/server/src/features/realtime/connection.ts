import {
  CLOSE_CODES,
  ClientFrame,
  MAX_FRAMES_PER_WINDOW,
  RATE_WINDOW,
  realtimeRefusals,
  type ServerFrame,
  SILENCE_LIMIT,
} from '@river-ferry/contract/realtime';
import { commonRefusals, invalidRequest, Refusal } from '@river-ferry/contract/refusal';
import { type Topic, topic } from '@river-ferry/contract/topics';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import type { Cancel } from '../../infra/clock.ts';
import type { App, Caller } from '../../infra/feature.ts';
import type { Scope } from '../../infra/scope.ts';
import { authenticate } from '../accounts/index.ts';
import type { ReportHandler } from './reports.ts';
import { type Subscriber, Subscriptions } from './subscriptions.ts';

/** A reader that is this far behind is cut off. It reconnects and fetches what it missed. */
const MAX_UNSENT_BYTES = 128 * 1024;
const HELLO_LIMIT = 2 * RATE_WINDOW;
/** Some access ends by time alone, and a request to check again can be lost between instances. */
export const ROUTINE_CHECK_INTERVAL = 5 * MINUTE;

/** The part of a WebSocket that a connection uses, so that a simulation can stand in for it. */
export interface Wire {
  readonly bufferedAmount: number;
  send(text: string): void;
  close(code: number): void;
  /** Closes without waiting for what is unsent. */
  terminate(): void;
}

export interface Host {
  app: App;
  reports: readonly ReportHandler[];
  /** Like `app.read`, but only a few at once, so that a crowd reconnecting leaves the pool to paying requests. */
  read<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
  /** Null if the user has too many sockets; otherwise gives the place back when called. */
  admit(userId: string): Cancel | null;
  onEnd(connection: Connection): void;
}

/** One socket's conversation. Its work runs one piece at a time, in the order of arrival. */
export class Connection implements Subscriber {
  readonly #host: Host;
  readonly #wire: Wire;
  readonly #subscriptions: Subscriptions;
  readonly #cancels: Cancel[] = [];
  #token: string | null = null;
  #caller: Caller | null = null;
  #work = Promise.resolve();
  #backlog = 0;
  #spent = 0;
  #silentFor = 0;
  #uncheckedFor: number;
  #hasEnded = false;

  constructor(host: Host, wire: Wire) {
    this.#host = host;
    this.#wire = wire;
    this.#subscriptions = new Subscriptions(host.app, this);
    // Sockets that arrive together must not come due together.
    this.#uncheckedFor = host.app.random.below(ROUTINE_CHECK_INTERVAL);
  }

  receive(text: string): void {
    if (this.#hasEnded) return;
    const frame = parseFrame(text);
    this.#spent += frame instanceof Refusal || frame.type !== 'subscribe' ? 1 : Math.max(1, frame.topics.length);
    if (this.#spent > MAX_FRAMES_PER_WINDOW || this.#backlog > MAX_FRAMES_PER_WINDOW) {
      this.#refuse(commonRefusals.rate_limited({ retryAfterSeconds: RATE_WINDOW / SECOND }), CLOSE_CODES.tooFast);
    } else if (frame instanceof Refusal) {
      this.#refuse(frame);
    } else if (this.#token === null && frame.type !== 'hello') {
      this.#refuse(commonRefusals.not_signed_in(), CLOSE_CODES.notSignedIn);
    } else {
      this.#silentFor = 0;
      this.#obey(frame);
    }
  }

  send(frame: ServerFrame): void {
    if (this.#hasEnded) return;
    if (this.#wire.bufferedAmount <= MAX_UNSENT_BYTES) {
      this.#wire.send(JSON.stringify(frame));
    } else {
      this.end();
      this.#wire.terminate();
    }
  }

  requestCheck(topics: Topic[]): void {
    const trustAgain = this.#subscriptions.doubt(topics);
    this.#queue(async () => {
      await this.#check(topics);
      trustAgain();
    });
  }

  /** This instance may have missed events, and with them word that access has ended. */
  catchUp(): void {
    if (this.#token === null) return;
    this.requestCheck(this.#subscriptions.topics);
    this.#queue(async () => this.send({ type: 'gap' }));
  }

  /** Called every `RATE_WINDOW`. Counting calls, not reading the clock, lets the demo's clock jump. */
  tick(): void {
    this.#spent = 0;
    this.#silentFor += RATE_WINDOW;
    this.#uncheckedFor += RATE_WINDOW;
    if (this.#silentFor >= (this.#token === null ? HELLO_LIMIT : SILENCE_LIMIT)) {
      this.close(CLOSE_CODES.silent);
    } else if (this.#caller && this.#uncheckedFor >= ROUTINE_CHECK_INTERVAL) {
      this.#uncheckedFor = 0;
      this.#queue(() => this.#check(this.#subscriptions.topics));
    }
  }

  close(code: number): void {
    if (this.#hasEnded) return;
    this.end();
    this.#wire.close(code);
  }

  /** The wire has closed. */
  end(): void {
    this.#hasEnded = true;
    this.#subscriptions.remove(this.#subscriptions.topics);
    for (const cancel of this.#cancels.splice(0)) cancel();
    this.#host.onEnd(this);
  }

  /** Resolves when the work that has arrived so far is done. */
  settled(): Promise<void> {
    return this.#work;
  }

  #obey(frame: ClientFrame): void {
    switch (frame.type) {
      case 'hello':
        if (this.#token === null) this.#queue(() => this.#welcome());
        else this.#refuse(invalidRequest([{ path: ['type'], message: 'Only the first frame may be hello' }]));
        this.#token ??= frame.token;
        break;
      case 'subscribe':
        this.#queue(() => this.#subscribe(frame.topics));
        break;
      case 'unsubscribe':
        this.#queue(async () => this.#subscriptions.remove(frame.topics));
        break;
      case 'report':
        this.#queue(() => this.#takeReport(frame.name, frame.payload));
        break;
      case 'ping':
        this.#queue(async () => this.send({ type: 'pong', now: this.#host.app.clock.now() }));
        break;
    }
  }

  async #welcome(): Promise<void> {
    const { app, admit } = this.#host;
    await this.#check([]);
    if (!this.#caller || this.#hasEnded) return;
    const leave = admit(this.#caller.userId);
    if (!leave) return this.#refuse(realtimeRefusals.too_many_sockets(), CLOSE_CODES.tooFast);
    // The end of a session is announced on its user's topic, whether or not this socket follows it.
    const watcher = { onEvent: () => undefined, onRecheck: () => this.requestCheck(this.#subscriptions.topics) };
    this.#cancels.push(leave, app.hub.subscribe(topic('user', this.#caller.userId), watcher));
    this.send({ type: 'ready', now: app.clock.now() });
  }

  async #subscribe(names: string[]): Promise<void> {
    const asked = this.#subscriptions.add(names);
    const trust = this.#subscriptions.doubt(asked);
    const topics = await this.#check(asked);
    if (topics.length > 0) this.send({ type: 'subscribed', topics });
    trust();
  }

  /** Checks the session, then the topics. Gives those that stand. */
  #check(topics: Topic[]): Promise<Topic[]> {
    return this.#host.read(async (scope) => {
      if (this.#hasEnded) return [];
      const caller = await authenticate(scope, this.#token ?? '');
      this.#caller = caller instanceof Refusal ? null : caller;
      if (!(caller instanceof Refusal)) return this.#subscriptions.judge(scope, caller, topics);
      this.#refuse(caller, CLOSE_CODES.notSignedIn);
      return [];
    });
  }

  async #takeReport(name: string, payload: unknown): Promise<void> {
    const { app, reports } = this.#host;
    const handler = reports.find(({ report }) => report.name === name);
    if (!handler) return this.#refuse(invalidRequest([{ path: ['name'], message: 'There is no such report' }]));
    const parsed = handler.report.payload.safeParse(payload);
    if (!parsed.success) return this.#refuse(invalidRequest(parsed.error.issues));
    try {
      if (this.#caller) await handler.run(app, this.#caller, parsed.data);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.#refuse(error);
    }
  }

  #refuse(refusal: Refusal, closeCode?: number): void {
    this.send({ type: 'refused', error: refusal.body });
    if (closeCode) this.close(closeCode);
  }

  /** A fault closes the socket: an unfinished check must not leave a topic open, and the client starts afresh. */
  #queue(work: () => Promise<unknown>): void {
    this.#backlog += 1;
    this.#work = this.#work.then(async () => {
      try {
        if (!this.#hasEnded) await work();
      } catch (err) {
        this.#host.app.log.error({ err }, 'A socket failed');
        this.close(CLOSE_CODES.serverError);
      }
      this.#backlog -= 1;
    });
  }
}

function parseFrame(text: string): ClientFrame | Refusal {
  try {
    const parsed = ClientFrame.safeParse(JSON.parse(text));
    return parsed.success ? parsed.data : invalidRequest(parsed.error.issues);
  } catch {
    return invalidRequest([{ path: [], message: 'A frame must be JSON' }]);
  }
}
