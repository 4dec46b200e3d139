import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { UnreadableFile } from '../findings.ts';
import { LIMITS, megabytes } from '../limits.ts';
import { type PackedFile, totalSize } from '../zip.ts';

const TABLES = [
  'agency.txt',
  'routes.txt',
  'trips.txt',
  'stop_times.txt',
  'stops.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'translations.txt',
] as const;
export type TableName = (typeof TABLES)[number];
export type FeedFiles = ReadonlyMap<TableName, PackedFile>;

const tableOf = (file: PackedFile): TableName | undefined =>
  TABLES.find((name) => name === posix.basename(file.path).toLowerCase());

/** Finds the feed at the root or in a wrapping folder. */
export function findFeed(files: PackedFile[]): FeedFiles {
  const folders = new Map<string, Map<TableName, PackedFile>>();
  for (const file of files) {
    const table = tableOf(file);
    if (!table || file.path.split('/').includes('__MACOSX')) continue;
    const folder = posix.dirname(file.path);
    folders.set(folder, (folders.get(folder) ?? new Map()).set(table, file));
  }
  if (!folders.has('.') && folders.size > 1) {
    throw new UnreadableFile('several_feeds', { value: [...folders.keys()].join(', ') });
  }
  const feed = folders.get('.') ?? [...folders.values()][0];
  if (!feed) throw new UnreadableFile('not_a_timetable', {});
  if (totalSize(feed.values()) > LIMITS.feedUnpackedBytes) {
    throw new UnreadableFile('unpacked_too_large', { limit: megabytes(LIMITS.feedUnpackedBytes) });
  }
  return feed;
}

/** A folder's files and those one level down, as a zip would list them. */
export async function listFolder(root: string, inside = ''): Promise<PackedFile[]> {
  const files: PackedFile[] = [];
  for (const entry of await readdir(join(root, inside), { withFileTypes: true })) {
    const path = posix.join(inside, entry.name);
    if (entry.isDirectory()) {
      if (!inside) files.push(...(await listFolder(root, path)));
    } else if (/\.txt$/i.test(path)) {
      const { size } = await stat(join(root, path));
      files.push({ path, size, open: async () => createReadStream(join(root, path)) });
    }
  }
  return files;
}
