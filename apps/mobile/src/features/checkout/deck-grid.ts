import { berthIds, type Cell, type Deck } from '@river-ferry/domain/layout';

export type Step = 'left' | 'right' | 'up' | 'down';

/** A cabin's berths are drawn two abreast. */
export const BERTHS_ABREAST = 2;

function placeIdsIn(cell: Cell): string[] {
  if (cell.kind === 'cabin') return berthIds(cell);
  return cell.kind === 'seat' ? [cell.id] : [];
}

export function placeIdsOn(deck: Deck): string[] {
  return deck.rows.flat().flatMap(placeIdsIn);
}

/** Where an arrow key leads from a place: along the rows, or to the nearest open place in the next row that has one. */
export function neighbourOf(
  deck: Deck,
  placeId: string,
  step: Step,
  isOpen: (id: string) => boolean,
): string | undefined {
  const spots = deck.rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) => placeIdsIn(cell).map((id) => ({ id, row, x: column - cells.length / 2 }))),
  );
  const at = spots.findIndex(({ id }) => id === placeId);
  const here = spots[at];
  if (!here) return undefined;
  const ahead = (step === 'right' || step === 'down' ? spots.slice(at + 1) : spots.slice(0, at).reverse()).filter(
    ({ id }) => isOpen(id),
  );
  if (step === 'left' || step === 'right') return ahead[0]?.id;
  const nextRow = ahead.find(({ row }) => row !== here.row)?.row;
  return ahead.filter(({ row }) => row === nextRow).sort((a, b) => Math.abs(a.x - here.x) - Math.abs(b.x - here.x))[0]
    ?.id;
}
