import { urlOf } from '@river-ferry/contract/client';
import { keepOnLine, keepOnVoyage, listLineKeeps, listVoyageKeeps } from '@river-ferry/contract/office/keeps';
import { saveLine } from '@river-ferry/contract/office/lines';
import { listAttention } from '@river-ferry/contract/office/today';
import { listShifts, sellAtWindow } from '@river-ferry/contract/office/window';
import { HOUR } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { raiseAttention } from '../features/attention/index.ts';
import * as t from '../testing/index.ts';

function officeRoutes(world) {
  const routes = world.app.features.flatMap(({ endpoints = [] }) => endpoints.map(({ route }) => route));
  return routes.filter(({ path, access }) => path.startsWith('/api/office') || !['public', 'user'].includes(access));
}

const nameOf = ({ method, path }) => `${method} ${path.replace('/api/office', '')}`;

async function send(world, person, route, { id, params, query, body } = {}) {
  const reply = await world.server.inject({
    method: route.method,
    url: urlOf(route, { params: { id, ...params }, query }),
    headers: {
      ...(person && { authorization: `Bearer ${person.token}` }),
      ...(route.upload && { 'content-type': 'application/octet-stream' }),
    },
    payload: route.upload ? Buffer.from(body ?? '') : body && { clientId: world.random.uuid(), ...body },
  });
  const isZip = reply.body.startsWith('PK');
  const text = isZip ? Buffer.concat(Object.values(unzipSync(reply.rawPayload))).toString() : reply.body;
  return { status: reply.statusCode, text };
}

test('a stranger and a passenger reach no office route, and each role only its own', async () => {
  const world = await t.createWorld();
  const carrierId = await t.addCarrier(world);
  const shutOut = [
    [null, 401, () => true],
    [await t.addPerson(world), 403, () => true],
    [await t.addPerson(world, { staff: { carrierId, role: 'cashier' } }), 403, (access) => access !== 'cashier'],
    [await t.addOperatorOf(world, { carrierId }), 403, (access) => access === 'admin'],
    [await t.addAdmin(world), 403, (access) => access === 'operator' || access === 'cashier'],
  ];
  expect(officeRoutes(world).length).toBeGreaterThan(50);
  for (const [person, status, isShut] of shutOut) {
    for (const route of officeRoutes(world).filter(({ access }) => isShut(access))) {
      const body = route.access === 'office' && route.body ? { remedy: 'close' } : undefined;
      const reply = await send(world, person, route, { id: carrierId, body });
      expect(reply.status, nameOf(route)).toBe(status);
    }
  }
});

/** A carrier with one of everything. Each of its names holds the word "Hidden". */
async function addVictim(world) {
  const voyage = await t.addVoyage(world, { departsIn: 5 * HOUR, carrier: { name: 'Hidden Lines' } });
  const operator = await t.addPerson(world, {
    name: 'Hidden',
    staff: { carrierId: voyage.carrierId, role: 'operator' },
  });
  const call = (route, id, body) =>
    operator.api(route, { params: { id }, query: {}, body: body && { clientId: world.random.uuid(), ...body } });
  const vesselId = await t.addVesselOf(world, operator, t.vesselInput(8, { name: 'Hidden Vessel' }));
  const lineId = world.random.uuid();
  await call(saveLine, lineId, { ...t.lineInput(vesselId, [voyage.from, voyage.to]), name: 'Hidden Line' });
  const [crew, lineCrew] = [
    await t.addPerson(world, { crewOf: voyage.vesselId }),
    await t.addPerson(world, { crewOf: vesselId }),
  ];
  await call(keepOnVoyage, voyage.id, { userId: crew.userId, from: 0, to: 1, count: 1 });
  await call(keepOnLine, lineId, { userId: lineCrew.userId, from: 0, to: 1, count: 1 });

  const traveller = t.adult(world);
  traveller.document.fullName = 'Hidden Traveller';
  const online = await t.buy(world, await t.addPerson(world), voyage, { travellers: [traveller] });
  const selling = {
    voyageId: voyage.id,
    from: voyage.from,
    to: voyage.to,
    travellers: [t.adult(world)],
    tender: 'cash',
  };
  const sale = await call(sellAtWindow, null, selling);
  await world.app.transaction((tx) =>
    raiseAttention(tx, {
      kind: 'double_scan',
      subjectId: online.tickets[0].id,
      carrierId: voyage.carrierId,
      tripId: voyage.id,
    }),
  );
  const first = async (route, id) => (await call(route, id)).items[0].id;
  const ids = {
    voyage: voyage.id,
    vessel: vesselId,
    line: lineId,
    booking: online.id,
    sale: sale.id,
    ticket: sale.tickets[0].id,
    keep: await first(listVoyageKeeps, voyage.id),
    lineKeep: await first(listLineKeeps, lineId),
    shift: await first(listShifts),
    item: await first(listAttention),
  };
  return { ids, voyage, selling, online, crew, lineCrew };
}

