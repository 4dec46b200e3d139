/** One value that two people changed in different ways. */
export interface Clash {
  path: string[];
  mine: unknown;
  theirs: unknown;
}

type Tree = Record<string, unknown>;

const isTree = (value: unknown): value is Tree => typeof value === 'object' && value !== null && !Array.isArray(value);

/** An emptied field holds null where the record has an empty text. */
export function isSame(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return Object.is(a ?? '', b ?? '');
  return Object.keys({ ...a, ...b }).every((key) => isSame((a as Tree)[key], (b as Tree)[key]));
}

/**
 * Lays one person's edits of `base` over another's. Where both changed a value, `mine` stands and the clash is
 * reported. A list counts as one value, since its rows mean something only together.
 */
export function mergeEdits<Values>(base: Values, mine: Values, theirs: Values): { merged: Values; clashes: Clash[] } {
  const clashes: Clash[] = [];
  function merge(base: unknown, mine: unknown, theirs: unknown, path: string[]): unknown {
    if (isSame(mine, base)) return theirs;
    if (isSame(theirs, base) || isSame(theirs, mine)) return mine;
    if (isTree(mine) && isTree(theirs)) {
      const was = isTree(base) ? base : {};
      const keys = Object.keys({ ...mine, ...theirs });
      return Object.fromEntries(keys.map((key) => [key, merge(was[key], mine[key], theirs[key], [...path, key])]));
    }
    clashes.push({ path, mine, theirs });
    return mine;
  }
  return { merged: merge(base, mine, theirs, []) as Values, clashes };
}

export function withValueAt<Values>(values: Values, [key, ...rest]: string[], value: unknown): Values {
  if (key === undefined) return value as Values;
  return { ...values, [key]: withValueAt((values as Tree | undefined)?.[key], rest, value) };
}
