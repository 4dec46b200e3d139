import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Feature } from '../infra/feature.ts';

/** Hears every line at the level `error` and above. */
export type OnError = (err: unknown) => void;

const ERROR_LEVEL = 50;
const EMAIL = /[^\s<>"'(/]{1,64}@[\p{L}\p{M}\w-]+(\.[\p{L}\p{M}\w-]+)+/gu;
// Phones and passports. The neighbours rule out the parts of a UUID.
const LONG_NUMBER = /(?<![\w-])\+?\d(?:[ ()-]{0,2}\d){9,14}(?![\w-])/g;

/** Our own errors quote no personal data, but a library's may. */
function masked(text: string | undefined): string | undefined {
  return text?.replace(EMAIL, '[e-mail]').replace(LONG_NUMBER, '[number]');
}

/** Only these fields: others, such as a driver's `detail`, hold whole rows. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name: type, message, stack, code, cause } = error as NodeJS.ErrnoException;
  const reason = cause instanceof Error ? masked(cause.message) : undefined;
  return { type, code, message: masked(message), reason, stack: masked(stack) };
}

/** One JSON object a line, on standard output. */
export function createLog(level: string, onError?: OnError, destination?: DestinationStream): Logger {
  const options: pino.LoggerOptions = {
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError, req: (request: FastifyRequest) => ({ route: request.routeOptions?.url }) },
    hooks: {
      logMethod(parts, write, lineLevel) {
        if (lineLevel >= ERROR_LEVEL) onError?.((parts[0] as { err?: unknown } | null)?.err);
        write.apply(this, parts);
      },
    },
  };
  return pino(options, destination);
}

/** A line for each request, by its route: a URL may hold a name or a number, and an address is personal too. */
export const requestLog: Feature = {
  mount(server) {
    server.addHook('onRequest', (request, reply, done) => {
      reply.header('x-request-id', request.id);
      done();
    });
    server.addHook('onResponse', ({ log, method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
      const isGoodProbe = routeOptions.url === '/api/ready' && status === 200;
      if (!isGoodProbe) log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'Request');
      done();
    });
  },
};
