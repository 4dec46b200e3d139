import { type Kopecks, MAX_PRICE } from './money.ts';

export type RoublesProblem = 'bad_fare' | 'ambiguous_fare' | 'fare_too_high';

const CURRENCY = /^(?:₽|rub|руб\.?) ?| ?(?:₽|rub|rur|руб(?:лей|ля|ль)?\.?|р\.?)$/g;
const FORMS = [
  /^(?<whole>\d+)(?:[.,](?<cents>\d\d?)(?:00+)?)?$/,
  /^(?<whole>[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](?<cents>\d\d?)0*)?$/,
  /^(?<whole>[1-9]\d{0,2}(?:,\d{3})+)\.(?<cents>\d\d?)$/,
  /^(?<whole>[1-9]\d{0,2}(?:\.\d{3})+),(?<cents>\d\d?)$/,
];

/** Roubles as people write them: `1 250,50`, `1250.5` or `1 250 ₽`. `1,250` could be either, so it is refused. */
export function readRoubles(typed: string, max: Kopecks = MAX_PRICE): { value: Kopecks } | { problem: RoublesProblem } {
  const text = typed.replace(/\s+/g, ' ').trim().toLowerCase().replace(CURRENCY, '');
  if (/^\d+[.,]\d{3}$/.test(text)) return { problem: 'ambiguous_fare' };
  const parts = FORMS.map((form) => form.exec(text)?.groups).find(Boolean);
  if (!parts?.whole) return { problem: 'bad_fare' };
  const value = Number(parts.whole.replace(/\D/g, '')) * 100 + Number((parts.cents ?? '').padEnd(2, '0'));
  return value > max ? { problem: 'fare_too_high' } : { value };
}
