import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { UnreadableFile } from './findings.ts';
import { LIMITS } from './limits.ts';

export interface PackedFile {
  path: string;
  /** Unpacked. The stream fails as soon as it passes this, so the figure can be trusted for limits. */
  size: number;
  open(): Promise<Readable>;
}

export const isZip = (bytes: Buffer): boolean => ['504b0304', '504b0506'].includes(bytes.toString('hex', 0, 4));

/** Lists a zip's files without unpacking any. */
export async function listZip(bytes: Buffer): Promise<PackedFile[]> {
  const files: PackedFile[] = [];
  try {
    const zip = await yauzl.fromBufferPromise(bytes);
    if (zip.entryCount > LIMITS.zipEntries) throw new UnreadableFile('too_many_files', { limit: LIMITS.zipEntries });
    for await (const entry of zip.eachEntry()) {
      if (entry.isEncrypted()) throw new UnreadableFile('zip_encrypted', {});
      files.push({ path: entry.fileName, size: entry.uncompressedSize, open: () => zip.openReadStreamPromise(entry) });
    }
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('zip_damaged', {});
  }
  return files;
}

export async function* unpack(file: PackedFile): AsyncGenerator<Buffer> {
  try {
    yield* await file.open();
  } catch {
    throw new UnreadableFile('zip_damaged', {});
  }
}

export const totalSize = (files: Iterable<PackedFile>): number => [...files].reduce((sum, file) => sum + file.size, 0);
