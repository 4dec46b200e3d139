import { z } from 'zod';
import { ById, Id } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 60;
export const PHOTO_PURPOSES = ['boat', 'news'] as const;

export const photoRefusals = refusals({
  not_a_picture: { status: 422, message: 'This file is not a whole JPEG, PNG or WebP picture.' },
  picture_too_large: { status: 422, message: `The picture has more than ${MAX_PHOTO_MEGAPIXELS} megapixels.` },
});

export const uploadPhoto = route({
  method: 'POST',
  path: '/api/photos',
  access: 'user',
  summary: 'Store a picture, resized and stripped of its location. It is dropped after a day unless something uses it',
  query: z.object({ purpose: z.enum(PHOTO_PURPOSES).default('boat') }),
  upload: { maxBytes: MAX_PHOTO_BYTES },
  reply: z.object({ id: Id, url: z.string() }),
});

export const getPhoto = route({
  method: 'GET',
  path: '/api/photos/:id',
  access: 'user',
  summary: "A JPEG. A boat's is for its captain, administrators, and passengers with that captain's offer or ticket",
  params: ById,
  reply: 'file',
});
