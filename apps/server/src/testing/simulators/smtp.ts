import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SmtpSimulator {
  url: string;
  received: { to: string[]; mail: ParsedMail }[];
  /** SMTP codes with which to refuse the next recipients. */
  failNext(...codes: number[]): void;
  close(): Promise<void>;
}

export async function startSmtp(): Promise<SmtpSimulator> {
  const received: SmtpSimulator['received'] = [];
  const faults: number[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _, done) {
      const responseCode = faults.shift();
      done(responseCode ? Object.assign(new Error(`No mailbox for ${address}`), { responseCode }) : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        received.push({ to: envelope.rcptTo.map(({ address }) => address), mail });
        done();
      }, done);
    },
  });
  // A sender that is killed in mid-letter resets its connection.
  server.on('error', () => {});
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    received,
    failNext: (...codes) => void faults.push(...codes),
    close: () => new Promise((closed) => server.close(closed)),
  };
}
