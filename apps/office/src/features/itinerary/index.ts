export { FareTable } from './fare-table.tsx';
export { ItineraryFields } from './itinerary-fields.tsx';
export * from './values.ts';
