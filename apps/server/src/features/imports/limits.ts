import { MAX_IMPORT_BYTES } from '@river-ferry/contract/office/imports';
import { MAX_STOPS } from '@river-ferry/contract/trips';

const MB = 1024 * 1024;

/** All well above real use; docs/timetable-files.md states them. */
export const LIMITS = {
  fileBytes: MAX_IMPORT_BYTES,
  zipEntries: 1_000,
  lineChars: 65_536,
  /** Of the files that are read: a city's whole feed, buses included, fits. */
  feedUnpackedBytes: 500 * MB,
  feedRows: 10_000_000,
  /** Rows kept in memory from any one file of a feed, and calls once its calendar is unrolled. */
  keptRows: 1_000_000,
  voyages: 100_000,
  /** With no last day given, a feed is read for as many whole days as hold this many voyages. */
  voyagesByDefault: 30_000,
  feedDays: 400,
  callsPerVoyage: MAX_STOPS,
  tripDays: 30,
  nameChars: 200,
  sheetBytes: 5 * MB,
  sheetUnpackedBytes: 30 * MB,
  sheetRows: 20_000,
  /** Empty ones included. */
  sheetLines: 100_000,
  sheetCells: 2_000_000,
  /** Findings listed one by one; the rest are counted. */
  listedFindings: 1_000,
} as const;

export const megabytes = (bytes: number): number => bytes / MB;
