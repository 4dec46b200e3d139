import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createPrivateKey,
  createPublicKey,
  type KeyObject,
  sign,
} from 'node:crypto';
import type { Instant } from '@river-ferry/domain/time';
import { eq, sql } from 'drizzle-orm';
import type { Db } from './database/database.ts';
import type { Random } from './random.ts';
import { type Settings, StartError } from './settings.ts';
import { keys } from './tables.ts';

export interface SigningKey {
  id: string;
  /** The 32 bytes of the Ed25519 public key, in base64url. */
  publicKey: string;
  sign(message: Uint8Array): Uint8Array;
}

export interface Keyring {
  seal(text: string): string;
  open(sealed: string): string;
  /** A keyed hash, to compare secrets without keeping them. */
  hash(text: string): string;
  /** Signs new QR codes. */
  signer(): SigningKey;
  /** Old ones too: tickets that they signed stay good. */
  signingKeys(): SigningKey[];
}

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

function signingKey(id: string, seed: Buffer): SigningKey {
  const key: KeyObject = createPrivateKey({ key: Buffer.concat([ED25519_HEADER, seed]), format: 'der', type: 'pkcs8' });
  const publicKey = String(createPublicKey(key).export({ format: 'jwk' }).x);
  return { id, publicKey, sign: (message) => sign(null, message, key) };
}

/**
 * Makes the keys on the first start. The database holds them wrapped in the master key, so replacing
 * that key rewraps three rows and touches no document.
 */
export async function loadKeyring(db: Db, settings: Settings, random: Random, now: Instant): Promise<Keyring> {
  const secrets = await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${keys} in exclusive mode`);
    if ((await tx.$count(keys)) === 0) {
      await tx.insert(keys).values(
        keys.purpose.enumValues.map((purpose) => ({
          id: random.bytes(3).toString('hex'),
          purpose,
          wrapped: encrypt(settings.masterKey, random.bytes(32), random),
          createdAt: now,
        })),
      );
    }
    const opened = [];
    for (const { id, purpose, wrapped } of await tx.select().from(keys).orderBy(keys.createdAt)) {
      const current = unwrap(wrapped, settings.masterKey);
      const secret = current ?? unwrap(wrapped, settings.previousMasterKey);
      if (!secret) throw new StartError('The master key is not the one that this database was encrypted with.');
      if (!current) {
        await tx
          .update(keys)
          .set({ wrapped: encrypt(settings.masterKey, secret, random) })
          .where(eq(keys.id, id));
      }
      opened.push({ id, purpose, secret });
    }
    return opened;
  });

  const sealing = secrets.find((key) => key.purpose === 'sealing')?.secret;
  const hashing = secrets.find((key) => key.purpose === 'hashing')?.secret;
  const signers = secrets.filter((key) => key.purpose === 'signing').map((key) => signingKey(key.id, key.secret));
  const signer = signers.at(-1);
  if (!sealing || !hashing || !signer) throw new StartError('The keys table has lost a row. Restore it from a backup.');

  return {
    seal: (text) => encrypt(sealing, Buffer.from(text), random),
    open: (sealed) => decrypt(sealing, sealed).toString(),
    hash: (text) => createHmac('sha256', hashing).update(text).digest().toString('base64url', 0, 18),
    signer: () => signer,
    signingKeys: () => signers,
  };
}
