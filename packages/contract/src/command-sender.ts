import { DAY, type Instant } from '@river-ferry/domain/time';
import { z } from 'zod';
import { type Api, Unreachable, urlOf } from './client.ts';
import {
  ANSWERS_KEPT,
  type CommandOf,
  type CommandRoute,
  commandRefusals,
  type Settlement,
  settleCommand,
} from './commands.ts';
import { isRefusal, Refusal } from './refusal.ts';
import type { ReplyOf, Route } from './route.ts';
import type { Carrying } from './shown.ts';
import { readTolerantly } from './tolerant.ts';

/** How to speak of a command whose outcome comes late, perhaps on another screen or after a restart. */
export const Reminder = z.object({
  /** What was asked: "Return of a ticket". */
  what: z.string(),
  /** What to say if it went through. Leave it out where the data shows that by itself, and send after `takeUp`. */
  done: z.string().optional(),
  /** The screen that shows the reply and acknowledges it, as selling shows its tickets. */
  toldAt: z.string().optional(),
});
export type Reminder = z.infer<typeof Reminder>;

/** What a device keeps of a command until its outcome has been told. Never the body, which may hold passports. */
export const Intent = z.object({
  clientId: z.string(),
  /** The route's path. */
  path: z.string(),
  /** The path with its parameters: two commands to one address are the same thing. */
  url: z.string(),
  sentAt: z.number(),
  reminder: Reminder,
});
export type Intent = z.infer<typeof Intent>;

/** A command whose sender got no answer. It has no `settlement` while its outcome is unknown. */
export interface LostCommand extends Intent {
  settlement?: Settlement;
}

/** The command may or may not have taken effect. It is listed in `lost` under this `clientId`. */
export class Unanswered extends Unreachable {
  readonly clientId: string;

  constructor(clientId: string) {
    super('A command has no answer yet');
    this.clientId = clientId;
  }
}

export interface CommandPorts {
  api: Api;
  newId(): string;
  now(): Instant;
  /** Read afresh each time, since two tabs may share the storage. */
  read(): readonly Intent[];
  /** `read` gives the new list at once; the promise settles when it would survive a restart. */
  write(intents: readonly Intent[]): Promise<void>;
  /** Brings the device's data up to date with a lost command's outcome, before anyone is told of it. */
  refresh(): Promise<unknown>;
}

interface AnyCommand {
  params?: Record<string, unknown>;
  body?: object;
}

/** The reply of a lost command, if it went to this route and through. */
export function replyOf<R extends Route>(route: R, { path, settlement }: LostCommand): ReplyOf<R> | undefined {
  if (path !== route.path || settlement?.outcome !== 'done' || route.reply === 'file') return undefined;
  try {
    return readTolerantly(route.reply, settlement.reply) as ReplyOf<R>;
  } catch {
    return undefined;
  }
}

/**
 * One user's way of sending commands from one device. Each is an intent with a `clientId` of its own, saved before it
 * leaves. One that gets no answer is never sent again: the server is asked what became of it.
 */
export class CommandSender {
  readonly #ports: CommandPorts;
  readonly #listeners = new Set<() => void>();
  readonly #sending = new Map<string, { content: string; reply: Promise<unknown> }>();
  readonly #settling = new Map<string, Promise<void>>();
  #lost: readonly LostCommand[] = [];

  constructor(ports: CommandPorts) {
    this.#ports = ports;
    this.#adopt(() => true);
  }

  /** Oldest first. Each stays until `acknowledge`. */
  readonly lost = (): readonly LostCommand[] => this.#lost;

