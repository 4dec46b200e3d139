import { DAY } from '@river-ferry/domain/time';
import { z } from 'zod';
import { ById } from './fields.ts';
import { RefusalBody, refusals } from './refusal.ts';
import { type ReplyOf, type RequestOf, type Route, route } from './route.ts';

/** How long the server remembers its answer to a `clientId`. */
export const ANSWERS_KEPT = 90 * DAY;

/** A request that takes effect once for each `clientId`. */
export type CommandRoute = Route & { body: z.ZodType<{ clientId: string }> };

type WithoutClientId<Body> = Body extends unknown ? Omit<Body, 'clientId'> : never;
/** A command as a screen states it. `Commands` adds the `clientId`. */
export type CommandOf<R extends Route> =
  RequestOf<R> extends { body: infer Body } ? Omit<RequestOf<R>, 'body'> & { body: WithoutClientId<Body> } : never;

/** Makes a command's route a type error. */
export type NoCommand<R extends Route> = R extends CommandRoute ? 'Send a command through useCommand' : R;

/** The client that screens get: it calls any route but a command. */
export type PlainApi = <R extends Route>(
  route: R & NoCommand<R>,
  ...request: unknown extends RequestOf<R> ? [] : [request: RequestOf<R>]
) => Promise<ReplyOf<R>>;

export const Settlement = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('done'),
    reply: z.unknown().optional().describe("The command's own reply, unless the caller has lost the right to it"),
  }),
  z.object({ outcome: z.literal('refused'), status: z.int(), error: RefusalBody }),
]);
export type Settlement = z.infer<typeof Settlement>;

export const settleCommand = route({
  method: 'POST',
  path: '/api/commands/:id/settle',
  access: 'user',
  summary: 'Learn what became of a clientId. One that has not arrived is refused for good, as never_arrived',
  params: ById,
  reply: Settlement,
});

export const commandRefusals = refusals({
  never_arrived: { status: 409, message: 'This request was not carried out, and its clientId is closed.' },
  /** Never from the server: the client holds back a repeat of what turned out to have gone through. */
  done_earlier: { status: 409, message: 'An earlier try went through, so this one was not sent.' },
});
