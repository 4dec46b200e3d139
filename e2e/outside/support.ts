import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freePorts } from '../../scripts/support/ports.ts';
import { newPhone } from '../support/account.ts';
import { type RunningCommand, riverFerry } from '../support/command.ts';

/** The tests here use plain HTTP and spell every name out: sharing the contract would hide a renamed field. */
export type Caller = (request: string, body?: object) => ReturnType<Response['json']>;

/** `call('POST /api/bookings', {…})` gives the reply, or throws the refusal's body with its `status`. */
export function callerAt(origin: string, token?: string): Caller {
  return async (request, body) => {
    const [method, path] = request.split(' ');
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(origin + path, { method, headers, body: JSON.stringify(body) });
    const reply = await response.json();
    if (!response.ok) throw Object.assign(new Error(request), reply, { status: response.status });
    return reply;
  };
}

export async function signedIn(origin: string, phone = newPhone()): Promise<Caller> {
  const guest = callerAt(origin);
  await guest('POST /api/auth/code', { phone });
  const { token } = await guest('POST /api/auth/verify', { phone, code: (await guest('GET /demo/accounts')).code });
  const call = callerAt(origin, token);
  await call('PATCH /api/me', { name: 'Test Passenger', email: `${phone.slice(1)}@example.com`, consent: true });
  return call;
}

interface Found {
  from: string;
  to: string;
  items: { id: string; departAt: string; arriveAt: string }[];
  nextDate: string | null;
}

export async function search(call: Caller, fromName: string, toName: string, date: string): Promise<Found> {
  const piers: { id: string; name: string }[] = (await call('GET /api/piers')).items;
  const [from, to] = [fromName, toName].map((name) => piers.find((pier) => pier.name === name)?.id);
  return {
    from,
    to,
    ...(await call(`GET /api/voyages?from=${from}&to=${to}&date=${date}&adult=1&child=0&concession=0`)),
  };
}

export const departureTimes = ({ items }: Found): string[] => items.map(({ departAt }) => departAt.slice(11, 16));

/** Holds one place on the first voyage found and starts to pay for it. */
export async function checkOut(
  call: Caller,
  { from, to, items }: Found,
): Promise<{ bookingId: string; paymentId: string }> {
  const document = { type: 'passport', number: '4500 123456', fullName: 'Test Traveller', birthDate: '1990-01-15' };
  const hold = {
    clientId: randomUUID(),
    voyageId: items[0]?.id,
    from,
    to,
    travellers: [{ fareType: 'adult', document }],
  };
  const booking = await call('POST /api/bookings', hold);
  const payment = await call(`POST /api/bookings/${booking.id}/payments`, { clientId: randomUUID(), method: 'sbp' });
  return { bookingId: booking.id, paymentId: payment.id };
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'river-ferry-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export type DemoCommand = RunningCommand & { origin: string; port: number };

/** Runs `river-ferry demo` on free ports until the test ends. */
export async function runDemo(args: string[], env?: NodeJS.ProcessEnv, cwd?: string): Promise<DemoCommand> {
  const port = await freePorts(3);
  const command = riverFerry(['demo', '--port', String(port), ...args], env, cwd);
  onTestFinished(async () => void (await command.stop()));
  return { ...command, port, origin: `http://localhost:${port}` };
}

export async function readyDemo(...how: Parameters<typeof runDemo>): Promise<DemoCommand> {
  const demo = await runDemo(...how);
  await demo.ready(demo.origin);
  return demo;
}

/** The one line with which a command refused to start. Any other ending throws. */
export async function complaintOf(command: RunningCommand): Promise<string> {
  const exitCode = await command.exited;
  const lines = command.output().replace('Starting the demo…\n', '').trim().split('\n');
  if (exitCode !== 1 || lines.length > 1) throw new Error(`It ended with ${exitCode} and said:\n${command.output()}`);
  return lines.join();
}
