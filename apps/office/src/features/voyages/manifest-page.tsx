import { Box, Button, Typography } from '@mui/material';
import {
  getManifest,
  getOfficeVoyage,
  type ManifestEntry,
  type OfficeVoyage,
} from '@river-ferry/contract/office/voyages';
import { shownName } from '@river-ferry/domain/names';
import { servedEnds } from '@river-ferry/domain/trip';
import { Printer, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { type Column, Empty, Loaded, Page, Panel, Table, useFormat, useKitTexts, useRead } from '../../kit/index.ts';
import { useRouteName } from './parts.tsx';
import { useTexts } from './texts.ts';

const ON_PAPER = {
  '@media print': {
    '& section': { border: 0, p: 0 },
    '& th, & td': { p: '3px 5px', fontSize: '9pt', borderColor: 'grey.500' },
    '& p': { fontSize: 'inherit' },
    '& tr': { breakInside: 'avoid' },
    '& div': { overflow: 'visible' },
  },
};

export default function ManifestPage(): ReactNode {
  const { id = '' } = useParams();
  const voyage = useRead(getOfficeVoyage, { params: { id } });
  // No copy of the documents is kept once the page closes.
  const manifest = useRead(getManifest, { params: { id } }, { gcTime: 0 });
  return (
    <Loaded query={voyage}>
      {(data) => <Loaded query={manifest}>{({ items }) => <Manifest voyage={data} entries={items} />}</Loaded>}
    </Loaded>
  );
}

function Manifest({
  voyage: { id, stops, vesselName },
  entries,
}: {
  voyage: OfficeVoyage;
  entries: ManifestEntry[];
}): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const routeName = useRouteName();
  const { departAt } = servedEnds(stops)[0];
  const facts = [
    routeName(stops),
    `${format.date(departAt, 'full')}, ${format.time(departAt)}`,
    vesselName,
    t('total', { count: entries.length }),
  ];

  const documentOf = ({ documentType, documentNumber }: ManifestEntry): ReactNode => (
    <>
      <Box whiteSpace="nowrap">{documentNumber ?? '—'}</Box>
      {documentType && (
        <Typography variant="body2" color="text.secondary">
          {t(documentType)}
        </Typography>
      )}
    </>
  );
  const details: Column<ManifestEntry>[] = [
    { title: t('sex'), cell: ({ sex }) => sex && t(sex) },
    { title: t('citizenship'), cell: ({ citizenship }) => citizenship },
  ];

  const print = (
    <Button variant="contained" startIcon={<Printer />} onClick={() => window.print()}>
      {kit('print')}
    </Button>
  );
  return (
    <Page title={t('manifest')} subtitle={facts.join(' · ')} back={`/voyages/${id}`} actions={print}>
      <Box sx={ON_PAPER}>
        <Panel>
          <Table
            label={t('manifest')}
            rows={entries}
            rowKey={({ ticketId }) => ticketId}
            empty={<Empty icon={Users} title={t('noPassengers')} />}
            columns={[
              { title: t('position'), cell: (entry) => entries.indexOf(entry) + 1 },
              { title: t('passenger'), cell: (entry) => <b>{shownName(entry) ?? t('unnamed')}</b> },
              {
                title: t('birthDate'),
                cell: ({ birthDate }) => (
                  <Box whiteSpace="nowrap">{birthDate ? format.date(birthDate, 'full') : '—'}</Box>
                ),
              },
              { title: t('document'), cell: documentOf },
              ...(entries.some(({ sex, citizenship }) => sex ?? citizenship) ? details : []),
              { title: t('route'), cell: (entry) => routeName(stops, entry) },
              { title: t('place'), cell: ({ placeId }) => placeId ?? t('onLap') },
              { title: t('fare'), cell: ({ fareType }) => kit(fareType) },
              { title: t('aboard'), cell: ({ isAboard }) => isAboard && t('yes') },
            ]}
          />
        </Panel>
      </Box>
    </Page>
  );
}
