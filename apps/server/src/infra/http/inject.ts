import type { Transport } from '@river-ferry/contract/client';
import type { FastifyInstance } from 'fastify';

/** HTTP without a port, for a client in the server's own process. */
export function injectInto(server: FastifyInstance): Transport {
  return async ({ method, url, headers, body }) => {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const response = await server.inject({ method, url, headers, payload });
    return {
      status: response.statusCode,
      headers: { get: (name) => response.headers[name]?.toString() ?? null },
      text: async () => response.body,
      arrayBuffer: async () => new Uint8Array(response.rawPayload).buffer,
    };
  };
}
