import { topic } from '@river-ferry/contract/topics';
import { isUnsent, type OutboxItem } from '../../apps/mobile/src/sync/outbox-item.ts';
import type { ActionHandler } from '../../apps/server/src/infra/feature.ts';
import type { Handset } from '../handset.ts';
import type { Backend } from '../server.ts';
import type { Stage } from '../stage.ts';
import { TimeCheck } from './times.ts';

const WITNESS = topic('user', 'witness');

interface Entry {
  phone: Handset;
  item: OutboxItem;
  /** It waited for its user's word at some time, so other subjects were free to pass it. */
  wasHeld: boolean;
  isDiscarded: boolean;
  effects: number;
}

/** Every action that reached a phone's disk, against every run of a handler that the server committed. */
export class ActionLog {
  readonly #stage: Stage;
  readonly #entries = new Map<string, Entry>();

  /** An event leaves only with its commit, so it witnesses effects without trusting the server's own record of them. */
  constructor({ stage, world: { app } }: Backend) {
    this.#stage = stage;
    const times = new TimeCheck(stage);
    const witnessed = ({ action, run }: ActionHandler): ActionHandler => ({
      action,
      run: (tx, call) => {
        tx.publish(WITNESS, { kind: 'changed', what: call.clientId });
        return times.around(tx, this.#entries.get(call.clientId)?.item, () => run(tx, call));
      },
    });
    app.features = app.features.map((feature) => ({ ...feature, actions: feature.actions?.map(witnessed) }));
    app.hub.subscribe(WITNESS, { onEvent: (_, { what }) => this.#onEffect(what), onRecheck: () => undefined });
  }

  watch(phone: Handset): void {
    const { outbox } = phone.account;
    const read = (): void => {
      for (const item of outbox.items) {
        const entry = this.#entries.get(item.clientId) ?? {
          phone,
          item,
          wasHeld: false,
          isDiscarded: false,
          effects: 0,
        };
        this.#entries.set(
          item.clientId,
          Object.assign(entry, { item, wasHeld: entry.wasHeld || item.state === 'held' }),
        );
      }
    };
    outbox.changed.listen(read);
    read();
  }

  /** The user gives up a held item, and with it what follows on its subject. */
  discard(phone: Handset, { clientId, subject }: OutboxItem): Promise<boolean> {
    for (const entry of this.#of(phone)) entry.isDiscarded ||= entry.item.subject === subject && isUnsent(entry.item);
    return phone.account.outbox.discard(clientId);
  }

  /** Signing out wipes the outbox, of which the user is warned. */
  wipe(phone: Handset): void {
    for (const entry of this.#of(phone)) entry.isDiscarded = true;
  }

  /** Once the faults have stopped. */
  checkOutcomes(): void {
    for (const { phone, item, isDiscarded, effects } of this.#entries.values()) {
      const state = phone.account.outbox.find(item.clientId)?.state ?? 'gone';
      this.#stage.count(`action ${state}`);
      // A refusal that was shown leaves when it is tried again or stops being true.
      const gone = isDiscarded || (item.state === 'refused' && effects === 0);
      const isSound = { done: effects > 0, refused: effects === 0, gone, queued: false, held: false }[state];
      if (!isSound) this.#violate(phone, item, `is ${state} on the phone, and took effect ${effects} times`);
      if (item.error?.code === 'action_failed') this.#violate(phone, item, 'crashed the server');
    }
  }

  #of(phone: Handset): Entry[] {
    return [...this.#entries.values()].filter((entry) => entry.phone === phone);
  }

  #onEffect(clientId: string): void {
    const entry = this.#entries.get(clientId);
    if (!entry) this.#stage.violate('actions', `${clientId} took effect, but no phone had saved it`);
    else if (++entry.effects > 1) this.#violate(entry.phone, entry.item, 'took effect twice');
    else this.#checkOrder(entry);
  }

  #checkOrder(entry: Entry): void {
    const { phone, item } = entry;
    // One that was on its way at a sign-out may land after the next session's.
    if (entry.isDiscarded) return;
    const own = this.#of(phone);
    const mayBePassed = own.some((other) => other.wasHeld && other.item.subject === item.subject);
    const passer = own
      .slice(own.indexOf(entry) + 1)
      .find((later) => later.effects > 0 && (!mayBePassed || later.item.subject === item.subject));
    if (passer) this.#violate(phone, item, `took effect after the later ${passer.item.action}`);
  }

  #violate({ name }: Handset, { action, clientId }: OutboxItem, what: string): void {
    this.#stage.violate('actions', `${name}'s ${action} ${clientId} ${what}`);
  }
}
