import { Alert, Button, Typography } from '@mui/material';
import { getToday } from '@river-ferry/contract/office/today';
import type { VoyageRow } from '@river-ferry/contract/office/voyages';
import { sumOf } from '@river-ferry/domain/money';
import { servedEnds } from '@river-ferry/domain/trip';
import { Sunrise } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { Empty, Figures, Loaded, Page, Panel, Table, useFormat, useRead } from '../../kit/index.ts';
import { LoadBar, useRouteName, VoyageStatus } from '../voyages/index.ts';
import { AttentionList } from './attention-list.tsx';
import { useTexts } from './texts.ts';

const COUNTS = ['sold', 'held', 'aboard'] as const;

export default function TodayPage(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const routeName = useRouteName();
  const today = useRead(getToday);
  const { date, items = [] } = today.data ?? {};

  const zones = items.map(({ stops }) => format.zone(servedEnds(stops)[0].departAt)).sort();
  const usualZone = zones[Math.floor(zones.length / 2)];

  /** Unmarked, a 16:00 in the next zone would seem out of order before a 15:00. */
  function departure({ stops }: VoyageRow): string {
    const { departAt } = servedEnds(stops)[0];
    const time = date && departAt.startsWith(date) ? format.time(departAt) : format.dateTime(departAt);
    return format.zone(departAt) === usualZone ? time : `${time} (${format.zone(departAt)})`;
  }
  const route = (voyage: VoyageRow): ReactNode => (
    <>
      {routeName(voyage.stops)}
      <Typography variant="body2" color="text.secondary">
        {voyage.vesselName}
      </Typography>
    </>
  );
  const totals = COUNTS.map((name): [string, number] => [t(name), sumOf(items, (voyage) => voyage[name])]);

  return (
    <Page title={t('title')} subtitle={date && format.date(date, 'long')}>
      {date && (
        <Figures of={[[t('departures'), items.filter(({ status }) => status !== 'cancelled').length], ...totals]} />
      )}
      <AttentionList title={t('attention')} />
      <Panel
        title={t('departures')}
        actions={
          <Button component={Link} to="/voyages">
            {t('allVoyages')}
          </Button>
        }
      >
        <Loaded query={today}>
          {({ hasMore }) => (
            <>
              <Table
                label={t('departures')}
                rows={items}
                rowKey={({ id }) => id}
                href={({ id }) => `/voyages/${id}`}
                empty={<Empty icon={Sunrise} title={t('none')} />}
                columns={[
                  { title: t('departs'), cell: departure },
                  { title: t('route'), cell: route },
                  ...COUNTS.map((name) => ({
                    title: t(name),
                    align: 'right' as const,
                    cell: (voyage: VoyageRow) => voyage[name],
                  })),
                  { title: t('load'), cell: (voyage) => <LoadBar taken={voyage.peak} capacity={voyage.capacity} /> },
                  { title: t('status'), cell: (voyage) => <VoyageStatus voyage={voyage} /> },
                ]}
              />
              {hasMore && <Alert severity="info">{t('hasMore')}</Alert>}
            </>
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}
