import { changed, type Topic, type TopicEvent } from '@river-ferry/contract/topics';
import type { Logger } from 'pino';
import type { Cancel, Timers } from './clock.ts';
import type { Channel } from './database/database.ts';

export interface Listener {
  onEvent(topic: Topic, event: TopicEvent): void;
  /** The right to this topic may have ended. */
  onRecheck(topic: Topic): void;
}

/** Carries events to this instance's listeners at once, and to other instances in batches. */
export interface Hub {
  publish(topic: Topic, event: TopicEvent): void;
  recheck(topic: Topic): void;
  subscribe(topic: Topic, listener: Listener): Cancel;
  /** Called when events from other instances may have been missed, so that listeners catch up. */
  onGap(callback: () => void): Cancel;
  flush(): Promise<void>;
}

/** A null event asks for a recheck. */
type Message = [Topic, TopicEvent | null];

const BATCH_PAUSE = 20;
/** PostgreSQL takes a NOTIFY payload of under 8,000 bytes. */
const MAX_BATCH_BYTES = 7800;

export async function createHub(instance: string, channel: Channel | null, timers: Timers, log: Logger): Promise<Hub> {
  const listeners = new Map<Topic, Set<Listener>>();
  const gapCallbacks = new Set<() => void>();
  // A set, so that a burst of equal hints travels once.
  let outgoing = new Set<string>();
  let cancelFlush: Cancel | null = null;
  let hasLostEvents = false;

  function deliver([topic, event]: Message): void {
    for (const listener of [...(listeners.get(topic) ?? [])]) {
      try {
        if (event) listener.onEvent(topic, event);
        else listener.onRecheck(topic);
      } catch (err) {
        log.error({ err }, 'A listener failed');
      }
    }
  }

  function spread(message: Message): void {
    deliver(message);
    if (!channel) return;
    const [topic, event] = message;
    const text = JSON.stringify(message);
    const fits = !event || Buffer.byteLength(text) < MAX_BATCH_BYTES;
    outgoing.add(fits ? text : JSON.stringify([topic, changed(event.what)]));
    cancelFlush ??= timers.after(BATCH_PAUSE, () => void flush());
  }

  async function flush(): Promise<void> {
    const batches: string[][] = [];
    let bytes = MAX_BATCH_BYTES;
    for (const text of outgoing) {
      const size = Buffer.byteLength(text) + 1;
      if (bytes + size > MAX_BATCH_BYTES) [batches[batches.length], bytes] = [[], 0];
      batches.at(-1)?.push(text);
      bytes += size;
    }
    outgoing = new Set();
    cancelFlush?.();
    cancelFlush = null;
    await send(batches.map((batch) => `["${instance}",[${batch.join(',')}]]`));
  }

  async function send(payloads: string[]): Promise<void> {
    await Promise.all(payloads.map((payload) => channel?.send(payload))).catch((err) => {
      hasLostEvents = true;
      log.warn({ err }, 'Events did not reach the other instances');
    });
  }

  function tellOfGap(): void {
    for (const callback of gapCallbacks) callback();
  }

  await channel?.listen(
    (payload) => {
      const [sender, messages]: [string, Message[] | 'gap'] = JSON.parse(payload);
      if (sender === instance) return;
      if (messages === 'gap') tellOfGap();
      else messages.forEach(deliver);
    },
    () => {
      tellOfGap();
      // The others kept listening, so they can't know what this instance failed to send.
      if (hasLostEvents) void send([JSON.stringify([instance, 'gap'])]);
      hasLostEvents = false;
    },
  );

  return {
    publish: (topic, event) => spread([topic, event]),
    recheck: (topic) => spread([topic, null]),
    subscribe(topic, listener) {
      const group = listeners.get(topic) ?? new Set();
      listeners.set(topic, group.add(listener));
      return () => {
        if (group.delete(listener) && group.size === 0) listeners.delete(topic);
      };
    },
    onGap(callback) {
      gapCallbacks.add(callback);
      return () => gapCallbacks.delete(callback);
    },
    flush,
  };
}
