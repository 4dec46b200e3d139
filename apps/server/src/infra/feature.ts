import type { StaffRole } from '@river-ferry/contract/accounts';
import type { Language } from '@river-ferry/contract/fields';
import type { Action, ParsedRequestOf, ReplyOf, Route } from '@river-ferry/contract/route';
import type { Stamps } from '@river-ferry/contract/shown';
import type { TopicKind } from '@river-ferry/contract/topics';
import type { Instant } from '@river-ferry/domain/time';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Scope, Tx } from './scope.ts';
import type { Services } from './services.ts';
import type { DataAccess } from './transaction.ts';

export interface App extends Services, DataAccess {
  features: readonly Feature[];
}

/** What a feature adds to the server. */
export interface Feature {
  endpoints?: Endpoint[];
  actions?: ActionHandler[];
  jobs?: JobHandler[];
  chores?: Chore[];
  topics?: TopicGuard[];
  /** Runs in the transaction that ends some of a user's sessions, with the time at which each had begun. */
  onSessionsEnded?(tx: Tx, userId: string, signedInAt: readonly Instant[]): Promise<void>;
  /** For what is no JSON route: a socket, a plain page, a provider's listener. Runs once, before any request. */
  mount?(server: FastifyInstance, app: App): void | Promise<void>;
}

/** The signed-in person, as they stand at this request. */
export interface Caller {
  userId: string;
  sessionId: string;
  signedInAt: Instant;
  name: string | null;
  email: string | null;
  language: Language;
  hasConsent: boolean;
  isAdmin: boolean;
  staff: { carrierId: string; role: StaffRole } | null;
  /** An operator's or administrator's roles, kept out of the two fields above until the session has earned them. */
  withheld?: Pick<Caller, 'isAdmin' | 'staff'> & { until: 'sign_in' | 'authenticator_code' };
}

interface CallerAt {
  public: null;
  user: Caller;
  office: Caller;
  admin: Caller;
  cashier: Caller & { staff: NonNullable<Caller['staff']> };
  operator: CallerAt['cashier'];
}

export type Call<R extends Route> = ParsedRequestOf<R> & {
  caller: CallerAt[R['access']];
  address: string;
  shown: Stamps;
};

export interface Endpoint<R extends Route = Route> {
  route: R;
  answer(app: App, call: Call<R>): Promise<ReplyOf<R> | unknown>;
  /** For a command that stores something other than its reply: makes the reply from that. */
  recall?(app: App, stored: unknown): Promise<unknown>;
}

export interface ActionCall<A extends Action> {
  caller: Caller;
  payload: z.output<A['payload']>;
  clientId: string;
  /** By the phone, but never after now. Pass it through `happenedAt` to record it; deadlines go by `tx.now`. */
  actedAt: Instant;
}

/** An action whose result is `Done` has nothing to give. */
type Outcome<Result> = Result extends Record<string, never> ? Promise<void> : Promise<Result>;

export interface ActionHandler<A extends Action = Action> {
  action: A;
  run(tx: Tx, call: ActionCall<A>): Outcome<z.output<A['result']>>;
}

export interface Job {
  id: string;
  /** Runs in a row that failed or never ended, this one included. */
  attempts: number;
  createdAt: Instant;
}

export interface JobHandler<Payload = unknown> {
  kind: string;
  /** Throwing retries with back-off. Giving an instant runs the job again then, as a poll does. */
  run(app: App, payload: Payload, job: Job): Promise<Instant | undefined> | Promise<void>;
  /** Without it, the job is retried for as long as it takes. */
  giveUp?: { after: number; tell(tx: Tx, payload: Payload, job: Job): Promise<void> };
}

/** Upkeep that every instance repeats. No rule may depend on its having run. */
export interface Chore {
  name: string;
  every: number;
  run(app: App): Promise<unknown>;
}

export interface TopicGuard {
  kind: TopicKind;
  mayFollow(scope: Scope, caller: Caller, id: string): Promise<boolean>;
}
