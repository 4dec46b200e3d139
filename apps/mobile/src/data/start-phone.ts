import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { watchNetwork } from '../platform/network.ts';
import { secureStore } from '../platform/secure-store.ts';
import { serverUrl } from '../platform/server-url.ts';
import { forgetSharedFiles } from '../platform/share.ts';
import { openSqlite } from '../platform/sqlite.ts';
import type { StoreObstacle } from '../platform/sqlite-driver.ts';
import { Phone } from '../sync/phone.ts';
import { Signal } from '../sync/signal.ts';
import { networkPorts, timersOn } from '../sync/standard-ports.ts';

export const storeBlocked = new Signal<StoreObstacle>();

let started: Promise<Phone> | undefined;

/** The app's one `Phone`. Screens get it from the provider; a background task, which has no screens, calls this. */
export function startPhone(): Promise<Phone> {
  started ??= start().catch((error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}

async function start(): Promise<Phone> {
  const phone = await Phone.start({
    ...networkPorts(serverUrl, WebSocket),
    sql: await openSqlite((obstacle) => storeBlocked.emit(obstacle)),
    secrets: secureStore,
    clock: timersOn(Date.now),
    uptime: () => performance.now(),
    random: Math.random,
    newId: randomUUID,
    onError: logFault,
  });
  watchNetwork(() => void phone.link.probeAfresh());
  phone.sessionChanged.listen(forgetSharedFiles);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') phone.wake();
  });
  return phone;
}

/** A failed query's own message quotes its values, which may be passports. Its cause doesn't. */
export function logFault(error: unknown): void {
  console.error(error instanceof Error && error.cause ? error.cause : error);
}
