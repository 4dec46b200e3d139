import { wallClock } from '@river-ferry/domain/time';

interface Formats {
  number(value: number): string;
  day(isoDate: string): string;
  /** As the clock on the pier shows it. */
  moment(isoWithOffset: string): string;
}

export function formats(locale: string): Formats {
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const day = (isoDate: string): string => days.format(new Date(isoDate));
  return {
    number: new Intl.NumberFormat(locale).format,
    day,
    moment: (iso) => `${day(wallClock(iso).date)} ${wallClock(iso).time}`,
  };
}
