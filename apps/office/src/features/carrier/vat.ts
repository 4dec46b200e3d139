import { useTexts } from './texts.ts';

/** By the payment provider's codes. */
const VAT_RATES = [
  [2, '0 %'],
  [7, '5 %'],
  [8, '7 %'],
  [3, '10 %'],
  [4, '20 %'],
  [11, '22 %'],
  [9, '5/105'],
  [10, '7/107'],
  [5, '10/110'],
  [6, '20/120'],
  [12, '22/122'],
] as const;

export function useVatRates(): { id: number; name: string }[] {
  const t = useTexts();
  return [{ id: 1, name: t('noVat') }, ...VAT_RATES.map(([id, name]) => ({ id, name }))];
}
