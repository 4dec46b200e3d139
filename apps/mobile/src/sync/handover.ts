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

/** A revoked token opens nothing but the handover, so it needs no keychain. */
const parcelsSetting = defineSetting({
  name: 'handover',
  schema: z.array(z.object({ token: z.string(), actions: z.array(QueuedAction) })),
  initial: [],
  scope: 'device',
});

/** A wiped account's unsent scans and sales. They outlast the wipe, and any restart, until staff have them. */
export class Handover {
  readonly #ports: Ports;
  readonly #settings: Settings;
  readonly #link: Link;
  readonly #turn = new Mutex();
  readonly #retry: Timer;

  constructor(ports: Ports, settings: Settings, link: Link) {
    this.#ports = ports;
    this.#settings = settings;
    this.#link = link;
    this.#retry = new Timer(ports.clock);
  }

  /** Resolves once they are on disk. */
  async keep(token: string, items: readonly OutboxItem[]): Promise<void> {
    const actions = items
      .filter((item) => isUnsent(item) && WORTH_HANDING_OVER.includes(item.action))
      .map(({ clientId, action, payload, createdAt }) => ({ clientId, action, payload, createdAt: isoUtc(createdAt) }));
    // A wipe that was cut short starts over, with the same items.
    const parcels = this.#settings.get(parcelsSetting).filter((parcel) => parcel.token !== token);
    while (actions.length > 0) parcels.push({ token, actions: actions.splice(0, MAX_HANDED_OVER) });
    await this.#settings.set(parcelsSetting, parcels);
  }

  send(): void {
    this.#turn.runExclusive(() => this.#sendAll()).catch(this.#ports.onError);
  }

  close(): void {
    this.#retry.clear();
  }

  async #sendAll(): Promise<void> {
    for (const body of this.#settings.get(parcelsSetting)) {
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
