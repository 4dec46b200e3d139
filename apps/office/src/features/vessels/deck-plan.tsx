// biome-ignore-all lint/suspicious/noArrayIndexKey: A deck, a row and a cell are known by their positions.
import { Stack, Typography } from '@mui/material';
import { berthIds, type Cell, type Layout } from '@river-ferry/domain/layout';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFormat } from '../../kit/index.ts';
import { Hull } from './hull.tsx';
import { useTexts } from './texts.ts';

export interface PlaceLook {
  /** In words, for a screen reader. */
  state: string;
  /** A place with an icon is not free. */
  icon?: LucideIcon;
  isFilled?: boolean;
  isPicked: boolean;
  /** Left out for a place that can't be picked. */
  onPick?(): void;
}

interface PlanProps {
  layout: Layout;
  /** Makes each place a button. */
  lookOf?(placeId: string): PlaceLook;
}

const STYLES = {
  '& .cell.aisle': { minWidth: 20 },
  '& .cabin': {
    display: 'grid',
    gap: 0.5,
    p: 0.75,
    gridTemplateColumns: 'repeat(2, auto)',
    border: 1,
    borderColor: 'text.secondary',
    borderRadius: 1,
    '& > small': { gridColumn: '1 / -1', textAlign: 'center', lineHeight: 1.25 },
  },
  '&& .cell.taken': {
    borderStyle: 'dashed',
    borderColor: 'text.secondary',
    color: 'text.secondary',
    bgcolor: 'transparent',
  },
  '&& .cell.filled': {
    borderStyle: 'solid',
    borderColor: 'primary.main',
    color: 'primary.contrastText',
    bgcolor: 'primary.main',
  },
};

/** A vessel as the seat map draws it. */
export function DeckPlan({ layout, lookOf }: PlanProps): ReactNode {
  const t = useTexts();
  const format = useFormat();

  function place(placeId: string, text: string, key: number): ReactNode {
    if (!lookOf)
      return (
        <span key={key} className="cell place">
          {text}
        </span>
      );
    const { state, icon: Icon, isFilled, isPicked, onPick } = lookOf(placeId);
    const className = ['cell place', Icon && 'taken', isFilled && 'filled'].filter(Boolean).join(' ');
    return (
      <button
        key={key}
        type="button"
        className={className}
        aria-label={`${placeId}, ${state}`}
        aria-pressed={isPicked}
        disabled={!onPick}
        onClick={onPick}
      >
        {Icon && <Icon size={14} />}
        {text}
      </button>
    );
  }

  function draw(cell: Cell, key: number): ReactNode {
    if (cell.kind === 'seat') return place(cell.id, cell.id, key);
    if (cell.kind !== 'cabin') return <span key={key} className={`cell ${cell.kind}`} />;
    return (
      <div key={key} className="cabin">
        <small>
          <b>{`${t('cabin')} ${cell.id}`}</b>
        </small>
        {berthIds(cell).map((placeId, berth) => place(placeId, String(berth + 1), berth))}
        {cell.supplement > 0 && <small>{`+${format.money(cell.supplement)}`}</small>}
      </div>
    );
  }

  return (
    <Stack direction="row" gap={3} flexWrap="wrap" justifyContent="center" sx={STYLES}>
      {layout.decks.map((deck, index) => {
        const name = format.name(deck) || t('deck', { number: index + 1 });
        return (
          <Stack key={index} gap={1} maxWidth="100%">
            <Typography fontWeight={600} textAlign="center">
              {name}
            </Typography>
            <Hull label={name}>
              {deck.rows.map((cells, row) => (
                <div key={row} className="row">
                  {cells.map(draw)}
                </div>
              ))}
            </Hull>
          </Stack>
        );
      })}
    </Stack>
  );
}
