import { type CancelledRide, findCancelledRides, recordTookPlace } from '@river-ferry/contract/office/cancelled-rides';
import { RIDE_KINDS, type RideKind } from '@river-ferry/domain/captain';
import { normalizePhone } from '@river-ferry/domain/phone';
import type { Instant } from '@river-ferry/domain/time';
import { eq, inArray, sql } from 'drizzle-orm';
import { hasWords } from '../../infra/database/names.ts';
import type { Feature } from '../../infra/feature.ts';
import { handleCommand, handleRead } from '../../infra/handlers.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { users } from '../accounts/tables.ts';
import {
  type CancelledRideRow,
  type CancelledRides,
  closeSailingReport,
  readSailingReports,
} from '../attention/index.ts';
import { auditAdmin } from '../audit/index.ts';
import { cancelledSharedRides } from '../shared-rides/index.ts';
import { cancelledTaxiRides } from '../taxi/index.ts';

const KINDS: Record<RideKind, CancelledRides> = { taxi: cancelledTaxiRides, shared: cancelledSharedRides };

const MAX_NAMESAKES = 1000;

async function findPeople({ db }: Scope, text: string): Promise<string[]> {
  const phone = normalizePhone(text);
  const where = phone ? eq(users.phone, phone) : hasWords(sql`${users.name}`, text);
  return (await db.select({ id: users.id }).from(users).where(where).limit(MAX_NAMESAKES)).map(({ id }) => id);
}

async function showRides(scope: Scope, kind: RideKind, rows: CancelledRideRow[]): Promise<CancelledRide[]> {
  const userIds = rows.flatMap(({ captainId, passengerIds }) => [captainId, ...passengerIds]);
  const rideIds = rows.map(({ id }) => id);
  const people = await scope.db.select().from(users).where(inArray(users.id, userIds));
  const reports = await readSailingReports(scope, rideIds);
  function person(id: string): CancelledRide['captain'] {
    const { name = null, phone = null } = people.find((user) => user.id === id) ?? {};
    return { id, name, phone };
  }
  return rows.map((row) => {
    const report = reports.get(row.id);
    const local = (instant?: Instant): string | null => (instant === undefined ? null : isoIn(row.timeZone, instant));
    return {
      ...row,
      kind,
      at: isoIn(row.timeZone, row.at),
      captain: person(row.captainId),
      passengers: row.passengerIds.map(person),
      report: report
        ? {
            checkedInAt: local(report.checkedInAt),
            startedAt: local(report.startedAt),
            finishedAt: local(report.finishedAt),
            isPaidDirectly: report.isPaidDirectly ?? false,
          }
        : null,
    };
  });
}

/** Staff have closed a captain's report without recording the ride. */
export async function leaveCancelled(tx: Tx, rideId: string): Promise<void> {
  for (const rides of Object.values(KINDS)) await rides.decline?.(tx, rideId);
}

export const cancelledRidesFeature: Feature = {
  endpoints: [
    handleRead(findCancelledRides, async (scope, { query: { cursor, limit }, body: { kind, id, text } }) => {
      const userIds = text === '' ? undefined : await findPeople(scope, text);
      const found: CancelledRide[] = [];
      for (const each of id && !kind ? RIDE_KINDS : [kind ?? 'taxi']) {
        const rows = await KINDS[each].find(scope, { id, userIds, cursor, limit: limit + 1 });
        found.push(...(await showRides(scope, each, rows)));
      }
      return pageFrom(found, limit);
    }),
    handleCommand(recordTookPlace, async (tx, { caller, params: { kind, id }, body: { settlement, fare, note } }) => {
      const rides = KINDS[kind];
      const [ride] = await rides.find(tx, { id, limit: 1 });
      const { startedAt, finishedAt } = (await readSailingReports(tx, [id])).get(id) ?? {};
      await rides.record(tx, id, { settlement, fare, startedAt, finishedAt });
      await closeSailingReport(tx, id, caller.userId, note);
      const named = ride && { name: `${ride.from.name} — ${ride.to.name}`, departAt: isoIn(ride.timeZone, ride.at) };
      auditAdmin(tx, caller, 'ride.took_place', id, { ...named, amount: fare, note });
      return {};
    }),
  ],
};
