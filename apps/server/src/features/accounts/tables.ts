import { type NotificationSettings, THEMES } from '@river-ferry/contract/accounts';
import { LANGUAGES } from '@river-ferry/contract/fields';
import type { SignInHistory } from '@river-ferry/domain/sign-in';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../infra/database/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Null once the account is deleted, and while it has lost its number. */
  phone: text().unique(),
  /** The number that went to someone else's account, until this one has a new one. */
  lostPhone: text(),
  name: text(),
  email: text(),
  role: text({ enum: ['passenger', 'captain'] })
    .notNull()
    .default('passenger'),
  isAdmin: boolean().notNull().default(false),
  theme: text({ enum: THEMES }).notNull().default('system'),
  language: text({ enum: LANGUAGES }).notNull().default('ru'),
  notifications: jsonb().$type<NotificationSettings>().notNull().default({ boarding: true, status: true, offer: true }),
  consentVersion: integer(),
  consentAt: instant(),
  /** When the number was last known to be the owner's. Using an open session says nothing about that. */
  signedInAt: instant(),
  /** Wrong guesses at the oldest document since then. */
  documentGuesses: integer().notNull().default(0),
  /** These two are set for a store reviewer, whose code is fixed and never sent. */
  fixedCodeHash: text(),
  expiresAt: instant(),
  version: integer().notNull().default(1),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;

/** The number that an account is known by, its own or the one that it lost. Null only once it is deleted. */
export function lastNumberOf({ phone, lostPhone }: Pick<UserRow, 'phone' | 'lostPhone'>): string | null {
  return phone ?? lostPhone;
}

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    /** Moved on once a day at most. */
    usedAt: instant().notNull(),
    /** What the device said of itself, if anything. */
    app: text(),
    model: text(),
    deviceHash: text(),
    /** A code from the user's authenticator was given in this session. */
    isConfirmed: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

/** Sessions whose devices must wipe themselves. A device may come back after any time, so the rows stay. */
export const revokedSessions = pgTable('revoked_sessions', {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  cause: text({ enum: ['account_deleted', 'signed_out_elsewhere'] }).notNull(),
  /** The vessels that the user crewed then, whose carriers may be handed the device's unsent work. */
  vesselIds: jsonb().$type<string[]>().notNull(),
});

/** Where an account has signed in before. A row outlives signing out on the device itself. */
export const knownDevices = pgTable(
  'known_devices',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    deviceHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceHash] })],
);

/** A right SMS code for a dormant account, which waits for a second proof. */
export const challenges = pgTable('challenges', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
  emailCodeHash: text(),
  emailGuessesLeft: integer().notNull().default(0),
});

/** One-time links, of which an account has at most one for each purpose. */
export const accountLinks = pgTable(
  'account_links',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: ['number', 'authenticator'] }).notNull(),
    tokenHash: text().notNull().unique(),
    /** The secret that an authenticator's link offers. */
    sealedSecret: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

export const authenticators = pgTable('authenticators', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  sealedSecret: text().notNull(),
  /** The time step of the last code that was accepted. None up to it works again. */
  lastStep: integer().notNull(),
  guessesLeft: integer().notNull(),
});

/** One row for each number that asked for a code lately, whether or not it has an account. */
export const signIns = pgTable('sign_ins', {
  phone: text().primaryKey(),
  codeHash: text(),
  sentAt: instant().notNull(),
  guessesLeft: integer().notNull().default(0),
  history: jsonb().$type<SignInHistory>().notNull().default({ sentAt: [], wrongAt: [], resendAt: null }),
});
