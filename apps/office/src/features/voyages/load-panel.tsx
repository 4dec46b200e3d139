import { Stack } from '@mui/material';
import type { OfficeVoyage } from '@river-ferry/contract/office/voyages';
import type { TripStop } from '@river-ferry/contract/trips';
import { sumOf } from '@river-ferry/domain/money';
import { peakLoad } from '@river-ferry/domain/places';
import { stopAt } from '@river-ferry/domain/trip';
import type { ReactNode } from 'react';
import { Badge, Panel, PierTime, Table, useFormat } from '../../kit/index.ts';
import { DelayBadge, LoadBar } from './parts.tsx';
import { useTexts } from './texts.ts';

export function LoadPanel({ voyage }: { voyage: OfficeVoyage }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const { stops, capacity, sold, held, aboard } = voyage;
  const tickets = voyage.claims.filter(({ state }) => state === 'sold');
  const since = stopAt(stops, 0).departAt;
  const isLeft = ({ index, dropped }: TripStop): boolean =>
    !dropped && stops.slice(index + 1).some((later) => !later.dropped);
  const isReached = ({ index, dropped }: TripStop): boolean =>
    !dropped && stops.slice(0, index).some((earlier) => !earlier.dropped);
  const countAt = (end: 'from' | 'to', { index }: TripStop): number =>
    sumOf(tickets, (claims) => (claims[end] === index ? claims.placeIds.length : 0));

  const nameOf = (stop: TripStop): ReactNode => (
    <Stack direction="row" gap={1} alignItems="center" flexWrap="wrap">
      {stop.dropped ? <s>{format.name(stop)}</s> : <b>{format.name(stop)}</b>}
      {stop.dropped ? <Badge tone="error" label={t('dropped')} /> : <DelayBadge minutes={stop.delayMin} />}
    </Stack>
  );

  return (
    <Panel title={t('loadByLeg')} hint={t('counts', { sold, held, aboard })}>
      <Table
        label={t('loadByLeg')}
        rows={stops}
        rowKey={({ index }) => index}
        columns={[
          { title: t('stop'), cell: nameOf },
          { title: t('arrives'), cell: (stop) => isReached(stop) && <PierTime at={stop.arriveAt} since={since} /> },
          { title: t('departs'), cell: (stop) => isLeft(stop) && <PierTime at={stop.departAt} since={since} /> },
          { title: t('getOff'), align: 'right', cell: (stop) => isReached(stop) && countAt('to', stop) },
          { title: t('getOn'), align: 'right', cell: (stop) => isLeft(stop) && countAt('from', stop) },
          {
            title: t('onwardLoad'),
            cell: (stop) =>
              isLeft(stop) && (
                <LoadBar taken={peakLoad(tickets, { from: stop.index, to: stop.index + 1 })} capacity={capacity} />
              ),
          },
        ]}
      />
    </Panel>
  );
}
