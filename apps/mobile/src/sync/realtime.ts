import {
  CLOSE_CODES,
  type ClientFrame,
  HEARTBEAT_INTERVAL,
  MAX_TOPICS,
  ServerFrame,
} from '@river-ferry/contract/realtime';
import type { Topic, TopicEvent } from '@river-ferry/contract/topics';
import { type Instant, SECOND } from '@river-ferry/domain/time';
import type { Cancel, Ports, Socket } from './ports.ts';
import { Signal } from './signal.ts';
import { readJson } from './store/store.ts';
import { Backoff, Timer } from './timers.ts';

const ANSWER_LIMIT = 10 * SECOND;

export interface TopicListener {
  onEvent(event: TopicEvent): void;
  /** Events may have been missed, or access has ended: fetch what the topic is about. */
  onGap?(): void;
}

export interface RealtimeContext {
  ports: Ports;
  onServerTime(now: Instant): void;
  /** The socket broke. `isSessionRefused` if the server says that the token is no good. */
  onLost(isSessionRefused: boolean): void;
}

/** The socket. It only brings news, so losing it costs nothing but a refresh. */
export class Realtime {
  /** Emitted when an attempt to connect and subscribe has ended, either way. */
  readonly settled = new Signal();
  readonly #context: RealtimeContext;
  readonly #listeners = new Map<string, Set<TopicListener>>();
  readonly #states = new Map<string, 'asked' | 'live'>();
  readonly #reconnect: Backoff;
  readonly #heartbeat: Timer;
  readonly #deadline: Timer;
  #token: string | null = null;
  #socket: Socket | null = null;
  #isReady = false;

  constructor(context: RealtimeContext) {
    this.#context = context;
    this.#reconnect = new Backoff(context.ports);
    this.#heartbeat = new Timer(context.ports.clock);
    this.#deadline = new Timer(context.ports.clock);
  }

  get isConnecting(): boolean {
    return this.#socket !== null && (!this.#isReady || [...this.#states.values()].includes('asked'));
  }

  isLive(topic: Topic): boolean {
    return this.#states.get(topic) === 'live';
  }

  /** Connects and stays connected. An open socket is tested, since it may have died while the app slept. */
  start(token: string): void {
    this.#token = token;
    if (this.#isReady) this.#ping();
    else if (!this.#socket) this.#connect(token);
  }

  stop(): void {
    this.#token = null;
    this.#reconnect.reset();
    this.#hangUp();
  }

  follow(topic: Topic, listener: TopicListener): Cancel {
    const listeners = this.#listeners.get(topic) ?? new Set();
    this.#listeners.set(topic, listeners.add(listener));
    this.#subscribe([topic]);
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      this.#listeners.delete(topic);
      if (this.#states.delete(topic)) this.send({ type: 'unsubscribe', topics: [topic] });
    };
  }

  /** Asks again for refused topics: a queued order has no topic until it reaches the server. */
  resubscribe(): void {
    this.#subscribe([...this.#listeners.keys()]);
  }

  /** False if there is no socket to carry it. */
  send(frame: ClientFrame): boolean {
    if (this.#isReady) this.#socket?.send(JSON.stringify(frame));
    return this.#isReady;
  }

  #subscribe(wanted: string[]): void {
    const topics = wanted.filter((topic) => !this.#states.has(topic)).slice(0, MAX_TOPICS - this.#states.size);
    if (topics.length === 0 || !this.send({ type: 'subscribe', topics })) return;
    for (const topic of topics) this.#states.set(topic, 'asked');
  }

  #connect(token: string): void {
    this.#reconnect.clear();
    this.#deadline.set(ANSWER_LIMIT, () => this.#lose());
    const socket = this.#context.ports.openSocket({
      onOpen: () => {
        if (this.#socket === socket) socket.send(JSON.stringify({ type: 'hello', token } satisfies ClientFrame));
      },
      onMessage: (text) => {
        const frame = this.#socket === socket ? readJson(ServerFrame, text) : undefined;
        if (frame) this.#receive(frame);
      },
      onClose: (code) => {
        if (this.#socket === socket) this.#lose(code);
      },
    });
    this.#socket = socket;
  }

  #receive(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        this.#isReady = true;
        this.#onBeat(frame.now);
        this.resubscribe();
        break;
      case 'pong':
        // Only a socket that has lasted a heartbeat has earned a quick reconnection.
        this.#reconnect.reset();
        this.#onBeat(frame.now);
        break;
      case 'subscribed':
        for (const topic of frame.topics.filter((name) => this.#states.has(name))) {
          this.#states.set(topic, 'live');
          this.#tellOfGap(topic);
        }
        break;
      case 'dropped': {
        const wasLive = this.#states.get(frame.topic) === 'live';
        this.#states.delete(frame.topic);
        if (wasLive) this.#tellOfGap(frame.topic);
        break;
      }
      case 'event':
        for (const listener of [...(this.#listeners.get(frame.topic) ?? [])]) listener.onEvent(frame.event);
        return;
      case 'gap':
        for (const topic of this.#listeners.keys()) this.#tellOfGap(topic);
        return;
      case 'refused':
        return;
    }
    if (!this.isConnecting) this.settled.emit();
  }

  #tellOfGap(topic: string): void {
    for (const listener of [...(this.#listeners.get(topic) ?? [])]) listener.onGap?.();
  }

  #onBeat(serverNow: Instant): void {
    this.#context.onServerTime(serverNow);
    this.#deadline.clear();
    this.#heartbeat.set(HEARTBEAT_INTERVAL, () => this.#ping());
  }

  #ping(): void {
    if (this.#deadline.isSet) return;
    this.#deadline.set(ANSWER_LIMIT, () => this.#lose());
    this.send({ type: 'ping' });
  }

  #lose(code?: number): void {
    const token = this.#token;
    const wasReady = this.#isReady;
    const isSessionRefused = code === CLOSE_CODES.notSignedIn;
    this.#hangUp();
    if (token !== null) this.#reconnect.retry(() => this.#connect(token));
    if (wasReady || isSessionRefused) this.#context.onLost(isSessionRefused);
  }

  #hangUp(): void {
    const socket = this.#socket;
    this.#socket = null;
    this.#isReady = false;
    this.#states.clear();
    this.#heartbeat.clear();
    this.#deadline.clear();
    socket?.close();
    this.settled.emit();
  }
}
