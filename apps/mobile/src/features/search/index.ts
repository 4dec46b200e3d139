export { DayStrip } from './day-strip.tsx';
export { useTodayAt } from './days.ts';
export { PierPicker } from './pier-picker.tsx';
export { useRememberRoute } from './recent-routes.tsx';
export { SearchField } from './route-fields.tsx';
export { SearchResults, useSearchForm } from './search-results.tsx';
