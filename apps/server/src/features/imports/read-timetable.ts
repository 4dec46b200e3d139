import { readFile, stat } from 'node:fs/promises';
import { UnreadableFile } from './findings.ts';
import { listFolder } from './gtfs/files.ts';
import { type FeedOptions, readFeed } from './gtfs/read-feed.ts';
import { LIMITS, megabytes } from './limits.ts';
import { readCsv } from './sheet/csv.ts';
import { readSheets } from './sheet/read-sheets.ts';
import type { Known } from './sheet/row.ts';
import { isWorkbook, readXlsx } from './sheet/xlsx.ts';
import type { Timetable } from './timetable.ts';
import { isZip, listZip } from './zip.ts';

/** Excel before 2007, and any workbook locked with a password. */
const OLD_OFFICE_FILE = 'd0cf11e0';

function checkSize(size: number, limit: number): void {
  if (size > limit) throw new UnreadableFile('file_too_large', { limit: megabytes(limit) });
}

/** Reads a GTFS zip, an Excel workbook or a CSV file, told apart by their bytes. */
export async function readTimetable(bytes: Buffer, known: Known, options: FeedOptions): Promise<Timetable> {
  if (bytes.length === 0) throw new UnreadableFile('empty_file', {});
  if (bytes.toString('hex', 0, 4) === OLD_OFFICE_FILE) throw new UnreadableFile('other_workbook', {});
  checkSize(bytes.length, LIMITS.fileBytes);
  const files = isZip(bytes) ? await listZip(bytes) : undefined;
  if (files?.some(({ path }) => path === 'content.xml' || path === 'xl/workbook.bin')) {
    throw new UnreadableFile('other_workbook', {});
  }
  if (files && !isWorkbook(files)) return readFeed(files, options);
  checkSize(bytes.length, LIMITS.sheetBytes);
  return readSheets(files ? await readXlsx(bytes, files) : [await readCsv(bytes)], known);
}

/** Reads a GTFS feed from a zip or a folder on disk. */
export async function readFeedAt(path: string, options: FeedOptions): Promise<Timetable> {
  const found = await stat(path).catch(() => {
    throw new UnreadableFile('no_such_path', { path });
  });
  if (found.isDirectory()) return readFeed(await listFolder(path), options);
  checkSize(found.size, LIMITS.feedUnpackedBytes);
  const bytes = await readFile(path);
  if (!isZip(bytes)) throw new UnreadableFile('not_a_feed', {});
  return readFeed(await listZip(bytes), options);
}
