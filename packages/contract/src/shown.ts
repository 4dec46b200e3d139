import type { z } from 'zod';
import { refusals } from './refusal.ts';

/**
 * What a person saw when they decided on a request. Each schema picks, from what was on the screen, all that the
 * decision rests on and nothing else, so that an unrelated change makes nothing stale.
 */
export interface Shown {
  /** The record that a form was filled from. */
  version?: z.ZodType;
  /** A preview of the consequences. */
  figures?: z.ZodType;
  /** A single number, such as a total, travels in this field of the body and has a refusal of its own. */
  field?: string | readonly string[];
}

export const SHOWN_PARTS = ['version', 'figures'] as const;
export type ShownPart = (typeof SHOWN_PARTS)[number];

/** They travel as headers: a file's upload has no other room, and a repeat of a `clientId` may carry newer ones. */
export type Stamps = Partial<Record<ShownPart, string>>;
const headerOf = (part: ShownPart): string => `x-shown-${part}`;

export function stampHeaders(stamps: Stamps = {}): Record<string, string> {
  return Object.fromEntries(SHOWN_PARTS.flatMap((part) => (stamps[part] ? [[headerOf(part), stamps[part]]] : [])));
}

export function stampsIn(headers: Record<string, unknown>): Stamps {
  return Object.fromEntries(SHOWN_PARTS.map((part) => [part, headers[headerOf(part)]?.toString()]));
}

export const shownRefusals = refusals({
  record_changed: { status: 409, message: 'Nothing was saved: this has changed since it was read.' },
  figures_changed: { status: 409, message: 'Nothing was done: the figures have changed since the preview.' },
});

function withSortedKeys(_: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** 64-bit FNV-1a. It tells two honest readings apart and guards no secret. */
export function stampOf(schema: z.ZodType, seen: unknown): string {
  const text = JSON.stringify(schema.parse(seen), withSortedKeys);
  let hash = 0xcbf29ce484222325n;
  for (let index = 0; index < text.length; index += 1)
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n);
  return hash.toString(16);
}

export function versionOf<S extends z.ZodType>(route: { shown: { version: S } }, record: z.input<S>): string {
  return stampOf(route.shown.version, record);
}

export function figuresOf<S extends z.ZodType>(route: { shown: { figures: S } }, preview: z.input<S>): string {
  return stampOf(route.shown.figures, preview);
}

/** What a screen must add to a request. A form for a new record has no version, and says so with `undefined`. */
export type Carrying<R> = (R extends { shown: { version: object } }
  ? { shown: { version: string | undefined } }
  : unknown) &
  (R extends { shown: { figures: object } } ? { shown: { figures: string } } : unknown) &
  (R extends { shown: { field: infer Field } } ? { body: Record<NamesIn<Field>, number | null> } : unknown);

type NamesIn<Field> = Extract<Field extends readonly unknown[] ? Field[number] : Field, string>;
