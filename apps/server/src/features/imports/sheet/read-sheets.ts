import { FARE_TYPES } from '@river-ferry/domain/fares';
import { addDays } from '@river-ferry/domain/time';
import { forEachPaced } from '../../../infra/pace.ts';
import { dateIn, instantIn } from '../../../infra/zones.ts';
import { Findings, UnreadableFile } from '../findings.ts';
import { LIMITS } from '../limits.ts';
import { itemAt, startOf, type Timetable, type TimetableVoyage } from '../timetable.ts';
import { type Cell, cellText, readFare } from './cells.ts';
import { HEADERS, type Header, isHeader, readHeader } from './columns.ts';
import { type Known, rowReader } from './row.ts';

export interface Sheet {
  /** Given when the workbook has several. */
  name?: string;
  rows: Cell[][];
  /** Where a CSV file stopped making sense. */
  brokenRow?: number;
  /** A decimal comma outside quotes then splits a fare in two. */
  splitsAtCommas?: boolean;
  /** The workbook's day 0, for a date cell that lost its format. */
  countsFrom1904?: boolean;
}

const TITLE_ROWS = 100;
const COLUMN_COUNT = Object.keys(HEADERS).length;

/** `1250,50`, `1250,5`, or thousands as in `1,250`. */
const CUT_AT_COMMA = /^(\d[\d ]*,(\d\d|[1-9])|[1-9]\d?,\d{3}(\.\d\d?)?)( ?[₽\p{L}.]+)?$/u;

const isFilled = (cell: Cell): boolean => Boolean(cell !== null && cell !== '' && cellText(cell));

/** True when the row's values cannot be trusted to stand under their headers. */
function isShifted(cells: Cell[], { titles, indexes }: Header, sheet: Sheet): boolean {
  const lastColumn = Math.max(...Object.values(indexes));
  const spill = cells.map((cell, index) => index > lastColumn && isFilled(cell));
  if (spill.some((isSpilt, index) => isSpilt && !titles[index])) return true;
  return Boolean(sheet.splitsAtCommas) && cells.length > titles.length && spill.includes(true);
}

/** A fare that may have been cut at its own comma, pushing the fares after it along and the last into a spare column. */
function splitFare(cells: Cell[], { titles, indexes }: Header): { column?: string; value: string } | undefined {
  const fares = FARE_TYPES.map((type) => indexes[type]);
  for (const index of fares.toSorted((a, b) => a - b)) {
    let next = index + 1;
    while (fares.includes(next)) next += 1;
    const isSpareFilled = !Object.values(indexes).includes(next) && 'value' in readFare(cells[next]);
    const value = `${cellText(cells[index])},${cellText(cells[index + 1])}`;
    if (isSpareFilled && CUT_AT_COMMA.test(value)) return { column: titles[index], value };
  }
  return undefined;
}

/** Reads one voyage from each row under a header. Rows with problems are reported; the others are still returned. */
export async function readSheets(sheets: Sheet[], known: Known): Promise<Timetable> {
  const findings = new Findings();
  const voyages: TimetableVoyage[] = [];
  const readRow = rowReader(known, findings);
  const rowByKey = new Map<string, number>();
  const filledRows = sheets.reduce((sum, { rows }) => sum + rows.filter((cells) => cells.some(Boolean)).length, 0);
  if (filledRows > LIMITS.sheetRows + TITLE_ROWS)
    throw new UnreadableFile('too_many_rows', { limit: LIMITS.sheetRows });
  let hasHeader = false;

  for (const sheet of sheets) {
    const file = sheet.name;
    let header: Header | undefined;
    const headerIndex = sheet.rows.findIndex(isHeader);
    await forEachPaced(
      sheet.rows.entries(),
      ([index, cells]) => {
        const origin = { file, row: index + 1 };
        const filled = cells.filter(isFilled);
        if (filled.length === 0) return;
        if (isHeader(cells)) {
          header = readHeader(cells, origin, findings);
        } else if (index < headerIndex) {
          if (filled.length >= COLUMN_COUNT) findings.problem(origin, 'above_header', {});
        } else if (header) {
          if (filled.length <= 2)
            return findings.problem(origin, 'not_a_voyage', { value: filled.map(cellText).join(' ') });
          if (isShifted(cells, header, sheet)) return findings.problem(origin, 'extra_cells', {});
          const split = sheet.splitsAtCommas && splitFare(cells, header);
          if (split) return findings.problem({ ...origin, column: split.column }, 'split_fare', { value: split.value });
          const voyage = readRow(cells, header, origin, sheet.countsFrom1904);
          if (!voyage) return;
          const first = rowByKey.get(voyage.sourceKey);
          if (first) return findings.problem(origin, 'repeated_voyage', { row: first });
          rowByKey.set(voyage.sourceKey, origin.row);
          voyages.push(voyage);
        }
      },
      100,
    );
    if (sheet.brokenRow) findings.problem({ file, row: sheet.brokenRow }, 'broken_quotes', {});
    if (file && headerIndex < 0 && sheet.rows.length > 0) findings.warn({ file }, 'unused_sheet', { value: file });
    hasHeader ||= headerIndex >= 0;
  }

  if (!hasHeader) findings.problem({ row: 1 }, 'no_header', {});
  else if (voyages.length === 0 && findings.problemCount === 0) findings.problem({ row: 1 }, 'no_rows', {});
  return { kind: 'spreadsheet', voyages, period: periodOf(voyages), findings };
}

/** From the midnight before the first voyage to the midnight after the last. */
function periodOf(voyages: TimetableVoyage[]): Timetable['period'] {
  const sorted = voyages.toSorted((a, b) => startOf(a) - startOf(b));
  function midnight(voyage: TimetableVoyage | undefined, daysLater: number): number {
    if (!voyage) return 0;
    const { timeZone } = itemAt(voyage.calls, 0).pier;
    return instantIn(timeZone, addDays(dateIn(timeZone, startOf(voyage)), daysLater));
  }
  return { from: midnight(sorted[0], 0), until: midnight(sorted.at(-1), 1) };
}
