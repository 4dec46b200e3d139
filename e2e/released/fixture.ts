import { fileURLToPath } from 'node:url';
import type { SqlValue } from '../../apps/mobile/src/sync/ports.ts';

/** A folder for each released version, never changed afterwards. */
export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

/** What stands beside a fixture's `server.sql.gz`, in `scene.json`. */
export interface Scene {
  now: string;
  passengerToken: string;
  crewToken: string;
  /** As the API showed them. */
  tickets: { id: string; code: string; qr: string; status: string; fare: number }[];
  documentNumber: string;
  orderId: string;
  /** A payment that the bank had not settled yet. */
  pendingPaymentId: string;
  /** It waits in the phone's outbox. */
  unsentName: string;
  phone: { keychain: [string, string][]; schema: string[]; rows: Record<string, SqlValue[][]> };
}
