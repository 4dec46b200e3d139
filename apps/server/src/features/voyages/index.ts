import {
  cancelVoyage,
  changeVoyage,
  previewVoyageChange,
  type VoyageChange,
} from '@river-ferry/contract/office/disruptions';
import {
  addVoyage,
  deleteVoyage,
  getManifest,
  getOfficeVoyage,
  listOfficeVoyages,
  type OfficeVoyage,
  setPlacesOnSale,
  setVoyageTariff,
  voyageRefusals,
} from '@river-ferry/contract/office/voyages';
import { fareFor } from '@river-ferry/domain/fares';
import { isOver, stopAt } from '@river-ferry/domain/trip';
import { eq } from 'drizzle-orm';
import type { Call, Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead, handleWrite } from '../../infra/handlers.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { audit } from '../audit/index.ts';
import { createTrips, lockTrip, sailedBy, saveTrip } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { lockOwnVessel, tellCrews } from '../vessels/index.ts';
import { readCourse, requireFaresWithin } from './course.ts';
import { applyChange, previewChange } from './disrupt.ts';
import { requireFreeVessel } from './duties.ts';
import { readManifest } from './manifest.ts';
import { setOnSale } from './off-sale.ts';
import { canDelete, labelOf, pageOfVoyages, readOwnVoyage, voyageView } from './rows.ts';

export { type Course, readCourse } from './course.ts';
export { clashesOf, type Sailing } from './duties.ts';
export { LONGEST_VOYAGE, labelOf, officeVoyageRows, readOwnVoyage } from './rows.ts';

async function lockOwnVoyage(tx: Tx, carrierId: string, id: string): Promise<Trip> {
  await readOwnVoyage(tx, carrierId, id);
  return (await lockTrip(tx, id)).trip;
}

type VoyageCall = Call<typeof getOfficeVoyage>;

async function viewVoyage(scope: Scope, { caller, params }: VoyageCall): Promise<OfficeVoyage> {
  return voyageView(scope, await readOwnVoyage(scope, caller.staff.carrierId, params.id));
}

const voyageAsItStands = {
  lock: (tx: Tx, { caller, params }: VoyageCall) => lockOwnVoyage(tx, caller.staff.carrierId, params.id),
  version: viewVoyage,
};

async function disrupt(
  tx: Tx,
  { caller, params, body }: Call<typeof cancelVoyage>,
  change: VoyageChange,
): Promise<OfficeVoyage> {
  const trip = await applyChange(tx, caller.staff.carrierId, params.id, change, body.reason);
  const { kind, places, ...facts } = { places: undefined, ...change };
  const placeIds = places?.length ? places.map(({ placeId }) => placeId) : undefined;
  audit(tx, caller, `voyage.${kind}`, trip.id, { ...facts, placeIds, reason: body.reason });
  return voyageView(tx, trip);
}

async function addSingleVoyage(tx: Tx, { caller, body }: Call<typeof addVoyage>): Promise<OfficeVoyage> {
  const { calls, fares, returnRule, date } = body;
  const vessel = await lockOwnVessel(tx, caller.staff.carrierId, body.vesselId);
  const stops = (await readCourse(tx, body)).stopsOn(date, [stopAt(calls, 0).depart]).flat();
  if (stopAt(stops, 0).departAt <= tx.now) throw voyageRefusals.leaves_in_the_past();
  await requireFreeVessel(tx, { vesselId: vessel.id, stops });
  const id = tx.random.uuid();
  await createTrips(tx, [{ id, kind: 'voyage', ...sailedBy(vessel), stops, fares, returnRule }]);
  await tellCrews(tx, [vessel.id]);
  audit(tx, caller, 'voyage.add', id, { date, vessel: vessel.name });
  return voyageView(tx, await readOwnVoyage(tx, vessel.carrierId, id));
}

export const voyagesFeature: Feature = {
  endpoints: [
    handleRead(listOfficeVoyages, (scope, { caller, query }) => pageOfVoyages(scope, caller.staff.carrierId, query)),
    handleRead(getOfficeVoyage, viewVoyage),
    handleRead(getManifest, async (scope, { caller, params }) => {
      const { id } = await readOwnVoyage(scope, caller.staff.carrierId, params.id);
      return { items: await readManifest(scope, id) };
    }),
    handleCommand(addVoyage, addSingleVoyage),
    handleWrite(
      setVoyageTariff,
      async (tx, { caller, params, body }) => {
        const trip = await lockOwnVoyage(tx, caller.staff.carrierId, params.id);
        if (isOver(trip)) throw voyageRefusals.voyage_is_over();
        requireFaresWithin(body.fares, trip.stops.length);
        // An imported pair may carry an arrival of its own.
        const fares = body.fares.map((fare) => ({ ...fareFor(trip.fares, fare), ...fare }));
        audit(tx, caller, 'voyage.tariff', trip.id, body);
        return voyageView(tx, await saveTrip(tx, trip, { fares, returnRule: body.returnRule }));
      },
      voyageAsItStands,
    ),
    handleWrite(deleteVoyage, async (tx, { caller, params }) => {
      const trip = await lockOwnVoyage(tx, caller.staff.carrierId, params.id);
      if (!(await canDelete(tx, trip))) throw voyageRefusals.voyage_cannot_be_deleted();
      await tx.db.delete(trips).where(eq(trips.id, trip.id));
      audit(tx, caller, 'voyage.delete', trip.id, { departAt: labelOf(trip).departAt, vessel: trip.vesselName });
      return {};
    }),
    handleCommand(
      setPlacesOnSale,
      async (tx, { caller, params, body: { placeIds, from, to, onSale } }) => {
        const { id } = await readOwnVoyage(tx, caller.staff.carrierId, params.id);
        await setOnSale(tx, id, { from, to }, placeIds, onSale);
        audit(tx, caller, onSale ? 'voyage.unblock_places' : 'voyage.block_places', id, { placeIds, from, to });
        return {};
      },
      voyageAsItStands,
    ),
    handleRead(previewVoyageChange, (scope, { caller, params, body }) =>
      previewChange(scope, caller.staff.carrierId, params.id, body.change),
    ),
    handleCommand(changeVoyage, (tx, call) => disrupt(tx, call, call.body.change), {
      async lock(tx, { caller: { staff }, params, body: { change } }) {
        if (change.kind === 'swap') await lockOwnVessel(tx, staff.carrierId, change.vesselId);
        await lockOwnVoyage(tx, staff.carrierId, params.id);
      },
      version: viewVoyage,
      figures: (tx, { caller, params, body }) => previewChange(tx, caller.staff.carrierId, params.id, body.change),
    }),
    handleCommand(cancelVoyage, (tx, call) => disrupt(tx, call, { kind: 'cancel' }), {
      lock: voyageAsItStands.lock,
      figures: (tx, { caller, params }) => previewChange(tx, caller.staff.carrierId, params.id, { kind: 'cancel' }),
    }),
  ],
};
