import { strFromU8, unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook, { type SheetData } from 'write-excel-file/node';
import { readTimetable } from '../read-timetable.ts';
import { zipOf } from '../testing/feeds.ts';
import { endOf, startOf } from '../timetable.ts';

const pier = (name: string, nameEn: string, timeZone = 'Europe/Moscow') => ({ name, nameEn, timeZone, lat: 0, lon: 0 });
const KNOWN = {
  piers: [
    pier('Казань', 'Kazan'),
    pier('Плёс', 'Plyos'),
    pier('Нижний Новгород', 'Nizhny Novgorod'),
    pier('Самара', 'Samara', 'Europe/Samara'),
    pier('Киль', 'Kiel', 'Europe/Berlin'),
    pier('Затон', 'Zaton'),
    pier('Затон', 'Backwater'),
  ],
  vessels: [{ name: 'Метеор-1', nameEn: 'Meteor 1' }],
};
const EN = 'Date,Vessel,From,To,Departs,Arrives,Adult,Child,Concession';
const RU = 'Дата;Судно;Откуда;Куда;Отправление;Прибытие;Взрослый;Детский;Льготный';
const ROW = '01.06.2027;Метеор-1;Казань;Плёс;8:00;10:30;1 250,50;600;0';
const COMMA_ROW = '01.06.2027,Метеор-1,Казань,Плёс,8:00,10:30';
const VOYAGE = 'Метеор-1 Казань Плёс 06-01T05:00 06-01T07:30 125050 60000 0';

async function read(file: string | Buffer) {
  const { voyages, findings } = await readTimetable(Buffer.from(file), KNOWN, { from: new Date(0) });
  const utc = (instant: number) => new Date(instant).toISOString().slice(5, 16);
  return {
    voyages: voyages.map((voyage) =>
      [
        voyage.vesselName,
        ...voyage.calls.map((call) => call.pier.name),
        utc(startOf(voyage)),
        utc(endOf(voyage)),
        ...Object.values(voyage.fares ?? {}),
      ].join(' '),
    ),
    problems: findings.problems.map(({ row, column, code }) => [row, column, code].filter(Boolean).join(' ')),
  };
}

const excelRow = [
  { value: new Date('2027-06-01'), format: 'dd.mm.yyyy' },
  ...['Метеор-1', 'Казань', 'Плёс'],
  { value: 8 / 24, format: 'h:mm' },
  { value: 10.5 / 24, format: '[$-F400]h:mm:ss\\ AM/PM' },
  { value: 1250.5, format: '#,##0.00\\ "₽"' },
  { value: 600, format: '#,##0\\ "руб."' },
  0,
];
const workbook = (data: SheetData) => writeWorkbook(data).toBuffer();

/** A workbook with its XML changed, to be as another program writes it. */
async function rewritten(data: SheetData, path: string, change: (xml: string) => string) {
  const files = unzipSync(await workbook(data));
  return zipOf({ ...files, [path]: change(strFromU8(files[path] ?? new Uint8Array())) });
}
const SHEET = 'xl/worksheets/sheet1.xml';

describe('a sheet as people save it', () => {
  test.each<[string, string | Buffer]>([
    ['semicolons', `${RU}\r\n${ROW}\r\n`],
    ['commas', `${EN}\n2027-06-01,Meteor 1,Kazan,Plyos,08:00:00,10:30:00,"1,250.50",600,0`],
    ['commas and a spare column', `${EN},Seats\n${COMMA_ROW},1250.50,600,0,120`],
    ['tabs in UTF-16', iconv.encode(`${RU}\r\n${ROW}`.replaceAll(';', '\t'), 'utf16le', { addBOM: true })],
    ['a BOM', `\uFEFF${RU}\n${ROW}`],
    ['Windows-1251', iconv.encode(`${RU}\r\n${ROW}`, 'win1251')],
    ['Windows-1251 under English headers', iconv.encode(`${EN.replaceAll(',', ';')}\r\n${ROW}`, 'win1251')],
    ['Windows-1251, which has no ₽', iconv.encode(`${RU}, ₽\r\n${ROW.replace('600', '600,00 ₽')}`, 'win1251')],
    ['a line that names the delimiter', `sep=;\r\n${RU}\r\n${ROW}`],
    ['a title and empty rows', `Расписание "Метеора", лето, 2027\n\nДата: 1 мая;;\n${RU}\n;;;;\n\n${ROW}\n;;;;;;;;\n`],
    ['loose names', `${RU.toUpperCase()}\n1.6.27; «метеор 1» ;КАЗАНЬ;плес ;8:00;10:30;1250.5;600 ₽;0,00`],
    [
      'columns in another order, in both languages, with units and a note',
      'To;Note;"Взрослый, ₽";Child (RUB);Concession;Arrives;Departs;From;Судно;Дата\n' +
        'Plyos;"two\nlines";1250,5;600;0;10:30;8:00;Kazan;Метеор-1;01/06/2027',
    ],
  ])('%s', async (_, file) => expect(await read(file)).toEqual({ voyages: [VOYAGE], problems: [] }));

  test("Excel's own cells, with rows numbered as Excel shows them", async () => {
    const file = await workbook([['Лето'], [], RU.split(';'), excelRow, [], excelRow.with(3, 'Атлантида')]);
    expect(await read(file)).toEqual({ voyages: [VOYAGE], problems: ['6 Куда unknown_pier'] });
  });

  test.each(['1', 'true'])('dates counted from 1904, marked as %s', async (flag) => {
    const rows = [RU.split(';'), excelRow.with(0, { value: 45_077, format: 'dd.mm.yyyy' }), excelRow.with(0, 45_078)];
    const file = await rewritten(rows, 'xl/workbook.xml', (xml) =>
      xml.replace(/<workbookPr[^>]*>/, '').replace('<sheets>', `<workbookPr date1904="${flag}"/>$&`),
    );
    expect(await read(file)).toEqual({ voyages: [VOYAGE, VOYAGE.replaceAll('06-01', '06-02')], problems: [] });
  });

  test('date and time cells in ISO form', async () => {
    const iso = { A2: '2027-06-01T00:00:00', E2: '08:00:00.000' };
    const file = await rewritten([RU.split(';'), excelRow], SHEET, (xml) =>
      xml.replace(/<c r="(A2|E2)".*?<\/c>/g, (_, at) => `<c r="${at}" t="d"><v>${iso[at]}</v></c>`),
    );
    expect(await read(file)).toEqual({ voyages: [VOYAGE], problems: [] });
  });

  test('a cell merged downwards stands for each of its rows, and for no other', async () => {
    const back = [null, null, 'Плёс', 'Казань', '12:00', '14:30', 1, 1, 1];
    const rows = [RU.split(';'), excelRow, [], back, back.with(0, '02.06.2027')];
    const merges = '<mergeCells><mergeCell ref="A2:A4"/><mergeCell ref="B2:B4"/></mergeCells>';
    expect(await read(await rewritten(rows, SHEET, (xml) => xml.replace('</sheetData>', `$&${merges}`)))).toEqual({
      voyages: [VOYAGE, 'Метеор-1 Плёс Казань 06-01T09:00 06-01T11:30 100 100 100'],
      problems: ['5 Судно empty_cell'],
    });
  });

  test("a time cell past 24 hours counts from the row's date, and is no departure", async () => {
    const hours = (count: number) => ({ value: count / 24, format: '[h]:mm' });
    expect(
      await read(await workbook([RU.split(';'), excelRow.with(5, hours(33)), excelRow.with(4, hours(32))])),
    ).toEqual({
      voyages: [VOYAGE.replace('06-01T07:30', '06-02T06:00')],
      problems: ['3 Отправление other_date'],
    });
  });

  test('every sheet of a workbook that has the header', async () => {
    const july = excelRow.with(0, '01.07.2027');
    const sheets = [[['Notes']], [RU.split(';'), excelRow], [EN.split(','), july]];
    const file = await writeWorkbook(sheets.map((data, index) => ({ data, sheet: `S${index}` }))).toBuffer();
    expect((await read(file)).voyages).toEqual([VOYAGE, VOYAGE.replaceAll('06-01', '07-01')]);
  });
});

test.each([
  ['overnight', 'Казань;Плёс;22:00;6:00', '06-01T19:00 06-02T03:00'],
  ['into a zone an hour ahead', 'Казань;Самара;8:00;12:00', '06-01T05:00 06-01T08:00'],
  ['earlier on the clock only because of the zone', 'Самара;Казань;10:00;9:30', '06-01T06:00 06-01T06:30'],
  ['later on the clock, yet before the departure', 'Казань;Самара;10:00;10:30', '06-01T07:00 06-02T06:30'],
  ['on a day that the cell names', 'Казань;Плёс;8:00;03.06.2027 9:00', '06-01T05:00 06-03T06:00'],
])('an arrival %s', async (_, cells, times) => {
  const { voyages } = await read(`${RU}\n${ROW.replace('Казань;Плёс;8:00;10:30', cells)}`);
  expect(voyages).toEqual([expect.stringContaining(times)]);
});

test.each([
  ['8:00;7:50', ['7:50 is taken for the next day, which makes a voyage of about 24 h']],
  ['22:00;6:00', []],
  ['8:00;02.06.2027 7:50', []],
])('times of %s warn of a likely slip, or do not', async (times, expected) => {
  const file = Buffer.from(`${RU}\n${ROW.replace('8:00;10:30', times)}`);
  const { findings } = await readTimetable(file, KNOWN, { from: new Date(0) });
  expect(findings.warnings.map(({ message }) => message.en.split('.')[0])).toEqual(expected);
});

describe('what cannot be read is named by row, column and cause, and the other rows still show', () => {
  const second = ROW.replace('01.06', '02.06');
  test.each([
    ['3 Судно unknown_vessel', second.replace('Метеор-1', 'Ракета')],
    ['3 Откуда ambiguous_name', second.replace('Казань', 'Затон')],
    ['3 Куда same_pier', second.replace('Плёс', 'Kazan')],
    ['3 Дата empty_cell', second.replace('02.06.2027', '')],
    ['3 Детский empty_fare', second.replace('600', '')],
    ['3 Льготный empty_fare', second.replace(/;0$/, '')],
    ['3 Взрослый ambiguous_fare', second.replace('1 250,50', '1,250')],
    ['3 Прибытие no_travel_time', second.replace('10:30', '8:00')],
    ['3 Отправление time_skipped', '28.03.2027;Метеор-1;Киль;Плёс;2:30;10:30;1;1;1'],
    ['3 Отправление time_twice', '31.10.2027;Метеор-1;Киль;Плёс;2:30;10:30;1;1;1'],
    ['3 extra_cells', `${second};400`],
    ['3 repeated_voyage', ROW],
    ['3 not_a_voyage', 'Итого;;;;;;1'],
    ['3 broken_quotes', `"${second}\n${second}`],
  ])('%s', async (problem, row) => {
    expect(await read(`${RU}\n${ROW}\n${row}`)).toEqual({ voyages: [VOYAGE], problems: [problem] });
  });

  test.each([
    ['1 no_header', ROW],
    ['1 no_rows', RU],
    ['1 missing_column', `${RU.replace(';Детский', '')}\n${ROW}`],
    ['1 Adult repeated_column', `${RU};Adult\n${ROW};1`],
    ['1 above_header', `${ROW}\n${RU}`],
    ['2 Adult split_fare', `${EN},Note\n${COMMA_ROW},1250,50,600,0`],
    ['2 Adult split_fare', `${EN},Note,Seats\n${COMMA_ROW},1,250,600,0,by request`],
    ['2 Child split_fare', `${EN},Note\n${COMMA_ROW},1250,600,5 ₽,0`],
    ['2 extra_cells', `${EN},Note\n${ROW.replaceAll(';', ',')},`],
  ])('%s', async (problem, file) => expect(await read(file)).toEqual({ voyages: [], problems: [problem] }));
});

describe('refused whole', () => {
  test.each<[string, string | Buffer]>([
    ['empty_file', ''],
    ['not_a_timetable', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['other_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['file_too_large', Buffer.alloc(6_000_000, 'a')],
    ['too_many_rows', `${RU}\n${'x\n'.repeat(25_000)}`],
    ['workbook_damaged', zipOf({ 'xl/workbook.xml': '<workbook' })],
    ['unpacked_too_large', zipOf({ 'xl/workbook.xml': new Uint8Array(32_000_000) })],
  ])('%s', (code, file) => expect(read(file)).rejects.toMatchObject({ code }));

  test('a workbook with one value in its farthest cell', async () => {
    const stray = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const file = await rewritten([RU.split(';')], SHEET, (xml) => xml.replace('</sheetData>', stray));
    await expect(read(file)).rejects.toMatchObject({ code: 'too_many_cells' });
  });
});
