import { deleteLine, getLine, listLines, previewLine, saveLine } from '@river-ferry/contract/office/lines';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import { audit } from '../audit/index.ts';
import { trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';
import { outcomeOf } from './plan.ts';
import { previewSeason, readOwnLine, removeLine, saveSeason } from './save.ts';
import { lines } from './tables.ts';

export { readOwnLine, saveSeason } from './save.ts';

export const linesFeature: Feature = {
  endpoints: [
    handleRead(listLines, async ({ db, now }, { caller }) => {
      const { id, name, vesselId, calls, otherStarts, season } = lines;
      const voyagesAhead = db.$count(
        trips,
        and(eq(trips.lineId, id), gt(trips.departAt, now), ne(trips.status, 'cancelled')),
      );
      const items = await db
        .select({ id, name, vesselId, calls, otherStarts, season, vesselName: vessels.name, voyagesAhead })
        .from(lines)
        .innerJoin(vessels, eq(vessels.id, vesselId))
        .where(eq(lines.carrierId, caller.staff.carrierId))
        .orderBy(name, id);
      return { items };
    }),
    handleRead(getLine, (scope, { caller, params }) => readOwnLine(scope, caller.staff.carrierId, params.id)),
    handleRead(previewLine, async (scope, { caller, params, body }) =>
      outcomeOf(await previewSeason(scope, caller.staff.carrierId, params.id, body)),
    ),
    handleWrite(saveLine, async (tx, { caller, params, body }) => {
      const outcome = outcomeOf(await saveSeason(tx, caller.staff.carrierId, params.id, body));
      const { added, changed, removed } = outcome;
      audit(tx, caller, 'line.save', params.id, { name: body.name, added, changed, removed });
      return outcome;
    }),
    handleWrite(deleteLine, async (tx, { caller, params }) => {
      const { name } = await removeLine(tx, caller.staff.carrierId, params.id);
      audit(tx, caller, 'line.delete', params.id, { name });
      return {};
    }),
  ],
};
