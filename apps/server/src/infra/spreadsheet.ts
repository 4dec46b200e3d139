import type { Language } from '@river-ferry/contract/fields';
import type { FileReply } from '@river-ferry/contract/route';
import { stringify } from 'csv-stringify/sync';
import writeWorkbook, { type Cell } from 'write-excel-file/node';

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

function cellOf(value: SheetValue, format: string | undefined): Cell {
  if (value === null) return null;
  // The text format keeps it text even when someone edits the cell and presses Enter.
  if (typeof value === 'string') return { value, type: String, format: '@' };
  return value instanceof Date ? { value, format: format ?? 'dd.mm.yyyy hh:mm' } : { value, format };
}

/** Text is written as text, so no cell ever runs as a formula. */
export async function writeXlsx({ name, columns, rows }: Spreadsheet): Promise<FileReply> {
  const data = [
    columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' })),
    ...rows.map((row) => row.map((value, index) => cellOf(value, columns[index]?.format))),
  ];
  const layout = { columns: columns.map(({ width = 16 }) => ({ width })), stickyRowsCount: 1 };
  return {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    fileName: `${name}.xlsx`,
    bytes: await writeWorkbook(data, layout).toBuffer(),
  };
}

/** As Excel expects it in that language. Text that looks like a formula gets a leading apostrophe. */
export function writeCsv({ name, columns, rows }: Spreadsheet, language: Language): FileReply {
  const isRussian = language === 'ru';
  const text = stringify([columns.map(({ header }) => header), ...rows], {
    bom: true,
    delimiter: isRussian ? ';' : ',',
    record_delimiter: 'windows',
    // Opened under the other language's delimiter, text must not split into a cell that starts with "=".
    quoted_match: /[,;\t\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => ({ value: isRussian ? String(value).replace('.', ',') : String(value), quoted_match: [] }),
      date: (value) => value.toISOString().slice(0, 19).replace('T', ' '),
    },
  });
  return { contentType: 'text/csv; charset=utf-8', fileName: `${name}.csv`, bytes: Buffer.from(text) };
}
