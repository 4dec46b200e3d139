import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planKeeping } from './keep-document.ts';

const passport = (fullName, number) => ({ type: 'passport', fullName, number, birthDate: '1990-01-01' });
const [own, wife] = [passport('Anna Ivanova', '4500 000001'), passport('Olga Ivanova', '4500 000002')];
const all = [own, wife];

test('a friend typed over the pre-filled passenger is saved beside them, or not at all', () => {
  const friend = passport('Boris Petrov', '4500 000003');
  expect(planKeeping(friend, all, own, 'beside')).toEqual({ does: 'add' });
  expect(planKeeping(friend, all, own, 'once')).toEqual({ does: 'nothing' });
  expect(planKeeping(wife, all, own, 'beside')).toEqual({ does: 'update', saved: wife });
});

test("a friend left with the pre-filled number is refused, unless it is the saved name's correction", () => {
  const renamed = { ...own, fullName: 'Anna Ivanovna' };
  for (const keeping of ['beside', 'once'])
    expect(planKeeping(renamed, all, own, keeping)).toEqual({ does: 'refuse', saved: own });
  expect(planKeeping(renamed, all, own, 'over')).toEqual({ does: 'update', saved: own });
  expect(planKeeping({ ...own, citizenship: 'Russia' }, all, own, 'beside')).toEqual({ does: 'update', saved: own });
});

test('whatever is typed, a saved name and number stay unless the user chose to replace that document', () => {
  const typed = fc
    .tuple(
      fc.constantFrom(own.fullName, wife.fullName, 'Boris'),
      fc.constantFrom(own.number, wife.number, '4500 000003'),
    )
    .map(([name, number]) => passport(name, number));
  const keepings = fc.constantFrom('beside', 'over', 'once');
  fc.assert(
    fc.property(typed, fc.constantFrom(own, wife, undefined), keepings, (details, opened, keeping) => {
      const { does, saved } = planKeeping(details, all, opened, keeping);
      if (does === 'update' && !(keeping === 'over' && saved === opened)) expect(saved).toEqual(details);
    }),
    { seed: 1, numRuns: 300 },
  );
});
