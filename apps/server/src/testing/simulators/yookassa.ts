import { randomUUID } from 'node:crypto';
import { DAY, HOUR, isoUtc } from '@river-ferry/domain/time';
import Fastify, { type FastifyRequest } from 'fastify';
import type { Clock } from '../../infra/clock.ts';
import { html } from '../../infra/html.ts';
import { kopecksOf, PaymentBody, problemWithRefund, RefundBody, receiptAddsUp } from './yookassa-rules.ts';

/** How the next matching call goes wrong. `lost`, `hang` and `late_500` strike after it has taken effect. */
export type Fault = 202 | 401 | 403 | 429 | 500 | 'late_500' | 'lost' | 'hang';

export interface SimulatedObject {
  id: string;
  status: 'pending' | 'succeeded' | 'canceled';
  amount: { value: string; currency: string };
  created_at: string;
  payment_id?: string;
  metadata?: Record<string, string>;
  cancellation_details?: { party: string; reason: string };
  receipt_registration?: string;
  [field: string]: unknown;
}

/** YooKassa's API v3 on a loopback port, written from its documentation, with the ways in which it misbehaves. */
export interface YooKassaSimulator {
  baseUrl: string;
  shopId: string;
  secretKey: string;
  payments: SimulatedObject[];
  refunds: SimulatedObject[];
  /** The body of every POST that arrived. */
  posted: unknown[];
  options: {
    callbackUrl?: string;
    callbackCopies: number;
    linksExpire: boolean;
    refundsStayPending: boolean;
    receiptState: string;
  };
  /** For example `failNext('POST /payments', 429)`. */
  failNext(call: string, ...faults: Fault[]): void;
  /** Ends a pending payment or refund: with success, or cancelled for a reason. Gives the callbacks' statuses. */
  finish(id: string, reason?: string): Promise<number[]>;
  close(): Promise<void>;
}

type Answer = [status: number, body: object];

const failure = (status: number, code: string, parameter?: string): Answer => [
  status,
  { type: 'error', id: randomUUID(), code, parameter },
];
const FAULTS: Record<number, Answer> = {
  202: [202, { type: 'processing', retry_after: 1 }],
  401: failure(401, 'invalid_credentials'),
  403: failure(403, 'forbidden'),
  429: [429, { type: 'error', code: 'too_many_requests', retry_after: 1 }],
  500: failure(500, 'internal_server_error'),
};

