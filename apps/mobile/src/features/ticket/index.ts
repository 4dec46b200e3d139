export { BookingNotHere, ReturnRuleCard, TripSummary } from './booking-parts.tsx';
export { TripNotice } from './trip-notice.tsx';
export { useTicketWords } from './words.ts';
