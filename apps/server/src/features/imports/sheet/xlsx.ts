import { text } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/universal';
import { UnreadableFile } from '../findings.ts';
import { LIMITS, megabytes } from '../limits.ts';
import { type PackedFile, totalSize, unpack } from '../zip.ts';
import type { Cell } from './cells.ts';
import type { Sheet } from './read-sheets.ts';

const EXCEL_LAST_ROW = 1_048_576;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)(\s[^<>]*)>/g;

export const isWorkbook = (files: PackedFile[]): boolean => files.some(({ path }) => path === 'xl/workbook.xml');

/** The library fills the whole rectangle up to the farthest value, so one stray cell could ask for billions. */
function cellsToFill(xml: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    const address = /\sr\s*=\s*["']([^"']*)/.exec(attributes)?.[1];
    const [, letters = '', digits = address === undefined ? 0 : Number.POSITIVE_INFINITY] =
      /^([A-Z]{0,3})(\d{1,7})$/.exec(address ?? '') ?? [];
    lastRow = Math.max(lastRow, Number(digits));
    if (tag === 'row' || attributes.endsWith('/')) continue;
    rows = lastRow;
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return lastRow > EXCEL_LAST_ROW ? Number.POSITIVE_INFINITY : Math.max(rows * columns, lastRow / 4);
}

export async function readXlsx(bytes: Buffer, files: PackedFile[]): Promise<Sheet[]> {
  if (totalSize(files) > LIMITS.sheetUnpackedBytes) {
    throw new UnreadableFile('unpacked_too_large', { limit: megabytes(LIMITS.sheetUnpackedBytes) });
  }
  let cells = 0;
  for (const file of files) {
    cells += cellsToFill(await text(unpack(file)));
    if (cells > LIMITS.sheetCells) throw new UnreadableFile('too_many_cells', { limit: LIMITS.sheetCells });
  }
  try {
    const sheets = await readWorkbook(new Blob([new Uint8Array(bytes)]));
    return sheets.map(({ sheet, data }) => ({ name: sheets.length > 1 ? sheet : undefined, rows: data as Cell[][] }));
  } catch {
    throw new UnreadableFile('workbook_damaged', {});
  }
}
