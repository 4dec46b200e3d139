export { useTexts as useTravellerTexts } from './texts.ts';
export { TicketMenu } from './ticket-menu.tsx';
