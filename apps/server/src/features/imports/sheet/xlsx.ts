import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { zipSync } from 'fflate';
import { forEachPaced } from '../../../infra/pace.ts';
import { UnreadableFile } from '../findings.ts';
import { LIMITS, megabytes } from '../limits.ts';
import { type PackedFile, totalSize, unpack } from '../zip.ts';
import { fillMerged, sheetParts } from './merged.ts';
import type { Sheet } from './read-sheets.ts';
import { columnNumber } from './xml.ts';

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
    columns = Math.max(columns, columnNumber(letters));
  }
  await forEachPaced(xml.matchAll(ROW_OR_CELL), measure, 5_000);
  return lastRow > EXCEL_LAST_ROW ? Number.POSITIVE_INFINITY : Math.max(rows * columns, lastRow / 4);
}

/**
 * The library takes LibreOffice's spelling of the 1904 flag for "no", which moves every date by four years. And it
 * reads a date cell in ISO form by the server's own zone, so those are handed over as text.
 */
function respelled(bytes: Buffer, parts: ReadonlyMap<string, string>): Uint8Array {
  const mended = [...parts].map(([path, xml]): [string, string] => [
    path,
    xml.replace(' date1904="true"', ' date1904="1"').replaceAll(' t="d"', ' t="str"'),
  ]);
  if (mended.every(([path, xml]) => xml === parts.get(path))) return bytes;
  return zipSync(Object.fromEntries(mended.map(([path, xml]) => [path, Buffer.from(xml)])), { level: 0 });
}

export async function readXlsx(bytes: Buffer, files: PackedFile[]): Promise<Sheet[]> {
  if (totalSize(files) > LIMITS.sheetUnpackedBytes) {
    throw new UnreadableFile('unpacked_too_large', { limit: megabytes(LIMITS.sheetUnpackedBytes) });
  }
  let cells = 0;
  const parts = new Map<string, string>();
  for (const file of files) {
    const xml = await text(unpack(file));
    parts.set(file.path, xml);
    cells += await cellsToFill(xml);
    if (cells > LIMITS.sheetCells) throw new UnreadableFile('too_many_cells', { limit: LIMITS.sheetCells });
  }
  const reader = new Worker(READER, { workerData: respelled(bytes, parts), execArgv: [] });
  const [sheets] = (await once(reader, 'message')) as [Sheet[] | null];
  if (!sheets) throw new UnreadableFile('workbook_damaged', {});
  for (const [index, xml] of sheetParts(parts).entries()) await fillMerged(sheets[index]?.rows ?? [], xml);
  const countsFrom1904 = / date1904="(1|true)"/.test(parts.get('xl/workbook.xml') ?? '');
  return sheets.map((sheet) => ({ ...sheet, countsFrom1904 }));
}
