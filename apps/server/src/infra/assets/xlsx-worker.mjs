// Runs in a worker thread, from this very file, which is why it is plain JavaScript.
import { parentPort, workerData } from 'node:worker_threads';
import writeWorkbook from 'write-excel-file/node';

/** @type {import('../spreadsheet.ts').Spreadsheet} */
const { columns, rows } = workerData;

/** @type {(value: import('../spreadsheet.ts').SheetValue, format?: string) => import('write-excel-file/node').Cell} */
function cellOf(value, format) {
  if (value === null) return null;
  // The text format keeps it text even when someone edits the cell and presses Enter.
  if (typeof value === 'string') return { value, type: String, format: '@' };
  return value instanceof Date ? { value, format: format ?? 'dd.mm.yyyy hh:mm' } : { value, format };
}

const data = [
  columns.map(({ header }) => ({ value: header, fontWeight: 'bold' })),
  ...rows.map((row) => row.map((value, index) => cellOf(value, columns[index]?.format))),
];
const layout = { columns: columns.map(({ width = 16 }) => ({ width })), stickyRowsCount: 1 };
parentPort?.postMessage(await writeWorkbook(data, layout).toBuffer());
