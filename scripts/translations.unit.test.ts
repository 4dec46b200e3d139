import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { describe, expect, test } from 'vitest';
import { TEXTS as LETTERS } from '../apps/server/src/features/messages/texts.ts';
import { ROOT } from './support/commands.ts';
import { readTexts } from './support/texts.ts';

const tables = { mobile: await readTexts('mobile'), office: await readTexts('office') };

/** Written alike in both languages, or in the other one on purpose. */
const UNTRANSLATED = /River Ferry|English|Русский|E-mail|CSV|GTFS|Excel|A4|[IVX]+-АБ|\$t\(\w+|\{\{.*?\}\}/g;
const RUSSIAN = /\p{Script=Cyrillic}/u;
const sourceOf = (file) => readFileSync(join(ROOT, file), 'utf8');
const valuesIn = (text) => [...new Set([...text.matchAll(/\{\{(.*?)\}\}/g)].map(([, value]) => value))].sort();

/** Every text under a table, by its path. A function is asked for its text, and plural forms count as one text. */
function flatten(entry, path = '') {
  if (typeof entry === 'string') return [[path, entry]];
  if (typeof entry === 'function') return [[path, entry(...Array(entry.length).fill(1))]];
  if ('one' in entry) return [[path, Object.values(entry).join(' ')]];
  return Object.entries(entry).flatMap(([key, inner]) => flatten(inner, path ? `${path}.${key}` : key));
}

function gapsIn({ en, ru }) {
  const [english, russian] = [en, ru].map((texts) => new Map(flatten(texts)));
  return [...new Set([...english.keys(), ...russian.keys()])].flatMap((key) => {
    const pair = [english.get(key), russian.get(key)];
    if (pair.some((text) => !text?.trim())) return `${key}: missing`;
    if (String(valuesIn(pair[0])) !== String(valuesIn(pair[1]))) return `${key}: other placeholders`;
    const [inEnglish, inRussian] = pair.map((text) => text.replace(UNTRANSLATED, ''));
    const isLeftAsItWas = RUSSIAN.test(inEnglish) || (/[a-z]{2}/i.test(inRussian) && !RUSSIAN.test(inRussian));
    return isLeftAsItWas ? `${key}: in the wrong language` : [];
  });
}

test('a missing, empty, copied or miswritten translation is found', () => {
  const en = { gone: 'Pier', empty: 'Seat', copied: 'Cabin', pay: 'Pay {{total, money}}', good: 'Deck' };
  const ru = { empty: '', copied: 'Cabin', pay: 'Оплатить {{total}}', good: 'Палуба' };
  expect(gapsIn({ en, ru })).toEqual([
    'gone: missing',
    'empty: missing',
    'copied: in the wrong language',
    'pay: other placeholders',
  ]);
});

test('the server’s letters are whole in both languages', () => {
  expect(gapsIn(LETTERS)).toEqual([]);
});

describe.each(['mobile', 'office'])('the %s app', (app) => {
  test('has every text in both languages', () => {
    expect(tables[app].flatMap((table) => gapsIn(table).map((gap) => `${table.namespace}.${gap}`))).toEqual([]);
  });

  test('keeps its texts in the files that this test reads', () => {
    const others = globSync(`apps/${app}/src/**/*.{ts,tsx}`, { cwd: ROOT, ignore: ['**/{*texts,refusals}.ts'] });
    expect(others.filter((file) => /define(Texts|Refusals)\(/.test(sourceOf(file)))).toEqual([]);
  });
});

describe('refusals', async () => {
  /** Nobody reads these: a socket's are answered by reconnecting, and a stale office session by its sign-in page. */
  const NEVER_SHOWN = /^realtimeRefusals\.|\.sign_in_again$/;
  const refusals = [];
  for (const file of globSync('packages/contract/src/**/*.ts', { cwd: ROOT, ignore: ['**/*.test.ts'] })) {
    for (const [table, makers] of Object.entries(await import(join(ROOT, file)))) {
      if (!/[a-z]Refusals$/.test(table)) continue;
      const app = file.includes('/office/') ? 'office' : 'mobile';
      for (const [code, { facts }] of Object.entries(makers)) {
        if (!NEVER_SHOWN.test(`${table}.${code}`)) refusals.push({ app, code, facts: Object.keys(facts?.shape ?? {}) });
      }
    }
  }
  const wordsOf = (app) =>
    tables[app].filter(({ namespace }) => namespace === 'refusals').flatMap(({ en }) => flatten(en));

  test('each has words in the app that meets it', () => {
    expect(refusals.length).toBeGreaterThan(50);
    const wordless = refusals.filter(({ app, code }) => !wordsOf(app).some(([key]) => key === code));
    expect(wordless.map(({ app, code }) => `${app}: ${code}`)).toEqual([]);
  });

  test('their words ask only for facts that the server sends', () => {
    const unknown = [...wordsOf('mobile'), ...wordsOf('office')].flatMap(([key, text]) =>
      valuesIn(text)
        .map((value) => value.split(/[,.]/)[0])
        .filter((fact) => refusals.some(({ code, facts }) => code === key && !facts.includes(fact)))
        .map((fact) => `${key}: ${fact}`),
    );
    expect(unknown).toEqual([]);
  });
});
