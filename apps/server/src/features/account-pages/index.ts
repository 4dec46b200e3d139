import { readFileSync } from 'node:fs';
import type { Language } from '@river-ferry/domain/language';
import type { Feature } from '../../infra/feature.ts';
import { type Html, html } from '../../infra/html.ts';
import { languageOf, pageHead, pageHeader, sendHtml } from '../../infra/pages.ts';
import type { Settings } from '../../infra/settings.ts';
import { authenticatorPage, numberPage } from './link-pages.ts';
import { deletionPage, policyPage } from './policy-pages.ts';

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
  return html`<!doctype html>
<html lang="${language}">
  <head>
    ${pageHead(title)}
    <link rel="stylesheet" href="/account/assets/account.css">
  </head>
  <body>
    ${pageHeader(language)}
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
