import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Language } from '@river-ferry/contract/fields';
import type { FileReply } from '@river-ferry/contract/route';
import { Mutex } from 'async-mutex';
import { type Options, stringify } from 'csv-stringify/sync';
import { batchesOf, forEachPaced } from './pace.ts';

/** A Date is shown by its UTC fields, so shift it to the local time first. */
export type SheetValue = string | number | Date | null;

export interface SheetColumn {
  header: string;
  /** In characters. */
  width?: number;
  /** An Excel number format, such as `#,##0.00`. */
  format?: string;
}

export interface Spreadsheet {
  /** The file's name without its extension. */
  name: string;
  columns: SheetColumn[];
  rows: SheetValue[][];
}

// The library builds a workbook in one go, which would hold up every other request for seconds.
const XLSX_WORKER = new URL('assets/xlsx-worker.mjs', import.meta.url);
/** A large workbook takes much memory while it is built. */
const oneAtATime = new Mutex();

/** Text is written as text, so no cell ever runs as a formula. */
export async function writeXlsx(sheet: Spreadsheet): Promise<FileReply> {
  const [bytes] = await oneAtATime.runExclusive(() =>
    once(new Worker(XLSX_WORKER, { workerData: sheet, execArgv: [] }), 'message'),
  );
  return {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    fileName: `${sheet.name}.xlsx`,
    bytes,
  };
}

/** As Excel expects it in that language. Text that looks like a formula gets a leading apostrophe. */
export async function writeCsv({ name, columns, rows }: Spreadsheet, language: Language): Promise<FileReply> {
  const isRussian = language === 'ru';
  const delimiter = isRussian ? ';' : ',';
  const options: Options = {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      // Opened under the other language's delimiter, text must not split into a cell that starts with "=".
      string: (value) => (/[,;\t\r\n]/.test(value) && !value.includes(delimiter) ? { value, quoted: true } : value),
      number: (value) => (isRussian ? String(value).replace('.', ',') : String(value)),
      date: (value) => value.toISOString().slice(0, 19).replace('T', ' '),
    },
  };
  const parts = [Buffer.from(stringify([columns.map(({ header }) => header)], { ...options, bom: true }))];
  await forEachPaced(batchesOf(rows), (batch) => parts.push(Buffer.from(stringify(batch, options))), 1);
  return { contentType: 'text/csv; charset=utf-8', fileName: `${name}.csv`, bytes: Buffer.concat(parts) };
}
