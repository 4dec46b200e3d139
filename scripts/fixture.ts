// npm run fixture: keeps what this version stores, on a server and on a phone, for later versions to open.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { updateProfile } from '@river-ferry/contract/accounts';
import { returnTicket } from '@river-ferry/contract/bookings';
import { saveDocument } from '@river-ferry/contract/documents';
import { sendMessage } from '@river-ferry/contract/taxi';
import { isoUtc } from '@river-ferry/domain/time';
import { bookingsResource } from '../apps/mobile/src/sync/resources/bookings.ts';
import { documentsResource } from '../apps/mobile/src/sync/resources/documents.ts';
import { ordersResource } from '../apps/mobile/src/sync/resources/orders.ts';
import { Fleet } from '../apps/mobile/src/sync/testing/fleet.ts';
import type { TestPhone } from '../apps/mobile/src/sync/testing/test-phone.ts';
import { openWorld } from '../apps/server/src/testing/open-world.ts';
import { addPerson } from '../apps/server/src/testing/people.ts';
import { act, buy, hold, refetch, startPaying } from '../apps/server/src/testing/steps.ts';
import { addRide, payForOrder } from '../apps/server/src/testing/taxi.ts';
import { addVoyage } from '../apps/server/src/testing/voyages.ts';
import { FIXTURES, type Scene } from '../e2e/released/fixture.ts';
import manifest from '../package.json' with { type: 'json' };
import { startPostgres } from './support/postgres.ts';

async function copyOf({ disk, keychain }: TestPhone): Promise<Scene['phone']> {
  const objects = await disk.query("select type, name, sql from sqlite_master where name not like 'sqlite_%'", []);
  const rows: Scene['phone']['rows'] = {};
  for (const [type, name] of objects) {
    if (type === 'table')
      rows[String(name)] = (await disk.query(`select * from "${name}"`, [])) as (typeof rows)[string];
  }
  const [[version] = []] = await disk.query('pragma user_version', []);
  const schema = [...objects.map(([, , sql]) => String(sql)), `pragma user_version = ${version}`];
  return { keychain: [...keychain], schema, rows };
}

const postgres = await startPostgres();
Object.assign(process.env, { TEST_DATABASE: 'postgres', TEST_DATABASE_URL: postgres.url });
const world = await openWorld({ seed: manifest.version });
const [passenger, voyage] = [await addPerson(world), await addVoyage(world, { stops: 3 })];
const crew = await addPerson(world, { crewOf: voyage.vesselId });

const document = {
  type: 'passport',
  number: '0000 000001',
  fullName: 'Test Traveller',
  birthDate: '1990-01-01',
} as const;
await act(world, passenger, saveDocument, { id: world.random.uuid(), ...document });
const booking = await buy(world, passenger, voyage, { travellers: 2 });
const body = { clientId: world.random.uuid(), refund: 99_000 };
await passenger.api(returnTicket, { params: { id: String(booking.tickets[1]?.id) }, body });
const { orderId } = await addRide(world, 'finished', { passenger });
await act(world, passenger, sendMessage, { orderId, text: 'Thank you' });
await payForOrder(world, passenger, orderId);
await world.settle();
const pending = await startPaying(world, passenger, await hold(world, passenger, voyage));

const fleet = new Fleet(world);
const phone = await fleet.addPhone(passenger);
await Promise.all([phone.show(bookingsResource), phone.show(documentsResource), phone.show(ordersResource)]);
await fleet.settle();
phone.setSignal('down');
await phone.account.outbox.enqueue(updateProfile, { name: 'Queued Name' });
await fleet.close();

const scene: Scene = {
  now: isoUtc(world.clock.now()),
  passengerToken: passenger.token,
  crewToken: crew.token,
  tickets: (await refetch(passenger, booking)).tickets.map(({ id, code, qr, status, fare }) => ({
    id,
    code,
    qr,
    status,
    fare,
  })),
  documentNumber: document.number,
  orderId,
  pendingPaymentId: pending.id,
  unsentName: 'Queued Name',
  phone: await copyOf(phone),
};
const dump = execFileSync(join(postgres.bin, 'pg_dump'), ['--inserts', '--no-owner', String(world.databaseUrl)], {
  encoding: 'utf8',
});
await world.close();
await postgres.stop();

// Fails if this version has a fixture already, since a released one must stay as it is.
const folder = join(FIXTURES, manifest.version);
mkdirSync(FIXTURES, { recursive: true });
mkdirSync(folder);
// Without psql's own commands it is plain SQL, which any client can run.
writeFileSync(join(folder, 'server.sql.gz'), gzipSync(dump.replace(/^\\(un)?restrict .*$/gm, '')));
writeFileSync(join(folder, 'scene.json'), `${JSON.stringify(scene)}\n`);
console.log(`Wrote ${folder}`);
