export { BookingNotHere, LegLine, ReturnRuleCard, TripSummary } from './booking-parts.tsx';
export { SeatingNotice } from './seating-notice.tsx';
export { TripNotice } from './trip-notice.tsx';
export { useLeftAlone } from './use-left-alone.ts';
export { useExchangeQuote } from './use-return-quote.ts';
export { useTicketWords } from './words.ts';
