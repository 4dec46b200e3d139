import type { Language } from '@river-ferry/contract/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Html } from './html.ts';

/** `?lang=`, or else Russian for a browser that asks for it first. */
export function languageOf(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  return /^ru\b/i.test(String(lang ?? request.headers['accept-language'])) ? 'ru' : 'en';
}

export function sendHtml(reply: FastifyReply, markup: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup.text);
}
