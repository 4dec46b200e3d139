export { OrderWatch, PressingRides, useRides } from './rides.tsx';
