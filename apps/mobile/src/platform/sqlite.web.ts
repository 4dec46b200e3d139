import { type OpenSqlite, openExpoSqlite } from './sqlite-driver.ts';

/** After a reload the old page lets go of the lock within moments; only a longer wait means another tab. */
const RELOAD_GRACE = 1500;

let ownership: Promise<void> | undefined;

/** Only one tab of an origin can have SQLite open. This one takes over by itself when the other closes. */
export const openSqlite: OpenSqlite = async (onBlocked) => {
  if (!isSecureContext) {
    onBlocked('insecure_context');
    return new Promise<never>(() => undefined);
  }
  const timer = setTimeout(() => onBlocked('open_elsewhere'), RELOAD_GRACE);
  ownership ??= new Promise((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request('river-ferry-store', holdForever).catch(reject);
  });
  await ownership.finally(() => clearTimeout(timer));
  return openExpoSqlite();
};
