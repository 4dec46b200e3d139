import rateLimit from '@fastify/rate-limit';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { MINUTE } from '@river-ferry/domain/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';

export type AccountLimit = (request: FastifyRequest, userId: string) => Promise<void>;

const CLIENTS_REMEMBERED = 50_000;

export function isLoopback(address: string): boolean {
  return /^(::1$|(::ffff:)?127\.)/.test(address);
}

/**
 * Limits every request by its address, and gives the limit by account to apply once the caller is known. These guard
 * one instance's time, so each counts in its own memory. Limits that guard money or an account are in the database.
 */
export async function limitRates(server: FastifyInstance, settings: Settings): Promise<AccountLimit> {
  const { perAddress, perAccount } = settings.requestLimits;
  const accounts = new WeakMap<FastifyRequest, string>();
  const common = { timeWindow: MINUTE, cache: CLIENTS_REMEMBERED };
  await server.register(rateLimit, { ...common, global: false });
  const byAddress = server.createRateLimit({ ...common, max: perAddress });
  const byAccount = server.createRateLimit({
    ...common,
    max: perAccount,
    keyGenerator: (request) => String(accounts.get(request)),
  });

  async function spend(limit: typeof byAddress, request: FastifyRequest): Promise<void> {
    if (settings.mode === 'demo' && isLoopback(request.ip)) return;
    const use = await limit(request);
    if (!use.isAllowed && use.isExceeded) throw commonRefusals.rate_limited({ retryAfterSeconds: use.ttlInSeconds });
  }

  server.addHook('onRequest', (request) => spend(byAddress, request));
  return (request, userId) => {
    accounts.set(request, userId);
    return spend(byAccount, request);
  };
}
