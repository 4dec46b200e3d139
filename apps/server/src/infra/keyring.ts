import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createPrivateKey,
  createPublicKey,
  type KeyObject,
  sign,
} from 'node:crypto';
import { DAY, type Instant, MINUTE } from '@river-ferry/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Clock } from './clock.ts';
import type { Db } from './database/database.ts';
import type { Chore } from './feature.ts';
import type { Random } from './random.ts';
import type { Scope } from './scope.ts';
import { type Settings, StartError } from './settings.ts';
import { keys } from './tables.ts';

export interface SigningKey {
  id: string;
  /** The 32 bytes of the Ed25519 public key, in base64url. */
  publicKey: string;
  usedFrom: Instant;
  sign(message: Uint8Array): Uint8Array;
}

export interface Keyring {
  seal(text: string): string;
  open(sealed: string): string;
  /** A keyed hash, to compare secrets without keeping them. */
  hash(text: string): string;
  /** Signs new QR codes. */
  signer(): SigningKey;
  /** Those that a crew should trust: the signer, its successors, and for a while its predecessor. */
  signingKeys(): SigningKey[];
  /** Takes in the signing keys that were added since the start. */
  refresh(db: Db): Promise<void>;
}

/** A crew's phone saves passenger lists, and the keys with them, two days ahead. */
const NEW_KEY_WAITS = 3 * DAY;
/** A signature matters only for a ticket that a list lacks, and a list made after a key's last use lacks none of its. */
const OLD_KEY_STAYS = DAY;
const IV_BYTES = 12;
const TAG_BYTES = 16;
/** The DER header that turns a 32-byte seed into a PKCS #8 Ed25519 key (RFC 8410). */
const ED25519_HEADER = Buffer.from('302e020100300506032b657004220420', 'hex');

function encrypt(key: Buffer, plain: Buffer, random: Random): string {
  const iv = random.bytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

function decrypt(key: Buffer, sealed: string): Buffer {
  const whole = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, whole.subarray(0, IV_BYTES), { authTagLength: TAG_BYTES });
  decipher.setAuthTag(whole.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(whole.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
}

function unwrap(wrapped: string, masterKey: Buffer | undefined): Buffer | null {
  try {
    return masterKey ? decrypt(masterKey, wrapped) : null;
  } catch {
    return null;
  }
}

function signingKey({ id, usedFrom }: KeyRow, seed: Buffer): SigningKey {
  const key: KeyObject = createPrivateKey({ key: Buffer.concat([ED25519_HEADER, seed]), format: 'der', type: 'pkcs8' });
  const publicKey = String(createPublicKey(key).export({ format: 'jwk' }).x);
  return { id, publicKey, usedFrom, sign: (message) => sign(null, message, key) };
}

type KeyRow = typeof keys.$inferSelect;

function newKey(
  { settings, random }: Pick<Scope, 'settings' | 'random'>,
  purpose: KeyRow['purpose'],
  usedFrom: Instant,
): KeyRow {
  const id = random.bytes(3).toString('hex');
  return { id, purpose, wrapped: encrypt(settings.masterKey, random.bytes(32), random), usedFrom };
}

function secretOf({ wrapped }: KeyRow, { masterKey, previousMasterKey }: Settings): Buffer {
  const secret = unwrap(wrapped, masterKey) ?? unwrap(wrapped, previousMasterKey);
  if (!secret) throw new StartError('The master key is not the one that this database was encrypted with.');
  return secret;
}

/**
 * Makes the keys on the first start. The database holds them wrapped in the master key, so replacing
 * that key rewraps a few rows and touches no document.
 */
export async function loadKeyring(db: Db, settings: Settings, random: Random, clock: Clock): Promise<Keyring> {
  const rows = await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${keys} in exclusive mode`);
    if ((await tx.$count(keys)) === 0) {
      await tx
        .insert(keys)
        .values(keys.purpose.enumValues.map((purpose) => newKey({ settings, random }, purpose, clock.now())));
    }
    const found = await tx.select().from(keys);
    for (const row of found.filter(({ wrapped }) => !unwrap(wrapped, settings.masterKey))) {
      const wrapped = encrypt(settings.masterKey, secretOf(row, settings), random);
      await tx.update(keys).set({ wrapped }).where(eq(keys.id, row.id));
    }
    return found;
  });

  function first(purpose: KeyRow['purpose']): KeyRow {
    const row = rows.find((key) => key.purpose === purpose);
    if (!row) throw new StartError('The keys table has lost a row. Restore it from a backup.');
    return row;
  }
  const [sealing, hashing] = [secretOf(first('sealing'), settings), secretOf(first('hashing'), settings)];
  const opened = (row: KeyRow): SigningKey => signingKey(row, secretOf(row, settings));
  const signers: [SigningKey, ...SigningKey[]] = [opened(first('signing'))];
  function learn(found: KeyRow[]): void {
    const isNew = ({ id, purpose }: KeyRow): boolean => purpose === 'signing' && !signers.some((key) => key.id === id);
    signers.push(...found.filter(isNew).map(opened));
    signers.sort((a, b) => a.usedFrom - b.usedFrom);
  }
  learn(rows);
  const signerAt = (time: Instant): SigningKey => signers.findLast(({ usedFrom }) => usedFrom <= time) ?? signers[0];

  return {
    seal: (text) => encrypt(sealing, Buffer.from(text), random),
    open: (sealed) => decrypt(sealing, sealed).toString(),
    hash: (text) => createHmac('sha256', hashing).update(text).digest().toString('base64url', 0, 18),
    signer: () => signerAt(clock.now()),
    signingKeys: () => signers.slice(signers.indexOf(signerAt(clock.now() - OLD_KEY_STAYS))),
    refresh: async (current) => learn(await current.select().from(keys)),
  };
}

export const learnNewKeys: Chore = {
  name: 'learn new signing keys',
  every: MINUTE,
  run: (app) => app.read(({ db }) => app.keyring.refresh(db)),
};

/** The key is published at once. Unless it is urgent, it signs only when every crew's saved list has had time to get it. */
export async function addSigningKey(scope: Scope, isUrgent: boolean): Promise<Pick<SigningKey, 'id' | 'usedFrom'>> {
  const key = newKey(scope, 'signing', scope.now + (isUrgent ? 2 * learnNewKeys.every : NEW_KEY_WAITS));
  await scope.db.insert(keys).values(key);
  return { id: key.id, usedFrom: key.usedFrom };
}
