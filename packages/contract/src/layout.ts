import { MAX_PLACES, placesOf } from '@river-ferry/domain/layout';
import { MAX_BERTHS, MAX_COLUMNS, MAX_DECKS, MAX_ROWS, PLACE_LABEL } from '@river-ferry/domain/layout-editing';
import { z } from 'zod';
import { line, Price } from './fields.ts';

const Label = z.string().regex(PLACE_LABEL, 'Must be 1 to 8 letters or digits');

const Cell = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('seat'), id: Label }),
  z.object({ kind: z.literal('cabin'), id: Label, berths: z.int().min(1).max(MAX_BERTHS), supplement: Price }),
  z.object({ kind: z.literal('aisle') }),
  z.object({ kind: z.literal('gap') }),
]);

export const Layout = z.object({
  decks: z
    .array(
      z.object({ name: line(40, 0), nameEn: line(40, 0), rows: z.array(z.array(Cell).max(MAX_COLUMNS)).max(MAX_ROWS) }),
    )
    .min(1)
    .max(MAX_DECKS),
});

/** A layout that an operator saves. */
export const LayoutInput = Layout.superRefine((layout, context) => {
  const ids = placesOf(layout).map((place) => place.placeId);
  const refuse = (message: string): void => context.addIssue({ code: 'custom', message });
  if (ids.length === 0 || ids.length > MAX_PLACES) return refuse(`A vessel has 1 to ${MAX_PLACES} places`);
  const twice = ids.find((id, index) => ids.indexOf(id) < index);
  if (twice) refuse(`Place ${twice} stands twice`);
});
