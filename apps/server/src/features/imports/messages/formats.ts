export function formats(locale: string): { number(value: number): string; day(isoDate: string): string } {
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return { number: new Intl.NumberFormat(locale).format, day: (isoDate) => days.format(new Date(isoDate)) };
}
