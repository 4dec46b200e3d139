export { CalendarSheet } from './calendar-sheet.tsx';
export { DayStrip } from './day-strip.tsx';
export { useTodayAt } from './days.ts';
export { PierPicker } from './pier-picker.tsx';
export { RecentRoutes, useRememberRoute } from './recent-routes.tsx';
export { type PierRoute, RouteFields, SearchField } from './route-fields.tsx';
export { SearchResults, useSearchForm } from './search-results.tsx';
