import { Box, Button, Typography } from '@mui/material';
import type { PairFare } from '@river-ferry/contract/office/itinerary';
import { type OfficeVoyage, setVoyageTariff } from '@river-ferry/contract/office/voyages';
import { versionOf } from '@river-ferry/contract/shown';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { isOver } from '@river-ferry/domain/trip';
import { Pencil } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import {
  FormDialog,
  Panel,
  ReturnRuleInput,
  ReturnRuleText,
  Table,
  useFormat,
  useKitTexts,
  useWrite,
} from '../../kit/index.ts';
import { FareTable, faresOf, fareValuesOf, stopKeysOf } from '../itinerary/index.ts';
import { useRouteName } from './parts.tsx';
import { useTexts } from './texts.ts';

export function TariffPanel({ voyage }: { voyage: OfficeVoyage }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  const format = useFormat();
  const routeName = useRouteName();
  const save = useWrite(setVoyageTariff);
  const [isEditing, setIsEditing] = useState(false);
  const { id, fares, returnRule } = voyage;
  const keys = stopKeysOf(voyage.stops);
  const stops = voyage.stops.map((stop) => ({ key: keys[stop.index] ?? '', name: format.name(stop) }));

  const edit = !isOver(voyage) && (
    <Button startIcon={<Pencil />} onClick={() => setIsEditing(true)}>
      {kit('edit')}
    </Button>
  );
  return (
    <Panel title={t('tariff')} actions={edit}>
      <Box display="grid" gap={3} gridTemplateColumns={{ xs: 'minmax(0, 1fr)', md: 'minmax(0, 3fr) 2fr' }}>
        <Box sx={{ '& > div': { maxHeight: 300 } }}>
          <Table
            label={t('tariff')}
            rows={fares}
            rowKey={({ from, to }) => `${from} ${to}`}
            columns={[
              { title: t('route'), cell: (fare) => routeName(voyage.stops, fare) },
              ...FARE_TYPES.map((type) => ({
                title: kit(type),
                align: 'right' as const,
                cell: (fare: PairFare) => format.money(fare[type]),
              })),
            ]}
          />
        </Box>
        <ReturnRuleText rule={returnRule} />
      </Box>
      {isEditing && (
        <FormDialog
          title={t('tariff')}
          width="md"
          defaultValues={{ fares: fareValuesOf(fares, keys), returnRule }}
          version={versionOf(setVoyageTariff, voyage)}
          onSubmit={(values, shown) =>
            save.mutateAsync({ params: { id }, shown, body: { ...values, fares: faresOf(values.fares, keys) } })
          }
          onClose={() => setIsEditing(false)}
        >
          <Typography color="text.secondary">{t('tariffHint')}</Typography>
          <FareTable stops={stops} />
          <Typography variant="h3" my={1}>
            {kit('returnRule')}
          </Typography>
          <ReturnRuleInput source="returnRule" />
        </FormDialog>
      )}
    </Panel>
  );
}
