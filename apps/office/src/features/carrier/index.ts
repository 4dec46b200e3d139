export { useVatRates } from './vat.ts';
