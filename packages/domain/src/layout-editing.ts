import { type Cell, type Deck, type Layout, MAX_SEATS_PER_ROW, SEAT_LETTERS, seatRows } from './layout.ts';

export const MAX_DECKS = 8;
export const MAX_ROWS = 200;
export const MAX_COLUMNS = 30;
export const MAX_BERTHS = 12;
/** What a seat or a cabin may be called. */
export const PLACE_LABEL = /^[\dA-Za-zА-Яа-я]{1,8}$/;

export interface Spot {
  deck: number;
  row: number;
  column: number;
}

type Named = Extract<Cell, { id: string }>;

function namedIn(rows: readonly Cell[][]): Named[] {
  return rows.flat().filter((cell) => 'id' in cell);
}

export function namedCells({ decks }: Layout): Named[] {
  return namedIn(decks.flatMap((deck) => deck.rows));
}

/** The labels that are malformed or stand twice. */
export function faultyLabels(layout: Layout): Set<string> {
  const seen = new Set<string>();
  const faulty = new Set<string>();
  for (const { id } of namedCells(layout)) (seen.has(id) || !PLACE_LABEL.test(id) ? faulty : seen).add(id);
  return faulty;
}

function highestNumber(cells: readonly Named[], kind: Named['kind']): number {
  return Math.max(0, ...cells.filter((cell) => cell.kind === kind).map(({ id }) => Number.parseInt(id, 10) || 0));
}

export function withDeck(layout: Layout, index: number, change: (deck: Deck) => Partial<Deck>): Layout {
  return { decks: layout.decks.map((deck, at) => (at === index ? { ...deck, ...change(deck) } : deck)) };
}

export function cellAt({ decks }: Layout, { deck, row, column }: Spot): Cell | undefined {
  return decks[deck]?.rows[row]?.[column];
}

export function withCell(layout: Layout, spot: Spot, cell: Cell): Layout {
  return withDeck(layout, spot.deck, ({ rows }) => ({
    rows: rows.map((cells, row) =>
      row === spot.row ? cells.map((old, at) => (at === spot.column ? cell : old)) : cells,
    ),
  }));
}

/** A seat takes its row's number and a free letter. A cabin takes the next number and is otherwise like the last. */
function newCell(layout: Layout, spot: Spot, kind: Cell['kind']): Cell {
  if (kind === 'aisle' || kind === 'gap') return { kind };
  const named = namedCells(layout);
  const taken = new Set(named.map(({ id }) => id));
  if (kind === 'cabin') {
    const { berths = 2, supplement = 0 } = named.filter((cell) => cell.kind === 'cabin').at(-1) ?? {};
    return { kind, id: String((highestNumber(named, 'cabin') || 100) + 1), berths, supplement };
  }
  const row = layout.decks[spot.deck]?.rows[spot.row] ?? [];
  const place = row.slice(0, spot.column).filter((cell) => cell.kind !== 'aisle').length;
  const letters = [...SEAT_LETTERS.slice(place), ...SEAT_LETTERS];
  const nextRow = highestNumber(named, 'seat') + 1;
  const ownRow = highestNumber(namedIn([row]), 'seat') || nextRow;
  return { kind, id: letters.map((letter) => `${ownRow}${letter}`).find((id) => !taken.has(id)) ?? `${nextRow}A` };
}

export function painted(layout: Layout, spot: Spot, kind: Cell['kind']): Layout {
  return cellAt(layout, spot)?.kind === kind ? layout : withCell(layout, spot, newCell(layout, spot, kind));
}

/** Replaces a deck with rows of seats, numbered on from the other decks. */
export function filled(layout: Layout, index: number, rowCount: number, perRow: number): Layout {
  const others = namedCells({ decks: layout.decks.filter((_, at) => at !== index) });
  const seats = Math.min(perRow, MAX_SEATS_PER_ROW);
  return withDeck(layout, index, () => ({
    rows: seatRows(rowCount * seats, seats, highestNumber(others, 'seat') + 1),
  }));
}

/** Adds a row at the stern that is like the last one, with labels of its own. */
export function withRow(layout: Layout, deck: number): Layout {
  const rows = layout.decks[deck]?.rows ?? [];
  const model = rows.at(-1) ?? [{ kind: 'seat' }];
  const blank = withDeck(layout, deck, () => ({ rows: [...rows, model.map((): Cell => ({ kind: 'gap' }))] }));
  return model.reduce((grown, { kind }, column) => painted(grown, { deck, row: rows.length, column }, kind), blank);
}
