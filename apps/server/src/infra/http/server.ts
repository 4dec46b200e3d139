import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { commonRefusals, invalidRequest } from '@river-ferry/contract/refusal';
import { SERVER_TIME_HEADER } from '@river-ferry/contract/route';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { App } from '../feature.ts';
import { type Authenticate, mountEndpoint } from './endpoints.ts';
import { sendError } from './errors.ts';
import { limitRates } from './rate-limits.ts';
import { securityHeaders } from './security-headers.ts';

const MAX_BODY_BYTES = 1024 * 1024;

/** The API, not yet listening, so that the caller can still add pages and static files. */
export async function createHttpServer(app: App, authenticate: Authenticate): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: app.log as FastifyBaseLogger,
    // A URL may hold a phone number or a name.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: app.settings.trustedProxies ? [...app.settings.trustedProxies] : false,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });

  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const parsed = schema.safeParse(input);
    return parsed.success ? { value: parsed.data } : { error: invalidRequest(parsed.error.issues) };
  });
  // Parsing drops whatever the contract doesn't name, so a column can't leak by accident.
  server.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  server.setErrorHandler(sendError);
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, file, done) => done(null, file));
  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, app.clock.now());
    done(null, payload);
  });

  const headersFor = securityHeaders(app.settings);
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(headersFor(request.routeOptions.url));
    done();
  });
  const limitAccount = await limitRates(server, app.settings);

  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await server.register(swagger, {
    openapi: {
      info: { title: 'River Ferry API', version: '1', description: 'Bodies are JSON and money is kopecks.' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      route.schema?.summary ? jsonSchemaTransform(route) : { url: route.url, schema: { hide: true } },
  });
  await server.register(swaggerUi, { routePrefix: '/api/docs' });

  for (const feature of app.features) await feature.mount?.(server, app);
  for (const endpoint of app.features.flatMap((feature) => feature.endpoints ?? [])) {
    mountEndpoint(server, app, { authenticate, limitAccount }, endpoint);
  }
  server.all('/api/*', () => Promise.reject(commonRefusals.not_found({ what: 'route' })));
  return server;
}
