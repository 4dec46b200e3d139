import { randomUUID } from 'node:crypto';
import { requestCode, type User, updateMe, verifyCode } from '@river-ferry/contract/accounts';
import { sendActions } from '@river-ferry/contract/actions';
import { type Booking, getBooking, holdPlaces, payBooking, type VoyageHold } from '@river-ferry/contract/bookings';
import { type Api, createApi } from '@river-ferry/contract/client';
import { listPiers } from '@river-ferry/contract/piers';
import { Refusal } from '@river-ferry/contract/refusal';
import type { Action } from '@river-ferry/contract/route';
import { searchVoyages, type VoyageSummary } from '@river-ferry/contract/trips';
import type { z } from 'zod';
import type { Demo } from './demo.ts';

/** Piers go by name, in either language. What is left out is tomorrow's first Nizhny Novgorod to Gorodets. */
export interface Journey {
  from?: string;
  to?: string;
  date?: string;
  /** Position among that day's voyages, from 0. */
  nth?: number;
}

export interface Purchase extends Journey {
  /** How many adults, or the travellers themselves. One adult unless given. */
  travellers?: number | VoyageHold['travellers'];
}

/** Someone signed in over HTTP, for setting a scene without the screens. */
export interface Account {
  phone: string;
  token: string;
  user: User;
  /** Calls any route of the contract. */
  api: Api;
  /** Sends one queued action, and throws its refusal. */
  act<A extends Action>(action: A, payload: z.input<A['payload']>): Promise<z.output<A['result']>>;
  findVoyages(journey?: Journey): Promise<{ from: string; to: string; voyages: VoyageSummary[] }>;
  hold(purchase?: Purchase): Promise<Booking>;
  /** Holds and pays. The booking comes back with its tickets. */
  buy(purchase?: Purchase): Promise<Booking>;
}

let serial = 0;

/** A number that no demo account has. */
export function newPhone(): string {
  serial += 1;
  return `+7911${String(serial).padStart(7, '0')}`;
}

export function adultTraveller(fullName = 'Test Traveller'): VoyageHold['travellers'][number] {
  serial += 1;
  const number = `4500${String(serial).padStart(6, '0')}`;
  return { fareType: 'adult', document: { type: 'passport', number, fullName, birthDate: '1990-01-15' } };
}

export function apiAt(origin: string, token: string | null = null): Api {
  return createApi({
    token: () => token,
    transport: ({ url, body, ...init }) => fetch(origin + url, { ...init, body: body as BodyInit | undefined }),
  });
}

/** Signs in with the demo's code. A new account is given a name, an e-mail address and consent. */
export async function signIn(demo: Demo, phone = newPhone(), language: User['language'] = 'en'): Promise<Account> {
  const guest = apiAt(demo.urls.passenger);
  await guest(requestCode, { body: { phone } });
  const session = await guest(verifyCode, { body: { phone, code: demo.accounts.code, language } });
  const api = apiAt(demo.urls.passenger, session.token);
  const profile = { name: 'Test Passenger', email: `${phone.slice(1)}@example.com`, consent: true } as const;
  const user = session.user.hasConsent ? session.user : await api(updateMe, { body: profile });

  async function findVoyages(journey: Journey = {}): ReturnType<Account['findVoyages']> {
    const { items: piers } = await api(listPiers);
    const idOf = (name: string): string => {
      const pier = piers.find((candidate) => candidate.name === name || candidate.nameEn === name);
      if (!pier) throw new Error(`There is no pier named ${name}`);
      return pier.id;
    };
    const leg = { from: idOf(journey.from ?? 'Nizhny Novgorod'), to: idOf(journey.to ?? 'Gorodets') };
    const date = journey.date ?? new Date((await demo.now()) + 86_400_000).toISOString().slice(0, 10);
    return { ...leg, voyages: (await api(searchVoyages, { query: { ...leg, date, adult: 1 } })).items };
  }

  async function hold({ travellers = 1, ...journey }: Purchase = {}): Promise<Booking> {
    const { voyages, ...leg } = await findVoyages(journey);
    const voyage = voyages[journey.nth ?? 0];
    if (!voyage) throw new Error(`There is no voyage for ${JSON.stringify(journey)}`);
    const party = Array.isArray(travellers) ? travellers : Array.from({ length: travellers }, () => adultTraveller());
    return api(holdPlaces, { body: { clientId: randomUUID(), voyageId: voyage.id, ...leg, travellers: party } });
  }

  return {
    phone,
    token: session.token,
    user,
    api,
    findVoyages,
    hold,
    async act<A extends Action>(action: A, payload: unknown) {
      const createdAt = new Date(await demo.now()).toISOString();
      const actions = [{ clientId: randomUUID(), action: action.name, payload, createdAt }];
      const [outcome] = (await api(sendActions, { body: { actions } })).results;
      if (!outcome) throw new Error(`${action.name} got no answer`);
      if (!outcome.ok) throw new Refusal(400, outcome.error);
      return action.result.parse(outcome.result) as z.output<A['result']>;
    },
    async buy(purchase) {
      const params = { id: (await hold(purchase)).id };
      const payment = await api(payBooking, { params, body: { clientId: randomUUID(), method: 'card' } });
      await demo.settlePayment(payment.id, 'succeeded');
      return api(getBooking, { params });
    },
  };
}
