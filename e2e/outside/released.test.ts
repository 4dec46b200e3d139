import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { getMe } from '@river-ferry/contract/accounts';
import { scanTicket } from '@river-ferry/contract/boarding';
import { listBookings } from '@river-ferry/contract/bookings';
import { listDocuments } from '@river-ferry/contract/documents';
import { proveByDocument } from '@river-ferry/contract/recovery';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { bookingsResource } from '../../apps/mobile/src/sync/resources/bookings.ts';
import { documentsResource } from '../../apps/mobile/src/sync/resources/documents.ts';
import { ordersResource } from '../../apps/mobile/src/sync/resources/orders.ts';
import { createFleet } from '../../apps/mobile/src/sync/testing/index.ts';
import { findFaults } from '../../apps/server/src/features/checks/index.ts';
import { challengeFor } from '../../apps/server/src/testing/accounts.ts';
import { act, createWorld } from '../../apps/server/src/testing/index.ts';
import { fetchOrder } from '../../apps/server/src/testing/taxi.ts';
import { FIXTURES } from '../released/fixture.ts';

describe.each(readdirSync(FIXTURES))('what version %s stored', (version) => {
  const scene = JSON.parse(readFileSync(join(FIXTURES, version, 'scene.json'), 'utf8'));

  async function upgradeServer() {
    const world = await createWorld({ now: scene.now, seed: 'after the upgrade' });
    const client = new pg.Client(world.databaseUrl);
    await client.connect();
    await client.query('drop schema public, drizzle cascade; create schema public');
    await client.query(gunzipSync(readFileSync(join(FIXTURES, version, 'server.sql.gz'))).toString());
    await client.end();
    await world.app.database.migrate();
    return { world, server: await world.addInstance() };
  }

  test('on the server opens whole, and the work under way completes', async () => {
    const { world, server } = await upgradeServer();
    const [passenger, crew] = [scene.passengerToken, scene.crewToken].map((token) => ({ api: server.apiFor(token) }));
    await server.bank.decide(scene.pendingPaymentId, 'succeeded');
    const [late, earlier] = (await passenger.api(listBookings, { query: {} })).items;
    expect([late.status, earlier.tickets]).toMatchObject(['paid', scene.tickets]);
    expect((await passenger.api(listDocuments)).items).toMatchObject([{ number: scene.documentNumber }]);
    expect((await fetchOrder(passenger, scene.orderId)).payments).toMatchObject([{ status: 'succeeded' }]);
    expect((await act(world, crew, scanTicket, { tripId: earlier.trip.id, code: scene.tickets[0].qr })).verdict).toBe(
      'accepted',
    );
    expect(await server.app.read(findFaults)).toEqual([]);
  });

  test('is guarded from 90 days after its last sign-in, though its session is in use', async () => {
    const { world, server } = await upgradeServer();
    world.clock.advance(90 * DAY);
    const { phone } = await server.apiFor(scene.passengerToken)(getMe);
    const body = {
      challenge: await challengeFor({ ...world, ...server }, phone),
      digits: scene.documentNumber.slice(-4),
    };
    expect((await server.apiFor(null)(proveByDocument, { body })).user.phone).toBe(phone);
  });

  test('on a phone shows with no signal, and its outbox goes out afterwards', async () => {
    const { world, server } = await upgradeServer();
    const fleet = createFleet(world);
    const phone = await fleet.addPhone(undefined, { server });
    phone.setSignal('down');
    phone.kill();
    const run = (sql, values = []) => phone.disk.query(sql, values);
    for (const [name] of await run("select name from sqlite_master where type = 'table' and name not like 'sqlite_%'"))
      await run(`drop table "${name}"`);
    for (const statement of scene.phone.schema) await run(statement);
    for (const [table, rows] of Object.entries(scene.phone.rows)) {
      for (const row of rows) await run(`insert into "${table}" values (${row.map(() => '?')})`, row);
    }
    for (const [key, value] of scene.phone.keychain) phone.keychain.set(key, value);
    await phone.restart();

    expect((await phone.show(bookingsResource)).data.flatMap(({ tickets }) => tickets)).toMatchObject(scene.tickets);
    expect((await phone.show(documentsResource)).data).toMatchObject([{ number: scene.documentNumber }]);
    expect((await phone.show(ordersResource)).data).toMatchObject([{ id: scene.orderId }]);
    phone.setSignal('up');
    await fleet.pass(MINUTE);
    expect((await server.apiFor(scene.passengerToken)(getMe)).name).toBe(scene.unsentName);
  });
});
