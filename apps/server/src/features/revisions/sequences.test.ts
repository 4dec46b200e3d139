import { importTimetable } from '@river-ferry/contract/office/imports';
import { previewLine, saveLine } from '@river-ferry/contract/office/lines';
import { isRefusal } from '@river-ferry/contract/refusal';
import { MINUTE } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addCarrier,
  addOperatorOf,
  addPerson,
  addPier,
  addVesselOf,
  buy,
  createWorld,
  lineInput,
  vesselInput,
} from '../../testing/index.ts';
import { voyageDesk } from '../../testing/timetables.ts';
import { findFaults } from '../checks/index.ts';
import { liveClaims } from '../trips/index.ts';
import { trips } from '../trips/tables.ts';

const clock = (minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16);
const instantOf = (day, minutes) => Date.parse(`2027-06-${day}T${clock(minutes)}+03:00`);

const timetable = fc.record({
  kind: fc.constant('save'),
  days: fc.subarray([11, 12], { minLength: 1 }),
  starts: fc
    .tuple(fc.subarray([480, 720, 960], { minLength: 1 }), fc.constantFrom(0, 0, 30, 100))
    .map(([starts, shift]) => starts.map((start) => start + shift)),
  // Every timetable runs from pier 1 to pier 3.
  piers: fc.subarray([0, 2, 4]).map((others) => [1, 3, ...others].sort()),
  vessel: fc.nat(1),
  adult: fc.constantFrom(500, 600, 700),
});
const ownSetting = fc.record({
  kind: fc.constantFrom('sell', 'sell', 'swap', 'delay', 'fare', 'block', 'cancel', 'drop'),
  voyage: fc.nat(5),
});
const sequences = fc.tuple(
  timetable,
  fc.array(fc.tuple(fc.array(ownSetting, { maxLength: 5 }), timetable), { minLength: 2, maxLength: 4 }),
);

/** A line and a file, each behind the same few functions. */
const SOURCES = {
  line({ world, operator, pierIds, vessels }) {
    const params = { id: world.random.uuid() };
    function body({ days, starts, piers, vessel, adult }) {
      const usual = lineInput(vessels[vessel], pierIds);
      const timeAt = (pier) => clock(starts[0] + 15 * (pier - piers[0]));
      const prices = { adult: adult * 100, child: 0, concession: 0 };
      return {
        ...usual,
        calls: piers.map((pier) => ({ pierId: pierIds[pier], arrive: timeAt(pier), depart: timeAt(pier) })),
        otherStarts: starts.slice(1).map(clock),
        fares: piers.flatMap((_, from) => piers.flatMap((_, to) => (to > from ? [{ from, to, ...prices }] : []))),
        season: { ...usual.season, firstDay: `2027-06-${days[0]}`, lastDay: `2027-06-${days.at(-1)}` },
      };
    }
    return {
      piersOf: ({ piers }) => piers,
      soldTakeFares: true,
      async preview(wanted) {
        const { revision, clashCount } = await operator.api(previewLine, { params, body: body(wanted) });
        return { revision, isRefused: clashCount > 0 };
      },
      save: (wanted) => operator.api(saveLine, { params, body: body(wanted) }),
    };
  },
  file({ operator, names }) {
    function send({ days, starts, vessel, adult }, query) {
      const row = (day, start) =>
        `${day}.06.2027;Boat ${vessel};${names[1]};${names[3]};${clock(start)};${clock(start + 60)};${adult};0;0`;
      // The days around are in every edition, which is how it is known for one.
      const around = [7, 8, 9, 10, 13, 14].flatMap((day) => [480, 720, 960].map((start) => row(day, start)));
      const rows = ['Date;Vessel;From;To;Departs;Arrives;Adult;Child;Concession', ...around];
      rows.push(...days.flatMap((day) => starts.map((start) => row(day, start))));
      return operator.api(importTimetable, {
        query: { ...query, removeMissing: true },
        body: Buffer.from(rows.join('\n')),
      });
    }
    return {
      piersOf: () => [1, 3],
      soldTakeFares: false,
      async preview(wanted) {
        const { revision, problemCount } = await send(wanted, { dryRun: true });
        return { revision, isRefused: problemCount > 0 };
      },
      save: (wanted) => send(wanted, {}),
    };
  },
};

