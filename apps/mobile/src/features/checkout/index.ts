export { holdOn } from './own-holds.ts';
export { useOwnHolds, useStartCheckout, useStartExchange } from './use-checkout.ts';
