export { createVessel } from './create.ts';
export { readSeating, type Seating, saveLayout } from './layouts.ts';
export { lockOwnVessel, readOwnVessel, tellCrews } from './own.ts';
