import { commonRefusals, invalidRequest, Refusal, RefusalBody } from '@river-ferry/contract/refusal';
import type { FileReply, Route } from '@river-ferry/contract/route';
import { stampsIn } from '@river-ferry/contract/shown';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { App, Caller, Endpoint } from '../feature.ts';
import type { Scope } from '../scope.ts';
import { requireAccess } from './access.ts';
import { requireAppVersion } from './app-version.ts';
import type { AccountLimit } from './rate-limits.ts';

export type Authenticate = (scope: Scope, token: string) => Promise<Caller | Refusal>;

function schemaOf({ path, access, summary, params, query, body, upload, reply }: Route): FastifySchema {
  return {
    summary,
    tags: [path.split('/')[2] ?? ''],
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['application/octet-stream'] }),
    response: { ...(reply !== 'file' && { 200: reply }), '4xx': RefusalBody },
  };
}

function sendFile(reply: FastifyReply, { contentType, fileName, bytes }: FileReply): FastifyReply {
  if (fileName) reply.header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`);
  return reply.type(contentType).send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}

export interface Guards {
  authenticate: Authenticate;
  limitAccount: AccountLimit;
}

export function mountEndpoint(server: FastifyInstance, app: App, guards: Guards, endpoint: Endpoint): void {
  const { route } = endpoint;
  const callers = new WeakMap<FastifyRequest, Caller>();

  server.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route),
    bodyLimit: route.upload?.maxBytes,
    // Before the body is read, so that a stranger can't make us parse one.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      requireAppVersion(app.settings, request);
      if (route.access === 'public') return;
      const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
      const caller = token
        ? await app.read((scope) => guards.authenticate(scope, token))
        : commonRefusals.not_signed_in();
      if (caller instanceof Refusal) throw caller;
      await guards.limitAccount(request, caller.userId);
      callers.set(request, requireAccess(app, route.access, caller));
    },
    async handler(request, reply) {
      const { params, query, body, ip: address } = request;
      if (route.upload && !Buffer.isBuffer(body)) {
        throw invalidRequest([{ path: [], message: 'Send the file as application/octet-stream' }]);
      }
      const call = {
        params,
        query,
        body,
        address,
        shown: stampsIn(request.headers),
        caller: callers.get(request) ?? null,
      };
      const answer = await endpoint.answer(app, call);
      return route.reply === 'file' ? sendFile(reply, answer as FileReply) : answer;
    },
  });
}
