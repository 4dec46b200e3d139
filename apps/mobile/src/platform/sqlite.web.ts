import { type OpenSqlite, openExpoSqlite } from './sqlite-driver.ts';

/** After a reload the old page lets go of the lock within moments; only a longer wait means another tab. */
const RELOAD_GRACE = 1500;
const RESTARTS = { key: 'river-ferry-store-restarts', most: 4, pause: 300 };
/** Where expo-sqlite keeps its files, and how many it makes in advance. */
const POOL = { folder: 'expo-sqlite', size: 6 };

let ownership: Promise<void> | undefined;

/** expo-sqlite fills only an empty pool, so a first start that was cut short would leave no file for the journal, for ever. */
async function completePool(): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder, { create: true });
  let size = 0;
  for await (const _ of folder.keys()) size += 1;
  for (; size > 0 && size < POOL.size; size += 1) await folder.getFileHandle(crypto.randomUUID(), { create: true });
}

/**
 * The last page's worker may still have the files open when its lock is already gone. expo-sqlite never recovers from
 * that within one page, so the page starts over.
 */
function restartOrFail(error: unknown): Promise<never> {
  const restarts = Number(sessionStorage.getItem(RESTARTS.key));
  if (restarts >= RESTARTS.most) return Promise.reject(error);
  return new Promise(() => {
    setTimeout(
      () => {
        sessionStorage.setItem(RESTARTS.key, String(restarts + 1));
        location.reload();
      },
      RESTARTS.pause * 2 ** restarts,
    );
  });
}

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
  await completePool();
  return openExpoSqlite()
    .catch(restartOrFail)
    .finally(() => sessionStorage.removeItem(RESTARTS.key));
};
