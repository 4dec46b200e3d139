import { Unreachable } from '@river-ferry/contract/client';
import { type Payment, paymentRefusals } from '@river-ferry/contract/payments';
import { expect, test } from 'vitest';
import { createActor, waitFor } from 'xstate';
import { paymentMachine } from './payment-machine.ts';

const attempt = (change: Partial<Payment> = {}): Payment => ({
  ...{ id: 'first', method: 'sbp', status: 'pending', amount: 55_000, refundedAmount: 0 },
  ...{ payUrl: 'https://bank.example/first', failure: null, ...change },
});

/** A payer whose requests get these answers in turn. */
function payer(answers: (Payment | Error)[], payments: Payment[] = []) {
  const requests: Payment['method'][] = [];
  async function start(request: Payment['method']) {
    const answer = answers[requests.push(request) - 1] ?? new Error('One request too many');
    if (answer instanceof Error) throw answer;
    return answer;
  }
  const actor = createActor(paymentMachine, { input: { payments, start } }).start();
  async function pay(method: Payment['method'] = 'sbp') {
    actor.send({ type: 'choose', method });
    actor.send({ type: 'pay' });
    return waitFor(actor, (state) => !state.matches('starting'));
  }
  return { actor, pay, requests };
}

test('an attempt whose reply was lost is waited for once it is seen, and the error goes', async () => {
  const { actor, pay } = payer([new Unreachable()]);
  expect((await pay()).value).toBe('choosing');
  actor.send({ type: 'seen', payments: [attempt()] });
  expect(actor.getSnapshot()).toMatchObject({ value: 'waiting', context: { error: null } });
});

test('a refusal and a decline each lead to a new attempt', async () => {
  const { actor, pay, requests } = payer([paymentRefusals.too_many_payments(), attempt(), attempt({ id: 'second' })]);
  await pay();
  await pay();
  actor.send({ type: 'seen', payments: [attempt({ status: 'cancelled' })] });
  expect(actor.getSnapshot()).toMatchObject({ value: 'choosing', context: { attempt: { status: 'cancelled' } } });
  expect((await pay()).context.attempt?.id).toBe('second');
  expect(requests).toHaveLength(3);
});

test('an open attempt is taken up again instead of being doubled', async () => {
  const { actor, pay, requests } = payer([], [attempt()]);
  expect(actor.getSnapshot().value).toBe('waiting');
  actor.send({ type: 'payAnotherWay' });
  expect((await pay()).context.attempt?.id).toBe('first');
  expect(requests).toEqual([]);
});

test('a link that comes later is shown, and a stale copy never takes it away', async () => {
  const { actor, pay } = payer([attempt({ payUrl: null })]);
  await pay();
  actor.send({ type: 'seen', payments: [attempt()] });
  actor.send({ type: 'seen', payments: [attempt({ payUrl: null })] });
  expect(actor.getSnapshot().context.attempt?.payUrl).toBe('https://bank.example/first');
});

test('an attempt that the saved bill had missed is waited for once it is seen', () => {
  const { actor } = payer([]);
  actor.send({ type: 'seen', payments: [attempt({ method: 'card' })] });
  expect(actor.getSnapshot()).toMatchObject({ value: 'waiting', context: { method: 'card' } });
  actor.send({ type: 'payAnotherWay' });
  actor.send({ type: 'seen', payments: [attempt({ method: 'card' })] });
  expect(actor.getSnapshot().value).toBe('choosing');
});
