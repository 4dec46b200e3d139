import type { Kopecks } from './money.ts';

export type Cell =
  | { kind: 'seat'; id: string }
  | { kind: 'cabin'; id: string; berths: number; supplement: Kopecks }
  | { kind: 'aisle' }
  | { kind: 'gap' };

export interface Deck {
  name: string;
  nameEn: string;
  /** From bow to stern, each from port to starboard. */
  rows: Cell[][];
}

export interface Layout {
  decks: Deck[];
}

/** Where on its vessel a place is. */
export interface Spot {
  /** Among the vessel's places, from bow to stern and from port to starboard. */
  order: number;
  /** Counted through all decks, with one left out between two decks. */
  row: number;
  column: number;
  /** Equal for places that are side by side: seats with no aisle between them, or one cabin's berths. */
  group: number;
}

/** A seat or one berth. */
export interface Place extends Spot {
  placeId: string;
  kind: 'seat' | 'cabin';
  cabinId: string | null;
  supplement: Kopecks;
}

export const MAX_PLACES = 2000;
export const SEAT_LETTERS = 'ABCDEFGHJKLMNPQRSTUV';
export const MAX_SEATS_PER_ROW = SEAT_LETTERS.length;

export function berthIds(cabin: { id: string; berths: number }): string[] {
  return Array.from({ length: cabin.berths }, (_, berth) => `${cabin.id}-${berth + 1}`);
}

/** A berth's id is its cabin's, a dash and its number; a seat's has no dash. */
export function cabinOf(placeId: string | null): string | null {
  return placeId?.match(/^(.+)-\d+$/)?.[1] ?? null;
}

export function kindOf(placeId: string): Place['kind'] {
  return cabinOf(placeId) === null ? 'seat' : 'cabin';
}

export function placesOf(layout: Layout): Place[] {
  const places: Place[] = [];
  let group = 0;
  for (const [row, cells] of layout.decks.flatMap((deck) => [...deck.rows, []]).entries()) {
    for (const [column, cell] of cells.entries()) {
      const where = (): Spot => ({
        order: places.length,
        row,
        column,
        group,
      });
      if (cell.kind === 'seat') {
        places.push({ placeId: cell.id, kind: 'seat', cabinId: null, supplement: 0, ...where() });
        continue;
      }
      group += 1;
      if (cell.kind !== 'cabin') continue;
      for (const placeId of berthIds(cell)) {
        places.push({ placeId, kind: 'cabin', cabinId: cell.id, supplement: cell.supplement, ...where() });
      }
      group += 1;
    }
    group += 1;
  }
  return places;
}

/** Seats `1A`, `1B` and so on, in rows of `perRow` around a middle aisle. The last row may be short. */
export function seatRows(seats: number, perRow: number, firstRow = 1): Cell[][] {
  return Array.from({ length: Math.ceil(seats / perRow) }, (_, row) => {
    const cells = Array.from(
      { length: perRow },
      (_, seat): Cell =>
        row * perRow + seat < seats ? { kind: 'seat', id: `${firstRow + row}${SEAT_LETTERS[seat]}` } : { kind: 'gap' },
    );
    if (perRow > 1) cells.splice(Math.ceil(perRow / 2), 0, { kind: 'aisle' });
    return cells;
  });
}

export function saloonLayout(seats: number, perRow: number): Layout {
  return { decks: [{ name: 'Салон', nameEn: 'Saloon', rows: seatRows(seats, perRow) }] };
}

/** A shared ride's hidden places, 1 to n. */
export function numberedLayout(seats: number): Layout {
  const row = Array.from({ length: seats }, (_, seat): Cell => ({ kind: 'seat', id: String(seat + 1) }));
  return { decks: [{ name: '', nameEn: '', rows: [row] }] };
}
