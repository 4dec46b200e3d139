import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, documentIdentity, normalizeDocumentNumber, numberProblem } from './documents.ts';
import { foldName } from './look-alikes.ts';
import { normalizePhone } from './phone.ts';
import { formatTicketCode, newTicketCode, normalizeTicketCode } from './ticket-code.ts';
import { readTicketQr, writeTicketQr } from './ticket-qr.ts';

test.each([
  '8 900 123-45-67',
  '+7 (900) 1234567',
  '9001234567',
  '79001234567',
  ' +7\u00A0900 123–45–67 ',
  '\u202A+7 900 123\u201145\u201167\u202C',
])('the phone %s', (typed) => {
  expect(normalizePhone(typed)).toBe('+79001234567');
});

test.each(['', '900123456', '+7900123456789', 'call 9001234567', '9001234567 ext. 5'])('"%s" is no phone', (typed) => {
  expect(normalizePhone(typed)).toBeNull();
});

test.each([
  ['passport', '45 10 № 123456', '4510 123456'],
  ['passport', '0010-000456', '0010 000456'],
  ['passport', '\u200E4510\u200B 123456', '4510 123456'],
  ['passport', '751234567', '75 1234567'],
  ['passport', '4510 1234', null],
  ['passport', 'C01X00T47', null],
  ['foreign_passport', 'c01x 00t47', 'C01X00T47'],
  ['foreign_passport', 'МР 1234567', 'MP1234567'],
  ['foreign_passport', 'passport', null],
  ['foreign_passport', 'ЖД123456', null],
  ['birth_cert', 'iv-аб 123456', 'IV-АБ 123456'],
  ['birth_cert', 'Х1 XC №123456', 'XI-ХС 123456'],
  ['birth_cert', 'IV-QZ 123456', null],
  ['other', '  МСЭ-2020   № 5 ', 'МСЭ-2020 № 5'],
  ['other', ' - ', null],
])('a %s typed "%s"', (type, typed, printed) => {
  expect(normalizeDocumentNumber(type, typed)).toBe(printed);
});

test("another country's number, entered as a passport, is pointed to its own type", () => {
  const problems = ['C01X00T47', '4510 1234', 'IV-AB 123456', '4510 123456'].map((typed) =>
    numberProblem('passport', typed),
  );
  expect(problems).toEqual(['looks_foreign', 'passport', 'passport', null]);
});

test('one certificate typed in either script is one document', () => {
  expect(documentIdentity('other', 'мск-12')).toBe(documentIdentity('other', 'MCK 12'));
});

test('someone born on 29 February turns 14 on 1 March', () => {
  expect(['2026-02-28', '2026-03-01'].map((date) => ageOn('2012-02-29', date))).toEqual([13, 14]);
  expect(['2028-02-28', '2028-02-29'].map((date) => ageOn('2012-02-29', date))).toEqual([15, 16]);
});

test('names compare without case, spacing, accents or ё, but й is not и', () => {
  expect(['ПЛЁС', ' Нижний   Новгород', 'Szántódrév'].map(foldName)).toEqual(['плес', 'нижний новгород', 'szantodrev']);
});

test('a ticket code is read in any case, with spaces, dashes and Cyrillic twins', () => {
  expect(normalizeTicketCode('асек-мнрт 3467 9dfg')).toBe('ACEKMHPT34679DFG');
  expect(normalizeTicketCode('ACEKMHPT34679DF0')).toBeNull();
  const roundTrip = fc.property(fc.infiniteStream(fc.nat()), (draws) => {
    const code = newTicketCode((below) => draws.next().value % below);
    return normalizeTicketCode(formatTicketCode(code).toLowerCase()) === code;
  });
  fc.assert(roundTrip, { seed: 1 });
});

test("a QR's text reads back, and no damage to it makes the reader throw", () => {
  const claim = {
    keyId: 'k1',
    code: 'ACEKMHPT34679DFG',
    tripId: '0197a1f0-0000-7000-8000-000000000001',
    from: 0,
    to: 12,
    placeId: '7Б-2',
    fareType: 'child',
  };
  const signature = new Uint8Array(64).fill(255);
  const text = writeTicketQr(claim, () => signature);
  const intact = readTicketQr(text);
  expect(intact).toMatchObject({ claim, signature });
  const junks = fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.constantFrom('\0', '\ud800', '\udfff'));
  const damage = fc.property(fc.nat(text.length - 1), junks, (at, junk) => {
    const damaged = text.slice(0, at) + junk + text.slice(at + 1);
    if (damaged.trim() !== text) expect(readTicketQr(damaged)).not.toEqual(intact);
  });
  fc.assert(damage, { seed: 1, numRuns: 2000 });
});
