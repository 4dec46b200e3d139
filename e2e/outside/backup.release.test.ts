import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getBooking, payBooking } from '@river-ferry/contract/bookings';
import { listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/support/postgres.ts';
import { signIn } from '../support/account.ts';
import { prepareService } from '../support/service.ts';

test('a backup of a running service is restored on another PostgreSQL, and check names what came after it', async () => {
  const [lost, fresh] = await Promise.all([startPostgres(), startPostgres()]);
  const folder = await mkdtemp(join(tmpdir(), 'river-ferry-backup-'));
  const service = await prepareService(lost.url);
  onTestFinished(async () => {
    await service.stop();
    await Promise.all([lost.stop(), fresh.stop(), rm(folder, { recursive: true })]);
  });
  const tool = (name, ...args) => promisify(execFile)(join(lost.bin, name), args);
  const dump = join(folder, 'ferry.dump');
  await Promise.all(service.instances.map((instance) => instance.start()));
  await service.seed();

  const buyer = await signIn(service);
  const passport = { type: 'passport', number: '4510987654', fullName: 'Test Traveller', birthDate: '1990-01-15' };
  await buyer.act(saveDocument, { id: randomUUID(), ...passport });
  const documents = await buyer.api(listDocuments);
  const sold = await buyer.buy();
  const unpaid = await buyer.hold();
  const payment = await buyer.api(payBooking, { params: unpaid, body: { clientId: randomUUID(), method: 'sbp' } });

  await tool('pg_dump', '--format=custom', `--file=${dump}`, lost.url);
  await service.settlePayment(payment.id, 'succeeded');
  const late = await buyer.buy();
  await Promise.all(service.instances.map((instance) => instance.command().stop()));
  await lost.stop();

  await tool('pg_restore', `--file=${dump}.sql`, dump);
  const contents = await readFile(`${dump}.sql`, 'utf8');
  expect(contents).toContain(sold.tickets[0].code);
  expect(contents).not.toContain('987654');

  await tool('pg_restore', '--single-transaction', '--no-owner', `--dbname=${fresh.url}`, dump);
  const restored = { DATABASE_URL: fresh.url };
  expect(await service.run(['check'], restored)).toMatchObject({ code: 0 });
  await Promise.all(service.instances.map((instance) => instance.start(restored)));

  expect(await buyer.api(getBooking, { params: sold })).toEqual(sold);
  expect(await buyer.api(listDocuments)).toEqual(documents);
  await expect(buyer.api(getBooking, { params: late })).rejects.toMatchObject({ code: 'not_found' });
  await expect.poll(async () => (await buyer.api(getBooking, { params: unpaid })).status).toBe('paid');
  expect((await buyer.buy()).tickets).toHaveLength(1);
  await expect(tool('psql', '--command=delete from ledger', fresh.url)).rejects.toThrow('append-only');

  const { code, output } = await service.run(['check', '--from', '2020-01-01'], restored);
  const { id } = service.shop.payments.find(({ metadata }) => metadata.paymentId === late.payments[0].id);
  expect(output).toMatch(new RegExp(`payment_only_at_provider.*\n  ${id} .*\nFaults found: 1\\.`));
  expect(code).toBe(2);
});
