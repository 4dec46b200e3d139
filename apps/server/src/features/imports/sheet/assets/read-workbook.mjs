// Runs in a worker thread, from this very file, which is why it is plain JavaScript.
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';

const sheets = await readWorkbook(new Blob([workerData])).catch(() => null);
parentPort?.postMessage(
  sheets?.map(({ sheet, data }) => ({ name: sheets.length > 1 ? sheet : undefined, rows: data })) ?? null,
);
