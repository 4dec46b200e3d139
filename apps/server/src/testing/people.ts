import type { StaffRole } from '@river-ferry/contract/accounts';
import type { Api } from '@river-ferry/contract/client';
import type { Language } from '@river-ferry/contract/fields';
import { accountFor, changeProfile, openSession, updateUser } from '../features/accounts/index.ts';
import { staff } from '../features/carriers/tables.ts';
import { crew } from '../features/vessels/tables.ts';
import type { World } from './open-world.ts';

export interface TestPerson {
  userId: string;
  phone: string;
  email: string;
  token: string;
  api: Api;
}

export interface PersonOptions {
  name?: string;
  language?: Language;
  isAdmin?: boolean;
  staff?: { carrierId: string; role: StaffRole };
  /** A vessel's id. */
  crewOf?: string;
}

/** Signed in, with a name, an e-mail address and consent. */
export async function addPerson(world: World, options: PersonOptions = {}): Promise<TestPerson> {
  const { name = 'Test Passenger', language = 'en', isAdmin = false } = options;
  const digits = String(world.random.below(1e9)).padStart(9, '0');
  const [phone, email] = [`+79${digits}`, `p${digits}@example.com`];
  return world.app.transaction(async (tx) => {
    const userId = await accountFor(tx, phone, language);
    await changeProfile(tx, userId, { name, email, consent: true });
    if (isAdmin) await updateUser(tx, userId, { isAdmin });
    if (options.staff) await tx.db.insert(staff).values({ ...options.staff, userId });
    if (options.crewOf) await tx.db.insert(crew).values({ vesselId: options.crewOf, userId });
    const token = await openSession(tx, userId);
    return { userId, phone, email, token, api: world.apiFor(token) };
  });
}

/** The same account, signed in once more. */
export async function onAnotherPhone(world: World, person: TestPerson): Promise<TestPerson> {
  const token = await world.app.transaction((tx) => openSession(tx, person.userId));
  return { ...person, token, api: world.apiFor(token) };
}

export async function addPeople(world: World, count: number): Promise<TestPerson[]> {
  const people: TestPerson[] = [];
  while (people.length < count) people.push(await addPerson(world));
  return people;
}
