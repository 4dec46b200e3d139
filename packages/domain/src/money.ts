/** Money is always whole kopecks. */
export type Kopecks = number;

/** 300,000 ₽: ten tickets with their supplements still fit a 32-bit column. */
export const MAX_PRICE: Kopecks = 30_000_000;

/** Rounds half up: 50 % of 12,345 is 6,173. */
export function percentOf(amount: Kopecks, percent: number): Kopecks {
  return Math.floor((amount * percent + 50) / 100);
}

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}
