import type { AuditEntry, AuditThing, listAudit } from '@river-ferry/contract/office/audit';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ReplyOf } from '@river-ferry/contract/route';
import { isoUtc } from '@river-ferry/domain/time';
import { expectedDeparture, servedEnds } from '@river-ferry/domain/trip';
import { and, desc, eq, like, lt, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Call, Caller } from '../../infra/feature.ts';
import { pageFrom } from '../../infra/paging.ts';
import type { Scope } from '../../infra/scope.ts';
import { isoIn } from '../../infra/zones.ts';
import { users } from '../accounts/tables.ts';
import { attentionItems } from '../attention/tables.ts';
import { bookings } from '../bookings/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { lines } from '../lines/tables.ts';
import { keeps, shifts } from '../pier-sales/tables.ts';
import { orders } from '../taxi/tables.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { vessels } from '../vessels/tables.ts';
import { auditLog, type LoggedFacts } from './tables.ts';

function visibleTo({ isAdmin, staff }: Caller): SQL | undefined {
  if (isAdmin) return undefined;
  if (staff?.role !== 'operator') throw commonRefusals.forbidden();
  return eq(auditLog.carrierId, staff.carrierId);
}

/** An operator chooses the id of a new vessel or line, so a subject is looked up only as what its action says it is. */
const subjectIf = (...things: AuditThing[]): SQL =>
  sql`case when split_part(${auditLog.action}, '.', 1) in ${things} then ${auditLog.subjectId} end`;
const fact = (name: keyof LoggedFacts): SQL => sql`(${auditLog.facts} ->> ${name}::text)::uuid`;
const firstOf = (...values: SQLWrapper[]): SQL => sql`coalesce(${sql.join(values, sql`, `)})`;

type Voyage = Pick<Trip, 'id' | 'stops'>;

function aboutVoyage(trip: Voyage | null, facts: LoggedFacts): Pick<AuditEntry['about'], 'voyage' | 'stops'> {
  if (!trip) return { voyage: null, stops: [] };
  const { id, stops } = trip;
  const [from, to] = servedEnds(stops);
  return {
    voyage: { id, from, to, departAt: isoIn(from.timeZone, expectedDeparture(from)) },
    stops: [facts.stop, facts.from, facts.to].flatMap((index) => (index === undefined ? [] : (stops[index] ?? []))),
  };
}

export async function readLog(
  { db }: Scope,
  { caller, query: { thing, cursor, limit } }: Call<typeof listAudit>,
): Promise<ReplyOf<typeof listAudit>> {
  const person = alias(users, 'person');
  const tripId = firstOf(subjectIf('voyage'), fact('tripId'), bookings.tripId, keeps.tripId, attentionItems.tripId);
  const personId = firstOf(
    fact('userId'),
    keeps.userId,
    shifts.userId,
    orders.captainId,
    subjectIf('captain', 'payout'),
  );
  const rows = await db
    .select({
      entry: auditLog,
      actor: { id: users.id, name: users.name, phone: users.phone },
      carrierName: carriers.name,
      trip: { id: trips.id, stops: trips.stops },
      order: {
        id: orders.id,
        pickup: orders.pickup,
        dropoff: orders.dropoff,
        at: orders.createdAt,
        timeZone: orders.timeZone,
      },
      name: sql<string | null>`${firstOf(vessels.name, lines.name)}`,
      phone: person.phone,
    })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.actorId))
    .leftJoin(carriers, eq(carriers.id, auditLog.carrierId))
    .leftJoin(bookings, eq(bookings.id, subjectIf('booking', 'sale')))
    .leftJoin(orders, eq(orders.id, subjectIf('dispute')))
    .leftJoin(keeps, eq(keeps.id, subjectIf('keep')))
    .leftJoin(shifts, eq(shifts.id, subjectIf('shift')))
    .leftJoin(attentionItems, eq(attentionItems.id, subjectIf('attention')))
    .leftJoin(trips, and(eq(trips.id, tripId), eq(trips.carrierId, auditLog.carrierId)))
    .leftJoin(
      vessels,
      and(eq(vessels.id, firstOf(fact('vesselId'), subjectIf('vessel'))), eq(vessels.carrierId, auditLog.carrierId)),
    )
    .leftJoin(lines, and(eq(lines.id, fact('lineId')), eq(lines.carrierId, auditLog.carrierId)))
    .leftJoin(person, eq(person.id, personId))
    .where(
      and(
        visibleTo(caller),
        thing ? like(auditLog.action, `${thing}.%`) : undefined,
        cursor ? lt(auditLog.id, cursor) : undefined,
      ),
    )
    .orderBy(desc(auditLog.id))
    .limit(limit + 1);
  const entries = rows.map(({ entry, actor, carrierName, trip, order, ...named }) => ({
    ...entry,
    at: isoUtc(entry.at),
    actor,
    carrierName,
    about: {
      ...named,
      ride: order && { ...order, orderedAt: isoIn(order.timeZone, order.at) },
      ...aboutVoyage(trip, entry.facts),
    },
  }));
  return pageFrom(entries, limit);
}
