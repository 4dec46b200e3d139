import type { Language } from '@river-ferry/contract/fields';
import { PASSENGER_APP_SCHEME, type PaymentRequest } from '@river-ferry/contract/payments';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { html } from '../../infra/html.ts';
import { languageOf, sendHtml } from '../../infra/pages.ts';
import type { Settings } from '../../infra/settings.ts';
import type { Trail } from './tables.ts';

export const RETURN_PATH = '/pay/done';

const TEXTS = {
  en: { title: 'Go back to the app', message: 'It will show how the payment went.', back: 'Open the app' },
  ru: { title: 'Вернитесь в приложение', message: 'Результат оплаты появится там.', back: 'Открыть приложение' },
} satisfies Record<Language, object>;

const ReturnQuery = z.object({
  bill: z
    .string()
    .regex(/^(booking|order)\/[\da-f-]{36}$/)
    .optional()
    .catch(undefined),
  to: z.string().catch('web'),
});

export function returnUrlFor(
  { publicUrl }: Settings,
  { purpose, subjectId }: Trail,
  language: Language,
  returnTo: PaymentRequest['returnTo'] = 'web',
): string {
  return `${publicUrl}${RETURN_PATH}?${new URLSearchParams({ bill: `${purpose}/${subjectId}`, to: returnTo, lang: language })}`;
}

/**
 * Where the provider sends a payer afterwards, paid or not. It is a plain page because the app, which is open in
 * another tab or behind the browser, holds the phone's store and is already polling for the outcome.
 */
export function sendReturnPage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const language = languageOf(request);
  const { title, message, back } = TEXTS[language];
  const { bill, to } = ReturnQuery.parse(request.query);
  const link = `${to === 'phone' ? `${PASSENGER_APP_SCHEME}://` : '/'}${bill ? `${bill}/pay` : ''}`;
  // A browser may refuse to open an app without a tap, so the button stays beside the redirect.
  const page = html`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${to === 'phone' && html`<meta http-equiv="refresh" content="0; url=${link}">`}
<title>River Ferry</title>
<body style="font: 17px/1.5 system-ui, sans-serif; max-width: 26rem; margin: 18vh auto; padding: 0 24px">
<main>
  <h1 style="font-size: 24px">${title}</h1>
  <p>${message}</p>
  <a href="${link}" style="display: block; margin-top: 32px; padding: 14px; border-radius: 14px; background: #0b4f7c;
    color: #fff; font-weight: 600; text-align: center; text-decoration: none">${back}</a>
</main>
</html>`;
  return sendHtml(reply, page);
}
