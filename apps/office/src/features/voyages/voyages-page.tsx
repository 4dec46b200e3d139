import { Button, MenuItem, TextField, Typography } from '@mui/material';
import { Day } from '@river-ferry/contract/fields';
import { listLines } from '@river-ferry/contract/office/lines';
import { listVessels } from '@river-ferry/contract/office/vessels';
import { listOfficeVoyages, type VoyageRow } from '@river-ferry/contract/office/voyages';
import { servedEnds, servedStops } from '@river-ferry/domain/trip';
import { CalendarDays, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';
import {
  Empty,
  FormRow,
  Page,
  PagedTable,
  Panel,
  PierTime,
  useFormat,
  usePages,
  useRead,
  useSearchParam,
} from '../../kit/index.ts';
import { LoadBar, useRouteName, VoyageStatus } from './parts.tsx';
import { useTexts } from './texts.ts';

interface FilterProps {
  label: string;
  choices: { id: string; name: string }[] | undefined;
  value: string;
  onChange(id: string): void;
}

function Filter({ label, choices = [], value, onChange }: FilterProps): ReactNode {
  const t = useTexts();
  return (
    <TextField
      select
      label={label}
      value={choices.some(({ id }) => id === value) ? value : ''}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ select: { displayEmpty: true } }}
    >
      {[{ id: '', name: t('all') }, ...choices].map(({ id, name }) => (
        <MenuItem key={id} value={id}>
          {name}
        </MenuItem>
      ))}
    </TextField>
  );
}

export default function VoyagesPage(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const routeName = useRouteName();
  const [from, setFrom] = useSearchParam('from');
  const [lineId, setLineId] = useSearchParam('line');
  const [vesselId, setVesselId] = useSearchParam('vessel');
  const query = { from: Day.safeParse(from).data, lineId: lineId || undefined, vesselId: vesselId || undefined };
  const pages = usePages(listOfficeVoyages, { query });
  const departureOf = ({ stops }: VoyageRow): string => servedEnds(stops)[0].departAt;

  const routeOf = ({ stops }: VoyageRow): ReactNode => (
    <>
      {routeName(stops)}
      {servedStops(stops).length > 2 && (
        <Typography variant="body2" color="text.secondary">
          {t('stopsBetween', { count: servedStops(stops).length - 2 })}
        </Typography>
      )}
    </>
  );

  const add = (
    <Button component={Link} to="/voyages/new" variant="contained" startIcon={<Plus />}>
      {t('addVoyage')}
    </Button>
  );
  return (
    <Page title={t('voyages')} actions={add}>
      <Panel>
        <FormRow>
          <TextField
            type="date"
            label={t('fromDate')}
            defaultValue={from}
            onChange={(event) => setFrom(event.target.value)}
          />
          <Filter label={t('line')} choices={useRead(listLines).data?.items} value={lineId} onChange={setLineId} />
          <Filter
            label={t('vessel')}
            choices={useRead(listVessels).data?.items}
            value={vesselId}
            onChange={setVesselId}
          />
        </FormRow>
        <PagedTable
          label={t('voyages')}
          pages={pages}
          rowKey={({ id }) => id}
          href={({ id }) => `/voyages/${id}`}
          empty={<Empty icon={CalendarDays} title={t('noVoyages')} hint={t('noVoyagesHint')} />}
          columns={[
            { title: t('departs'), cell: (voyage) => format.dateTime(departureOf(voyage)) },
            { title: t('route'), cell: routeOf },
            {
              title: t('arrives'),
              cell: (voyage) => <PierTime at={servedEnds(voyage.stops)[1].arriveAt} since={departureOf(voyage)} />,
            },
            { title: t('vessel'), cell: (voyage) => voyage.vesselName },
            { title: t('load'), cell: (voyage) => <LoadBar taken={voyage.peak} capacity={voyage.capacity} /> },
            { title: t('status'), cell: (voyage) => <VoyageStatus voyage={voyage} /> },
          ]}
        />
      </Panel>
    </Page>
  );
}
