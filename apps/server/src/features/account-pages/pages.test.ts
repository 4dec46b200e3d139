import { DAY } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { createWorld } from '../../testing/index.ts';

test('the policy and the deletion page need no sign-in or script, and name the controller in both languages', async () => {
  const dataController = { name: 'Ferries <Ltd>', address: '1 Quay Street', email: 'data@example.com' };
  const { server } = await createWorld({ settings: { dataController, travellerRetention: 400 * DAY } });
  const read = async (url) => (await server.inject({ url })).body;
  expect(await read('/privacy?lang=en')).toMatch(/Privacy policy.*400 days after the trip/s);
  expect(await read('/privacy?lang=ru')).toMatch(/Политика обработки данных.*400 дн/s);
  expect(await read('/account/delete')).toContain('href="http://localhost/profile/data"');
  for (const url of ['/privacy', '/account/delete?lang=ru']) {
    expect(await read(url)).toMatch(/Ferries &lt;Ltd&gt;.*1 Quay Street.*mailto:data@example.com/s);
    expect(await read(url)).not.toContain('<script');
  }
});
