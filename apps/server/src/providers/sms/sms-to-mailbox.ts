import { html } from '../../infra/html.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { SmsSender } from './sms-sender.ts';

/** The local version: an SMS shows in the demo's mailbox, addressed to its phone. */
export function smsToMailbox(mailer: Mailer): SmsSender {
  return {
    send: ({ id, phone, text }) =>
      mailer.send({ id, to: phone, subject: 'SMS', text, html: html`<p>${text}</p>`.text, attachments: [] }),
  };
}
