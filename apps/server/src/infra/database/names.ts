import { APOSTROPHES, HYPHENS, STROKED_LETTERS } from '@river-ferry/domain/names';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

const CAPITALS = 'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯІЄӘӨҮҖҢҺҒҚҰΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩÆŒÞ';
const MAX_WORDS = 6;

/** An index can't hold a parameter. */
const literal = (text: string): SQL => sql.raw(`'${text.replaceAll("'", "''")}'`);

const { stroked, plain } = STROKED_LETTERS;
const ACCENTS = literal(String.raw`[\u0300-\u036f]`);
const SEPARATORS = literal(String.raw`[\s.,()"\u00a0\u00b7\u3000\u30fb${APOSTROPHES}${HYPHENS}]+`);
const UNFOLDED = literal(CAPITALS + stroked + stroked.toUpperCase());
const FOLDED = literal(CAPITALS.toLowerCase() + plain + plain);

/** Lower case, without accents. `lower` alone knows only English in a database with the C locale. */
function folded(text: SQLWrapper | string): SQL {
  return sql`translate(lower(regexp_replace(normalize(${text}::text, NFD), ${ACCENTS}, '', 'g')), ${UNFOLDED}, ${FOLDED})`;
}

/** What a GIN index holds for `hasWords`: of "Smith-O'Brien", its three parts, "obrien" and "smithobrien". */
export function wordsOf(name: SQLWrapper): SQL {
  const without = (marks: string): SQL => sql`translate(${name}, ${literal(marks)}, '')`;
  const spellings = sql`(${name} || ' ' || ${without(APOSTROPHES)} || ' ' || ${without(APOSTROPHES + HYPHENS)})`;
  return sql`array_to_tsvector(array_remove(regexp_split_to_array(${folded(spellings)}, ${SEPARATORS}), ''))`;
}

/** Whether each typed word begins one of the name's words, in any order. */
export function hasWords(name: SQLWrapper, typed: string): SQL {
  const words = typed
    .replace(new RegExp(`[${APOSTROPHES}]`, 'g'), "'")
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['\p{Pd}][\p{L}\p{N}][\p{L}\p{M}\p{N}]*)*/gu);
  if (!words) return sql`false`;
  const prefix = (word: string): string => `'${word}':*`;
  const wanted = words.slice(0, MAX_WORDS).map((word) => {
    const parts = word.split(/['\p{Pd}]/u);
    return `(${prefix(parts.join(''))} | ${parts.map(prefix).join(' & ')})`;
  });
  return sql`${wordsOf(name)} @@ ${folded(wanted.join(' & '))}::tsquery`;
}
