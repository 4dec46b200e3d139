import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { requireFitServer } from './database.ts';
import { readVariables, Variables } from './environment.ts';
import { createLog } from './log.ts';

const fileAt = (path) => fileURLToPath(new URL(path, import.meta.url));

const GOOD = {
  DATABASE_URL: 'postgres://ferry:secret@db/ferry',
  MASTER_KEY: Buffer.alloc(32, 9).toString('base64'),
  PUBLIC_URL: 'https://ferry.example/',
  MAP_STYLE_URL: 'https://tiles.example/style.json?key=1',
  YOOKASSA_SHOP_ID: '100500',
  YOOKASSA_SECRET_KEY: 'live_secret',
  SMS_RU_API_ID: 'secret',
  SMTP_URL: 'smtps://user:secret@mail.example',
  MAIL_FROM: 'Речной паром <tickets@ferry.example>',
};

test('settings are taken as people write them', () => {
  const typed = { PORT: ' 8080\r', SMS_RU_FROM: '', TRUSTED_PROXIES: '10.0.0.0/8, 192.168.1.5', HOST: '0.0.0.0' };
  expect(readVariables(Variables, { ...GOOD, ...typed })).toMatchObject({
    PUBLIC_URL: 'https://ferry.example',
    PORT: 8080,
    SMS_RU_FROM: undefined,
    TRUSTED_PROXIES: ['10.0.0.0/8', '192.168.1.5/32'],
  });
});

test.each([
  ['MASTER_KEY', 'secret'],
  ['PUBLIC_URL', 'http://secret.example'],
  ['PUBLIC_URL', 'https://secret.example/ferry'],
  ['MAP_ORIGINS', 'https://secret.example;script-src'],
  ['YOOKASSA_SECRET_KEY', 'test_secret'],
  ['YOOKASSA_URL', 'http://secret.example/v3'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', 'secret'],
  ['SMTP_URL', 'secret.example:465'],
  ['MAIL_FROM', 'secret'],
  ['PORT', '3e3'],
])('%s=%s is named beside every other fault, and not quoted', (name, value) => {
  const read = () => readVariables(Variables, { ...GOOD, DATABASE_URL: ' ', [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).toThrow('DATABASE_URL is not set');
  expect(read).not.toThrow('secret');
});

test('listening beyond loopback needs the proxy to be named', () => {
  expect(() => readVariables(Variables, { ...GOOD, HOST: '0.0.0.0' })).toThrow('TRUSTED_PROXIES');
});

test('the docs list every setting once, with its true default', () => {
  const rows = readFileSync(fileAt('../../../../docs/settings.md'), 'utf8').matchAll(/^\| `([A-Z_]+)` \| ([^|]*)\|/gm);
  const documented = [...rows].map(([, name, text]) => [name, text.trim()]);
  const actual = Object.entries(Variables.shape).map(([name, field]) => {
    const { success, data } = field.safeParse(undefined);
    if (!success) return [name, 'Required'];
    return [name, data === undefined ? '' : `\`${[data].flat().join(', ')}\``];
  });
  expect(documented.sort()).toEqual(actual.sort());
});

test('no setting can reach the demo, a test code or pretend money, because serve holds none of that code', async () => {
  const { metafile } = await build({
    entryPoints: [fileAt('run.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    write: false,
    metafile: true,
  });
  const files = Object.keys(metafile.inputs);
  expect(files).toContainEqual(expect.stringMatching(/yookassa\.ts$/));
  const pretend = /\/(demo|testing)\/|pretend-bank|fixed-code|local-mailer|sms-to-mailbox|no-push|pglite/;
  expect(files.filter((file) => pretend.test(file))).toEqual([]);
});

test('an old PostgreSQL, or one that would mangle names, is refused', () => {
  expect(() => requireFitServer({ version: 14, encoding: 'UTF8' })).toThrow('15 or later');
  expect(() => requireFitServer({ version: 17, encoding: 'SQL_ASCII' })).toThrow('UTF8');
  expect(() => requireFitServer({ version: 15, encoding: 'UTF8' })).not.toThrow();
});

test("a library's error is logged without the rows, numbers and addresses that it quotes", () => {
  const [lines, heard] = [[], []];
  const log = createLog('info', (err) => heard.push(err), { write: (line) => lines.push(JSON.parse(line)) });
  const id = '01890000-1234-7000-8000-123456789012';
  const message = `No way to +7 (900) 111-22-33 or someone@погода.рф for 4510 123456 in ${id}`;
  const err = Object.assign(new Error(message), { code: 'E1', detail: 'Test Traveller' });
  log.warn({ err }, 'A job failed');
  log.child({ reqId: 1 }).error({ err }, 'A request failed');
  expect(lines[1]).toMatchObject({
    level: 'error',
    err: { code: 'E1', message: `No way to [number] or [e-mail] for [number] in ${id}` },
  });
  expect(JSON.stringify(lines)).not.toMatch(/Traveller|someone|111-22|4510 1/);
  expect(heard).toEqual([err]);
});
