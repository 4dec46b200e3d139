import { readFileSync } from 'node:fs';
import type { Language } from '@river-ferry/domain/language';
import type { Feature } from '../../infra/feature.ts';
import { type Html, html } from '../../infra/html.ts';
import { languageOf, sendHtml } from '../../infra/pages.ts';
import type { Settings } from '../../infra/settings.ts';
import { authenticatorPage, numberPage } from './link-pages.ts';
import { deletionPage, policyPage } from './policy-pages.ts';
import { TEXTS } from './texts.ts';

export interface Page {
  title: string;
  body: Html;
}

const ASSETS = { 'account.css': 'text/css', 'account.js': 'text/javascript' };

const PAGES: Record<string, (language: Language, settings: Settings) => Page> = {
  '/privacy': policyPage,
  '/account/delete': deletionPage,
  '/account/number': numberPage,
  '/account/authenticator': authenticatorPage,
};

function framed({ title, body }: Page, language: Language): Html {
  const other = language === 'ru' ? 'en' : 'ru';
  return html`<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · River Ferry</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/s/assets/page.css">
    <link rel="stylesheet" href="/account/assets/account.css">
  </head>
  <body>
    <header><span>River Ferry</span><a href="?lang=${other}" lang="${other}">${TEXTS[other].languageName}</a></header>
    <main><h1>${title}</h1>${body}</main>
  </body>
</html>`;
}

/** Plain pages, since a link from a letter or a store may open while the app holds the browser's store in another tab. */
export const accountPagesFeature: Feature = {
  mount(server, { settings }) {
    for (const [name, type] of Object.entries(ASSETS)) {
      const content = readFileSync(new URL(`assets/${name}`, import.meta.url));
      server.get(`/account/assets/${name}`, (_, reply) =>
        reply.type(`${type}; charset=utf-8`).header('cache-control', 'max-age=600').send(content),
      );
    }
    for (const [path, draw] of Object.entries(PAGES)) {
      server.get(path, (request, reply) => {
        const language = languageOf(request);
        return sendHtml(reply, framed(draw(language, settings), language));
      });
    }
  },
};
