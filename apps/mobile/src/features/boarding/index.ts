export { ListDownloads, type ListProps, useAboardText, useListStatus, WithPassengerList } from './passenger-list.tsx';
export { PassengerSheet } from './passenger-sheet.tsx';
export { StopSheet } from './sheets.tsx';
export { UndoOutcomes } from './undo-outcomes.tsx';
