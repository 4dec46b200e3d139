import { Box, Stack, Typography } from '@mui/material';
import {
  IMPORT_CHANGES,
  type ImportChange,
  type ImportedVoyage,
  type ImportResult,
} from '@river-ferry/contract/office/imports';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import type { ReactNode } from 'react';
import { Badge, type Column, Panel, PierTime, type Tone, useFormat } from '../../kit/index.ts';
import { VoyageBrowser } from '../revisions/index.ts';
import { useTexts } from './texts.ts';

const PAGE_SIZE = 25;
const NAMES_SHOWN = 12;
const TONES: Record<ImportChange, Tone> = {
  new: 'success',
  changed: 'primary',
  unchanged: 'neutral',
  kept: 'warning',
  past: 'neutral',
};

const startOf = (voyage: ImportedVoyage): string => voyage.stops[0]?.departAt ?? '';

function Stops({ voyage }: { voyage: ImportedVoyage }): ReactNode {
  const format = useFormat();
  const stops = voyage.stops.map((stop, position) => ({ ...stop, position }));
  return (
    <Stack direction="row" flexWrap="wrap" columnGap={0.75} minWidth={220}>
      {stops.map(({ pierName, pierNameEn, departAt, position }) => (
        <span key={position}>
          <PierTime at={departAt} since={startOf(voyage)} /> {format.name({ name: pierName, nameEn: pierNameEn })}
          {position < stops.length - 1 && ' →'}
        </span>
      ))}
    </Stack>
  );
}

function useColumns(kind: ImportResult['kind']): Column<ImportedVoyage>[] {
  const t = useTexts();
  const format = useFormat();
  function faresOf({ fares }: ImportedVoyage): string {
    const given = FARE_TYPES.flatMap((type) => fares[type] ?? []);
    return given.length > 0 ? given.map(format.money).join(' / ') : t('noFare');
  }
  const rowColumn: Column<ImportedVoyage> = { title: t('row'), cell: ({ row }) => row };
  return [
    ...(kind === 'spreadsheet' ? [rowColumn] : []),
    { title: t('date'), cell: (voyage) => <Box whiteSpace="nowrap">{format.date(startOf(voyage), 'full')}</Box> },
    { title: t('stops'), cell: (voyage) => <Stops voyage={voyage} /> },
    { title: t('vessel'), cell: ({ vesselName }) => vesselName },
    { title: t('fares'), cell: (voyage) => <Box whiteSpace="nowrap">{faresOf(voyage)}</Box> },
    {
      title: t('status'),
      cell: ({ change, movedFrom, isGuess, isApproximate }) => (
        <Stack direction="row" gap={0.5} flexWrap="wrap">
          <Badge tone={TONES[change]} label={t(change)} />
          {movedFrom && <Badge label={t('was', { time: format.time(movedFrom) })} />}
          {isGuess && <Badge tone="warning" label={t('guess')} />}
          {isApproximate && <Badge label={t('approximate')} />}
        </Stack>
      ),
    },
  ];
}

export function VoyageList({ preview }: { preview: ImportResult }): ReactNode {
  const { voyages, kind, newPiers, newVessels } = preview;
  const t = useTexts();
  const columns = useColumns(kind);
  const groups = IMPORT_CHANGES.map((name) => ({
    label: t(name),
    has: ({ change }: ImportedVoyage) => change === name,
  }));

  function listed(all: string[]): string {
    const names = all.slice(0, NAMES_SHOWN).join(', ');
    return all.length > NAMES_SHOWN ? t('andMore', { names, more: all.length - NAMES_SHOWN }) : names;
  }

  return (
    <Panel title={t('voyages')}>
      {newPiers.length > 0 && <Typography variant="body2">{t('newPiers', { names: listed(newPiers) })}</Typography>}
      {newVessels.length > 0 && (
        <Typography variant="body2">{t('newVessels', { names: listed(newVessels) })}</Typography>
      )}
      <VoyageBrowser
        label={t('voyages')}
        rows={voyages}
        groups={[...groups, { label: t('guess'), has: ({ isGuess }) => isGuess }]}
        columns={columns}
        pageSize={PAGE_SIZE}
        departureOf={startOf}
        namesOf={({ vesselName, stops }) => [vesselName, ...stops.flatMap((stop) => [stop.pierName, stop.pierNameEn])]}
      />
    </Panel>
  );
}
