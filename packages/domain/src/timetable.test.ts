import { expect, test } from 'vitest';
import { HOUR } from './time.ts';
import { daysOf, instantLeg, timesOf } from './timetable.ts';

const clock = (pierId, date, time) => Date.parse(`${date}T${time}${pierId}`);
const call = (zone, arrive, depart = arrive, extraDays = 0) => ({ pierId: zone, arrive, depart, extraDays });

function hoursOf(...calls) {
  const times = timesOf(calls, '2027-06-01', clock);
  return times.map(({ arriveAt, departAt }) => [arriveAt, departAt].map((at) => (at - times[0].departAt) / HOUR));
}

test('a time before the one above it is on the next day, also during a stay', () => {
  expect(hoursOf(call('+03:00', '19:00'), call('+03:00', '23:30', '00:30'), call('+04:00', '07:00'))).toEqual([
    [0, 0],
    [4.5, 5.5],
    [11, 11],
  ]);
});

test('a westward crossing may arrive earlier by the clock, even on the day before', () => {
  expect(hoursOf(call('+04:00', '00:15'), call('+03:00', '23:45'))[1]).toEqual([0.5, 0.5]);
});

test('a leg of a day or more is given in whole days', () => {
  expect(hoursOf(call('+03:00', '10:00'), call('+03:00', '10:00', '10:00', 2))[1]).toEqual([48, 48]);
});

test('the same instant in two zones is a leg that takes no time', () => {
  expect(instantLeg(timesOf([call('+03:00', '07:00'), call('+04:00', '08:00')], '2027-06-01', clock))).toBe(1);
});

test('a season is its weekdays and extra days, less its exceptions', () => {
  const season = {
    firstDay: '2027-06-05',
    lastDay: '2027-06-13',
    weekdays: [6, 7],
    except: ['2027-06-06'],
    also: ['2027-06-14', '2027-06-05'],
  };
  expect(daysOf(season)).toEqual(['2027-06-05', '2027-06-12', '2027-06-13', '2027-06-14']);
});
