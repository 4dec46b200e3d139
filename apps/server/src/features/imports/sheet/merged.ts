import { posix } from 'node:path';
import { forEachPaced } from '../../../infra/pace.ts';
import type { Cell } from './cells.ts';
import { attributeOf, columnNumber, tagsOf } from './xml.ts';

/** Each sheet's XML, in the workbook's order. `parts` are by their paths in the zip. */
export function sheetParts(parts: ReadonlyMap<string, string>): string[] {
  const targets = new Map(
    tagsOf(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship').map((tag) => [
      attributeOf(tag, 'Id'),
      posix.resolve('/xl', attributeOf(tag, 'Target') ?? '').slice(1),
    ]),
  );
  return tagsOf(parts.get('xl/workbook.xml'), 'sheet').map(
    (tag) => parts.get(targets.get(attributeOf(tag, 'id')) ?? '') ?? '',
  );
}

/** A date merged over a day's rows is saved in the first of them only. Rows that are otherwise empty stay so. */
export async function fillMerged(rows: Cell[][], xml: string): Promise<void> {
  const lastRows = new Map<string, number>();
  await forEachPaced(tagsOf(xml, 'mergeCell'), (tag) => {
    const [, letters, first, last] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attributeOf(tag, 'ref') ?? '') ?? [];
    if (letters) lastRows.set(`${Number(first) - 1} ${columnNumber(letters) - 1}`, Number(last) - 1);
  });
  if (lastRows.size === 0) return;

  const open = new Map<number, { value: Cell; lastRow: number }>();
  await forEachPaced(rows.entries(), ([row, cells]) => {
    if (cells.every((cell) => cell === null)) return;
    for (const [column, value] of cells.entries()) {
      const lastRow = lastRows.get(`${row} ${column}`);
      const above = open.get(column);
      if (lastRow !== undefined) open.set(column, { value, lastRow });
      else if (above && row <= above.lastRow) cells[column] = above.value;
    }
  });
}
