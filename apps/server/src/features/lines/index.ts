import {
  deleteLine,
  getLine,
  type Line,
  listLines,
  previewLine,
  type SeasonOutcome,
  saveLine,
} from '@river-ferry/contract/office/lines';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { audit, editedParts } from '../audit/index.ts';
import { trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';
import { outcomeOf } from './plan.ts';
import { lockSeason, previewSeason, readOwnLine, removeLine, saveSeason } from './save.ts';
import { lines } from './tables.ts';

export { readOwnLine, saveSeason } from './save.ts';

function readLine(scope: Scope, { caller, params }: Call<typeof getLine>): Promise<Line> {
  return readOwnLine(scope, caller.staff.carrierId, params.id);
}

async function preview(scope: Scope, { caller, params, body }: Call<typeof previewLine>): Promise<SeasonOutcome> {
  return outcomeOf(await previewSeason(scope, caller.staff.carrierId, params.id, body));
}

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
    handleRead(getLine, readLine),
    handleRead(previewLine, preview, { version: readLine }),
    handleWrite(
      saveLine,
      async (tx, { caller, params, body }) => {
        const [before] = await tx.db.select().from(lines).where(eq(lines.id, params.id));
        const outcome = outcomeOf(await saveSeason(tx, caller.staff.carrierId, params.id, body));
        const { added, changed, removed } = outcome;
        audit(tx, caller, 'line.save', params.id, {
          name: body.name,
          edited: editedParts(before, body),
          fares: body.fares,
          added,
          changed,
          removed,
        });
        return outcome;
      },
      {
        lock: (tx, { caller, params, body }) => lockSeason(tx, caller.staff.carrierId, params.id, body),
        version: readLine,
        figures: preview,
      },
    ),
    handleWrite(deleteLine, async (tx, { caller, params }) => {
      const { name } = await removeLine(tx, caller.staff.carrierId, params.id);
      audit(tx, caller, 'line.delete', params.id, { name });
      return {};
    }),
  ],
};
