import { DAY, type Instant } from '@river-ferry/domain/time';
import type { FetchContext } from './resource.ts';

const FIRST_PAGE = 10;
const LATER_PAGES = 100;
/** A late payment or a late scan can still change a row this long after it was made or sailed. */
const SETTLES_IN = 2 * DAY;

interface History<Row> {
  /** Newest first. */
  page(query: { limit: number; cursor?: string }): Promise<{ items: Row[]; nextCursor: string | null }>;
  /** Whether a row can still change, although whatever ended before `settledBefore` usually can't. */
  mayChange(row: Row, settledBefore: Instant): boolean;
}

type Context<Row> = FetchContext<readonly Row[], void>;

/** Pages back only as far as anything can still change, so that a poll stays small with years of trips saved. */
export async function fetchHistory<Row extends { createdAt: string }>(
  context: Context<Row>,
  history: History<Row>,
): Promise<Row[]> {
  const { saved } = context;
  const horizon = horizonOf(context, history);
  const fetched: Row[] = [];
  let query: { limit: number; cursor?: string } = { limit: FIRST_PAGE };
  for (;;) {
    const { items, nextCursor } = await history.page(query);
    fetched.push(...items);
    if (nextCursor === null) return fetched;
    const reached = Date.parse(items.at(-1)?.createdAt ?? '');
    if (reached < horizon) return [...saved.filter(({ createdAt }) => Date.parse(createdAt) <= reached), ...fetched];
    // On a new phone with a poor signal, today's ticket mustn't wait for years of old ones.
    await context.savePart(items);
    query = { limit: LATER_PAGES, cursor: nextCursor };
  }
}

/** Rows made before this are settled. Once a week everything is read again, in case staff changed an old one. */
function horizonOf<Row extends { createdAt: string }>(context: Context<Row>, { mayChange }: History<Row>): Instant {
  const { saved, refreshedAt, now } = context;
  const weekOf = (time: Instant): number => Math.floor(time / (7 * DAY));
  if (refreshedAt === null || weekOf(refreshedAt) !== weekOf(now)) return -Infinity;
  const settledBefore = refreshedAt - SETTLES_IN;
  return saved
    .filter((row) => mayChange(row, settledBefore))
    .reduce((oldest, { createdAt }) => Math.min(oldest, Date.parse(createdAt)), settledBefore);
}

export function awaitsRefund({ refunds }: { refunds: readonly { status: string }[] }): boolean {
  return refunds.some(({ status }) => status !== 'succeeded');
}
