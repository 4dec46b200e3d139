import type { DocumentDetails, SavedDocument } from '@river-ferry/contract/documents';
import { hasSameNumber, isSameHolder } from '@river-ferry/domain/documents';

/** What becomes of a typed document: saved beside the others, not saved, or saved over the one that was opened. */
export const KEEPINGS = ['beside', 'once', 'over'] as const;
export type Keeping = (typeof KEEPINGS)[number];

type Plan = { does: 'nothing' | 'add' } | { does: 'update' | 'refuse'; saved: SavedDocument };

/** A saved document gets another name or number only if the user asks for that: a friend may be typed over it. */
export function planKeeping(
  typed: DocumentDetails,
  all: readonly SavedDocument[],
  opened: SavedDocument | undefined,
  keeping: Keeping,
): Plan {
  if (opened && isSameHolder(opened, typed)) return { does: 'update', saved: opened };
  const replaced = keeping === 'over' ? opened : undefined;
  const twin = all.find((each) => each !== replaced && hasSameNumber(each, typed));
  // A saved number under another name is a slip, or what was left of the person typed over.
  if (twin && !isSameHolder(twin, typed) && (opened || keeping !== 'once')) return { does: 'refuse', saved: twin };
  if (keeping === 'once') return { does: 'nothing' };
  const saved = twin ?? replaced;
  return saved ? { does: 'update', saved } : { does: 'add' };
}
