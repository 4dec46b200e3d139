import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import { withAsciiDomain } from './address.ts';
import type { Mailer } from './mailer.ts';

export interface SmtpSettings {
  /** `smtps://user:password@host`, or `smtp://…` for STARTTLS. */
  url: string;
  from: string;
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer & { close(): void } {
  // Spam filters distrust a Message-ID whose domain is not a real one.
  const ownDomain = domainToASCII(from.replace(/^.*@|>$/g, ''));
  const transport = createTransport({
    url,
    pool: true,
    // Letters carry names and tickets, so only a relay on this machine may take them in the clear.
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    // Together well inside a job's lease, after which another worker would send the letter again.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ id, to, subject, text, html, attachments }) {
      const files = attachments.map(({ fileName, contentId, ...file }) => ({
        ...file,
        filename: fileName,
        cid: contentId,
      }));
      const messageId = `<${id}@${ownDomain}>`;
      const recipient = { name: '', address: withAsciiDomain(to) };
      await transport
        .sendMail({ from, to: recipient, messageId, subject, text, html, attachments: files })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The server's own words usually quote the address.
          throw new Error(`The mail server did not take the letter: ${error.code} ${error.responseCode ?? ''}`.trim());
        });
    },
    close: () => transport.close(),
  };
}
