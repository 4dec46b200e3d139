import { listPiers } from '@river-ferry/contract/piers';
import type { Feature } from '../../infra/feature.ts';
import { handleRead } from '../../infra/handlers.ts';
import { offsetIn } from '../../infra/zones.ts';
import { piers } from './tables.ts';

export { FALLBACK_ZONE, readSurroundings, type Surroundings } from './locate.ts';
export { landingAt, readPierPair } from './pair.ts';

export const piersFeature: Feature = {
  endpoints: [
    handleRead(listPiers, async ({ db, now }) => {
      const rows = await db.select().from(piers).orderBy(piers.name);
      return { items: rows.map((pier) => ({ ...pier, utcOffsetMinutes: offsetIn(pier.timeZone, now) })) };
    }),
  ],
};
