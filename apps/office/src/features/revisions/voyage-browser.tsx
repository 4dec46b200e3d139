import { Box, Chip, Stack, TextField } from '@mui/material';
import { foldName } from '@river-ferry/domain/look-alikes';
import { SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { type Column, Empty, FormRow, Table, useLanguage } from '../../kit/index.ts';
import { Paged } from './paged.tsx';
import { useTexts } from './texts.ts';

export interface Group<Row> {
  label: string;
  has(row: Row): boolean;
  /** A long list opens on this group, if it has any rows. */
  isUrgent?: boolean;
}

interface BrowserProps<Row> {
  label: string;
  rows: readonly Row[];
  groups: Group<Row>[];
  columns: Column<Row>[];
  pageSize: number;
  departureOf(row: Row): string;
  /** Of its piers and vessel. */
  namesOf(row: Row): string[];
}

/** A feed has thousands of voyages but few names, so each is judged once. */
function nameFilter(typed: string): (name: string) => boolean {
  const wanted = foldName(typed);
  const verdicts = new Map<string, boolean>();
  return (name) => {
    const verdict = verdicts.get(name) ?? foldName(name).includes(wanted);
    verdicts.set(name, verdict);
    return verdict;
  };
}

/** Thousands of voyages that are not saved yet, by group, day and name, a page at a time. */
export function VoyageBrowser<Row>(props: BrowserProps<Row>): ReactNode {
  const { label, rows, columns, pageSize, departureOf, namesOf } = props;
  const t = useTexts();
  const language = useLanguage();
  const [[chosen, day, typed], setFilters] = useState<[string | null, string, string]>([null, '', '']);
  const groups = [{ label: t('all'), has: () => true }, ...props.groups]
    .map((group: Group<Row>) => ({ ...group, rows: rows.filter(group.has) }))
    .filter((group) => group.rows.length > 0);
  const isLong = rows.length > pageSize;
  const shown =
    groups.find((group) => group.label === chosen) ?? groups.find(({ isUrgent }) => isUrgent && isLong) ?? groups[0];
  const fits = nameFilter(typed);
  const found = (shown?.rows ?? []).filter(
    (row) => departureOf(row).startsWith(day) && (typed === '' || namesOf(row).some(fits)),
  );

  return (
    <>
      <Stack direction="row" gap={1} flexWrap="wrap">
        {groups.map((group) => (
          <Chip
            key={group.label}
            label={`${group.label}: ${group.rows.length.toLocaleString(language)}`}
            aria-pressed={group === shown}
            color={group === shown ? 'primary' : 'default'}
            variant={group === shown ? 'filled' : 'outlined'}
            onClick={() => setFilters([group.label, day, typed])}
          />
        ))}
      </Stack>
      {(isLong || day || typed) && (
        // Enter in a filter would submit the form around it, which saves the timetable.
        <Box
          component="search"
          aria-label={label}
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        >
          <FormRow>
            <TextField
              type="search"
              label={t('find')}
              value={typed}
              onChange={({ target }) => setFilters([chosen, day, target.value])}
            />
            <TextField
              type="date"
              label={t('day')}
              value={day}
              onChange={({ target }) => setFilters([chosen, target.value, typed])}
              slotProps={{ inputLabel: { shrink: true } }}
            />
          </FormRow>
        </Box>
      )}
      <Paged key={`${shown?.label} ${day} ${typed}`} rows={found} size={pageSize}>
        {(page) => (
          <Table
            label={label}
            columns={columns}
            rows={page}
            rowKey={(row) => page.indexOf(row)}
            empty={<Empty icon={SearchX} title={t('noneFound')} />}
          />
        )}
      </Paged>
    </>
  );
}
