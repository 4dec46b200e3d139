import { MINUTE } from '@river-ferry/domain/time';
import { statusByClock, type TripStatus } from '@river-ferry/domain/trip';
import type { ReactElement } from 'react';
import { useNow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Badge, type Tone } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const TONES: Record<ReturnType<typeof statusByClock>, Tone> = {
  scheduled: 'neutral',
  boarding: 'good',
  departed: 'info',
  arrived: 'neutral',
  cancelled: 'bad',
  due_out: 'warn',
  due_in: 'warn',
};

interface StatusBadgeProps {
  status: TripStatus;
  delayMin: number;
  departAt: string;
  arriveAt: string;
}

export function StatusBadge({ status: marked, delayMin, departAt, arriveAt }: StatusBadgeProps): ReactElement {
  const t = useTexts();
  const times = { departAt: Date.parse(departAt), arriveAt: Date.parse(arriveAt) };
  const status = statusByClock(marked, times, useNow(MINUTE));
  const time = useFormat().duration(Math.abs(delayMin) * MINUTE);
  if (status !== 'scheduled' || delayMin === 0) return <Badge tone={TONES[status]} label={t(status)} />;
  return <Badge tone="warn" label={t(delayMin > 0 ? 'delayed' : 'early', { time })} />;
}