/** For each route, requests that aim at the victim. `refused` must be 404; `answered` must succeed and tell nothing. */
function attempts({ ids, voyage, selling, online, crew, lineCrew }, own) {
  const piers = [voyage.from, voyage.to];
  const [line, ownLine] = [t.lineInput(ids.vessel, piers), t.lineInput(own.vesselId, piers)];
  const refused = (id, body, params) => ({ id, body, params, isRefused: true });
  const answered = (request = {}) => request;
  const span = { from: '2027-06-01', to: '2027-06-06' };
  const delay = { change: { kind: 'cancel' }, reason: 'Test' };
  const swap = { change: { kind: 'swap', vesselId: ids.vessel }, reason: 'Test' };
  const keep = { from: 0, to: 1, count: 1 };
  const lineAttempts = [refused(ids.line, ownLine), refused(own.freshId, line)];
  const changeAttempts = [refused(ids.voyage, delay), refused(own.id, swap)];
  const search = [
    answered({ body: { text: '' } }),
    answered({ body: { text: 'Hidden' } }),
    answered({ body: { text: online.tickets[0].code } }),
  ];
  const sheet = `Date,Vessel,From,To,Departs,Arrives,Adult,Child,Concession\n2027-07-01,hidden vessel,${voyage.piers[0].name},${voyage.piers[1].name},8:00,9:00,1,1,1`;
  return {
    'GET /today': [answered()],
    'GET /attention': [answered()],
    'POST /attention/:id/settle': [refused(ids.item, { remedy: 'close' })],
    'GET /audit': [answered()],
    'GET /report': [answered({ query: span })],
    'GET /exports/ledger': [answered({ query: { ...span, language: 'en', format: 'xlsx' } })],
    'GET /exports/gtfs': [answered()],
    'POST /imports': [answered({ query: { dryRun: true }, body: sheet })],
    'GET /imports/template': [answered()],
    'GET /carrier': [answered()],
    'PUT /carrier': null,
    'POST /bookings/search': search,
    'GET /bookings/:id': [refused(ids.booking)],
    'POST /bookings/:id/resend': [refused(ids.booking, {})],
    'POST /bookings/:id/refunds': [ids.booking, own.bookingId].map((id) =>
      refused(id, { reason: 'Test', tickets: [{ id: online.tickets[0].id, amount: 1 }] }),
    ),
    'GET /vessels': [answered()],
    'GET /vessels/:id': [refused(ids.vessel)],
    'POST /vessels/:id/preview': [refused(ids.vessel, t.vesselInput(4))],
    'PUT /vessels/:id': [refused(ids.vessel, t.vesselInput(4))],
    'DELETE /vessels/:id': [refused(ids.vessel)],
    'POST /vessels/:id/crew': [refused(ids.vessel, { phone: '+79001234567' })],
    'DELETE /vessels/:id/crew/:userId': [refused(ids.vessel, undefined, { userId: lineCrew.userId })],
    'GET /lines': [answered()],
    'GET /lines/:id': [refused(ids.line)],
    'POST /lines/:id/preview': lineAttempts,
    'PUT /lines/:id': lineAttempts,
    'DELETE /lines/:id': [refused(ids.line)],
    'GET /voyages': [{}, { lineId: ids.line }, { vesselId: ids.vessel }].map((query) => answered({ query })),
    'POST /voyages': [refused(null, { ...line, date: '2027-07-01' })],
    'GET /voyages/:id': [refused(ids.voyage)],
    'DELETE /voyages/:id': [refused(ids.voyage)],
    'PUT /voyages/:id/tariff': [refused(ids.voyage, line)],
    'POST /voyages/:id/places': [refused(ids.voyage, { placeIds: ['5A'], from: 0, to: 1, onSale: false })],
    'GET /voyages/:id/manifest': [refused(ids.voyage)],
    'POST /voyages/:id/preview': changeAttempts,
    'POST /voyages/:id/changes': changeAttempts,
    'POST /voyages/:id/cancel': [refused(ids.voyage, { reason: 'Test' })],
    'GET /voyages/:id/keeps': [refused(ids.voyage)],
    'POST /voyages/:id/keeps': [refused(ids.voyage, { ...keep, userId: crew.userId })],
    'POST /keeps/:id/recall': [refused(ids.keep, {})],
    'GET /lines/:id/keeps': [refused(ids.line)],
    'POST /lines/:id/keeps': [refused(ids.line, { ...keep, userId: lineCrew.userId })],
    'DELETE /line-keeps/:id': [refused(ids.lineKeep)],
    'GET /window': [answered()],
    'GET /window/departures': [answered({ query: { pierId: voyage.from } })],
    'GET /window/shift': [answered()],
    'POST /sales': [refused(null, selling)],
    'POST /sales/search': search,
    'POST /sales/:id/pay-out': [refused(ids.sale, { refund: 0 })],
    'POST /sales/:id/void': [refused(ids.sale, { refund: 55_000 })],
    'POST /tickets/:id/return': [refused(ids.ticket, { refund: 27_500 })],
    'GET /shifts': [answered()],
    'POST /shifts/:id/close': [refused(ids.shift, { cash: 55_000 })],
  };
}

