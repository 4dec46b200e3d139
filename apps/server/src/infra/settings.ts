import { DAY } from '@river-ferry/domain/time';

export interface Settings {
  mode: 'demo' | 'serve';
  /** Where passengers reach the service, with no trailing slash. Links in mail and payments start with it. */
  publicUrl: string;
  mapStyleUrl: string;
  /** 32 bytes. It wraps the keys that the database holds. */
  masterKey: Buffer;
  /** Given for one start after `masterKey` is replaced. */
  previousMasterKey?: Buffer;
  signIn: SignInLimits;
  /** The demo's own accounts, which open with the code alone however far its clock is moved. */
  seededPhones?: readonly string[];
  /** How long after its trip a ticket keeps its traveller's details, in milliseconds. */
  travellerRetention: number;
  /** Who answers for the personal data, as the privacy policy names them. */
  dataController: { name: string; email: string; address?: string };
  /** A cap on SMS about disrupted trips, apart from the one on sign-in codes. */
  disruptionSmsPerDay: number;
  /** Address ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: readonly string[];
  /** Where the map's tiles, glyphs and sprites are, if not beside its style. */
  mapOrigins?: readonly string[];
  requestLimits: RequestLimits;
  takesCrashReports?: boolean;
  /** An app that names an earlier version is asked to update. */
  minAppVersion?: string;
}

/** Requests in a minute, at one instance. */
interface RequestLimits {
  /** A whole pier, or a mobile network's town, may share one address. */
  perAddress: number;
  perAccount: number;
}

interface SignInLimits {
  allowedPrefixes: readonly string[];
  /** Generous, since a whole pier may share one address. */
  codesPerAddressHour: number;
  codesPerDay: number;
  sparesLoopback: boolean;
}

export const DEFAULT_LIMITS = {
  signIn: { allowedPrefixes: ['+79'], codesPerAddressHour: 300, codesPerDay: 5000, sparesLoopback: false },
  disruptionSmsPerDay: 20_000,
  travellerRetention: 1096 * DAY,
  requestLimits: { perAddress: 12_000, perAccount: 1200 },
} satisfies Partial<Settings>;

/** A fault that whoever starts the server can mend. Its message is shown as one line, with no stack. */
export class StartError extends Error {
  override readonly name = 'StartError';
}
