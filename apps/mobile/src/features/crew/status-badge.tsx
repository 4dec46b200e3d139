import { MINUTE } from '@river-ferry/domain/time';
import type { TripStatus } from '@river-ferry/domain/trip';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Badge, type Tone } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const TONES: Record<TripStatus, Tone> = {
  scheduled: 'neutral',
  boarding: 'good',
  departed: 'info',
  arrived: 'neutral',
  cancelled: 'bad',
};

export function StatusBadge({ status, delayMin }: { status: TripStatus; delayMin: number }): ReactElement {
  const t = useTexts();
  const time = useFormat().duration(Math.abs(delayMin) * MINUTE);
  if (status !== 'scheduled' || delayMin === 0) return <Badge tone={TONES[status]} label={t(status)} />;
  return <Badge tone="warn" label={t(delayMin > 0 ? 'delayed' : 'early', { time })} />;
}
