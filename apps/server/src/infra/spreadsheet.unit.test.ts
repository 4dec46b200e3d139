import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { writeCsv, writeXlsx } from './spreadsheet.ts';

const row = ['=1+1', '@cmd', 'a,=2', -12.5, new Date('2027-06-01T12:00Z')];
const sheet = { name: 'ledger', columns: [...'ABCDE'].map((header) => ({ header })), rows: [row] };

test('a workbook keeps text that looks like a formula as text', async () => {
  const { bytes } = await writeXlsx(sheet);
  expect((await readSheet(Buffer.from(bytes)))[1]).toEqual(row);
  expect(Object.values(unzipSync(bytes)).filter((file) => strFromU8(file).includes('<f>'))).toEqual([]);
});

test('CSV disarms such text and leaves negative numbers alone', async () => {
  const [, line] = Buffer.from((await writeCsv(sheet, 'ru')).bytes)
    .toString()
    .split('\r\n');
  expect(line).toBe(`'=1+1;'@cmd;"a,=2";-12,5;2027-06-01 12:00:00`);
});
