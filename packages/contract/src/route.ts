import type { z } from 'zod';
import type { Shown, Stamps } from './shown.ts';

/**
 * Who may call a route at all; the handler still checks the caller's tie to the row.
 * `cashier` admits operators too, and `office` admits any of the three.
 */
export type Access = 'public' | 'user' | 'office' | 'cashier' | 'operator' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file, sent as `application/octet-stream`. */
  upload?: { maxBytes: number };
  /** The request is refused, changing nothing, when this is no longer so. */
  shown?: Shown;
  reply: z.ZodType | 'file';
}

export interface FileReply {
  contentType: string;
  /** Given for a download, left out for something shown in place. */
  fileName?: string;
  bytes: Uint8Array;
}

/** Something a phone may queue. It reaches the server through `POST /api/actions`. */
export interface Action {
  name: string;
  payload: z.ZodType;
  shown?: Pick<Shown, 'field'>;
  result: z.ZodType;
}

type Side = 'input' | 'output';
type Shape<Schema, S extends Side> = S extends 'input' ? z.input<Schema> : z.output<Schema>;
type Part<R, Key extends string, S extends Side> =
  R extends Record<Key, infer Schema> ? Record<Key, Shape<Schema, S>> : unknown;
type Parts<R, S extends Side> = Part<R, 'params', S> &
  Part<R, 'query', S> &
  Part<R, 'body', S> &
  (R extends { upload: object } ? { body: Uint8Array } : unknown);

/** What a client sends. */
export type RequestOf<R extends Route> = Parts<R, 'input'> &
  (R extends { shown: object } ? { shown?: Stamps } : unknown);
/** The same, as the server sees it once validated. */
export type ParsedRequestOf<R extends Route> = Parts<R, 'output'>;
export type ReplyOf<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : FileReply;

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export function action<const A extends Action>(definition: A): A {
  return definition;
}

/** On every reply: the server's clock in milliseconds, so that a phone with a wrong clock counts down rightly. */
export const SERVER_TIME_HEADER = 'x-server-time';
