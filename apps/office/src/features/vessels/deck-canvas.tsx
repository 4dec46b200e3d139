// biome-ignore-all lint/suspicious/noArrayIndexKey: A row and a cell are known by their positions.
import { Box } from '@mui/material';
import type { Cell, Deck } from '@river-ferry/domain/layout';
import type { Spot } from '@river-ferry/domain/layout-editing';
import { BedDouble } from 'lucide-react';
import type { KeyboardEvent, PointerEvent, ReactNode } from 'react';
import { Hull } from './hull.tsx';
import { useTexts } from './texts.ts';

type Position = Omit<Spot, 'deck'>;

interface CanvasProps {
  deck: Deck;
  selected: Position | null;
  faulty: ReadonlySet<string>;
  onTouch(position: Position): void;
}

const STYLES = {
  '&& .cell.gap, && .cell.aisle': { border: '1px dashed', borderColor: 'text.disabled', borderRadius: '6px' },
  '&& .cell.aisle': { borderColor: 'transparent', bgcolor: 'divider' },
  '&& .cell.cabin': { borderRadius: '4px', bgcolor: 'primary.main', color: 'primary.contrastText' },
  '&& .cell.faulty': { borderColor: 'error.main', bgcolor: 'error.main', color: 'error.contrastText' },
  userSelect: 'none',
};

const STEPS: Record<string, [rows: number, columns: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/** A deck to draw on: by tapping, by dragging the mouse, or with the arrow keys and Enter. */
export function DeckCanvas({ deck, selected, faulty, onTouch }: CanvasProps): ReactNode {
  const t = useTexts();
  const tabStop = selected && deck.rows[selected.row]?.[selected.column] ? selected : { row: 0, column: 0 };

  function step(event: KeyboardEvent, { row, column }: Position): void {
    const [down, across] = STEPS[event.key] ?? [];
    if (down === undefined || across === undefined) return;
    event.preventDefault();
    event.currentTarget
      .closest('[role="group"]')
      ?.querySelector<HTMLElement>(`[data-at="${row + down} ${column + across}"]`)
      ?.focus();
  }

  function draw(cell: Cell, position: Position): ReactNode {
    const { row, column } = position;
    const id = 'id' in cell ? cell.id : null;
    const drag = (event: PointerEvent): void =>
      void (event.pointerType === 'mouse' && event.buttons === 1 && onTouch(position));
    return (
      <button
        key={column}
        type="button"
        data-at={`${row} ${column}`}
        className={['cell', cell.kind, id !== null && 'place', id !== null && faulty.has(id) && 'faulty']
          .filter(Boolean)
          .join(' ')}
        aria-label={t('cell', { row: row + 1, column: column + 1, what: `${t(cell.kind)} ${id ?? ''}`.trim() })}
        aria-pressed={selected?.row === row && selected.column === column}
        tabIndex={tabStop.row === row && tabStop.column === column ? 0 : -1}
        onClick={() => onTouch(position)}
        onPointerDown={drag}
        onPointerEnter={drag}
        onKeyDown={(event) => step(event, position)}
      >
        {cell.kind === 'cabin' && <BedDouble size={14} />}
        {id}
      </button>
    );
  }

  return (
    <Box sx={STYLES}>
      <Hull label={t('layout')}>
        {deck.rows.map((cells, row) => (
          <div key={row} className="row">
            {cells.map((cell, column) => draw(cell, { row, column }))}
          </div>
        ))}
      </Hull>
    </Box>
  );
}
