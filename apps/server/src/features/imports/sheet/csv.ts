import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { UnreadableFile } from '../findings.ts';
import { LIMITS } from '../limits.ts';
import { countColumns } from './columns.ts';
import type { Sheet } from './read-sheets.ts';

/** What Russian and English spreadsheets are saved in. A timetable has too few words to tell among all encodings. */
const ENCODINGS = /^(UTF-8|UTF-16[LB]E|windows-1251)$/;
/** Windows-1251 has no ₽, so Excel saves a cell in its rouble format as `1 250,00 ?`. */
const LOST_ROUBLE_SIGN = /(?<=[\d,][ \u00A0]|\()\?/g;
const DELIMITERS = [';', ',', '\t', '|'];
const LINE_END = /\r\n?|\n/;
const CHUNK_BYTES = 8_192;
const HEADER_WITHIN_LINES = 100;

/** The delimiter is whichever makes the most headers of some line near the top. */
function delimiterOf(text: string): string {
  const lines = text.slice(0, LIMITS.lineChars).split(LINE_END, HEADER_WITHIN_LINES);
  const score = (delimiter: string): number => Math.max(...lines.map((line) => countColumns(line.split(delimiter))));
  return DELIMITERS.reduce((best, delimiter) => (score(delimiter) > score(best) ? delimiter : best));
}

export async function readCsv(bytes: Buffer): Promise<Sheet> {
  if (bytes.toString('latin1').split(LINE_END, LIMITS.sheetLines).length === LIMITS.sheetLines) {
    throw new UnreadableFile('too_many_rows', { limit: LIMITS.sheetRows });
  }
  const encoding = chardet.analyse(bytes).find(({ name }) => ENCODINGS.test(name))?.name ?? 'windows-1251';
  const decoded = iconv.decode(bytes, encoding);
  const text = encoding === 'windows-1251' ? decoded.replace(LOST_ROUBLE_SIGN, '₽') : decoded;
  if (text.includes('\0') || text.startsWith('%PDF')) throw new UnreadableFile('not_a_timetable', {});

  const delimiter = delimiterOf(text);
  const rows: string[][] = [];
  const parser = parse({
    delimiter,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: LIMITS.lineChars,
    on_record: (cells: string[]) => {
      // Excel writes out every empty row that once had a format.
      rows.push(cells.some(Boolean) ? cells : []);
      return null;
    },
  });
  try {
    await pipeline(chunksOf(Buffer.from(text)), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenRow: rows.length + 1 };
  }
  return { rows, splitsAtCommas: delimiter === ',' };
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
  }
}
