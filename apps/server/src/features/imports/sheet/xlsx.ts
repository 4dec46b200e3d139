import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { forEachPaced } from '../../../infra/pace.ts';
import { UnreadableFile } from '../findings.ts';
import { LIMITS, megabytes } from '../limits.ts';
import { type PackedFile, totalSize, unpack } from '../zip.ts';
import type { Sheet } from './read-sheets.ts';

// The library decodes a sheet in one go, which would hold up every other request for a second or more.
const READER = new URL('assets/read-workbook.mjs', import.meta.url);
const EXCEL_LAST_ROW = 1_048_576;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)(\s[^<>]*)>/g;

export const isWorkbook = (files: PackedFile[]): boolean => files.some(({ path }) => path === 'xl/workbook.xml');

/** The library fills the whole rectangle up to the farthest value, so one stray cell could ask for billions. */
async function cellsToFill(xml: string): Promise<number> {
  let [lastRow, rows, columns] = [0, 0, 0];
  function measure([, tag, attributes = '']: RegExpMatchArray): void {
    const address = /\sr\s*=\s*["']([^"']*)/.exec(attributes)?.[1];
    const [, letters = '', digits = address === undefined ? 0 : Number.POSITIVE_INFINITY] =
      /^([A-Z]{0,3})(\d{1,7})$/.exec(address ?? '') ?? [];
    lastRow = Math.max(lastRow, Number(digits));
    if (tag === 'row' || attributes.endsWith('/')) return;
    rows = lastRow;
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  await forEachPaced(xml.matchAll(ROW_OR_CELL), measure, 5_000);
  return lastRow > EXCEL_LAST_ROW ? Number.POSITIVE_INFINITY : Math.max(rows * columns, lastRow / 4);
}

export async function readXlsx(bytes: Buffer, files: PackedFile[]): Promise<Sheet[]> {
  if (totalSize(files) > LIMITS.sheetUnpackedBytes) {
    throw new UnreadableFile('unpacked_too_large', { limit: megabytes(LIMITS.sheetUnpackedBytes) });
  }
  let cells = 0;
  for (const file of files) {
    cells += await cellsToFill(await text(unpack(file)));
    if (cells > LIMITS.sheetCells) throw new UnreadableFile('too_many_cells', { limit: LIMITS.sheetCells });
  }
  const [sheets] = (await once(new Worker(READER, { workerData: bytes, execArgv: [] }), 'message')) as [Sheet[] | null];
  if (!sheets) throw new UnreadableFile('workbook_damaged', {});
  return sheets;
}
