import { inflateSync } from 'node:zlib';
import { returnTicket } from '@river-ferry/contract/bookings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { runJobNow } from '../../infra/jobs/queue.ts';
import {
  addPerson,
  addPier,
  addVoyage,
  adult,
  alterTrip,
  buy,
  createWorld,
  hold,
  mailTo,
  startPaying,
} from '../../testing/index.ts';
import { addRide, payForOrder } from '../../testing/taxi.ts';
import { attentionItems } from '../attention/tables.ts';

const plain = (text) => text.replaceAll('\u00A0', ' ');
const file = (mail, name) => Buffer.from(mail.attachments.find(({ fileName }) => fileName === name).base64, 'base64');

async function setUp({ language = 'en', ...options } = {}) {
  const world = await createWorld({ now: '2027-06-01T01:00:00+03:00', ...options });
  const person = await addPerson(world, { language });
  const stops = [
    await addPier(world, { name: 'Казань', nameEn: 'Kazan' }),
    await addPier(world, { name: 'Ульяновск', nameEn: 'Ulyanovsk', lat: 54.29, timeZone: 'Europe/Ulyanovsk' }),
  ];
  const voyage = await addVoyage(world, { stops, departsIn: 30 * HOUR, legTime: 4 * HOUR });
  return { world, person, voyage };
}

test("a receipt carries each pier's own clock, the tickets, a PDF and a calendar entry", async () => {
  const { world, person, voyage } = await setUp();
  const { tickets } = await buy(world, person, voyage, { placeIds: ['1A', '1B'] });
  const [mail, ...others] = await mailTo(world, person.email);
  expect([mail.subject, others]).toEqual(['Tickets and receipt: Kazan — Ulyanovsk, 2 Jun', []]);
  expect(mail.text).toContain(
    'Departs: Kazan, 07:00, Wed, 2 Jun (UTC+3)\nArrives: Ulyanovsk, 12:00, Wed, 2 Jun (UTC+4)',
  );
  expect(plain(mail.text)).toContain('Adult · Seat 1B · 550 ₽');
  expect(mail.text).toContain(tickets[1].code);
  expect(plain(mail.text)).toContain('Total paid: 1 100 ₽');

  const { data, width, height } = PNG.sync.read(file(mail, 'qr-2.png'));
  expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(tickets[1].qr);
  expect(
    file(mail, 'tickets.pdf')
      .toString('latin1')
      .match(/\/Type \/Page\n/g),
  ).toHaveLength(2);
  expect(file(mail, 'trip.ics').toString()).toMatch(/DTSTART:20270602T040000Z\r\nDTEND:20270602T080000Z/);
});

test('a name in another script has its Latin spelling in the letter, and no box in the PDF', async () => {
  const { world, person, voyage } = await setUp();
  const document = { type: 'foreign_passport', number: 'E12345678', fullName: '王小明', birthDate: '1990-01-01' };
  await buy(world, person, voyage, { travellers: [adult(world, { document })] });
  const [mail] = await mailTo(world, person.email);
  expect([mail.text, mail.html]).toEqual(Array(2).fill(expect.stringContaining('王小明 (Wang Xiao Ming)')));
  const streams = [
    ...file(mail, 'tickets.pdf')
      .toString('latin1')
      .matchAll(/stream\n(.*?)\nendstream/gs),
  ];
  const page = streams
    .map(([, bytes]) => inflateSync(Buffer.from(bytes, 'latin1')).toString())
    .find((text) => text.includes(' TJ'));
  // Glyph 0 is the box that a font draws for what it lacks.
  const glyphs = [...page.matchAll(/<([\da-f]+)>/g)].flatMap(([, run]) => run.match(/.{4}/g));
  expect([glyphs.length > 100, glyphs.includes('0000')]).toEqual([true, false]);
});

test("a refund has its receipt, in the passenger's language", async () => {
  const { world, person, voyage } = await setUp({ language: 'ru' });
  const { tickets } = await buy(world, person, voyage);
  await world.settle();
  await person.api(returnTicket, { params: tickets[0], body: { clientId: world.random.uuid(), refund: 49_500 } });
  expect((await mailTo(world, person.email)).map(({ subject }) => plain(subject))).toEqual([
    'Билеты и квитанция: Казань — Ульяновск, 2 июн.',
    'Квитанция о возврате: 495 ₽',
  ]);
});

test('a taxi fare has its receipt', async () => {
  const { world, person } = await setUp();
  const { orderId } = await addRide(world, 'finished', { passenger: person });
  await payForOrder(world, person, orderId);
  const [mail] = await mailTo(world, person.email);
  expect(plain(mail.text)).toMatch(/From: Kazan\n.*\nOrdered: Tue, 1 Jun, 01:00 \(UTC\+3\)\n.*\nTotal paid: 1 000 ₽/);
});

