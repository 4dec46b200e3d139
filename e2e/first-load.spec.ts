import { expect, test } from '@playwright/test';
import { FIRST_LOAD_LIMIT, firstLoadBytes } from './support/traffic.ts';

test('the passenger app downloads under 900 KB to start and to work offline', async () => {
  expect(await firstLoadBytes()).toBeLessThan(FIRST_LOAD_LIMIT);
});