/** A digest of every table but those that remember requests. */
function snapshot(world) {
  return world.app.read(async ({ db }) => {
    const { rows } = await db.execute(sql`
      select tablename from pg_tables where schemaname = 'public' and tablename not in ('answers', 'quotas')`);
    const digests = {};
    for (const { tablename } of rows) {
      const digest = sql`select md5(string_agg(r::text, '' order by r::text)) from ${sql.identifier(tablename)} r`;
      digests[tablename] = (await db.execute(digest)).rows[0].md5;
    }
    return digests;
  });
}

test('one carrier sees and changes nothing of another’s through any route', async () => {
  const world = await t.createWorld();
  const victim = await addVictim(world);
  const voyage = await t.addVoyage(world, { stops: victim.voyage.piers });
  const rival = await t.addOperatorOf(world, voyage);
  const booking = await t.buy(world, await t.addPerson(world), voyage);
  const table = attempts(victim, { ...voyage, bookingId: booking.id, freshId: world.random.uuid() });
  const routes = officeRoutes(world).filter(({ access }) => access !== 'admin');
  // A new route must be given its attempts here; null is for one that takes nothing that could name a row.
  expect(routes.map(nameOf).sort()).toEqual(Object.keys(table).sort());

  const before = await snapshot(world);
  const secrets = new RegExp(['Hidden', victim.voyage.carrierId, ...Object.values(victim.ids)].join('|'));
  for (const route of routes) {
    for (const request of table[nameOf(route)] ?? []) {
      const { status, text } = await send(world, rival, route, request);
      expect.soft(status, `${nameOf(route)}: ${text.slice(0, 200)}`).toBe(request.isRefused ? 404 : 200);
      expect.soft(text, nameOf(route)).not.toMatch(secrets);
    }
  }
  expect(await snapshot(world)).toEqual(before);
});
