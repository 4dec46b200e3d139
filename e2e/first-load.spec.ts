import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { ROOT } from '../scripts/support/commands.ts';

test('the passenger app downloads under 900 KB to start and to work offline', async () => {
  const folder = join(ROOT, 'apps/mobile/dist/passenger');
  const worker = await readFile(join(folder, 'sw.js'), 'utf8');
  const saved = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, name]) => join(folder, name ?? ''));
  const sent = await Promise.all(saved.map((path) => stat(`${path}.br`).catch(() => stat(path))));

  expect(saved.join()).toMatch(/entry-\w+\.js/);
  expect(sent.reduce((total, { size }) => total + size, 0)).toBeLessThan(900_000);
});
