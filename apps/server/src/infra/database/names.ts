import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

const CAPITALS = 'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ';
const MAX_WORDS = 6;

// Literals, since an index can't hold a parameter.
const FOLDING = sql.raw(`'${CAPITALS}Ёё', '${CAPITALS.toLowerCase()}ее'`);
const SEPARATORS = sql.raw(String.raw`'[\s.,()"''’\u00a0\u2010-\u2015-]+'`);

/** Lower case, with е for ё. `lower` alone knows no Cyrillic in a database with the C locale. */
export function folded(text: SQLWrapper | string): SQL {
  return sql`translate(lower(${text}::text), ${FOLDING})`;
}

/** What a GIN index holds for `hasWords`. */
export function wordsOf(name: SQLWrapper): SQL {
  return sql`array_to_tsvector(array_remove(regexp_split_to_array(${folded(name)}, ${SEPARATORS}), ''))`;
}

/** Whether each typed word begins one of the name's words, in any order. */
export function hasWords(name: SQLWrapper, typed: string): SQL {
  const words = typed.normalize('NFC').match(/[\p{L}\p{N}]+/gu);
  if (!words) return sql`false`;
  const prefixes = words.slice(0, MAX_WORDS).map((word) => `'${word}':*`);
  return sql`${wordsOf(name)} @@ ${folded(prefixes.join(' & '))}::tsquery`;
}
