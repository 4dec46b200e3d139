import type { Action, Route } from '@river-ferry/contract/route';
import { z } from 'zod';
import { isRoute, type Parts } from './probe.ts';

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e\u0301\uffff', '🚢'.repeat(8), 'İß', 'x'.repeat(20_000)],
  ...['%', '_\\', '\'";--', '{(*[&|!:', '__proto__', 'constructor', '../..'],
];
const NUMBERS = [0, -0.5, -1, 1, 2, 3, 6, 62, 90, -90, 100, 180, -180, 1440, 8760, 1e7, 2 ** 31, -(2 ** 31) - 1];
const HUGE = [Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 1e308, 5e-324];
const DAYS = ['0000-01-01', '1900-01-01', '1969-12-31', '2027-02-29', '2199-12-31', '9999-12-31'];
const TIMES = DAYS.flatMap((day) => [`${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]);
const CLOCK_TIMES = ['00:00', '23:59', '24:00'];
const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];
const WRONG_KINDS = [undefined, null, true, 7, 'text', [], [null], {}, { length: 1e9 }];

type Path = (string | number)[];

export interface Broken {
  /** Which field, and what stands in it. */
  label: string;
  field: string;
  parts: Parts;
}

/** The first item of a list stands for the rest. */
function pathsIn(value: unknown, path: Path): Path[] {
  if (Array.isArray(value)) return [path, ...(value.length > 0 ? pathsIn(value[0], [...path, 0]) : [])];
  if (value?.constructor !== Object) return [path];
  return [path, ...Object.entries(value as object).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

function valueAt(whole: unknown, path: Path): unknown {
  return path.reduce((inner, key) => (inner as Record<string, unknown> | undefined)?.[key], whole);
}

function replaced(whole: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...(whole as object) };
  return Object.assign(copy, { [key]: replaced(valueAt(whole, [key]), rest, value) });
}

/** `ids` are real rows of assorted kinds, since a real id of the wrong kind gets further than a made-up one. */
function standInsFor(value: unknown, ids: readonly string[]): unknown[] {
  if (typeof value === 'number') return [...NUMBERS, ...HUGE];
  if (Array.isArray(value)) return [2, 100, 5000].map((length) => Array(length).fill(value[0]));
  if (value === undefined) return [...TEXTS, ...NUMBERS, ...HUGE, ...DAYS, ...TIMES, ...IDS, ...ids];
  if (typeof value !== 'string') return [];
  if (z.guid().safeParse(value).success) return [...TEXTS, ...IDS, ...ids];
  return [...TEXTS, `${value}\0`, `${value}\ud800`, ...(/^\d/.test(value) ? [...DAYS, ...TIMES, ...CLOCK_TIMES] : [])];
}

export function schemasOf(target: Route | Action): [keyof Parts, z.ZodType][] {
  if (!isRoute(target)) return [['body', target.payload]];
  return (['params', 'query', 'body'] as const).flatMap((part) => (target[part] ? [[part, target[part]]] : []));
}

/** The valid request with one field broken, for every field and every way. Fields that it leaves out are tried too. */
export function* brokenVersions(target: Route | Action, valid: Parts, ids: readonly string[]): Generator<Broken> {
  for (const [part, schema] of schemasOf(target)) {
    const declared = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
    const absent = declared.map((key) => [part, key]).filter((path) => valueAt(valid, path) === undefined);
    const isInUrl = part !== 'body';
    for (const path of [...pathsIn(valid[part], [part]).slice(isInUrl ? 1 : 0), ...absent]) {
      for (const value of [...standInsFor(valueAt(valid, path), ids), ...WRONG_KINDS]) {
        // A URL can't be made of half a surrogate pair. Its bytes are tried among the malformed requests.
        if (isInUrl && /\p{Cs}/u.test(String(value))) continue;
        const field = path.join('.');
        const parts = replaced(valid, path, isInUrl && value !== undefined ? String(value) : value) as Parts;
        yield { label: `${field} = ${JSON.stringify(value)?.slice(0, 60)}`, field, parts };
      }
    }
  }
}

function nested(open: string, close: string): string {
  return `${open.repeat(50_000)}1${close.repeat(50_000)}`;
}

export const DEEP = [nested('[', ']'), nested('{"a":', '}')];

export const MALFORMED = [
  ...['', '{', '{"a":1}}', 'NaN', '\ufeff\0', '1e999', '"text"', 'null', '[]'],
  ...['{"__proto__":{"isAdmin":true}}', '{"constructor":{"prototype":{"isAdmin":true}}}'],
];
