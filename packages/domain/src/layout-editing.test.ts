import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saloonLayout } from './layout.ts';
import { cellAt, faultyLabels, filled, painted, withCell, withRow } from './layout-editing.ts';

test('no drawing gives two places one label', () => {
  const stroke = fc.record({
    deck: fc.nat(1),
    row: fc.nat(3),
    column: fc.nat(4),
    tool: fc.constantFrom('seat', 'cabin', 'aisle', 'gap', 'row', 'fill'),
  });
  const draw = (layout, { tool, ...spot }) => {
    if (tool === 'row') return withRow(layout, spot.deck);
    return tool === 'fill' ? filled(layout, spot.deck, 3, 4) : painted(layout, spot, tool);
  };
  const start = { decks: [...saloonLayout(8, 4).decks, { name: '', nameEn: '', rows: [] }] };
  fc.assert(
    fc.property(fc.array(stroke, { maxLength: 40 }), (strokes) => faultyLabels(strokes.reduce(draw, start)).size === 0),
    { seed: 1 },
  );
});

test('a seat drawn back gets its old label, and a label typed twice is found', () => {
  const spot = { deck: 0, row: 1, column: 3 };
  const layout = painted(painted(saloonLayout(8, 4), spot, 'gap'), spot, 'seat');
  expect(cellAt(layout, spot).id).toBe('2C');
  expect([...faultyLabels(withCell(layout, spot, { kind: 'seat', id: '1A' }))]).toEqual(['1A']);
});