async function carrierIn(world, pierIds) {
  const carrierId = await addCarrier(world);
  const operator = await addOperatorOf(world, { carrierId });
  const vessels = [];
  for (const number of [0, 1, 2])
    vessels.push(await addVesselOf(world, operator, vesselInput(8, { name: `Boat ${number}` })));
  const desk = voyageDesk(world, operator);

  async function read() {
    const rows = await world.app.read(async ({ db, now }) =>
      db
        .select({ trip: trips, claims: liveClaims(now) })
        .from(trips)
        .where(eq(trips.carrierId, carrierId))
        .orderBy(trips.departAt, trips.id),
    );
    return rows.map(({ trip: { id, status, vesselId, stops, fares }, claims }) => {
      const piers = stops.map((stop) => pierIds.indexOf(stop.pierId));
      const [from, to] = [piers.indexOf(1), piers.indexOf(3)];
      const covers = (claim) => claim.from <= from && to <= claim.to;
      return {
        ...{ id, status, vesselId, stops, piers, from, to },
        adult: fares.find((fare) => fare.from === from && fare.to === to).adult,
        delayMin: stops[from].delayMin,
        isBlocked: claims.some((claim) => claim.state === 'blocked' && covers(claim)),
        isSold: claims.some(({ state }) => state === 'sold'),
      };
    });
  }

  /** Each answers with what must last. */
  const settings = {
    sell: async ({ id }) =>
      buy(world, await addPerson(world), { id, from: pierIds[1], to: pierIds[3] }).then(() => ({})),
    swap: ({ id }) => desk.change(id, { kind: 'swap', vesselId: vessels[2] }).then(() => ({ vesselId: vessels[2] })),
    delay: ({ id }) => desk.change(id, { kind: 'delay', stop: 0, delayMin: 7 }).then(() => ({ delayMin: 7 })),
    fare: ({ id }) => desk.setAdultFare(id, 111).then(() => ({ adult: 111 })),
    block: ({ id, from, to }) => desk.block(id, '2D', from, to).then(() => ({ isBlocked: true })),
    cancel: ({ id }) => desk.cancel(id).then(() => ({ status: 'cancelled' })),
    drop: ({ id, piers }) =>
      desk.change(id, { kind: 'drop_stop', stop: piers.includes(2) ? piers.indexOf(2) : 9 }).then(() => ({})),
  };
  return { operator, vessels, read, settings };
}

function expectAsPreviewed(before, after, { voyages }) {
  const fates = new Map(voyages.map(({ id, fate }) => [id, fate]));
  for (const was of before) {
    const is = after.find(({ id }) => id === was.id);
    if (fates.get(was.id) === 'removed') expect(is?.status ?? 'cancelled').toBe('cancelled');
    else if (fates.get(was.id) === 'changed')
      expect([is.status, is]).toEqual([was.status, expect.not.objectContaining(was)]);
    else expect(is).toEqual(was);
  }
  const appeared = after.filter(({ id }) => !before.some((was) => was.id === id));
  const named = voyages.filter(({ fate }) => fate === 'new');
  expect(appeared.map(({ stops }) => stops[0].departAt)).toEqual(named.map(({ departAt }) => Date.parse(departAt)));
}

const isInPlay = ({ stops }) => stops[0].departAt > instantOf(11, 0) && stops[0].departAt < instantOf(13, 0);

