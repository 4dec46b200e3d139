import { Box, Chip, Stack, TextField, Typography } from '@mui/material';
import {
  IMPORT_CHANGES,
  type ImportChange,
  type ImportedVoyage,
  type ImportResult,
} from '@river-ferry/contract/office/imports';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { foldName } from '@river-ferry/domain/look-alikes';
import { SearchX } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import {
  Badge,
  type Column,
  Empty,
  FormRow,
  Panel,
  PierTime,
  Table,
  type Tone,
  useFormat,
  useLanguage,
} from '../../kit/index.ts';
import { Paged } from './paged.tsx';
import { useTexts } from './texts.ts';

type Group = ImportChange | 'guess' | 'all';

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

function isIn(group: Group, voyage: ImportedVoyage): boolean {
  return group === 'all' || (group === 'guess' ? voyage.isGuess : voyage.change === group);
}

function filtered(voyages: ImportedVoyage[], group: Group, day: string, typed: string): ImportedVoyage[] {
  const wanted = foldName(typed);
  // A feed has thousands of voyages but few names.
  const verdicts = new Map<string, boolean>();
  function fits(name: string): boolean {
    const verdict = verdicts.get(name) ?? foldName(name).includes(wanted);
    verdicts.set(name, verdict);
    return verdict;
  }
  return voyages.filter(
    (voyage) =>
      isIn(group, voyage) &&
      startOf(voyage).startsWith(day) &&
      (fits(voyage.vesselName) || voyage.stops.some((stop) => fits(stop.pierName) || fits(stop.pierNameEn))),
  );
}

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
  const language = useLanguage();
  const columns = useColumns(kind);
  const [[group, day, typed], setFilters] = useState<[Group, string, string]>(['all', '', '']);
  const rows = useMemo(() => filtered(voyages, group, day, typed), [voyages, group, day, typed]);
  const groups = (['all', ...IMPORT_CHANGES, 'guess'] as const)
    .map((name) => ({ name, size: voyages.filter((voyage) => isIn(name, voyage)).length }))
    .filter(({ name, size }) => size > 0 || name === group);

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
      <Stack direction="row" gap={1} flexWrap="wrap">
        {groups.map(({ name, size }) => (
          <Chip
            key={name}
            label={`${t(name)}: ${size.toLocaleString(language)}`}
            aria-pressed={name === group}
            color={name === group ? 'primary' : 'default'}
            variant={name === group ? 'filled' : 'outlined'}
            onClick={() => setFilters([name, day, typed])}
          />
        ))}
      </Stack>
      {(voyages.length > PAGE_SIZE || day || typed) && (
        <FormRow>
          <TextField
            type="search"
            label={t('find')}
            value={typed}
            onChange={({ target }) => setFilters([group, day, target.value])}
          />
          <TextField
            type="date"
            label={t('day')}
            value={day}
            onChange={({ target }) => setFilters([group, target.value, typed])}
            slotProps={{ inputLabel: { shrink: true } }}
          />
        </FormRow>
      )}
      <Paged key={`${group} ${day} ${typed}`} rows={rows} size={PAGE_SIZE}>
        {(page) => (
          <Table
            label={t('voyages')}
            columns={columns}
            rows={page}
            rowKey={(voyage) => page.indexOf(voyage)}
            empty={<Empty icon={SearchX} title={t('noneFound')} />}
          />
        )}
      </Paged>
    </Panel>
  );
}
