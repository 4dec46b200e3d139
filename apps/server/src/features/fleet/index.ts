import {
  addCrew,
  deleteVessel,
  getVessel,
  listVessels,
  type OfficeVessel,
  previewVessel,
  type RefitOutcome,
  removeCrew,
  saveVessel,
  type VesselRow,
  vesselRefusals,
} from '@river-ferry/contract/office/vessels';
import { eq } from 'drizzle-orm';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import { audit, editedParts } from '../audit/index.ts';
import { lines } from '../lines/tables.ts';
import { trips } from '../trips/tables.ts';
import { lockOwnVessel, readOwnVessel, readSeating, type Seating } from '../vessels/index.ts';
import { crew, type Vessel, vessels } from '../vessels/tables.ts';
import { discharge, enlist, readCrew } from './crew.ts';
import { lockRefit, previewRefit, refit } from './refit.ts';

export { readCrew } from './crew.ts';

function rowOf(vessel: Vessel, { places }: Seating, crewCount: number): VesselRow {
  const seats = places.filter((place) => place.kind === 'seat').length;
  return { ...vessel, seats, berths: places.length - seats, crewCount };
}

async function viewVessel(scope: Scope, { caller, params }: Call<typeof getVessel>): Promise<OfficeVessel> {
  const vessel = await readOwnVessel(scope, caller.staff.carrierId, params.id);
  const [seating, members] = [await readSeating(scope, vessel.layoutId), await readCrew(scope, vessel.id)];
  return { ...rowOf(vessel, seating, members.length), layout: seating.layout, crew: members };
}

function preview(scope: Scope, { caller, params, body }: Call<typeof previewVessel>): Promise<RefitOutcome> {
  return previewRefit(scope, caller.staff.carrierId, params.id, body);
}

export const fleetFeature: Feature = {
  endpoints: [
    handleRead(listVessels, async (scope, { caller }) => {
      const rows = await scope.db
        .select({ vessel: vessels, crewCount: scope.db.$count(crew, eq(crew.vesselId, vessels.id)) })
        .from(vessels)
        .where(eq(vessels.carrierId, caller.staff.carrierId))
        .orderBy(vessels.name);
      const items: VesselRow[] = [];
      for (const { vessel, crewCount } of rows)
        items.push(rowOf(vessel, await readSeating(scope, vessel.layoutId), crewCount));
      return { items };
    }),
    handleRead(getVessel, viewVessel),
    handleRead(previewVessel, preview, { version: viewVessel }),

    handleWrite(
      saveVessel,
      async (tx, { caller, params, body }) => {
        const [old] = await tx.db.select().from(vessels).where(eq(vessels.id, params.id));
        const before = old && { ...old, layout: (await readSeating(tx, old.layoutId)).layout };
        const outcome = await refit(tx, caller.staff.carrierId, params.id, body);
        audit(tx, caller, 'vessel.save', params.id, {
          name: body.name,
          regNumber: body.regNumber,
          edited: editedParts(before, body),
          capacity: body.capacity,
          updated: outcome.updated,
        });
        return outcome;
      },
      {
        lock: (tx, { caller, params, body }) => lockRefit(tx, caller.staff.carrierId, params.id, body),
        version: viewVessel,
        figures: preview,
      },
    ),
    handleWrite(deleteVessel, async (tx, { caller, params }) => {
      const { id, name } = await lockOwnVessel(tx, caller.staff.carrierId, params.id);
      const uses =
        (await tx.db.$count(trips, eq(trips.vesselId, id))) + (await tx.db.$count(lines, eq(lines.vesselId, id)));
      if (uses > 0) throw vesselRefusals.vessel_in_use();
      await tx.db.delete(vessels).where(eq(vessels.id, id));
      audit(tx, caller, 'vessel.delete', id, { name });
      return {};
    }),
    handleWrite(addCrew, async (tx, { caller, params, body }) => {
      const { id } = await lockOwnVessel(tx, caller.staff.carrierId, params.id);
      const member = await enlist(tx, id, body.phone);
      audit(tx, caller, 'vessel.add_crew', id, { userId: member.userId });
      return member;
    }),
    handleWrite(removeCrew, async (tx, { caller, params }) => {
      const { id } = await readOwnVessel(tx, caller.staff.carrierId, params.id);
      await discharge(tx, id, params.userId);
      audit(tx, caller, 'vessel.remove_crew', id, { userId: params.userId });
      return {};
    }),
  ],
};
