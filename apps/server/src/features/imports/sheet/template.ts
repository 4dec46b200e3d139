import type { Language } from '@river-ferry/contract/fields';
import type { FileReply } from '@river-ferry/contract/route';
import { writeCsv, writeXlsx } from '../../../infra/spreadsheet.ts';
import { HEADERS } from './columns.ts';

const NAME = { en: 'timetable', ru: 'расписание' };
const WIDE = new Set(['vessel', 'from', 'to']);

/** It has no sample row, which could be left in and go on sale. */
export async function templateFor(language: Language, format: 'xlsx' | 'csv'): Promise<FileReply> {
  const columns = Object.entries(HEADERS).map(([column, header]) => ({
    header: header[language],
    width: WIDE.has(column) ? 24 : 14,
  }));
  const sheet = { name: NAME[language], columns, rows: [] };
  return format === 'csv' ? writeCsv(sheet, language) : writeXlsx(sheet);
}
