import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendActions } from '@river-ferry/contract/actions';
import { getBooking, getReturnQuote, holdPlaces, payBooking, returnTicket } from '@river-ferry/contract/bookings';
import { Unreachable } from '@river-ferry/contract/client';
import { listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { isRefusal } from '@river-ferry/contract/refusal';
import { sumOf } from '@river-ferry/domain/money';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { kopecksOf } from '../../apps/server/src/testing/simulators/yookassa-rules.ts';
import { startPostgres } from '../../scripts/support/postgres.ts';
import { adultTraveller, apiAt, signIn } from '../support/account.ts';
import { prepareService } from '../support/service.ts';

const KILLS_PER_RESTART = 10;
/** `DATABASE_RESTARTS=1` makes a short run. */
const DATABASE_RESTARTS = Number(process.env.DATABASE_RESTARTS ?? 5);
const KILLS = DATABASE_RESTARTS * KILLS_PER_RESTART;
const BUYERS = 12;
/** A job whose instance died runs again when its lease of a minute ends. */
const RECOVERY = { timeout: 6 * MINUTE, interval: 1000 };

test(`a sale survives ${KILLS} kills of a server and ${DATABASE_RESTARTS} restarts of PostgreSQL`, async () => {
  const cluster = await startPostgres({ durable: true });
  onTestFinished(cluster.stop);
  const service = await prepareService(cluster.url, { LOG_LEVEL: 'warn' });
  onTestFinished(service.stop);
  const { instances, shop } = service;
  await Promise.all(instances.map((instance) => instance.start()));
  await service.seed();
  const startedAt = new Date().toISOString();

  const accounts = [];
  while (accounts.length < BUYERS) accounts.push(await signIn(service));
  const voyages = [];
  for (let day = 3; day < 28; day++) {
    const date = new Date(Date.now() + day * DAY).toISOString().slice(0, 10);
    const { voyages: found, ...leg } = await accounts[0].findVoyages({ date });
    voyages.push(...found.map(({ id }) => ({ voyageId: id, ...leg })));
  }

  let isSelling = true;
  let unanswered = 0;
  let soldOut = 0;

  /** As a phone does: the same request again, to whichever instance, until one answers. */
  function insistent({ token }) {
    return async (route, request) => {
      for (;;) {
        try {
          return await apiAt(instances[randomInt(2)].origin, token)(route, request);
        } catch (error) {
          if (!(error instanceof Unreachable)) throw error;
          unanswered += 1;
          await sleep(100);
        }
      }
    };
  }

  /** Everyone goes for the same voyage until it is full. Gives all that the servers acknowledged. */
  async function shopFor(account) {
    const api = insistent(account);
    const told = { api, sales: [], documentName: '' };
    const documentId = randomUUID();
    for (let round = 0; isSelling; round++) {
      const { document, ...fare } = adultTraveller(`Buyer Round ${'I'.repeat(1 + (round % 20))}`);
      const saving = { clientId: randomUUID(), action: saveDocument.name, payload: { id: documentId, ...document } };
      let results = [];
      while (results.length === 0) ({ results } = await api(sendActions, { body: { actions: [saving] } }));
      expect(results).toMatchObject([{ ok: true }]);
      told.documentName = document.fullName;

      const turn = soldOut;
      const body = { clientId: randomUUID(), ...voyages[turn], travellers: [{ ...fare, documentId }] };
      const held = await api(holdPlaces, { body }).catch((error) => {
        if (!isRefusal(error, 'too_few_places')) throw error;
        soldOut = Math.max(soldOut, turn + 1);
      });
      if (!held) continue;

      const paying = { params: held, body: { clientId: randomUUID(), method: 'card' } };
      let payment = await api(payBooking, paying);
      while (!payment.payUrl) payment = await sleep(200).then(() => api(payBooking, paying));
      // The money is taken even when the callback meets a dead server, and the simulator never sends it again.
      await service.settlePayment(payment.id, 'succeeded').catch(() => {});
      const sale = { held, tickets: (await api(getBooking, { params: held })).tickets, refund: 0 };
      told.sales.push(sale);

      const [ticket] = sale.tickets;
      if (ticket && round % 3 === 0) {
        const { refund } = await api(getReturnQuote, { params: ticket });
        sale.refund = (await api(returnTicket, { params: ticket, body: { clientId: randomUUID(), refund } })).refund;
      }
      // An account may have only three unpaid holds.
      if (!ticket)
        await vi.waitUntil(async () => (await api(getBooking, { params: held })).status === 'paid', RECOVERY);
      await sleep(randomInt(600));
    }
    return told;
  }

  const liveChecks = [];
  async function wreak() {
    for (let kill = 1; kill <= KILLS; kill++) {
      await sleep(randomInt(200, 1500));
      const victim = instances[randomInt(2)];
      // Null means that the signal ended it: until then it had not died by itself.
      expect(await victim.command().stop('SIGKILL'), victim.output()).toBeNull();
      await victim.start();
      if (kill % KILLS_PER_RESTART !== 5) continue;
      await sleep(randomInt(200, 1500));
      await cluster.restart({ crash: kill % 20 === 5 });
      liveChecks.push(await service.run(['check', '--from', startedAt]));
    }
    isSelling = false;
  }
  onTestFinished(() => {
    isSelling = false;
  });
  const [, ...buyers] = await Promise.all([wreak(), ...accounts.map(shopFor)]);

  for (const { api, sales, documentName } of buyers) {
    expect((await api(listDocuments)).items).toMatchObject([{ fullName: documentName }]);
    for (const { held, tickets, refund } of sales) {
      const kept = tickets.map(({ id, code, qr }) => ({ id, code, qr }));
      await expect
        .poll(() => api(getBooking, { params: held }), RECOVERY)
        .toMatchObject({
          status: refund > 0 ? 'refunded' : 'paid',
          tickets: [{ placeId: held.placeIds[0], ...kept[0] }],
          payments: [{ status: 'succeeded', amount: held.total, refundedAmount: refund }],
        });
    }
  }
  const sales = buyers.flatMap((buyer) => buyer.sales);
  const totalOf = (objects) => sumOf(objects, ({ amount }) => kopecksOf(amount));
  expect(totalOf(shop.payments)).toBe(sumOf(sales, ({ held }) => held.total));
  expect(totalOf(shop.refunds)).toBe(sumOf(sales, ({ refund }) => refund));
  // A letter may go twice, under one id, when its sender died before it could note it down.
  const letters = () => new Set(service.smtp.received.map(({ mail }) => mail.messageId)).size;
  await expect.poll(letters, RECOVERY).toBe(sales.length + shop.refunds.length);

  expect(liveChecks).toMatchObject(Array(DATABASE_RESTARTS).fill({ code: 0 }));
  const { code, output } = await service.run(['check', '--from', startedAt]);
  expect(output).toMatch(/Not yet in the ledger: 0\.\nNo faults found/);
  expect(code).toBe(0);
  expect(service.output().match(/.*"level":"(error|fatal)".*/g)).toBeNull();
  expect(Math.min(soldOut, shop.refunds.length, unanswered)).toBeGreaterThan(0);
  console.log({ sales: sales.length, refunds: shop.refunds.length, voyagesSoldOut: soldOut, unanswered });
});
