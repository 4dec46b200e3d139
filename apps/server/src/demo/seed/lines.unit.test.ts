import { expect, test } from 'vitest';
import { FLEET } from './fleet.ts';
import { VOLGA_LINES } from './lines.ts';
import { VOLGA_PIERS } from './piers.ts';

const sailings = VOLGA_LINES.flatMap((line) => line.sailings);
const sailing = [...new Set(sailings.flatMap(({ vessels }) => vessels))];

test("every vessel sails these lines, but for the one that has the back office's own season", () => {
  expect(Object.keys(FLEET).filter((vessel) => !sailing.includes(vessel))).toEqual(['Валдай-5']);
});

test.each(sailing)('%s starts each voyage where, and after, it ended the last', (vessel) => {
  const voyages = [0, 1, 2, 3]
    .flatMap((day) =>
      sailings
        .filter(({ vessels }) => vessels[day % vessels.length] === vessel)
        .flatMap(({ starts, calls }) =>
          starts.map((time) => {
            const isAhead = VOLGA_PIERS.find((pier) => pier.nameEn === calls[0].town).timeZone !== 'Europe/Moscow';
            const start = day * 1440 + Date.parse(`1970-01-01T${time}Z`) / 60_000 - (isAhead ? 60 : 0);
            return { start, end: start + calls.at(-1).arrive, from: calls[0].town, to: calls.at(-1).town };
          }),
        ),
    )
    .sort((a, b) => a.start - b.start);

  expect(voyages.length).toBeGreaterThanOrEqual(4);
  for (const [index, next] of voyages.slice(1).entries()) {
    expect(next.from).toBe(voyages[index].to);
    expect(next.start).toBeGreaterThan(voyages[index].end);
  }
});
