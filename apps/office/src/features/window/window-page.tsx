import { Box, Stack, TextField } from '@mui/material';
import { Day } from '@river-ferry/contract/fields';
import { getWindow, listDepartures } from '@river-ferry/contract/office/window';
import type { CarrierTerms } from '@river-ferry/contract/trips';
import { SECOND } from '@river-ferry/domain/time';
import { Ship } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Empty, Loaded, Page, Panel, useFormat, usePages, useRead } from '../../kit/index.ts';
import { useWindowKeys } from './keyboard.ts';
import { LookUp } from './look-up.tsx';
import { LateSale } from './lost-sale.tsx';
import { PAPERS, Printer, usePaper } from './printer.tsx';
import { SaleForm } from './sale-form.tsx';
import { OwnShift } from './shift.tsx';
import { useStored } from './stored.ts';
import { useTexts } from './texts.ts';

function NoDepartures(): ReactNode {
  const t = useTexts();
  return <Empty icon={Ship} title={t('noDepartures')} hint={t('noDeparturesHint')} />;
}

function Selling({ pierId, date, carrier }: { pierId: string; date?: string; carrier: CarrierTerms }): ReactNode {
  const pages = usePages(listDepartures, { query: { pierId, date } }, { refetchInterval: 10 * SECOND });
  return (
    <Loaded query={pages}>
      {(data) => {
        const departures = data.pages.flatMap(({ items }) => items);
        const onLater = pages.hasNextPage ? () => void pages.fetchNextPage() : undefined;
        if (departures.length === 0) return <NoDepartures />;
        return <SaleForm pierId={pierId} carrier={carrier} departures={departures} onLater={onLater} />;
      }}
    </Loaded>
  );
}

export default function WindowPage(): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const place = useRead(getWindow);
  const [storedPier, setPier] = useStored('pier');
  const [paper, setPaper] = usePaper();
  const [typedDate, setDate] = useState('');
  useWindowKeys();

  const piers = place.data?.piers ?? [];
  const pierId = (piers.find(({ id }) => id === storedPier) ?? piers[0])?.id;
  const date = Day.safeParse(typedDate).data;
  const native = { select: true, fullWidth: false, slotProps: { select: { native: true } } };
  const settings = (
    <>
      <TextField {...native} label={t('pier')} value={pierId ?? ''} onChange={({ target }) => setPier(target.value)}>
        {piers
          .toSorted((a, b) => format.name(a).localeCompare(format.name(b)))
          .map((pier) => (
            <option key={pier.id} value={pier.id}>
              {format.name(pier)}
            </option>
          ))}
      </TextField>
      <TextField
        type="date"
        fullWidth={false}
        label={t('fromDay')}
        value={typedDate}
        onChange={({ target }) => setDate(target.value)}
      />
      <TextField {...native} label={t('paper')} value={paper} onChange={({ target }) => setPaper(target.value)}>
        {PAPERS.map((each) => (
          <option key={each} value={each}>
            {t(each)}
          </option>
        ))}
      </TextField>
    </>
  );

  return (
    <Page title={t('window')} actions={settings}>
      <Printer paper={paper}>
        <Box
          display="grid"
          gap={2}
          alignItems="start"
          gridTemplateColumns={{ xs: '100%', md: 'minmax(0, 3fr) minmax(0, 2fr)' }}
        >
          <Panel title={t('sale')} hint={t('keys')}>
            <Loaded query={place}>
              {({ carrier }) =>
                pierId ? (
                  <Selling key={`${pierId} ${date}`} pierId={pierId} date={date} carrier={carrier} />
                ) : (
                  <NoDepartures />
                )
              }
            </Loaded>
          </Panel>
          <Stack gap={2}>
            <OwnShift />
            <LookUp />
          </Stack>
        </Box>
        <LateSale />
      </Printer>
    </Page>
  );
}
