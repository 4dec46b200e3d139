import type { z } from 'zod';
import { Refusal, RefusalBody } from './refusal.ts';
import { type ReplyOf, type RequestOf, type Route, SERVER_TIME_HEADER } from './route.ts';
import { type Stamps, stampHeaders } from './shown.ts';
import { readTolerantly } from './tolerant.ts';
import { APP_VERSION, APP_VERSION_HEADER, UPGRADE_REQUIRED } from './versions.ts';

export interface HttpRequest {
  method: Route['method'];
  /** The path and query. */
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

/** The part of `fetch`'s Response that the client reads. */
export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Carries one request. It owns the server's address and the time limit. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

/** No usable answer: no network, a timeout, a captive portal's page or a 5xx. The request may still have landed. */
export class Unreachable extends Error {
  override readonly name: string = 'Unreachable';
}

/** The server no longer serves this version of the app, or answered in a way that it can't read. Only an update helps. */
export class Outdated extends Unreachable {
  override readonly name = 'Outdated';
}

const unreadable = new WeakMap<object, unknown[]>();

/** The rows that were left out of a reply because this version can't read them, as they came. */
export function unreadableIn(reply: object): unknown[] {
  return unreadable.get(reply) ?? [];
}

function readReply(schema: z.ZodType, json: unknown): unknown {
  const leftOut: unknown[] = [];
  try {
    const reply = readTolerantly(schema, json, (row) => leftOut.push(row));
    if (leftOut.length > 0) unreadable.set(reply as object, leftOut);
    return reply;
  } catch (cause) {
    throw new Outdated('The reply has a shape that this version does not know', { cause });
  }
}

export interface ApiOptions {
  transport: Transport;
  token: () => string | null;
  onServerTime?: (now: number) => void;
}

type Arguments<R extends Route> = unknown extends RequestOf<R> ? [] : [request: RequestOf<R>];

/** Calls a route. Rejects with a `Refusal` or with `Unreachable`. */
export type Api = <R extends Route>(route: R, ...request: Arguments<R>) => Promise<ReplyOf<R>>;

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  shown?: Stamps;
}

export function urlOf(route: Route, { params = {}, query = {} }: AnyRequest): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function createApi({ transport, token, onServerTime }: ApiOptions): Api {
  async function exchange(route: Route, request: AnyRequest): Promise<unknown> {
    const bearer = token();
    const headers: Record<string, string> = { [APP_VERSION_HEADER]: APP_VERSION };
    if (bearer) headers.authorization = `Bearer ${bearer}`;
    const { body } = request;
    Object.assign(headers, stampHeaders(request.shown));
    if (body !== undefined) headers['content-type'] = route.upload ? 'application/octet-stream' : 'application/json';
    const response = await transport({
      method: route.method,
      url: urlOf(route, request),
      headers,
      body: body === undefined || body instanceof Uint8Array ? body : JSON.stringify(body),
    });

    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime === null) throw new Error(`Something other than our server answered ${response.status}`);
    onServerTime?.(Number(serverTime));
    if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
    if (response.status === UPGRADE_REQUIRED) throw new Outdated('The server needs a newer app');
    if (response.status >= 400)
      throw new Refusal(response.status, RefusalBody.parse(JSON.parse(await response.text())));
    if (route.reply !== 'file') return readReply(route.reply, JSON.parse(await response.text()));

    const [, fileName] = /filename\*=UTF-8''(.+)$/.exec(response.headers.get('content-disposition') ?? '') ?? [];
    return {
      contentType: response.headers.get('content-type'),
      fileName: fileName && decodeURIComponent(fileName),
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  }

  return async <R extends Route>(route: R, ...[request]: Arguments<R>): Promise<ReplyOf<R>> => {
    try {
      return (await exchange(route, request ?? {})) as ReplyOf<R>;
    } catch (cause) {
      if (cause instanceof Refusal || cause instanceof Outdated) throw cause;
      throw new Unreachable(`No answer to ${route.method} ${route.path}`, { cause });
    }
  };
}
