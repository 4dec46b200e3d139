import type { Span } from '@river-ferry/contract/office/reports';
import { addDays, type CalendarDate, daysBetween } from '@river-ferry/domain/time';
import { and, type Column, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { atInstant } from '../../infra/database/columns.ts';
import type { Scope } from '../../infra/scope.ts';
import { instantIn } from '../../infra/zones.ts';
import { carriers } from '../carriers/tables.ts';
import { FALLBACK_ZONE } from '../piers/index.ts';

/** Whole days on a carrier's clock. */
export interface Period {
  timeZone: string;
  dates: CalendarDate[];
  covers(time: Column): SQL | undefined;
  /** The position in `dates`, from 1. */
  dayOf(time: Column): SQL<number>;
}

export async function readCarrierZone({ db }: Scope, carrierId: string): Promise<string> {
  const [carrier] = await db.select({ timeZone: carriers.timeZone }).from(carriers).where(eq(carriers.id, carrierId));
  return carrier?.timeZone ?? FALLBACK_ZONE;
}

export async function readPeriod(scope: Scope, carrierId: string, { from, to }: Span): Promise<Period> {
  const timeZone = await readCarrierZone(scope, carrierId);
  const dates = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
  const starts = dates.map((date) => atInstant(instantIn(timeZone, date)));
  return {
    timeZone,
    dates,
    covers: (time) => and(gte(time, instantIn(timeZone, from)), lt(time, instantIn(timeZone, addDays(to, 1)))),
    dayOf: (time) => sql<number>`width_bucket(${time}, array[${sql.join(starts, sql`, `)}])`,
  };
}
