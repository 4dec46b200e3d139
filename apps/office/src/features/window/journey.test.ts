import { expect, test } from 'vitest';
import { onSale, withDeparture } from './journey.ts';

const departure = (voyageId, ...piers) => ({
  voyageId,
  fromStop: 0,
  destinations: piers.map((pierId) => ({ pierId })),
});
const [morning, express] = [departure('morning', 'near', 'far'), departure('express', 'far', 'farthest')];
const chosen = { ...withDeparture(undefined, morning), destination: { pierId: 'near' }, isDefault: false };
const sellsTo = (journey, ...departures) => onSale(journey, departures).destination?.pierId;

test('no stop takes the place of one that was dropped, chosen or not', () => {
  expect(sellsTo(chosen, morning)).toBe('near');
  expect(sellsTo(chosen, departure('morning', 'far'))).toBeUndefined();
  expect(sellsTo(withDeparture(undefined, morning), departure('morning', 'near'))).toBeUndefined();
});

test('a chosen stop waits out a departure that passes it by, and an unchosen one follows the departure', () => {
  const passingBy = withDeparture(chosen, express);
  expect(sellsTo(passingBy, morning, express)).toBeUndefined();
  expect(sellsTo(withDeparture(passingBy, morning), morning, express)).toBe('near');
  expect(sellsTo(withDeparture(withDeparture(undefined, morning), express), morning, express)).toBe('farthest');
});
