import type { Findings, Wording } from '../findings.ts';
import { nameKey } from '../names.ts';
import type { Origin } from '../timetable.ts';
import { type Cell, cellText } from './cells.ts';

export const HEADERS = {
  date: { en: 'Date', ru: 'Дата' },
  vessel: { en: 'Vessel', ru: 'Судно' },
  from: { en: 'From', ru: 'Откуда' },
  to: { en: 'To', ru: 'Куда' },
  departs: { en: 'Departs', ru: 'Отправление' },
  arrives: { en: 'Arrives', ru: 'Прибытие' },
  adult: { en: 'Adult', ru: 'Взрослый' },
  child: { en: 'Child', ru: 'Детский' },
  concession: { en: 'Concession', ru: 'Льготный' },
} satisfies Record<string, Wording>;
export type Column = keyof typeof HEADERS;
const COLUMNS = Object.keys(HEADERS) as Column[];

const BY_HEADER = new Map(COLUMNS.flatMap((column) => Object.values(HEADERS[column]).map((h) => [nameKey(h), column])));

/** People add the unit or a mark to a header: `Взрослый, ₽`, `Adult (RUB)`, `Date:`. */
const DECORATION = /[,(]?(₽|руб\.?|rub)\)?$|[:*]$/;

const columnOf = (cell: Cell): Column | undefined =>
  typeof cell === 'string' ? BY_HEADER.get(nameKey(cell).replace(DECORATION, '')) : undefined;

export const countColumns = (cells: Cell[]): number => new Set(cells.map(columnOf).filter(Boolean)).size;

/** A title above the table may well say "Date" or "Vessel", but not this many of the headers. */
export const isHeader = (cells: Cell[]): boolean => countColumns(cells) >= 4;

export interface Header {
  indexes: Record<Column, number>;
  titles: string[];
}

/** Undefined when a column is missing or repeated. */
export function readHeader(cells: Cell[], origin: Origin, findings: Findings): Header | undefined {
  const before = findings.problemCount;
  const titles = cells.map(cellText);
  const indexes: Partial<Header['indexes']> = {};
  for (const [index, value] of titles.entries()) {
    const column = columnOf(value);
    const at = { ...origin, column: value };
    if (!column) {
      if (value) findings.warn(at, 'unused_column', { value });
    } else if (column in indexes) findings.problem(at, 'repeated_column', { value });
    else indexes[column] = index;
  }
  for (const column of COLUMNS.filter((column) => !(column in indexes))) {
    const { en, ru } = HEADERS[column];
    findings.problem(origin, 'missing_column', { value: `${en} / ${ru}` });
  }
  return findings.problemCount === before ? { indexes: indexes as Header['indexes'], titles } : undefined;
}
