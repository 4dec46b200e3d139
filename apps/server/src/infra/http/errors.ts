import { commonRefusals, invalidRequest, Refusal } from '@river-ferry/contract/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseDown } from '../database/database.ts';

export function notReady(): Refusal {
  const message = 'The server is starting, stopping or waiting for its database.';
  return new Refusal(503, { code: 'not_ready', message, retryAfterSeconds: 1 });
}

function asRefusal(error: FastifyError | Refusal | DatabaseDown, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseDown) {
    request.log.warn({ err: error }, 'The database is out of reach');
    return notReady();
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return commonRefusals.too_large({ maxBytes: request.routeOptions.bodyLimit });
  if (status < 400 || status >= 500) return null;
  return new Refusal(status, invalidRequest([{ path: [], message: error.message }]).body);
}

/** The one place where an error becomes a reply. Anything but a refusal keeps its details to the log. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    reply.code(500).send({ code: 'server_error', message: 'Something went wrong on our side.', requestId: request.id });
    return;
  }
  if (refusal.facts.retryAfterSeconds) reply.header('retry-after', refusal.facts.retryAfterSeconds);
  reply.code(refusal.status).send(refusal.body);
}
