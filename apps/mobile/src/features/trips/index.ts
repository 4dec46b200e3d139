export { NextTickets } from './next-tickets.tsx';
export type { TripSource } from './trips-screen.tsx';
