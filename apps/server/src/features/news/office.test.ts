import { listNews } from '@river-ferry/contract/news';
import { deleteNews, listOfficeNews, saveNews } from '@river-ferry/contract/office/news';
import { uploadPhoto } from '@river-ferry/contract/photos';
import { DAY, isoUtc } from '@river-ferry/domain/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';

test('a picture needs no token, but only while its item is published', async () => {
  const world = await t.createWorld();
  const admin = await t.addAdmin(world);
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
  const { id: photoId } = await admin.api(uploadPhoto, { query: { purpose: 'news' }, body: png });
  const params = { id: world.random.uuid() };
  const words = { kind: 'offer', title: 'Скидка', body: 'Текст', titleEn: null, bodyEn: null };
  await admin.api(saveNews, { params, body: { ...words, photoId, publishedAt: isoUtc(world.clock.now() + 2 * DAY) } });
  const status = async (url = `/news-pictures/${photoId}`) => (await world.server.inject({ url })).statusCode;
  expect((await admin.api(listOfficeNews, { query: {} })).items).toMatchObject([{ photoId }]);
  expect(await status()).toBe(404);

  await world.advance(2 * DAY);
  const [item] = (await admin.api(listNews)).items;
  expect(await status(item.imageUrl)).toBe(200);
  await admin.api(deleteNews, { params });
  expect(await status()).toBe(404);
});
