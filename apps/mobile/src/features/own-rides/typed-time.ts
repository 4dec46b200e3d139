/** A time of day as people type it (`9:30`, `09.30`, `930`, `9`), as `HH:MM`. Null if it is none. */
export function readTime(typed: string): string | null {
  const [, hours, minutes = '00'] = /^([01]?\d|2[0-3])(?:[:.,\- ]?([0-5]\d))?$/.exec(typed.trim()) ?? [];
  return hours === undefined ? null : `${hours.padStart(2, '0')}:${minutes}`;
}
