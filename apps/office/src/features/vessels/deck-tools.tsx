import { Button, MenuItem, Stack, TextField } from '@mui/material';
import { type Cell, type Layout, MAX_SEATS_PER_ROW } from '@river-ferry/domain/layout';
import { filled, MAX_BERTHS, MAX_COLUMNS, MAX_ROWS, withDeck, withRow } from '@river-ferry/domain/layout-editing';
import { Minus, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { FormRow, MoneyField } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

interface DeckProps {
  layout: Layout;
  index: number;
  onChange(layout: Layout): void;
}

const isWithin = (typed: string, max: number): boolean =>
  /^\d+$/.test(typed) && Number(typed) >= 1 && Number(typed) <= max;

/** The deck's names, and a fresh start from rows × seats. */
export function DeckSetup({ layout, index, onChange }: DeckProps): ReactNode {
  const t = useTexts();
  const [rows, setRows] = useState('10');
  const [perRow, setPerRow] = useState('4');
  const [hasRows, hasSeats] = [isWithin(rows, MAX_ROWS), isWithin(perRow, MAX_SEATS_PER_ROW)];
  const nameField = (key: 'name' | 'nameEn', label: string): ReactNode => (
    <TextField
      label={label}
      value={layout.decks[index]?.[key] ?? ''}
      slotProps={{ htmlInput: { maxLength: 40 } }}
      onChange={(event) => onChange(withDeck(layout, index, () => ({ [key]: event.target.value })))}
    />
  );
  return (
    <FormRow min={420}>
      <Stack direction="row" gap={1}>
        {nameField('name', t('deckName'))}
        {nameField('nameEn', t('deckNameEn'))}
      </Stack>
      <Stack direction="row" gap={1} alignItems="center">
        <TextField
          label={t('rows')}
          type="number"
          value={rows}
          error={!hasRows}
          helperText={!hasRows && `1–${MAX_ROWS}`}
          onChange={(event) => setRows(event.target.value)}
        />
        ×
        <TextField
          label={t('perRow')}
          type="number"
          value={perRow}
          error={!hasSeats}
          helperText={!hasSeats && `1–${MAX_SEATS_PER_ROW}`}
          onChange={(event) => setPerRow(event.target.value)}
        />
        <Button
          variant="outlined"
          sx={{ flex: 'none' }}
          disabled={!hasRows || !hasSeats}
          onClick={() => onChange(filled(layout, index, Number(rows), Number(perRow)))}
        >
          {t('fill')}
        </Button>
      </Stack>
    </FormRow>
  );
}

export function DeckSize({ layout, index, onChange }: DeckProps): ReactNode {
  const t = useTexts();
  const rows = layout.decks[index]?.rows ?? [];
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  const withRows = (changed: Cell[][]): Layout => withDeck(layout, index, () => ({ rows: changed }));
  const steps = [
    { text: 'addRow', icon: Plus, isPossible: rows.length < MAX_ROWS, result: () => withRow(layout, index) },
    { text: 'removeRow', icon: Minus, isPossible: rows.length > 1, result: () => withRows(rows.slice(0, -1)) },
    {
      text: 'addColumn',
      icon: Plus,
      isPossible: width < MAX_COLUMNS,
      result: () => withRows(rows.map((cells) => [...cells, { kind: 'gap' }])),
    },
    {
      text: 'removeColumn',
      icon: Minus,
      isPossible: width > 1,
      result: () => withRows(rows.map((cells) => cells.slice(0, width - 1))),
    },
  ] as const;
  return (
    <Stack alignItems="start">
      {steps.map(({ text, icon: Icon, isPossible, result }) => (
        <Button key={text} startIcon={<Icon />} disabled={!isPossible} onClick={() => onChange(result())}>
          {t(text)}
        </Button>
      ))}
    </Stack>
  );
}

const BERTH_COUNTS = Array.from({ length: MAX_BERTHS }, (_, index) => index + 1);

export function CellDetails({
  cell,
  onChange,
}: {
  cell: Extract<Cell, { id: string }>;
  onChange(cell: Cell): void;
}): ReactNode {
  const t = useTexts();
  return (
    <Stack gap={2} role="group" aria-label={t(cell.kind)}>
      <TextField
        label={t('label')}
        value={cell.id}
        slotProps={{ htmlInput: { maxLength: 8 } }}
        onChange={(event) => onChange({ ...cell, id: event.target.value.trim() })}
      />
      {cell.kind === 'cabin' && (
        <>
          <TextField
            select
            label={t('berths')}
            value={cell.berths}
            onChange={(event) => onChange({ ...cell, berths: Number(event.target.value) })}
          >
            {BERTH_COUNTS.map((count) => (
              <MenuItem key={count} value={count}>
                {count}
              </MenuItem>
            ))}
          </TextField>
          <MoneyField
            label={t('supplement')}
            value={cell.supplement === 0 ? null : cell.supplement}
            onChange={(amount) => onChange({ ...cell, supplement: amount ?? 0 })}
          />
        </>
      )}
    </Stack>
  );
}
