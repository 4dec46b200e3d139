export { OrderWatch } from './order-watch.ts';
export { PressingRides, useRides } from './rides.tsx';
