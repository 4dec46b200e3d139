import {
  type ProfileChange,
  requestCode,
  signOut,
  type User,
  updateMe,
  verifyCode,
} from '@river-ferry/contract/accounts';
import { Unreachable } from '@river-ferry/contract/client';
import type { PlainApi } from '@river-ferry/contract/commands';
import { type DeviceFacts, WipeCause } from '@river-ferry/contract/devices';
import type { Language } from '@river-ferry/contract/fields';
import type { ReplyOf } from '@river-ferry/contract/route';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { Account } from './account.ts';
import { Handover } from './handover.ts';
import { Link, serviceSetting } from './link.ts';
import type { Ports } from './ports.ts';
import { bookingsResource } from './resources/bookings.ts';
import { documentsResource } from './resources/documents.ts';
import { piersResource } from './resources/piers.ts';
import { userResource } from './resources/user.ts';
import { defineSetting, Settings } from './settings.ts';
import { Signal } from './signal.ts';
import { Store, StoreClosed, wipeAccount } from './store/store.ts';

const TOKEN = 'session-token';
/** The token of a session that was left with no signal, kept until the server has ended it too. */
const ENDED_TOKEN = 'ended-session-token';
const DEVICE_KEY = 'device-key';

/** Why the device wiped itself, for the sign-in screen to say. */
export const wipedSetting = defineSetting({
  name: 'wiped',
  schema: WipeCause.nullable(),
  initial: null,
  scope: 'device',
});

/** Whose data the store holds. */
const ownerSetting = defineSetting({ name: 'owner', schema: z.string().nullable(), initial: null });

/** The whole of the app below its screens: the store, the link to the server and the signed-in account. */
export class Phone {
  /** The account was replaced, or its status changed. */
  readonly sessionChanged = new Signal();
  readonly ports: Ports;
  readonly settings: Settings;
  readonly link: Link;
  readonly #store: Store;
  readonly #switching = new Mutex();
  readonly #handover: Handover;
  #account: Account;