test('a delay and a cancellation are notified and mailed, and what people typed stays text', async () => {
  const { world, person, voyage } = await setUp();
  const document = { ...adult(world).document, fullName: '<img src=x> & Co' };
  await buy(world, person, voyage, { travellers: [{ fareType: 'adult', document }] });
  await world.settle();
  await alterTrip(world, voyage, ({ stops }) => ({
    notice: '<b>Fog</b>',
    stops: stops.map((stop) => ({ ...stop, delayMin: 90 })),
  }));
  await world.settle();
  await alterTrip(world, voyage, () => ({ status: 'cancelled' }));

  const mails = await mailTo(world, person.email);
  expect(mails[1].text).toMatch(/now leaves Wed, 2 Jun, 08:30\.\nReason given: <b>Fog<\/b>\n.*full refund/);
  expect(file(mails[1], 'trip.ics').toString()).toContain('DTSTART:20270602T053000Z');
  expect(
    mails
      .slice(2)
      .map(({ subject }) => plain(subject))
      .sort(),
  ).toEqual(['Refund receipt: 550 ₽', 'Trip cancelled: Kazan — Ulyanovsk']);
  expect(mails.map(({ html }) => html).join()).not.toMatch(/<b>|<img src=x/);
  const { items } = await person.api(listNotifications, { query: {} });
  expect(items.map(({ title }) => title)).toEqual(['Trip cancelled', 'Departure time changed']);
});

test('mail that fails blocks no ticket, is retried for hours, then goes to staff, who can send it again', async () => {
  let isDown = true;
  const providers = ({ mail }) => ({
    mail: { send: (letter) => (isDown ? Promise.reject(new Error('Down')) : mail.send(letter)) },
  });
  const { world, person, voyage } = await setUp({ providers });
  expect((await buy(world, person, voyage)).tickets).toHaveLength(1);
  for (let hour = 0; hour < 20; hour += 1) await world.advance(HOUR);
  const [item] = await world.app.read(async ({ db }) => db.select().from(attentionItems));
  expect(item).toMatchObject({ kind: 'mail_gave_up', carrierId: voyage.carrierId });
  isDown = false;
  expect(await mailTo(world, person.email)).toEqual([]);
  await world.app.transaction((tx) => runJobNow(tx, item.subjectId));
  expect(await mailTo(world, person.email)).toHaveLength(1);
});

const delayed = ({ stops }) => ({ stops: stops.map((stop) => ({ ...stop, delayMin: 90 })) });

test('word of a delay that waited out an outage is dropped once the trip is cancelled', async () => {
  let isDown = true;
  const flaky = (provider) => ({ send: (it) => (isDown ? Promise.reject(new Error('Down')) : provider.send(it)) });
  const { world, person, voyage } = await setUp({
    providers: ({ mail, sms }) => ({ mail: flaky(mail), sms: flaky(sms) }),
  });
  await buy(world, person, voyage);
  await alterTrip(world, voyage, delayed);
  await world.settle();
  await alterTrip(world, voyage, () => ({ status: 'cancelled' }));
  isDown = false;
  await world.advance(HOUR);
  const told = [...(await mailTo(world, person.email)), ...(await mailTo(world, person.phone))].map(({ text }) => text);
  expect(told.filter((text) => text.includes('we can’t carry you'))).toHaveLength(2);
  expect(told.join()).not.toContain('is delayed');
});

test('an SMS goes out while the mail server hangs on a backlog of receipts', async () => {
  let hangUp;
  const hanging = new Promise((resolve) => {
    hangUp = resolve;
  });
  const [letters, texted] = [[], []];
  const providers = () => ({
    mail: { send: (letter) => letters.push(letter) && hanging },
    sms: { send: async ({ phone }) => void texted.push(phone) },
  });
  const { world, person, voyage } = await setUp({ providers });
  for (let count = 0; count < 6; count += 1) await buy(world, person, voyage);
  world.workers.start();
  try {
    await expect.poll(() => letters, { timeout: 20_000 }).toHaveLength(4);
    await alterTrip(world, voyage, delayed);
    // The world's timers stand still, so the test does the workers' periodic look for them.
    await expect.poll(() => world.workers.wake() ?? texted, { timeout: 20_000 }).toHaveLength(6);
  } finally {
    hangUp();
  }
});

test('a payment that buys nothing is told to its payer at once, while the refund is still stuck', async () => {
  const providers = ({ payments }) => ({ payments: { ...payments, refund: () => Promise.reject(new Error('Down')) } });
  const { world, person, voyage } = await setUp({ providers });
  const booking = await hold(world, person, voyage, { placeIds: ['1A'] });
  const payment = await startPaying(world, person, booking);
  await world.advance(20 * MINUTE);
  await buy(world, await addPerson(world), voyage, { placeIds: ['1A'] });
  await world.bank.decide(payment.id, 'succeeded');
  expect(await mailTo(world, person.email)).toEqual([]);
  const [{ title, body, opens }, ...others] = (await person.api(listNotifications, { query: {} })).items;
  expect([plain(title), opens.path]).toEqual(['Refunding your payment of 550 ₽', `/booking/${booking.id}`]);
  expect(others).toMatchObject([{ title: 'Your places are no longer held' }]);
  expect(body).toContain('no longer free');
});
