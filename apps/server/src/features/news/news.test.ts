import { listNews } from '@river-ferry/contract/news';
import { HOUR } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { addPerson, createWorld } from '../../testing/index.ts';
import { FEED_LENGTH } from './index.ts';
import { news } from './tables.ts';

test('the feed has the newest items first, and one dated ahead only from its time', async () => {
  const world = await createWorld();
  const reader = await addPerson(world);
  await world.app.transaction(async (tx) => {
    const items = Array.from({ length: FEED_LENGTH + 5 }, (_, age) => ({
      id: tx.random.uuid(),
      kind: 'news',
      title: `Item ${age}`,
      body: 'Text',
      publishedAt: tx.now + (1 - age) * HOUR,
    }));
    await tx.db.insert(news).values(items);
  });
  const titles = async () => (await reader.api(listNews)).items.map((item) => item.title);

  expect(await titles()).toEqual(Array.from({ length: FEED_LENGTH }, (_, index) => `Item ${index + 1}`));
  await world.advance(HOUR);
  expect((await titles())[0]).toBe('Item 0');
});
