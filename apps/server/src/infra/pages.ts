import type { Language } from '@river-ferry/contract/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type Html, html } from './html.ts';

/** `?lang=`, or else Russian for a browser that asks for it first. */
export function languageOf(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  return /^ru\b/i.test(String(lang ?? request.headers['accept-language'])) ? 'ru' : 'en';
}

export function sendHtml(reply: FastifyReply, markup: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup.text);
}

/** What every plain page's head begins with. */
export function pageHead(title: string): Html {
  return html`<meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · River Ferry</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/s/assets/page.css">`;
}

export function pageHeader(language: Language): Html {
  const [other, name] = language === 'ru' ? ['en', 'English'] : ['ru', 'Русский'];
  return html`<header><span>River Ferry</span><a href="?lang=${other}" lang="${other}">${name}</a></header>`;
}