  readonly listen = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  /**
   * Rejects with a `Refusal` if it did not happen, and with `Unanswered` if nobody knows yet. While an earlier command
   * to the same address is unknown, or went through without the person's having been told, nothing is sent.
   */
  send<R extends CommandRoute>(route: R, request: CommandOf<R> & Carrying<R>, reminder: Reminder): Promise<ReplyOf<R>> {
    const url = urlOf(route, request as AnyCommand);
    const content = JSON.stringify((request as AnyCommand).body);
    const underWay = this.#sending.get(url);
    if (underWay?.content === content) return underWay.reply as Promise<ReplyOf<R>>;

    const run = (): Promise<unknown> => this.#send(route, request as AnyCommand, url, reminder);
    const reply: Promise<unknown> = (underWay ? underWay.reply.then(run, run) : run()).finally(() => {
      if (this.#sending.get(url)?.reply === reply) this.#sending.delete(url);
    });
    this.#sending.set(url, { content, reply });
    return reply as Promise<ReplyOf<R>>;
  }

  /**
   * For a flow that goes on from an earlier try instead of stopping at it, as a hold does: settles what was lost at
   * this address, takes it off the list and gives its reply if it went through. Rejects with `Unanswered`.
   */
  async takeUp<R extends CommandRoute>(route: R, params?: AnyCommand['params']): Promise<ReplyOf<R> | undefined> {
    const done = await this.#clearWayTo(urlOf(route, { params }));
    if (!done) return undefined;
    await this.acknowledge(done.clientId);
    return replyOf(route, done);
  }

  /** Asks about every unknown command. One that can't be settled yet waits for the next call. */
  async settle(): Promise<void> {
    await Promise.all(this.#lost.map(({ clientId }) => this.#settle(clientId)));
  }

  /** The person has been told. A command whose outcome is still unknown can't be put away. */
  async acknowledge(clientId: string): Promise<void> {
    if (this.#find(clientId)?.settlement) await this.#forget(clientId);
  }

  /** Drops what another tab has dealt with. */
  reread(): void {
    this.#adopt(() => false);
  }

  async #send(route: Route, request: AnyCommand, url: string, reminder: Reminder): Promise<unknown> {
    if (await this.#clearWayTo(url)) throw commandRefusals.done_earlier();
    const { api, newId, now, read, write } = this.#ports;
    const intent: Intent = { clientId: newId(), path: route.path, url, sentAt: now(), reminder };
    const { clientId } = intent;
    try {
      await write([...read().filter((each) => this.#isCurrent(each)), intent]);
      const call = api as (route: Route, request: AnyCommand) => Promise<unknown>;
      return await call(route, { ...request, body: { ...request.body, clientId } });
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
      const settlement = await this.#ask(clientId);
      if (settlement?.outcome === 'refused') throw new Refusal(settlement.status, settlement.error);
      const reply = replyOf(route, { ...intent, settlement });
      if (reply !== undefined) return reply;
      this.#show([...this.#lost, { ...intent, settlement }]);
      throw new Unanswered(clientId);
    } finally {
      // The answer matters more than this write: an intent left behind is only settled and told a second time.
      if (!this.#find(clientId)) await this.#forget(clientId).catch(() => undefined);
    }
  }

  /** Settles the earlier commands to an address, forgets those that never happened and gives one that did. */
  async #clearWayTo(url: string): Promise<LostCommand | undefined> {
    this.#adopt((intent) => intent.url === url);
    for (const { clientId } of this.#lost.filter((each) => each.url === url)) {
      await this.#settle(clientId);
      const earlier = this.#find(clientId);
      if (earlier && !earlier.settlement) throw new Unanswered(clientId);
      if (earlier?.settlement?.outcome === 'done') return earlier;
      await this.#forget(clientId);
    }
    return undefined;
  }

  #settle(clientId: string): Promise<void> {
    if (this.#find(clientId)?.settlement) return Promise.resolve();
    const learn = async (): Promise<void> => {
      const settlement = await this.#ask(clientId);
      if (!settlement) return;
      await this.#ports.refresh();
      this.#show(this.#lost.map((each) => (each.clientId === clientId ? { ...each, settlement } : each)));
    };
    const settling = this.#settling.get(clientId) ?? learn().finally(() => this.#settling.delete(clientId));
    this.#settling.set(clientId, settling);
    return settling;
  }

  /** A refusal of the question itself, such as a rate limit, says nothing about the command. */
  #ask(clientId: string): Promise<Settlement | undefined> {
    return this.#ports.api(settleCommand, { params: { id: clientId } }).catch((error: unknown) => {
      if (error instanceof Unreachable || isRefusal(error)) return undefined;
      throw error;
    });
  }

  #find(clientId: string): LostCommand | undefined {
    return this.#lost.find((each) => each.clientId === clientId);
  }

  #forget(clientId: string): Promise<void> {
    const written = this.#ports.write(this.#ports.read().filter((intent) => intent.clientId !== clientId));
    this.reread();
    return written;
  }

  #adopt(isWanted: (intent: Intent) => boolean): void {
    const lost = this.#ports
      .read()
      .flatMap((intent) => this.#find(intent.clientId) ?? (this.#isCurrent(intent) && isWanted(intent) ? intent : []));
    if (lost.length !== this.#lost.length || lost.some((each, index) => each !== this.#lost[index])) this.#show(lost);
  }

  /** Beyond the server's memory it would be settled as never having happened. One with nothing to tell goes sooner. */
  #isCurrent({ sentAt, reminder }: Intent): boolean {
    return this.#ports.now() - sentAt < (reminder.done ? ANSWERS_KEPT : DAY);
  }

  #show(lost: readonly LostCommand[]): void {
    this.#lost = lost;
    for (const listener of this.#listeners) listener();
  }
}
