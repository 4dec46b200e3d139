import { isDeepStrictEqual } from 'node:util';
import { EDITED_PARTS, type EditedPart } from '@river-ferry/contract/office/audit';

type Parts = Partial<Record<EditedPart, unknown>>;

/** Names what a save changed in a record that is too large to log whole. A new record has nothing to compare with. */
export function editedParts(before: Parts | undefined, after: Parts): EditedPart[] {
  return EDITED_PARTS.filter((part) => before && part in after && !isDeepStrictEqual(before[part], after[part]));
}
