import type { Language } from '@river-ferry/contract/fields';
import { PASSENGER_APP_SCHEME, type PaymentRequest } from '@river-ferry/contract/payments';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { html } from '../../infra/html.ts';
import { languageOf, pageHead, sendHtml } from '../../infra/pages.ts';
import type { Settings } from '../../infra/settings.ts';
import type { Trail } from './tables.ts';

export const RETURN_PATH = '/pay/done';

const TEXTS = {
  en: {
    title: 'Go back to the app',
    phone: 'It will show how the payment went.',
    web: 'Close this tab. The one with the app will show how the payment went.',
    back: 'Open the app',
    ifClosed: 'If you have closed that one:',
  },
  ru: {
    title: 'Вернитесь в приложение',
    phone: 'Результат оплаты появится там.',
    web: 'Закройте эту вкладку. Результат оплаты появится в той, где открыто приложение.',
    back: 'Открыть приложение',
    ifClosed: 'Если вы её уже закрыли:',
  },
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
  const t = TEXTS[language];
  const { bill, to } = ReturnQuery.parse(request.query);
  const isPhone = to === 'phone';
  const link = `${isPhone ? `${PASSENGER_APP_SCHEME}://` : '/'}${bill ? `${bill}/pay` : ''}`;
  // A browser may refuse to open an app without a tap, so the button stays beside the redirect.
  const page = html`<!doctype html>
<html lang="${language}">
  <head>
    ${pageHead(t.title)}
    ${isPhone && html`<meta http-equiv="refresh" content="0; url=${link}">`}
  </head>
  <body>
    <main class="card" style="margin-top: 18vh">
      <h1 class="lead">${t.title}</h1>
      ${isPhone ? html`<p>${t.phone}</p>` : html`<p>${t.web}</p><p class="quiet">${t.ifClosed}</p>`}
      <a href="${link}" class="button">${t.back}</a>
    </main>
  </body>
</html>`;
  return sendHtml(reply, page);
}
