import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { ROOT } from './support/commands.ts';

/** The types keep a command from the clients that screens are given. These would get round them. */
const WAYS_ROUND = /\b(anyApi|createApi|CommandSender)\b|\blink\.api\(|\bas Api\b|\bclientId: (randomUUID|uuid)\(/;

test('no screen can send a command except through its sender', () => {
  const screens = globSync(['apps/{mobile,office}/src/{features,routes,shell}/**/*.{ts,tsx}', '!**/*.test.ts'], {
    cwd: ROOT,
  });
  expect(screens.length).toBeGreaterThan(300);
  expect(screens.filter((file) => WAYS_ROUND.test(readFileSync(join(ROOT, file), 'utf8')))).toEqual([]);
});
