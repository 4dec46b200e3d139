import { expect, test } from 'vitest';
import { readPoint } from './point-text.ts';

test.each(['55.77, 49.09', '55.77,49.09', ' 55,77 49,09 ', '55,77; 49,09', '55,77, 49,09', '55.77°, 49.09°'])(
  '%s is read',
  (typed) => expect(readPoint(typed)).toEqual({ lat: 55.77, lon: 49.09 }),
);

test.each(['', '55,77', '55.77', '55,77,49', '95.1, 49.1', '55 46 12'])('"%s" is refused', (typed) =>
  expect(readPoint(typed)).toBeNull(),
);
