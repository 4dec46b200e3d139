import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { type Findings, UnreadableFile } from '../findings.ts';
import { LIMITS } from '../limits.ts';
import type { Origin } from '../timetable.ts';
import { type PackedFile, unpack } from '../zip.ts';
import type { Field } from './fields.ts';
import type { FeedFiles, TableName } from './files.ts';

export interface Feed {
  files: FeedFiles;
  findings: Findings;
}

/** One line of a table. Nothing is checked until it is asked for, so a bus line's faults stay its own. */
export class Row {
  private isChecked = false;

  constructor(
    private readonly table: { file: TableName; columns: Map<string, number>; width: number; findings: Findings },
    private readonly cells: string[],
    readonly line: number,
  ) {}

  at(column?: string): Origin {
    return { file: this.table.file, row: this.line, column };
  }

  text(column: string): string {
    const index = this.table.columns.get(column);
    return index === undefined ? '' : (this.cells[index]?.trim() ?? '');
  }

  /** The column's value, or undefined when it is blank or reported as wrong. */
  optional<T>(column: string, field: Field<T>): T | undefined {
    this.checkWidth();
    const value = this.text(column);
    if (value === '') return undefined;
    return field.read(value) ?? this.table.findings.problem(this.at(column), field.problem, { value });
  }

  required<T>(column: string, field: Field<T>): T | undefined {
    if (this.text(column) === '') return this.table.findings.problem(this.at(column), 'empty_cell', {});
    return this.optional(column, field);
  }

  /** Values past the last column mean that an unquoted comma has shifted the others. */
  private checkWidth(): void {
    if (this.isChecked) return;
    this.isChecked = true;
    if (this.cells.slice(this.table.width).some(Boolean)) this.table.findings.problem(this.at(), 'extra_cells', {});
  }
}

class MissingColumns extends Error {}

async function* paced(file: PackedFile): AsyncGenerator<Buffer> {
  for await (const chunk of unpack(file)) {
    yield chunk;
    await setImmediate();
  }
}

/**
 * Streams a table through `visit`, which returns true for a row that it keeps in memory.
 * Resolves to false when the table is there but could not be read to its end.
 */
export async function readTable(
  { files, findings }: Feed,
  file: TableName,
  requiredColumns: string[],
  visit: (row: Row) => boolean | undefined,
): Promise<boolean> {
  const packed = files.get(file);
  if (!packed) return true;
  let table: ConstructorParameters<typeof Row>[0] | undefined;
  let lastLine = 0;
  let kept = 0;

  function readHeader(cells: string[], row: number): void {
    const names = cells.map((name) => name.trim().toLowerCase());
    const missing = requiredColumns.filter((name) => !names.includes(name));
    const repeated = names.filter((name, index) => name && names.indexOf(name) !== index);
    if (cells.length === 1 && /[;\t|]/.test(cells.join())) findings.problem({ file, row }, 'not_commas', {});
    else for (const column of missing) findings.problem({ file, row, column }, 'missing_column', { value: column });
    for (const column of repeated) findings.problem({ file, row, column }, 'repeated_column', { value: column });
    if (missing.length + repeated.length > 0) throw new MissingColumns();
    table = { file, findings, width: names.length, columns: new Map(names.map((name, index) => [name, index])) };
  }

  const parser = parse({
    bom: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: LIMITS.lineChars,
    on_record: (cells: string[], { lines }) => {
      lastLine = lines;
      if (lines > LIMITS.feedRows) throw new UnreadableFile('too_many_rows', { limit: LIMITS.feedRows });
      if (!table) readHeader(cells, lines);
      else if (visit(new Row(table, cells, lines)) && ++kept > LIMITS.keptRows) {
        throw new UnreadableFile('too_many_rows', { limit: LIMITS.keptRows });
      }
      return null;
    },
  });
  try {
    await pipeline(paced(packed), parser.resume());
    return true;
  } catch (error) {
    if (error instanceof CsvError) findings.problem({ file, row: lastLine + 1 }, 'broken_quotes', {});
    else if (!(error instanceof MissingColumns)) throw error;
    return false;
  }
}
