import { foldName } from '@river-ferry/domain/look-alikes';
import { addTo } from '../../infra/groups.ts';

/** Names match whatever their case, accents, spaces, dashes or quotation marks, and е or ё. */
export function nameKey(name: string): string {
  return foldName(name.normalize('NFKC')).replace(/[\s\p{Cf}\p{Quotation_Mark}]/gu, '');
}

/** Finds things by name in either language. More than one answer means that the name is ambiguous. */
export function nameIndex<T extends { name: string; nameEn?: string | null }>(items: T[]): (name: string) => T[] {
  const index = new Map<string, T[]>();
  for (const item of items) {
    for (const key of new Set([item.name, item.nameEn || item.name].map(nameKey))) addTo(index, key, item);
  }
  return (name) => index.get(nameKey(name)) ?? [];
}
