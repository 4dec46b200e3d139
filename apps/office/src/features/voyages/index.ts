export { LoadBar, useRouteName, VoyageStatus } from './parts.tsx';
export { useSeatingWords } from './seating-words.ts';
