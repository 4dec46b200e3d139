import { PierTraveller } from '@river-ferry/contract/pier-sales';
import { expect, test } from 'vitest';
import { faultsOf, ONE_ADULT, partyProblem, peopleOf, totalOf, travellersOf } from './draft.ts';

const draftOf = (counts, details = {}) => ({ counts: { ...ONE_ADULT.counts, ...counts }, details });

test('the total takes the chosen places’ supplements, and the cheapest that are left for everybody else', () => {
  const offer = { adult: 1000, child: 500, concession: 600, supplements: [0, 200, 300] };
  const seated = (supplement) => ({ 'child-0': { place: { placeId: 'x', supplement } } });
  expect(totalOf(draftOf({ child: 1, lap: 1 }), offer)).toBe(1700);
  expect(totalOf(draftOf({ child: 1 }, seated(0)), offer)).toBe(1700);
  expect(totalOf(draftOf({ child: 1 }, seated(900)), offer)).toBe(2400);
});

test('lap children go to adults and concessions, never to a child', () => {
  const travellers = travellersOf(
    draftOf({ child: 1, concession: 1, lap: 2 }, { 'lap-1': { fullName: ' Baby ' } }),
    false,
  );
  expect(travellers.map((traveller) => PierTraveller.parse(traveller).lapChild)).toEqual([
    {},
    undefined,
    { fullName: 'Baby' },
  ]);
  expect([{ lap: 2 }, { adult: 0 }, { child: 10 }, {}].map((counts) => partyProblem(draftOf(counts)))).toEqual([
    'tooManyLaps',
    'nobody',
    'tooMany',
    null,
  ]);
});

test('every fault of a document shows at once, and a number is taken as people type it', () => {
  const [blank] = peopleOf(ONE_ADULT);
  expect([...faultsOf({ ...blank, number: '12' }, true)].sort()).toEqual([
    'birthDate',
    'citizenship',
    'fullName',
    'number',
    'sex',
  ]);
  const typed = { fullName: 'A B', number: '45 00-123456', birthDate: '1990-01-01', sex: 'male', citizenship: 'RU' };
  expect(travellersOf(draftOf({}, { 'adult-0': typed }), true)[0].document.number).toBe('4500 123456');
});

test('where no document is needed a name may be left out, but not be nonsense', () => {
  const [blank] = peopleOf(ONE_ADULT);
  const faults = ['', 'O’Brien', '12345 !!!'].map((fullName) => [...faultsOf({ ...blank, fullName }, false)]);
  expect(faults).toEqual([[], [], ['fullName']]);
});

test('a count or a seat that can’t be sold is a fault, and never becomes another', () => {
  const problems = [{ adult: 15 }, { adult: 1.5 }, { child: -1 }].map((counts) => partyProblem(draftOf(counts)));
  expect(problems).toEqual(['tooMany', 'badCount', 'badCount']);
  const [blank] = peopleOf(ONE_ADULT);
  expect([...faultsOf({ ...blank, seat: '99Z' }, false)]).toEqual(['seat']);
  expect([...faultsOf({ ...blank, seat: '1a', place: { placeId: '1A' } }, false)]).toEqual([]);
});
