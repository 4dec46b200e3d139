import { sendActions } from '@river-ferry/contract/actions';
import { type HttpRequest, urlOf } from '@river-ferry/contract/client';
import type { Action, RequestOf, Route } from '@river-ferry/contract/route';
import { unzipSync } from 'fflate';
import type { z } from 'zod';
import type { World } from '../testing/open-world.ts';
import type { Role, Scene } from './scene.ts';

/** What goes to a route. An action's payload is its `body`. */
export interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** A request that succeeds for the first of `allowed`. The access test sends it as others; the input test breaks it. */
export interface Probe {
  target: Route | Action;
  /** `theirs` names somebody's row and must be refused to others. `own` gives each caller their own data, or public. */
  reach: 'theirs' | 'own';
  allowed: [Role, ...Role[]];
  /** The field of the body that opens the route, whoever sends it. */
  secret?: string;
  /** May add rows of its own, since the database is put back after each probe. */
  prepare(scene: Scene): Promise<Parts>;
}

type Request<T> = T extends Route ? RequestOf<T> : T extends Action ? z.input<T['payload']> : never;
type Make<T> = (scene: Scene) => Request<T> | Promise<Request<T>>;
type Define = <T extends Route | Action>(target: T, allowed: Role | Probe['allowed'], make?: Make<T>) => Probe;

export function isRoute(target: object): target is Route {
  return 'method' in target && 'path' in target;
}

export function nameOf(target: Route | Action): string {
  return isRoute(target) ? `${target.method} ${target.path}` : target.name;
}

function probesThatReach(reach: Probe['reach']): Define {
  return (target, allowed, make) => ({
    target,
    reach,
    allowed: typeof allowed === 'string' ? [allowed] : allowed,
    async prepare(scene) {
      const request = (await make?.(scene)) ?? {};
      return isRoute(target) ? request : { body: request };
    },
  });
}

export const theirs = probesThatReach('theirs');
export const own = probesThatReach('own');

export function bySecret<R extends Route>(target: R, secret: string, make: Make<R>): Probe {
  return { ...theirs(target, 'stranger', make), secret };
}

export interface Answer {
  status: number;
  /** Null for a success, and `crashed` for a 5xx or an action that got no answer. */
  refusal: string | null;
  text: string;
}

export function httpRequestFor(world: World, target: Route | Action, parts: Parts): HttpRequest {
  if (!isRoute(target)) {
    const actions = [{ clientId: world.random.uuid(), action: target.name, payload: parts.body }];
    return httpRequestFor(world, sendActions, { body: { actions } });
  }
  const { body } = parts;
  const request = { method: target.method, url: urlOf(target, parts) };
  if (body === undefined) return { ...request, headers: {} };
  if (body instanceof Uint8Array) return { ...request, headers: { 'content-type': 'application/octet-stream' }, body };
  return { ...request, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export async function send({ world, people }: Scene, role: Role | 'nobody', request: HttpRequest): Promise<Answer> {
  const bearer = role !== 'nobody' && { authorization: `Bearer ${people[role].token}` };
  const response = await world.transport({ ...request, headers: { ...request.headers, ...bearer } });
  const { status } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const isZip = bytes.subarray(0, 2).toString() === 'PK';
  const text = (isZip ? Buffer.concat(Object.values(unzipSync(bytes))) : bytes).toString();
  if (status >= 400) return { status, text, refusal: status >= 500 ? 'crashed' : JSON.parse(text).code };
  if (request.url !== sendActions.path) return { status, text, refusal: null };
  const { results } = sendActions.reply.parse(JSON.parse(text));
  if (results.length < JSON.parse(String(request.body)).actions.length) return { status, text, refusal: 'crashed' };
  return { status, text, refusal: results.find((result) => !result.ok)?.error.code ?? null };
}
