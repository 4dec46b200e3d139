import { Earnings, getEarnings } from '@river-ferry/contract/earnings';
import type { Period } from '@river-ferry/domain/earnings';
import type { CalendarDate } from '@river-ferry/domain/time';
import { defineValue, type FetchContext } from '../resource.ts';

/** As many as a thumb can tell apart on a small phone. */
const BARS: Record<Period, number> = { day: 7, week: 6, month: 6 };

export interface EarningsSpan {
  period: Period;
  /** Today, unless given. */
  until?: CalendarDate;
}

export const earningsResource = defineValue({
  name: 'earnings',
  schema: Earnings,
  fetch: ({ api, params }: FetchContext<Earnings | null, EarningsSpan>) =>
    api(getEarnings, { query: { ...params, count: BARS[params.period] } }),
  refreshOn: ['earnings'],
});
