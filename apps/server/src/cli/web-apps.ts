import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { FastifyInstance } from 'fastify';
import { portOf, WEB_APPS, type WebApp } from './origins.ts';

const FOLDERS: Record<WebApp, string> = {
  passenger: 'mobile/dist/passenger',
  captain: 'mobile/dist/captain',
  office: 'office/dist',
};

const APPS = fileURLToPath(new URL('../../..', import.meta.url));
/** Where Expo and Vite put the files whose names carry a hash of their content. */
const HASHED = /^\/(_expo\/static|assets)\//;
const SERVER_PAGES = /^\/(api|demo)(\/|$)/;

/** Serves each web app on its own port. A path that names no file is one of the app's screens. */
export async function serveWebApps(server: FastifyInstance, firstPort: number): Promise<void> {
  await server.register(async (scope) => {
    await scope.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

    scope.setNotFoundHandler((_request, reply) => {
      reply.header('cache-control', 'no-store');
      throw commonRefusals.not_found({ what: 'page' });
    });

    scope.get<{ Params: { '*': string } }>('/*', { compress: false }, (request, reply) => {
      const path = `/${request.params['*']}`;
      if (SERVER_PAGES.test(path)) return reply.callNotFound();
      const app = WEB_APPS.find((name) => portOf(name, firstPort) === request.socket.localPort) ?? 'passenger';
      const root = join(APPS, FOLDERS[app]);
      if (!existsSync(root)) return reply.code(503).send(`The ${app} app has not been built: run "npm run build".`);

      const file = extname(path) === '' ? '/index.html' : path;
      reply.header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
      return reply.header('vary', 'accept-encoding').sendFile(encodeURI(file), root);
    });
  });
}
