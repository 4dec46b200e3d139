import { readFileSync } from 'node:fs';
import type { Language } from '@river-ferry/domain/language';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { App } from '../../infra/feature.ts';
import { languageOf, sendHtml } from '../../infra/pages.ts';
import type { Scope } from '../../infra/scope.ts';
import { framed, gonePage, type Page } from './page.ts';
import { readSubject } from './subjects.ts';
import { shareLinks } from './tables.ts';

const ASSETS = { 'page.css': 'text/css', 'page.js': 'text/javascript' };

/** The address is the secret, so it must reach no index, no other site and no frame. */
const HEADERS = {
  'x-robots-tag': 'noindex, nofollow',
  'referrer-policy': 'no-referrer',
  'content-security-policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export function tokenHashOf({ keyring }: Scope, token: string): string {
  return keyring.hash(`link ${token}`);
}

async function pageAt(scope: Scope, token: string, language: Language): Promise<Page | null> {
  const [link] = await scope.db
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.tokenHash, tokenHashOf(scope, token)));
  const subject = link && (await readSubject(scope, link));
  return subject && !subject.hasLapsed ? subject.draw(language) : null;
}

export function mountVisits(server: FastifyInstance, app: App): void {
  for (const [name, type] of Object.entries(ASSETS)) {
    const content = readFileSync(new URL(`assets/${name}`, import.meta.url));
    server.get(`/s/assets/${name}`, (_, reply) =>
      reply.type(`${type}; charset=utf-8`).header('cache-control', 'max-age=600').send(content),
    );
  }
  server.get<{ Params: { token: string } }>('/s/:token', async (request, reply) => {
    const language = languageOf(request);
    const page = await app.read((scope) => pageAt(scope, request.params.token, language));
    // A link that was revoked, has lapsed or never was: all three look the same.
    return sendHtml(reply.code(page ? 200 : 404).headers(HEADERS), framed(page ?? gonePage(language), language));
  });
}