  private constructor(ports: Ports, store: Store, settings: Settings) {
    this.ports = ports;
    this.settings = settings;
    this.#store = store;
    this.link = new Link(ports, settings);
    this.#handover = new Handover(ports, settings, this.link, () => ports.secrets.get(TOKEN));
    this.link.onlineChanged.listen((isOnline) => isOnline && this.#handover.send());
    this.#account = this.#newAccount(null, null);
    this.link.onlineChanged.listen((isOnline) => void (isOnline && this.#endLeftSession().catch(ports.onError)));
  }

  /** Resolves as soon as the saved state is read. It never waits for the network. */
  static async start(given: Ports): Promise<Phone> {
    const ports: Ports = { ...given, onError: (error) => void (error instanceof StoreClosed || given.onError(error)) };
    const store = await Store.open(ports.sql);
    const phone = new Phone(ports, store, await Settings.load(store));
    const userId = phone.settings.get(ownerSetting);
    // A keychain outlives a reinstall, so a token alone is no session.
    await phone.#enter(userId, userId === null ? null : await ports.secrets.get(TOKEN));
    void phone.link.probe();
    phone.#endLeftSession().catch(ports.onError);
    phone.#handover.send();
    return phone;
  }

  get account(): Account {
    return this.#account;
  }

  /** For the steps of signing in, which have no session yet. */
  get guestApi(): PlainApi {
    return this.link.api(null);
  }

  requestCode(phone: string, language?: Language): Promise<ReplyOf<typeof requestCode>> {
    return this.guestApi(requestCode, { body: { phone, language } });
  }

  /** A secret that outlives sign-out, by which an account knows a device that it has signed in on. */
  async deviceKey(): Promise<string> {
    const key = (await this.ports.secrets.get(DEVICE_KEY)) ?? this.ports.newId() + this.ports.newId();
    await this.ports.secrets.set(DEVICE_KEY, key);
    return key;
  }

  async verifyCode(phone: string, code: string, language?: Language, device?: DeviceFacts): Promise<User> {
    const { token, user } = await this.guestApi(verifyCode, { body: { phone, code, language, device } });
    await this.signIn(token, user);
    if (this.settings.get(serviceSetting) === null) void this.link.probe();
    return user;
  }

  /** The order of the steps means that a crash between any two never pairs one user's token with another's data. */
  signIn(token: string, user: User): Promise<void> {
    return this.#switching.runExclusive(async () => {
      // A server that was set up afresh may give a new account an old id.
      const { createdAt } = this.#account.open(userResource).view().data ?? user;
      const isSameUser = this.settings.get(ownerSetting) === user.id && createdAt === user.createdAt;
      const { userId, outbox } = this.#account;
      if (!isSameUser && userId !== null) await this.#handover.keep({ userId }, outbox.items);
      await this.#leave(isSameUser, async () => {
        if (this.settings.get(wipedSetting)) await this.settings.set(wipedSetting, null);
        await this.settings.set(ownerSetting, user.id);
        await this.ports.secrets.set(TOKEN, token);
        await this.#enter(user.id, token, user);
      });
      this.#handover.send();
    });
  }

  /** Changes the profile at once, for a step that can't go on until the server has it. */
  async saveProfile(change: ProfileChange): Promise<User> {
    const account = this.#account;
    const user = await account.api(updateMe, { body: change });
    await account.open(userResource).save(user);
    return user;
  }

  /** Wipes the account's data, unsent actions included. It needs no network. */
  async signOut(): Promise<void> {
    await this.#switching.runExclusive(async () => {
      const token = await this.ports.secrets.get(TOKEN);
      if (token !== null) await this.ports.secrets.set(ENDED_TOKEN, token);
      await this.#leave(false, () => this.#enter(null, null));
    });
    this.#endLeftSession().catch(this.ports.onError);
  }

  /** The app came to the foreground. */
  wake(): void {
    void this.link.probe();
    void this.#account.catchUp();
  }

  stop(): void {
    this.#account.close();
    this.#handover.close();
    this.link.close();
    this.#store.close();
  }

  /** The token goes last, so a crash midway meets the same answer and starts over. */
  async #wipe(account: Account, token: string, cause: WipeCause): Promise<void> {
    await this.#switching.runExclusive(async () => {
      if (this.#account !== account) return;
      account.close();
      await this.#handover.keep({ token }, account.outbox.items);
      await this.settings.set(wipedSetting, cause);
      await this.#erase();
      await this.#leave(true, () => this.#enter(null, null));
    });
    this.#handover.send();
  }

  async #erase(): Promise<void> {
    this.settings.forgetAccount();
    await this.#store.transaction(wipeAccount);
  }

  async #leave(keepData: boolean, enterNext: () => Promise<void>): Promise<void> {
    this.#account.close();
    try {
      await this.ports.secrets.remove(TOKEN);
      if (!keepData) await this.#erase();
      await enterNext();
    } catch (error) {
      await this.#enter(keepData ? this.#account.userId : null, null);
      throw error;
    }
  }

  async #enter(userId: string | null, token: string | null, user?: User): Promise<void> {
    const account = this.#newAccount(userId, token);
    await account.load();
    if (user) {
      await account.open(userResource).save(user);
      // The first screen needs them, and a later read would wait behind the writes of the first refresh.
      await account.open(piersResource).loaded;
    }
    this.#account.close();
    this.#account = account;
    account.statusChanged.listen(() => {
      this.ports.secrets.remove(TOKEN).catch(this.ports.onError);
      this.sessionChanged.emit();
    });
    account.revoked.listen((cause) => token && this.#wipe(account, token, cause).catch(this.ports.onError));
    if (userId !== null) {
      void account.catchUp();
      // These are needed with no signal, so they are kept fresh whether or not a screen shows them.
      account.open(userResource).hold();
      account.open(bookingsResource).hold();
      account.open(documentsResource).hold();
      account.open(piersResource).hold();
    }
    this.sessionChanged.emit();
  }

  #newAccount(userId: string | null, token: string | null): Account {
    return new Account({
      ports: this.ports,
      store: this.#store,
      settings: this.settings,
      link: this.link,
      userId,
      token,
    });
  }

  async #endLeftSession(): Promise<void> {
    const token = await this.ports.secrets.get(ENDED_TOKEN);
    if (token === null) return;
    const failure = await this.link
      .api(token)(signOut)
      .catch((error: unknown) => error);
    if (!(failure instanceof Unreachable)) await this.ports.secrets.remove(ENDED_TOKEN);
  }
}
