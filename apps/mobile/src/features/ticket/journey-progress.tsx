import type { Booking } from '@river-ferry/contract/bookings';
import { ABANDONED_AFTER } from '@river-ferry/domain/shared-ride';
import { SECOND } from '@river-ferry/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import Ship from 'lucide-react-native/icons/ship';
import type { ComponentProps, ReactElement } from 'react';
import { useNow } from '../../data/index.ts';
import { inZoneOf, useFormat } from '../../i18n/index.ts';
import { Banner } from '../../ui/index.ts';
import { type Progress, progressOf } from './progress.ts';
import { useTexts } from './texts.ts';

/** Where the journey stands, with its times. */
export function JourneyProgress({ booking }: { booking: Booking }): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const progress = progressOf(booking, useNow(10 * SECOND));
  if (!progress) return null;

  const { from, to } = booking.trip;
  const at = (stop: typeof from, time: string): { pier: string; time: string } => ({
    pier: format.name(stop),
    time: format.time(time),
  });
  const left = from.departedAt && t('leftAt', at(from, from.departedAt));
  const due = t('dueAt', at(to, to.arriveAt));
  const deadline = inZoneOf(from.leavesAt, Date.parse(from.leavesAt) + ABANDONED_AFTER);
  const looks: Record<Progress, Pick<ComponentProps<typeof Banner>, 'tone' | 'icon'> & { lines: (string | null)[] }> = {
    boarding: { tone: 'good', lines: [t('leavesAt', at(from, from.departAt))] },
    approaching: { icon: Ship, lines: [t('dueAt', at(from, from.arriveAt))] },
    underWay: { icon: Ship, lines: [left, due] },
    left: { icon: Ship, lines: [left, due] },
    arrived: { tone: 'good', lines: [left, to.arrivedAt && t('arrivedAt', at(to, to.arrivedAt))] },
    ended: { tone: 'good', lines: [left, to.arrivedAt && t('endedAt', { time: format.time(to.arrivedAt) })] },
    notStarted: { tone: 'warn', icon: Clock, lines: [t('notStartedWhy', { time: format.dateTime(deadline) })] },
  };
  const { lines = [], ...look } = { ...looks[progress] };
  return <Banner {...look} title={t(progress)} message={lines.filter(Boolean).join('\n')} />;
}
