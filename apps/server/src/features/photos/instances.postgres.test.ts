import { getPhoto, uploadPhoto } from '@river-ferry/contract/photos';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addPerson, createWorld } from '../../testing/index.ts';
import { MAX_UPLOADS_PER_DAY } from './index.ts';

test("a photo sent to one instance is served by another, and the day's uploads count across both", async () => {
  const world = await createWorld();
  const { token } = await addPerson(world);
  const apis = [world.apiFor(token), (await world.addInstance()).apiFor(token)];
  const body = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const upload = (turn) => apis[turn % 2](uploadPhoto, { query: {}, body });

  const { bytes } = await apis[1](getPhoto, { params: await upload(0) });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });

  const rest = await Promise.allSettled(Array.from({ length: MAX_UPLOADS_PER_DAY }, (_, turn) => upload(turn)));
  expect(rest.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['rate_limited']);
});
