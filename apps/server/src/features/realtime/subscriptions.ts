import { Id } from '@river-ferry/contract/fields';
import { MAX_TOPICS, realtimeRefusals, type ServerFrame } from '@river-ferry/contract/realtime';
import { commonRefusals, type Refusal } from '@river-ferry/contract/refusal';
import type { Topic, TopicEvent } from '@river-ferry/contract/topics';
import type { Cancel } from '../../infra/clock.ts';
import type { App, Caller } from '../../infra/feature.ts';
import type { Listener } from '../../infra/hub.ts';
import type { Scope } from '../../infra/scope.ts';

const MAX_WITHHELD = 100;

interface Subscription {
  cancel: Cancel;
  /** Checks of access that are waiting or under way. Until they pass, events are withheld. */
  doubts: number;
  withheld: TopicEvent[];
}

export interface Subscriber {
  send(frame: ServerFrame): void;
  /** Calls `judge` for these topics soon, with the session as it stands then. */
  requestCheck(topics: Topic[]): void;
}

/** The topics that one socket follows. */
export class Subscriptions implements Listener {
  readonly #app: App;
  readonly #subscriber: Subscriber;
  readonly #byTopic = new Map<Topic, Subscription>();

  constructor(app: App, subscriber: Subscriber) {
    this.#app = app;
    this.#subscriber = subscriber;
  }

  get topics(): Topic[] {
    return [...this.#byTopic.keys()];
  }

  /** Listens first and judges afterwards, so that access which ends in between is not missed. Gives what to judge. */
  add(names: string[]): Topic[] {
    const added: Topic[] = [];
    for (const topic of new Set(names as Topic[])) {
      if (!this.#byTopic.has(topic)) {
        if (this.#byTopic.size >= MAX_TOPICS) {
          this.#drop(topic, realtimeRefusals.too_many_topics());
          continue;
        }
        this.#byTopic.set(topic, { cancel: this.#app.hub.subscribe(topic, this), doubts: 0, withheld: [] });
      }
      added.push(topic);
    }
    return added;
  }

  remove(names: string[]): void {
    for (const topic of names as Topic[]) {
      this.#byTopic.get(topic)?.cancel();
      this.#byTopic.delete(topic);
    }
  }

  /** Withholds the topics' events until the returned function is called. */
  doubt(topics: Topic[]): Cancel {
    const doubted = topics.flatMap((topic) => {
      const subscription = this.#byTopic.get(topic);
      if (subscription) subscription.doubts += 1;
      return subscription ? [{ topic, subscription }] : [];
    });
    return () => {
      for (const { topic, subscription } of doubted) {
        subscription.doubts -= 1;
        if (subscription.doubts === 0 && this.#byTopic.get(topic) === subscription) this.#release(topic, subscription);
      }
    };
  }

  /** Drops the topics that the caller may not follow, and gives the rest. */
  async judge(scope: Scope, caller: Caller, topics: Topic[]): Promise<Topic[]> {
    const allowed: Topic[] = [];
    for (const topic of topics.filter((name) => this.#byTopic.has(name))) {
      if (await this.#mayFollow(scope, caller, topic)) allowed.push(topic);
      // Someone else's topic answers like one that doesn't exist.
      else this.#drop(topic, commonRefusals.not_found({ what: 'topic' }));
    }
    return allowed;
  }

  onEvent(topic: Topic, event: TopicEvent): void {
    const subscription = this.#byTopic.get(topic);
    if (subscription?.doubts === 0) this.#subscriber.send({ type: 'event', topic, event });
    else if (subscription && subscription.withheld.length < MAX_WITHHELD) subscription.withheld.push(event);
  }

  onRecheck(topic: Topic): void {
    this.#subscriber.requestCheck([topic]);
  }

  #release(topic: Topic, { withheld }: Subscription): void {
    const mayHaveLostSome = withheld.length === MAX_WITHHELD;
    for (const event of withheld.splice(0)) this.#subscriber.send({ type: 'event', topic, event });
    if (mayHaveLostSome) this.#subscriber.send({ type: 'gap' });
  }

  #drop(topic: Topic, refusal: Refusal): void {
    this.remove([topic]);
    this.#subscriber.send({ type: 'dropped', topic, error: refusal.body });
  }

  async #mayFollow(scope: Scope, caller: Caller, topic: Topic): Promise<boolean> {
    const [kind, id = ''] = topic.split(':');
    if (topic !== `${kind}:${Id.safeParse(id).data ?? ''}` || id === '') return false;
    for (const guard of this.#app.features.flatMap(({ topics = [] }) => topics)) {
      if (guard.kind === kind && (await guard.mayFollow(scope, caller, id))) return true;
    }
    return false;
  }
}
