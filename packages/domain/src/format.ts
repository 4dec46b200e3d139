import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import type { Language } from './language.ts';
import type { Kopecks } from './money.ts';
import { type CalendarDate, DAY, HOUR, MINUTE, SECOND, wallClock } from './time.ts';

const NBSP = '\u00A0';

const WORDS = {
  en: { locale: enGB, point: '.', s: 's', min: 'min', h: 'h', d: 'd', m: 'm', km: 'km', ago: 'ago', now: 'just now' },
  ru: { locale: ru, point: ',', s: 'с', min: 'мин', h: 'ч', d: 'д', m: 'м', km: 'км', ago: 'назад', now: 'только что' },
};

const DATE_STYLES = {
  /** Tue, 15 Jul */
  short: { en: 'EEE, d MMM', ru: 'EEEEEE, d MMM' },
  /** Tuesday, 15 July */
  long: { en: 'EEEE, d MMMM', ru: 'EEEE, d MMMM' },
  /** 15 July 2025 */
  full: { en: 'd MMMM yyyy', ru: 'd MMMM yyyy' },
  /** 15 Jul */
  dayMonth: { en: 'd MMM', ru: 'd MMM' },
  /** Tue */
  weekday: { en: 'EEE', ru: 'EEEEEE' },
  /** July 2025 */
  month: { en: 'LLLL yyyy', ru: 'LLLL yyyy' },
  /** Jul */
  shortMonth: { en: 'LLL', ru: 'LLL' },
};

export interface Format {
  /** 2 400 ₽, with kopecks only when there are some. */
  money(amount: Kopecks): string;
  /** The clock face at the pier, read from the time's own offset. */
  time(iso: string): string;
  /** The calendar day at the pier, from a date or from a time with its offset. */
  date(day: CalendarDate | string, style?: keyof typeof DATE_STYLES): string;
  /** Tue, 15 Jul, 07:00 at the pier. */
  dateTime(iso: string): string;
  /** UTC+4 */
  zone(iso: string): string;
  /** 4 h 10 min, to the nearest minute. */
  duration(milliseconds: number): string;
  /** 45 s, 3 min or 2 h: rounded up, so that whoever waits it out is never early. */
  wait(milliseconds: number): string;
  /** 14:59 */
  countdown(milliseconds: number): string;
  /** "just now", or 5 min ago. */
  age(milliseconds: number): string;
  /** 850 m, or 3.2 km. */
  distance(metres: number): string;
  /** A fraction with the language's decimal sign, such as a rating. */
  decimal(value: number, digits?: number): string;
  /** The name of a pier or stop in this language. */
  name(named: { name: string; nameEn?: string | null }): string;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function formatFor(language: Language): Format {
  const words = WORDS[language];
  const unit = (value: number | string, name: 's' | 'min' | 'h' | 'd' | 'm' | 'km'): string =>
    `${value}${NBSP}${words[name]}`;
  const format: Format = {
    money(amount) {
      const kopecks = Math.abs(amount) % 100;
      const roubles = String(Math.trunc(Math.abs(amount) / 100)).replace(/\B(?=(\d{3})+$)/g, NBSP);
      return `${amount < 0 ? '−' : ''}${roubles}${kopecks ? words.point + twoDigits(kopecks) : ''}${NBSP}₽`;
    },
    time: (iso) => wallClock(iso).time,
    // Noon on the phone's clock falls on that same day, whatever the phone's zone.
    date: (day, style = 'short') =>
      formatDate(new Date(`${day.slice(0, 10)}T12:00:00`), DATE_STYLES[style][language], { locale: words.locale }),
    dateTime: (iso) => `${format.date(iso)}, ${format.time(iso)}`,
    zone(iso) {
      const offset = wallClock(iso).offsetMinutes;
      const minutes = Math.abs(offset) % 60;
      return `UTC${offset < 0 ? '−' : '+'}${Math.trunc(Math.abs(offset) / 60)}${minutes ? `:${twoDigits(minutes)}` : ''}`;
    },
    duration(milliseconds) {
      const total = Math.max(0, Math.round(milliseconds / MINUTE));
      const [days, hours, minutes] = [Math.floor(total / 1440), Math.floor(total / 60) % 24, total % 60];
      const parts = [days && unit(days, 'd'), hours && unit(hours, 'h'), minutes && unit(minutes, 'min')];
      return parts.filter(Boolean).join(' ') || unit(0, 'min');
    },
    wait(milliseconds) {
      if (milliseconds <= MINUTE) return unit(Math.ceil(milliseconds / SECOND), 's');
      if (milliseconds <= HOUR) return unit(Math.ceil(milliseconds / MINUTE), 'min');
      return unit(Math.ceil(milliseconds / HOUR), 'h');
    },
    countdown(milliseconds) {
      const seconds = Math.max(0, Math.ceil(milliseconds / SECOND));
      return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
    },
    age(milliseconds) {
      if (milliseconds < MINUTE) return words.now;
      const step = milliseconds < HOUR ? MINUTE : milliseconds < DAY ? HOUR : DAY;
      return `${format.duration(Math.floor(milliseconds / step) * step)} ${words.ago}`;
    },
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? unit(rounded, 'm') : unit(format.decimal(metres / 1000, metres < 9950 ? 1 : 0), 'km');
    },
    decimal: (value, digits = 1) => value.toFixed(digits).replace('.', words.point),
    name: ({ name, nameEn }) => (language === 'en' && nameEn) || name,
  };
  return format;
}

export const formats: Record<Language, Format> = { en: formatFor('en'), ru: formatFor('ru') };
