import { QueuedAction } from '@river-ferry/contract/actions';
import { scanTicket, undoCheckIn } from '@river-ferry/contract/boarding';
import { Unreachable } from '@river-ferry/contract/client';
import { handOverUnsent, MAX_HANDED_OVER } from '@river-ferry/contract/devices';
import { sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { isRefusal } from '@river-ferry/contract/refusal';
import { isoUtc, MINUTE } from '@river-ferry/domain/time';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Link } from './link.ts';
import { isUnsent, type OutboxItem } from './outbox-item.ts';
import type { Ports } from './ports.ts';
import { defineSetting, type Settings } from './settings.ts';
import { Timer } from './timers.ts';

/** Other people have boarded or paid on the strength of these, so they must not go with the account. */
const WORTH_HANDING_OVER: string[] = [scanTicket.name, undoCheckIn.name, sellKeptPlaces.name];

/** A revoked token opens nothing but the handover, so it needs no keychain. An expired session leaves only its user. */
const Origin = z.union([z.object({ token: z.string() }), z.object({ userId: z.string() })]);

const parcelsSetting = defineSetting({
  name: 'handover',
  schema: z.array(Origin.and(z.object({ actions: z.array(QueuedAction) }))),
  initial: [],
  scope: 'device',
});

/** A wiped account's unsent scans and sales. They outlast the wipe, and any restart, until staff have them. */
export class Handover {
  readonly #ports: Ports;
  readonly #settings: Settings;
  readonly #link: Link;
  readonly #sessionToken: () => Promise<string | null>;
  readonly #turn = new Mutex();
  readonly #retry: Timer;

  constructor(ports: Ports, settings: Settings, link: Link, sessionToken: () => Promise<string | null>) {
    this.#ports = ports;
    this.#settings = settings;
    this.#link = link;
    this.#sessionToken = sessionToken;
    this.#retry = new Timer(ports.clock);
  }

  /** Resolves once they are on disk. */
  async keep(origin: z.infer<typeof Origin>, items: readonly OutboxItem[]): Promise<void> {
    const parcels = [...this.#settings.get(parcelsSetting)];
    // A wipe that was cut short starts over, with the same items.
    const kept = new Set(parcels.flatMap(({ actions }) => actions.map(({ clientId }) => clientId)));
    const actions = items
      .filter((item) => isUnsent(item) && WORTH_HANDING_OVER.includes(item.action) && !kept.has(item.clientId))
      .map(({ clientId, action, payload, createdAt }) => ({ clientId, action, payload, createdAt: isoUtc(createdAt) }));
    if (actions.length === 0) return;
    while (actions.length > 0) parcels.push({ ...origin, actions: actions.splice(0, MAX_HANDED_OVER) });
    await this.#settings.set(parcelsSetting, parcels);
  }

  send(): void {
    this.#turn.runExclusive(() => this.#sendAll()).catch(this.#ports.onError);
  }

  close(): void {
    this.#retry.clear();
  }

  async #sendAll(): Promise<void> {
    for (const parcel of this.#settings.get(parcelsSetting)) {
      const token = 'token' in parcel ? parcel.token : await this.#sessionToken();
      if (token === null) continue;
      const body = { ...parcel, token };
      try {
        await this.#link.api(null)(handOverUnsent, { body });
      } catch (error) {
        this.#retry.set(MINUTE, () => this.send());
        if (error instanceof Unreachable) return;
        if (isRefusal(error)) continue;
        throw error;
      }
      const sentId = body.actions[0]?.clientId;
      const rest = this.#settings.get(parcelsSetting).filter(({ actions }) => actions[0]?.clientId !== sentId);
      await this.#settings.set(parcelsSetting, rest);
    }
  }
}
