import { LinearProgress, MenuItem, Stack, TextField } from '@mui/material';
import type { VoyageRow } from '@river-ferry/contract/office/voyages';
import type { TripStop } from '@river-ferry/contract/trips';
import { MINUTE } from '@river-ferry/domain/time';
import { type Leg, servedEnds, statusByClock, stopAt } from '@river-ferry/domain/trip';
import type { ReactNode } from 'react';
import { Badge, serverNow, type Tone, useFormat } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

const TONES: Record<ReturnType<typeof statusByClock>, Tone> = {
  scheduled: 'neutral',
  boarding: 'success',
  departed: 'primary',
  arrived: 'neutral',
  cancelled: 'error',
  due_out: 'primary',
  due_in: 'neutral',
};

export function DelayBadge({ minutes }: { minutes: number }): ReactNode {
  const t = useTexts();
  const duration = useFormat().duration(Math.abs(minutes) * MINUTE);
  return minutes !== 0 && <Badge tone="warning" label={t(minutes > 0 ? 'late' : 'early', { duration })} />;
}

export function VoyageStatus({
  voyage: { status: marked, stops },
}: {
  voyage: Pick<VoyageRow, 'status' | 'stops'>;
}): ReactNode {
  const t = useTexts();
  const [first, last] = servedEnds(stops);
  const status = statusByClock(
    marked,
    { departAt: Date.parse(first.departAt), arriveAt: Date.parse(last.arriveAt) },
    serverNow(),
  );
  if (status === 'cancelled') return <Badge tone="error" label={t(status)} />;
  const delayMin = stops.findLast((stop) => stop.delayMin !== 0)?.delayMin ?? 0;
  const isShortened = stops.some((stop) => stop.dropped);
  return (
    <Stack direction="row" gap={0.5} flexWrap="wrap">
      {(status !== 'scheduled' || (delayMin === 0 && !isShortened)) && <Badge tone={TONES[status]} label={t(status)} />}
      <DelayBadge minutes={delayMin} />
      {isShortened && <Badge tone="warning" label={t('shortened')} />}
    </Stack>
  );
}

export function LoadBar({ taken, capacity }: { taken: number; capacity: number }): ReactNode {
  const t = useTexts();
  return (
    <Stack gap={0.5} minWidth={88} whiteSpace="nowrap">
      {t('loadOf', { taken, capacity })}
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={Math.min(100, (100 * taken) / capacity)}
        sx={{ height: 6, borderRadius: 1, bgcolor: 'divider' }}
      />
    </Stack>
  );
}

/** Words a leg, or the whole voyage. */
export function useRouteName(): (stops: readonly TripStop[], leg?: Leg) => string {
  const format = useFormat();
  return (stops, leg) =>
    (leg ? [stopAt(stops, leg.from), stopAt(stops, leg.to)] : servedEnds(stops)).map(format.name).join(' — ');
}

interface StopSelectProps {
  label: string;
  stops: readonly TripStop[];
  value: number | undefined;
  onChange(index: number): void;
}

export function StopSelect({ label, stops, value, onChange }: StopSelectProps): ReactNode {
  const format = useFormat();
  return (
    <TextField select label={label} value={value ?? ''} onChange={(event) => onChange(Number(event.target.value))}>
      {stops.map((stop) => (
        <MenuItem key={stop.index} value={stop.index}>{`${format.name(stop)}, ${format.time(stop.departAt)}`}</MenuItem>
      ))}
    </TextField>
  );
}
