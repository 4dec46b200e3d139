import type { Route } from '@river-ferry/contract/route';
import { SHOWN_PARTS, type ShownPart, type Stamps, shownRefusals, stampOf } from '@river-ferry/contract/shown';
import type { z } from 'zod';
import type { Call } from './feature.ts';

const REFUSALS = { version: shownRefusals.record_changed, figures: shownRefusals.figures_changed };

type Reader<Context, R extends Route, Result = unknown> = (context: Context, call: Call<R>) => Promise<Result>;

/** Reads each thing that the route says is shown, as it stands now. */
export type Current<Context, R extends Route> = {
  [Part in keyof R['shown'] & ShownPart]: Reader<Context, R, z.input<R['shown'][Part]>>;
} & {
  /** Takes the handler's own locks, in its order, so that nothing changes between the check and the change. */
  lock?: Reader<Context, R>;
};

/** A handler's last argument, which a route that declares a version or figures can't do without. */
export type CurrentIfShown<Context, R extends Route, Also = unknown> = R extends {
  shown: { version: object } | { figures: object };
}
  ? [current: Current<Context, R> & Also]
  : [];

/** Refuses a request whose stamps don't match. One that carries none costs nothing. */
export async function requireAsShown<Context, R extends Route>(
  context: Context,
  route: R,
  call: Call<R>,
  current?: Current<Context, R>,
): Promise<void> {
  const readers: Partial<Record<ShownPart | 'lock', Reader<Context, R>>> = current ?? {};
  const stamps: Stamps = call.shown;
  const carried = SHOWN_PARTS.filter((part) => stamps[part] !== undefined && route.shown?.[part]);
  if (carried.length > 0) await readers.lock?.(context, call);
  for (const part of carried) {
    const schema = route.shown?.[part];
    if (schema && stampOf(schema, await readers[part]?.(context, call)) !== stamps[part]) throw REFUSALS[part]();
  }
}
