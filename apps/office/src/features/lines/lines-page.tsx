import { Button, Typography } from '@mui/material';
import { type LineRow, listLines } from '@river-ferry/contract/office/lines';
import { Plus, Route } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { Empty, Loaded, Page, Panel, Table, useFormat, useRead } from '../../kit/index.ts';
import { useTexts } from './texts.ts';
import { dateOnWeekday, WEEKDAYS } from './values.ts';

export default function LinesPage(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const lines = useRead(listLines);

  function seasonOf({ season: { firstDay, lastDay, weekdays } }: LineRow): ReactNode {
    const names = weekdays.map((weekday) => format.date(dateOnWeekday(weekday), 'weekday'));
    return (
      <>
        {`${format.date(firstDay, 'dayMonth')} — ${format.date(lastDay, 'dayMonth')} ${lastDay.slice(0, 4)}`}
        <Typography variant="body2" color="text.secondary">
          {names.length === WEEKDAYS.length ? t('daily') : names.join(', ')}
        </Typography>
      </>
    );
  }

  const add = (
    <Button component={Link} to="/lines/new" variant="contained" startIcon={<Plus />}>
      {t('addLine')}
    </Button>
  );
  return (
    <Page title={t('lines')} actions={add}>
      <Panel>
        <Loaded query={lines}>
          {({ items }) => (
            <Table
              label={t('lines')}
              rows={items}
              rowKey={({ id }) => id}
              href={({ id }) => `/lines/${id}`}
              empty={<Empty icon={Route} title={t('noLines')} hint={t('noLinesHint')} />}
              columns={[
                { title: t('name'), cell: (line) => line.name },
                {
                  title: t('departures'),
                  cell: (line) => [line.calls[0]?.depart, ...line.otherStarts].sort().join(', '),
                },
                { title: t('season'), cell: seasonOf },
                { title: t('vessel'), cell: (line) => line.vesselName },
                { title: t('ahead'), align: 'right', cell: (line) => line.voyagesAhead },
              ]}
            />
          )}
        </Loaded>
      </Panel>
    </Page>
  );
}
