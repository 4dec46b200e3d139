import { expect, test } from 'vitest';
import { KM_PER_DEGREE } from './geo.ts';
import { pinBeside, pinName } from './pins.ts';

const PIER = { id: 'kazan', name: 'Казань', nameEn: 'Kazan', lat: 55.77, lon: 49.09 };
const north = (km) => ({ lat: PIER.lat + km / KM_PER_DEGREE, lon: PIER.lon });

test.each([
  [0.1, 'Kazan', 'Казань'],
  [0.9, 'Kazan (900 m N)', 'Казань (900 м на север)'],
  [-0.3, 'Kazan (300 m S)', 'Казань (300 м на юг)'],
])('a pin %s km north of a pier is %s', (km, ...expected) => {
  const { nameEn, name } = pinName(pinBeside(north(km), PIER));
  expect([nameEn, name].map((text) => text.replaceAll('\u00A0', ' '))).toEqual(expected);
});

test("a pin that doesn't know where its pier is takes its name, and one with no pier its coordinates", () => {
  expect(pinName({ ...north(0.9), pier: { name: 'Казань', nameEn: 'Kazan' } }).nameEn).toBe('Kazan');
  expect(pinName(pinBeside(PIER, null)).nameEn).toBe('55.7700, 49.0900');
});
