export { holdOn } from './own-holds.ts';
export { liveHolds, useOwnHolds, useStartCheckout, useStartExchange } from './use-checkout.ts';
