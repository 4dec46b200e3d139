export { BookingNotHere, LegLine, ReturnRuleCard, TripSummary } from './booking-parts.tsx';
export { SeatingNotice } from './seating-notice.tsx';
export { TripNotice } from './trip-notice.tsx';
export { useExchangeQuote } from './use-return-quote.ts';
export { useTicketWords } from './words.ts';
