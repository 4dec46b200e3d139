import type { Difference, Losses } from '@river-ferry/contract/office/revisions';
import { FARE_TYPES, type Prices } from '@river-ferry/domain/fares';
import type { Format } from '@river-ferry/domain/format';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import { MINUTE } from '@river-ferry/domain/time';
import { useFormat, useLanguage } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

/** One value before and after. */
export interface Comparison {
  what: string;
  was: string;
  now: string;
}

type Calls = Extract<Difference, { part: 'stops' }>['was'];
type Pier = Pick<Calls[number], 'name' | 'nameEn'>;

function courseOf(calls: Calls, format: Format): string {
  const timeAt = ({ arrive, depart }: Calls[number], index: number): string =>
    index === 0 ? depart : index === calls.length - 1 || arrive === depart ? arrive : `${arrive}–${depart}`;
  return calls.map((call, index) => `${timeAt(call, index)}\u00A0${format.name(call)}`).join(' · ');
}

export function useWording(): { compare(difference: Difference): Comparison[]; listLosses(loses: Losses): string[] } {
  const t = useTexts();
  const format = useFormat();
  const language = useLanguage();
  const pairOf = ({ from, to }: { from: Pier; to: Pier }): string => `${format.name(from)} — ${format.name(to)}`;
  const pricesOf = (prices: Prices | null): string =>
    prices ? FARE_TYPES.map((type) => format.money(prices[type])).join(' / ') : t('notSold');
  const ruleOf = (rule: NonNullable<Losses['returnRule']>): string => describeReturnRule(rule, language).join('; ');

  return {
    compare(difference) {
      if (difference.part === 'fares') {
        return difference.pairs.map((pair) => ({
          what: t('fare', { pair: pairOf(pair) }),
          was: pricesOf(pair.was),
          now: pricesOf(pair.now),
        }));
      }
      const what = t(difference.part);
      if (difference.part === 'vessel') return [{ ...difference, what }];
      if (difference.part === 'returnRule') return [{ what, was: ruleOf(difference.was), now: ruleOf(difference.now) }];
      return [{ what, was: courseOf(difference.was, format), now: courseOf(difference.now, format) }];
    },
    listLosses({ vesselName, fares, returnRule, delay, droppedStops, placeIds }) {
      const time = delay && format.duration(Math.abs(delay.minutes) * MINUTE);
      const shift = delay && t(delay.minutes > 0 ? 'lostDelay' : 'lostEarly', { time: String(time) });
      return [
        vesselName && t('lostVessel', { vessel: vesselName }),
        fares && t('lostFares', { fares: fares.map((fare) => `${pairOf(fare)}, ${pricesOf(fare)}`).join('; ') }),
        returnRule && t('lostRule', { rule: ruleOf(returnRule) }),
        shift && (delay.reason ? `${shift} (${delay.reason})` : shift),
        droppedStops && t('lostDrops', { piers: droppedStops.map(format.name).join(', ') }),
        placeIds && t('lostPlaces', { places: placeIds.join(', ') }),
      ].flatMap((text) => text || []);
    },
  };
}
