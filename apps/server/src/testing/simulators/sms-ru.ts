import formbody from '@fastify/formbody';
import Fastify from 'fastify';

/** A status for the number, one for the whole request, or no answer although the message went out. */
export type SmsFault = number | { request: number } | 'lost';

export interface SmsRuSimulator {
  baseUrl: string;
  apiId: string;
  /** The form fields of each message that went out. */
  sent: Record<string, string>[];
  failNext(...faults: SmsFault[]): void;
  close(): Promise<void>;
}

export async function startSmsRu(): Promise<SmsRuSimulator> {
  const apiId = 'simulated-api-id';
  const sent: Record<string, string>[] = [];
  const faults: SmsFault[] = [];
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formbody);

  server.post<{ Body: Record<string, string> }>('/sms/send', ({ body, socket }, reply) => {
    const fault = body.api_id === apiId ? faults.shift() : { request: 200 };
    if (typeof fault === 'object') return reply.send({ status: 'ERROR', status_code: fault.request });
    const isPrivate = /^(10|127|192\.168)\./.test(body.ip ?? '');
    const code = typeof fault === 'number' ? fault : isPrivate ? 507 : /^\d{11}$/.test(body.to ?? '') ? 100 : 202;
    if (code === 100) sent.push(body);
    if (fault === 'lost') return void socket.destroy();
    if (body.json !== '1') return reply.send(String(code));
    const result = { status: code === 100 ? 'OK' : 'ERROR', status_code: code, sms_id: `000000-${sent.length}` };
    return reply.send({ status: 'OK', status_code: 100, balance: 100, sms: { [String(body.to)]: result } });
  });

  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  return { baseUrl, apiId, sent, failNext: (...next) => void faults.push(...next), close: () => server.close() };
}
