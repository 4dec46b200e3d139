export { holdOn } from './own-holds.ts';
export { useOwnHolds, useStartCheckout } from './use-checkout.ts';
