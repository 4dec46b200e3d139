export { NextTickets } from './next-tickets.tsx';
export type { TripEntry, TripSource } from './trips-screen.tsx';
