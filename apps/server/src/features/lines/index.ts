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
import { handle, handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { requireAsShown } from '../../infra/shown.ts';
import { audit, editedParts } from '../audit/index.ts';
import { trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';
import { lockSeason, previewSeason, readOwnLine, removeLine, saveSeason } from './save.ts';
import { lines } from './tables.ts';

export { readOwnLine, saveSeason } from './save.ts';

function readLine(scope: Scope, { caller, params }: Call<typeof getLine>): Promise<Line> {
  return readOwnLine(scope, caller.staff.carrierId, params.id);
}

function preview(scope: Scope, { caller, params, body }: Call<typeof previewLine>): Promise<SeasonOutcome> {
  return previewSeason(scope, caller.staff.carrierId, params.id, body);
}

async function save(tx: Tx, call: Call<typeof saveLine>): Promise<SeasonOutcome> {
  const { caller, params, body } = call;
  const [before] = await tx.db.select().from(lines).where(eq(lines.id, params.id));
  let saving: Promise<SeasonOutcome> | undefined;
  const saved = (): Promise<SeasonOutcome> => {
    saving ??= saveSeason(tx, caller.staff.carrierId, params.id, body);
    return saving;
  };
  // The figures are those of the save itself, which a mismatch rolls back, so a long season is worked through once.
  const lock = (): Promise<unknown> => lockSeason(tx, caller.staff.carrierId, params.id, body);
  await requireAsShown(tx, saveLine, call, { lock, version: readLine, figures: saved });
  const outcome = await saved();
  const { added, changed, removed } = outcome;
  const edited = editedParts(before, body);
  audit(tx, caller, 'line.save', params.id, { name: body.name, edited, fares: body.fares, added, changed, removed });
  return outcome;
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
    handle(saveLine, (app, call) => app.transaction((tx) => save(tx, call))),
    handleWrite(deleteLine, async (tx, { caller, params }) => {
      const { name } = await removeLine(tx, caller.staff.carrierId, params.id);
      audit(tx, caller, 'line.delete', params.id, { name });
      return {};
    }),
  ],
};
