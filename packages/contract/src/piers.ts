import { z } from 'zod';
import { Id, listOf } from './fields.ts';
import { route } from './route.ts';

export const Pier = z.object({
  id: Id,
  name: z.string(),
  nameEn: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
  utcOffsetMinutes: z.int().describe("Today's; tells a phone what day it is at the pier"),
});
export type Pier = z.infer<typeof Pier>;

export const listPiers = route({
  method: 'GET',
  path: '/api/piers',
  access: 'user',
  summary: 'Every pier',
  reply: listOf(Pier),
});
