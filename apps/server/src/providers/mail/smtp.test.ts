import { MINUTE } from '@river-ferry/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { jobs } from '../../infra/tables.ts';
import { addPerson, addVoyage, buy, createWorld } from '../../testing/index.ts';
import { startSmtp } from '../../testing/simulators/smtp.ts';
import { createSmtpMailer } from './smtp.ts';

async function setUp() {
  const relay = await startSmtp();
  const mail = createSmtpMailer({ url: relay.url, from: 'River Ferry <tickets@example.com>' });
  onTestFinished(() => {
    mail.close();
    return relay.close();
  });
  return { relay, mail };
}

test('a receipt arrives whole after a refusal, whose record names no address', async () => {
  const { relay, mail } = await setUp();
  const world = await createWorld({ providers: () => ({ mail }) });
  const person = await addPerson(world, { language: 'ru' });
  relay.failNext(451);
  await buy(world, person, await addVoyage(world));
  await world.settle();
  const [job] = await world.app.read(async ({ db }) => db.select().from(jobs));
  expect(job.lastError).toBe('The mail server did not take the letter: EENVELOPE 451');

  await world.advance(MINUTE);
  expect(relay.received).toMatchObject([
    {
      to: [person.email],
      mail: { subject: expect.stringMatching(/^Билеты/), text: expect.stringContaining('Код билета') },
    },
  ]);
  const { attachments, html } = relay.received[0].mail;
  expect(attachments.map(({ filename }) => filename)).toEqual(['qr-1.png', 'tickets.pdf', 'trip.ics']);
  expect(html).toContain('src="data:image/png');
});

test('a line break in a subject adds no header', async () => {
  const { relay, mail } = await setUp();
  await mail.send({
    id: '1',
    to: 'a@example.com',
    subject: 'Pier\r\nBcc: b@example.com',
    text: 'Text',
    html: 'Text',
    attachments: [],
  });
  expect(relay.received).toMatchObject([{ to: ['a@example.com'], mail: { subject: 'Pier Bcc: b@example.com' } }]);
});

test("a Cyrillic domain reaches a relay that knows only ASCII, and the Message-ID is in the sender's domain", async () => {
  const { relay, mail } = await setUp();
  await mail.send({ id: '1', to: 'test@погода.рф', subject: 'Tickets', text: 'Text', html: 'Text', attachments: [] });
  const [{ to, mail: received }] = relay.received;
  expect([to, received.messageId]).toEqual([['test@погода.рф'], '<1@example.com>']);
  expect(received.headerLines.map(({ line }) => line)).toContain('To: test@xn--80afd2bbd.xn--p1ai');
});
