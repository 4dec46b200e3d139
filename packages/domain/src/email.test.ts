import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailProblem, nonLatinInMailbox } from './email.ts';

test.each([
  ["o'brien+ferry@mail.co.uk", null],
  ['test@погода.рф', null],
  ['test@mail.погода.рф', null],
  ['test@xn--80afd2bbd.xn--p1ai', null],
  ['test@пример.com', null],
  ['test@müller.de', null],
  ['\u0430nna@mail.ru', 'stray_letters'],
  ['анна@почта.рф', 'non_latin_mailbox'],
  ['anna@m\u0430il.ru', 'mixed_alphabets'],
  ['anna@gmail.\u0441\u043e\u043c', 'mixed_alphabets'],
  ['anna@mail.ру', 'mixed_alphabets'],
  ['anna@яндекс.ru', 'mixed_alphabets'],
  ['anna@\u043c\u0435.com', 'mixed_alphabets'],
  ['anna@пог\u006fда.рф', 'mixed_alphabets'],
  ['anna@mail', 'malformed'],
  ['anna@mail..ru', 'malformed'],
  ['anna@-mail.ru', 'malformed'],
  ['anna@1.2.3.44', 'malformed'],
  ['a b@mail.ru', 'malformed'],
  ['a@b@mail.ru', 'malformed'],
  ['@mail.ru', 'malformed'],
])('%s: %s', (address, problem) => expect(emailProblem(address)).toBe(problem));

test('any one letter of a good address, typed as its Cyrillic twin, is caught', () => {
  const TWINS = { a: 'а', c: 'с', e: 'е', o: 'о', p: 'р', x: 'х', y: 'у' };
  const part = fc.string({ unit: fc.constantFrom(...Object.keys(TWINS)), minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(part, part, part, fc.nat(), (mailbox, name, zone, choice) => {
      const address = `${mailbox}@${name}.${zone}`;
      const positions = [...address].flatMap((letter, index) => (letter in TWINS ? [index] : []));
      const at = positions[choice % positions.length];
      const slipped = address.slice(0, at) + TWINS[address[at]] + address.slice(at + 1);
      expect(emailProblem(address)).toBeNull();
      expect([emailProblem(slipped), nonLatinInMailbox(slipped)]).toEqual(
        at < mailbox.length ? ['stray_letters', slipped[at]] : ['mixed_alphabets', ''],
      );
    }),
    { seed: 1 },
  );
});