export async function startYooKassa(clock: Clock): Promise<YooKassaSimulator> {
  const [shopId, secretKey] = ['100500', 'live_simulated'];
  const payments: SimulatedObject[] = [];
  const refunds: SimulatedObject[] = [];
  const posted: unknown[] = [];
  const options: YooKassaSimulator['options'] = {
    callbackCopies: 1,
    linksExpire: true,
    refundsStayPending: false,
    receiptState: 'succeeded',
  };
  const faults = new Map<string, Fault[]>();
  const keys = new Map<string, { at: number; request: string; answer: Answer }>();
  const server = Fastify({ forceCloseConnections: true });

  function expireOldLinks(): void {
    for (const payment of options.linksExpire ? payments : []) {
      if (payment.status !== 'pending' || clock.now() - Date.parse(payment.created_at) < HOUR) continue;
      Object.assign(payment, {
        status: 'canceled',
        cancellation_details: { party: 'yoo_money', reason: 'expired_on_confirmation' },
      });
    }
  }

  function createPayment(input: unknown): Answer {
    const { data: body, error } = PaymentBody.safeParse(input);
    if (!body) return failure(400, 'invalid_request', error.issues[0]?.path.join('.'));
    if (body.payment_method_data.type === 'bank_card' && kopecksOf(body.amount) > 35_000_000)
      return failure(400, 'invalid_request', 'amount');
    if (!receiptAddsUp(body.receipt, body.amount)) return failure(400, 'invalid_request', 'receipt');
    const id = randomUUID();
    const link = `${server.listeningOrigin}/checkout/${id}`;
    const confirmation = body.confirmation.type === 'qr' ? { confirmation_data: link } : { confirmation_url: link };
    const { amount, metadata, description } = body;
    const payment: SimulatedObject = {
      id,
      status: 'pending',
      amount,
      metadata,
      description,
      created_at: isoUtc(clock.now()),
      test: false,
      confirmation: { ...body.confirmation, ...confirmation },
    };
    payments.push(payment);
    return [200, payment];
  }

  function createRefund(input: unknown): Answer {
    const { data: body, error } = RefundBody.safeParse(input);
    if (!body) return failure(400, 'invalid_request', error.issues[0]?.path.join('.'));
    const payment = payments.find(({ id, status }) => id === body.payment_id && status === 'succeeded');
    if (!payment) return failure(400, 'invalid_request', 'payment_id');
    const earlier = refunds.filter((refund) => refund.payment_id === payment.id && refund.status !== 'canceled');
    const problem = problemWithRefund(body, kopecksOf(payment.amount), earlier);
    if (problem) return failure(400, 'invalid_request', problem);
    const status = options.refundsStayPending ? 'pending' : 'succeeded';
    const { payment_id, amount, description } = body;
    const refund: SimulatedObject = {
      id: randomUUID(),
      payment_id,
      amount,
      description,
      status,
      created_at: isoUtc(clock.now()),
      receipt_registration: options.receiptState,
    };
    refunds.push(refund);
    return [200, refund];
  }

  function idempotently(request: FastifyRequest, create: (body: unknown) => Answer): Answer {
    posted.push(request.body);
    const key = String(request.headers['idempotence-key'] ?? '');
    if (!/^[\w+.-]{1,64}$/.test(key)) return failure(400, 'invalid_request', 'Idempotence-Key');
    const known = keys.get(key);
    const text = JSON.stringify(request.body);
    if (known && clock.now() - known.at < DAY)
      return known.request === text ? known.answer : failure(400, 'invalid_request', 'Idempotence-Key');
    const answer = structuredClone(create(request.body));
    keys.set(key, { at: clock.now(), request: text, answer });
    return answer;
  }

  function list(objects: SimulatedObject[], query: Record<string, string>): Answer {
    const matches = objects.filter(
      ({ payment_id, created_at }) =>
        (query.payment_id ?? payment_id) === payment_id &&
        created_at >= (query['created_at.gte'] ?? '') &&
        created_at < (query['created_at.lt'] ?? '9'),
    );
    const start = Number(query.cursor ?? 0);
    const end = start + Math.min(100, Number(query.limit ?? 10));
    return [
      200,
      { type: 'list', items: matches.slice(start, end), next_cursor: end < matches.length ? String(end) : undefined },
    ];
  }

  server.all<{ Params: { kind: string; id?: string }; Querystring: Record<string, string> }>(
    '/v3/:kind/:id?',
    (request, reply) => {
      const { kind, id } = request.params;
      const objects = kind === 'payments' ? payments : refunds;
      const fault = faults.get(`${request.method} /${kind}`)?.shift();
      function answer(): Answer {
        if (request.headers.authorization !== `Basic ${btoa(`${shopId}:${secretKey}`)}`)
          return failure(401, 'invalid_credentials');
        expireOldLinks();
        if (request.method === 'POST') return idempotently(request, kind === 'payments' ? createPayment : createRefund);
        if (!id) return list(objects, request.query);
        const found = objects.find((object) => object.id === id);
        return found ? [200, found] : failure(404, 'not_found');
      }
      const [status, body] = (typeof fault === 'number' && FAULTS[fault]) || answer();
      if (fault === 'hang') return void reply.hijack();
      if (fault === 'lost') return void request.socket.destroy();
      const [sentStatus, sentBody] = fault === 'late_500' ? failure(500, 'internal_server_error') : [status, body];
      reply.code(sentStatus).send(sentBody);
    },
  );
  // Only a payment that waits for capture can be cancelled, and none here does.
  server.post('/v3/payments/:id/cancel', (_, reply) =>
    reply.code(400).send(failure(400, 'invalid_request', 'payment_id')[1]),
  );

  async function finish(id: string, reason?: string): Promise<number[]> {
    expireOldLinks();
    const object = [...payments, ...refunds].find((each) => each.id === id && each.status === 'pending');
    if (!object) return [];
    const ending = reason
      ? { status: 'canceled', cancellation_details: { party: 'yoo_money', reason } }
      : { status: 'succeeded', receipt_registration: options.receiptState };
    Object.assign(object, ending);
    const event = `${object.payment_id ? 'refund' : 'payment'}.${object.status}`;
    const { callbackUrl, callbackCopies } = options;
    if (!callbackUrl || event === 'refund.canceled') return [];
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ type: 'notification', event, object }),
    };
    return Promise.all(Array.from({ length: callbackCopies }, async () => (await fetch(callbackUrl, request)).status));
  }

  // The payer's page.
  server.addContentTypeParser('application/x-www-form-urlencoded', (_request, _payload, done) => done(null));
  server.get('/checkout/:id', (_, reply) =>
    reply
      .type('text/html')
      .send(html`<!doctype html><title>Checkout</title><form method="post"><button>Pay</button></form>`.text),
  );
  server.post<{ Params: { id: string } }>('/checkout/:id', async (request, reply) => {
    await finish(request.params.id);
    const { confirmation } = payments.find(({ id }) => id === request.params.id) ?? { confirmation: {} };
    return reply.redirect(String((confirmation as { return_url?: string }).return_url), 303);
  });

  const baseUrl = `${await server.listen({ host: '127.0.0.1', port: 0 })}/v3`;
  const failNext = (call: string, ...next: Fault[]): void => void faults.set(call, next);
  return {
    baseUrl,
    shopId,
    secretKey,
    payments,
    refunds,
    posted,
    options,
    failNext,
    finish,
    close: () => server.close(),
  };
}
