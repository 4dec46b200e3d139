import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import Fastify from 'fastify';

export interface PushMessage {
  to: string;
  [field: string]: unknown;
}

/** Expo's SDK goes to it when `EXPO_BASE_URL` is `baseUrl` before the SDK is first imported. */
export interface ExpoPushSimulator {
  baseUrl: string;
  delivered: PushMessage[];
  /** By token: the error that its tickets, or only its later receipts, will carry. */
  ticketErrors: Map<string, string>;
  receiptErrors: Map<string, string>;
  failNext(...statuses: number[]): void;
  close(): Promise<void>;
}

export async function startExpoPush(): Promise<ExpoPushSimulator> {
  const delivered: PushMessage[] = [];
  const [ticketErrors, receiptErrors, tokensById] = [
    new Map<string, string>(),
    new Map<string, string>(),
    new Map<string, string>(),
  ];
  const faults: number[] = [];
  const server = Fastify({ forceCloseConnections: true });
  // The SDK gzips any body over 1 KB.
  await server.register(compress);
  const failed = (token: string, error: string): object => ({
    status: 'error',
    message: `${token} failed`,
    details: { error },
  });

  function ticketFor(message: PushMessage): object {
    const error = Buffer.byteLength(JSON.stringify(message)) > 4096 ? 'MessageTooBig' : ticketErrors.get(message.to);
    if (error) return failed(message.to, error);
    const id = randomUUID();
    tokensById.set(id, message.to);
    delivered.push(message);
    return { status: 'ok', id };
  }

  server.post<{ Body: { to: string | string[] }[] }>('/--/api/v2/push/send', ({ body }, reply) => {
    const messages = body.flatMap((message) => [message.to].flat().map((to) => ({ ...message, to })));
    const status = faults.shift() ?? (messages.length > 100 ? 400 : 200);
    const errors = [{ code: status === 429 ? 'TOO_MANY_REQUESTS' : 'INTERNAL_SERVER_ERROR', message: 'Simulated' }];
    return reply.code(status).send(status === 200 ? { data: messages.map(ticketFor) } : { errors });
  });

  server.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', async ({ body }) => {
    const receipts = [...tokensById]
      .filter(([id]) => body.ids.includes(id))
      .map(([id, token]) => [
        id,
        receiptErrors.has(token) ? failed(token, String(receiptErrors.get(token))) : { status: 'ok' },
      ]);
    return { data: Object.fromEntries(receipts) };
  });

  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    baseUrl,
    delivered,
    ticketErrors,
    receiptErrors,
    failNext: (...next) => void faults.push(...next),
    close: () => server.close(),
  };
}
