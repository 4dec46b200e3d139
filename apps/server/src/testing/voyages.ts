import type { Prices } from '@river-ferry/domain/fares';
import { type Layout, saloonLayout } from '@river-ferry/domain/layout';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { type CalendarDate, HOUR, type Instant } from '@river-ferry/domain/time';
import { plannedStop, stopAt } from '@river-ferry/domain/trip';
import { type Carrier, carriers } from '../features/carriers/tables.ts';
import { landingAt } from '../features/piers/index.ts';
import { type PierRow, piers } from '../features/piers/tables.ts';
import { createTrips, sailedBy } from '../features/trips/index.ts';
import { createVessel } from '../features/vessels/index.ts';
import { dateIn } from '../infra/zones.ts';
import type { World } from './open-world.ts';

export interface VoyageOptions {
  seats?: number;
  layout?: Layout;
  capacity?: number;
  /** How many piers to make, or the piers themselves. */
  stops?: number | PierRow[];
  /** Milliseconds from now; 30 hours unless given. */
  departsIn?: number;
  /** Between one stop and the next; an hour unless given. */
  legTime?: number;
  /** For one leg. A longer ride costs as many times this as it has legs. */
  prices?: Prices;
  returnRule?: ReturnRule;
  /** An existing carrier's id, or the settings of a new one. */
  carrier?: string | Partial<Carrier>;
}

export interface TestVoyage {
  id: string;
  carrierId: string;
  vesselId: string;
  piers: PierRow[];
  /** The first and the last pier's ids. */
  from: string;
  to: string;
  departAt: Instant;
  date: CalendarDate;
}

export const TEST_RULE: ReturnRule = [
  { hoursBefore: 24, refundPct: 90 },
  { hoursBefore: 2, refundPct: 50 },
  { hoursBefore: 0, refundPct: 0 },
];

export async function addPier(world: World, details: Partial<PierRow> = {}): Promise<PierRow> {
  const id = world.random.uuid();
  const label = id.slice(-4);
  const pier = {
    id,
    name: `Причал ${label}`,
    nameEn: `Pier ${label}`,
    lat: 55.77,
    lon: 49.09,
    timeZone: 'Europe/Moscow',
    ...details,
  };
  await world.app.transaction(async (tx) => tx.db.insert(piers).values(pier));
  return pier;
}

export async function addCarrier(world: World, details: Partial<Carrier> = {}): Promise<string> {
  const id = world.random.uuid();
  await world.app.transaction(async (tx) =>
    tx.db.insert(carriers).values({ id, name: 'Test Lines', createdAt: tx.now, ...details }),
  );
  return id;
}

export async function addVoyage(world: World, options: VoyageOptions = {}): Promise<TestVoyage> {
  const { seats = 20, stops = 2, departsIn = 30 * HOUR, legTime = HOUR, returnRule = TEST_RULE, capacity } = options;
  const { layout = saloonLayout(seats, 4), prices = { adult: 55_000, child: 27_500, concession: 30_000 } } = options;
  const carrierId = typeof options.carrier === 'string' ? options.carrier : await addCarrier(world, options.carrier);
  const calls = typeof stops === 'number' ? [] : stops;
  while (typeof stops === 'number' && calls.length < stops) calls.push(await addPier(world));

  const departAt = world.clock.now() + departsIn;
  const fares = calls.flatMap((_, from) =>
    calls.slice(from + 1).map((_, index) => {
      const legs = index + 1;
      return {
        from,
        to: from + legs,
        adult: prices.adult * legs,
        child: prices.child * legs,
        concession: prices.concession * legs,
      };
    }),
  );
  return world.app.transaction(async (tx) => {
    const vessel = await createVessel(tx, { carrierId, name: 'Test Vessel', layout, capacity });
    const id = tx.random.uuid();
    const planned = calls.map((pier, index) =>
      plannedStop(landingAt(pier), departAt + index * legTime, departAt + index * legTime),
    );
    await createTrips(tx, [{ id, kind: 'voyage', ...sailedBy(vessel), stops: planned, fares, returnRule }]);
    const [first, last] = [stopAt(calls, 0), stopAt(calls, calls.length - 1)];
    const date = dateIn(first.timeZone, departAt);
    return { id, carrierId, vesselId: vessel.id, piers: calls, from: first.id, to: last.id, departAt, date };
  });
}