function expectTimetable(voyages, wanted, { voyages: named }, { source, vessels, own }) {
  const slots = wanted.days.flatMap((day) => wanted.starts.map((start) => instantOf(day, start)));
  const free = voyages.filter((voyage) => isInPlay(voyage) && voyage.status === 'scheduled' && !voyage.isSold);
  for (const voyage of free) {
    expect(slots).toContain(voyage.stops[0].departAt);
    const inherited = { piers: source.piersOf(wanted), vesselId: vessels[wanted.vessel], adult: wanted.adult * 100 };
    expect(voyage).toMatchObject({ ...inherited, ...own.get(voyage.id) });
  }
  expect(new Set(free.map(({ stops }) => stops[0].departAt)).size).toBe(free.length);

  // A departure that no unsold voyage makes is one that stays as it was sold or cancelled, or is said to be left out.
  const fixed = voyages.filter((voyage) => isInPlay(voyage) && !free.includes(voyage));
  const standsFor = (slot) => (voyage) =>
    voyage.stops[0].departAt === slot ||
    voyage.stops.some(
      (stop, index) => stop.departAt === slot + 15 * MINUTE * (voyage.piers[index] - wanted.piers[0]),
    ) ||
    (!source.soldTakeFares && named.some(({ id, reason }) => id === voyage.id && reason));
  for (const slot of slots.filter((slot) => !free.some(({ stops }) => stops[0].departAt === slot))) {
    const isOmitted = named.some(({ fate, departAt }) => fate === 'omitted' && Date.parse(departAt) === slot);
    expect(isOmitted || fixed.some(standsFor(slot))).toBe(true);
  }
}

test.for(Object.keys(SOURCES))(
  'any sequence of edits to a %s, sales and own settings keeps what was set',
  { timeout: 180_000 },
  async (kind) => {
    const world = await createWorld();
    const names = ['Ash', 'Alder', 'Birch', 'Cedar', 'Dogwood'];
    const pierIds = [];
    for (const name of names) pierIds.push((await addPier(world, { name, nameEn: name })).id);

    const property = fc.asyncProperty(sequences, async ([first, rounds]) => {
      const { operator, vessels, read, settings } = await carrierIn(world, pierIds);
      const source = SOURCES[kind]({ world, operator, pierIds, names, vessels });
      const own = new Map();
      await source.save(first);
      for (const [actions, wanted] of rounds) {
        for (const action of actions) {
          const inPlay = (await read()).filter(isInPlay);
          const voyage = inPlay[action.voyage % inPlay.length];
          const set = await settings[action.kind](voyage).catch((error) =>
            isRefusal(error) ? {} : Promise.reject(error),
          );
          own.set(voyage.id, { ...own.get(voyage.id), ...set });
        }
        const before = await read();
        const { revision, isRefused } = await source.preview(wanted);
        if (isRefused) {
          await expect(source.save(wanted)).rejects.toMatchObject({
            code: expect.stringMatching(/vessel_busy|has_problems/),
          });
          expect(await read()).toEqual(before);
          continue;
        }
        await source.save(wanted);
        const after = await read();
        expectAsPreviewed(before, after, revision);
        expectTimetable(after, wanted, revision, { source, vessels, own });
        for (const was of before.filter(({ isSold }) => isSold)) {
          const adult = own.get(was.id)?.adult ?? (source.soldTakeFares ? wanted.adult * 100 : was.adult);
          expect(after.find(({ id }) => id === was.id)).toEqual({ ...was, adult });
        }
        for (const was of before.filter(({ stops, piers }) => stops[piers.indexOf(2)]?.dropped)) {
          const is = after.find(({ id }) => id === was.id);
          expect(is?.stops[is.piers.indexOf(2)]?.dropped).not.toBe(false);
        }
        await source.save(wanted);
        expect(await read()).toEqual(after);
      }
    });
    await fc.assert(property, { numRuns: 12, seed: 11, endOnFailure: true });
    expect(await world.app.read(findFaults)).toEqual([]);
  },
);
