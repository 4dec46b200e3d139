import { getPhoto, MAX_PHOTO_BYTES, uploadPhoto } from '@river-ferry/contract/photos';
import { DAY } from '@river-ferry/domain/time';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addPerson, createWorld } from '../../testing/index.ts';
import { keepPhoto, MAX_UPLOADS_PER_DAY } from './index.ts';

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (person, body, purpose) => person.api(uploadPhoto, { query: { purpose }, body });
const download = (person, { id }) => person.api(getPhoto, { params: { id } });

it("turns a phone's photo upright, shrinks it and drops its location", async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 46/1 12/1' } };
  const original = await picture(2560, 1920).withMetadata({ orientation: 6 }).withExifMerge(location).jpeg().toBuffer();
  expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const stored = await sharp((await download(person, await upload(person, original))).bytes).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
  expect([stored.exif, stored.xmp, stored.orientation]).toEqual([undefined, undefined, undefined]);
  await download(person, await upload(person, await picture(20, 20).webp().toBuffer()));
});

it('refuses what is no whole picture, or is too large in bytes or pixels', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const jpeg = await picture(600, 600).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const body of [Buffer.from('%PDF-1.7'), svg, jpeg.subarray(0, 4), jpeg.subarray(0, jpeg.length / 2)])
    await expect(upload(person, body)).rejects.toMatchObject({ code: 'not_a_picture' });
  await expect(upload(person, Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({ code: 'too_large' });

  // The frame header claims 20,000 pixels a side.
  const boastful = Buffer.from(jpeg);
  const frame = boastful.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) boastful.writeUInt16BE(20_000, frame + offset);
  await expect(upload(person, boastful)).rejects.toMatchObject({ code: 'picture_too_large' });
});

it('limits uploads a day, refused ones included', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  for (let count = 0; count < MAX_UPLOADS_PER_DAY; count += 1)
    await expect(upload(person, Buffer.from('text'))).rejects.toMatchObject({ code: 'not_a_picture' });
  await expect(upload(person, Buffer.from('text'))).rejects.toMatchObject({ code: 'rate_limited' });
});

it('takes news pictures from administrators, shows them once used, and drops unused ones after a day', async () => {
  const world = await createWorld();
  const [admin, reader] = [await addPerson(world, { isAdmin: true }), await addPerson(world)];
  const png = await picture(20, 20).png().toBuffer();
  await expect(upload(reader, png, 'news')).rejects.toMatchObject({ code: 'forbidden' });
  const [used, unused] = [await upload(admin, png, 'news'), await upload(admin, png, 'news')];
  await expect(download(reader, used)).rejects.toMatchObject({ code: 'not_found' });
  await world.app.transaction((tx) => keepPhoto(tx, used.id, 'news'));
  await world.advance(DAY);
  expect((await download(reader, used)).contentType).toBe('image/jpeg');
  await expect(download(admin, unused)).rejects.toMatchObject({ code: 'not_found' });
});
