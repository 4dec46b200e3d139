import { dayNumber } from '../days.ts';
import type { FindingCode, Messages } from '../findings.ts';
import { LIMITS } from '../limits.ts';

type ValueProblem = {
  [Code in FindingCode]: Messages[Code] extends (facts: { value: string }) => string ? Code : never;
}[FindingCode];

/** One of GTFS's field types: how to read it, and what to say of a value that it cannot read. */
export interface Field<T> {
  read(value: string): T | undefined;
  problem: ValueProblem;
}

export const id: Field<string> = { problem: 'empty_cell', read: (value) => value };

export const name: Field<string> = {
  problem: 'bad_name',
  read(value) {
    const tidy = value.normalize('NFC').replace(/\s+/g, ' ');
    return tidy.length > LIMITS.nameChars || /[\uFFFD\p{Cc}]/u.test(tidy) ? undefined : tidy;
  },
};

export const count: Field<number> = {
  problem: 'bad_number',
  read: (value) => (/^\d{1,15}(\.0+)?$/.test(value) ? Number(value) : undefined),
};

export const oneOf = (...allowed: number[]): Field<number> => ({
  problem: 'bad_code',
  read: (value) => allowed.find((code) => code === count.read(value)),
});

export const degrees = (limit: number): Field<number> => ({
  problem: 'bad_coordinate',
  read: (value) => (/^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(value) && Math.abs(+value) <= limit ? +value : undefined),
});

/** Seconds from the start of the service day; hours go on past 24. */
export const time: Field<number> = {
  problem: 'bad_feed_time',
  read(value) {
    const [, hours, minutes, seconds = '0'] = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(value) ?? [];
    if (!hours || Number(hours) >= LIMITS.tripDays * 24) return undefined;
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  },
};

export const date: Field<number> = {
  problem: 'bad_feed_date',
  read(value) {
    const [, year, , month, day] = /^(\d{4})(-?)(\d\d)\2(\d\d)(?:\.0+)?$/.exec(value) ?? [];
    return dayNumber(Number(year), Number(month), Number(day));
  },
};

export const timeZone: Field<string> = {
  problem: 'bad_time_zone',
  read(value) {
    try {
      const known = new Intl.DateTimeFormat('en', { timeZone: value }).resolvedOptions().timeZone;
      return known.toLowerCase() === value.toLowerCase() ? known : value;
    } catch {
      return undefined;
    }
  },
};
