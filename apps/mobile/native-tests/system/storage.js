// expo-sqlite's SQLiteModule, expo-file-system's FileSystemPath, expo-secure-store's SecureStoreModule.
const { system, failure } = require('./index.js');

const DOCUMENTS = system.isAndroid ? 'file:///app/files' : 'file:///app/Documents';
const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

class Directory {
  constructor(...parts) {
    this.uri = `${join(parts)}/`;
  }
  get parentDirectory() {
    return new Directory(new URL('..', this.uri).href);
  }
  get exists() {
    return system.folders.has(this.uri) || [...system.files.keys()].some((uri) => uri.startsWith(this.uri));
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw failure('ERR_FILE_ALREADY_EXISTS');
    if (!system.folders.has(this.uri)) system.folders.set(this.uri, { isBackedUp: true });
  }
  delete() {
    if (!this.exists) throw failure('ERR_UNABLE_TO_DELETE');
    for (const uri of system.files.keys()) if (uri.startsWith(this.uri)) system.files.delete(uri);
  }
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return system.files.has(this.uri);
  }
  bytes = async () => system.files.get(this.uri);
  moveSync(folder, { overwrite } = {}) {
    if (system.movesUntilKilled-- <= 0) throw failure('KILLED');
    const uri = folder.uri + this.uri.split('/').at(-1);
    if (!this.exists || !folder.exists || (system.files.has(uri) && !overwrite)) throw failure('ERR_FILE_SYSTEM');
    system.files.set(uri, system.files.get(this.uri));
    system.files.delete(this.uri);
    this.uri = uri;
  }
}

const fileSystem = {
  Directory,
  File,
  Paths: { document: new Directory(DOCUMENTS), cache: new Directory('file:///app/Caches') },
};

const sqlite = {
  async openDatabaseAsync(name, _options, folder = `${DOCUMENTS}/SQLite`) {
    const uri = join([folder, name]);
    if (!system.files.has(uri))
      system.files.set(uri, new (await require('sql.js/dist/sql-wasm-inline.js')()).Database());
    const database = system.files.get(uri);
    return {
      prepareAsync: async (sql) => ({
        async executeForRawResultAsync(params) {
          const rows = database.exec(sql, params)[0]?.values ?? [];
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      }),
    };
  },
};

const keyValues = {
  Storage: {
    getItemSync: (key) => system.settings.get(key) ?? null,
    setItemSync: (key, value) => void system.settings.set(key, value),
  },
};

const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  async getItemAsync(key) {
    const item = system.keychain.get(key);
    if (item?.isUndecryptable) throw failure('ERR_DECRYPT');
    // By default an iPhone's keychain opens only while the phone is unlocked.
    if (item && !system.isAndroid && system.isLocked && !item.opensLocked) throw failure('ERR_KEY_CHAIN');
    return item?.value ?? null;
  },
  async setItemAsync(key, value, { keychainAccessible } = {}) {
    if (!/^[\w.-]+$/.test(key)) throw failure('ERR_INVALID_KEY');
    system.keychain.set(key, { value, opensLocked: keychainAccessible === 'after first unlock' });
  },
  deleteItemAsync: async (key) => void system.keychain.delete(key),
};

/** Each function of the project's own module exists on one platform. */
function phoneSystem() {
  if (system.ownModule === 'missing') return null;
  const calls = system.isAndroid
    ? { canScheduleExactAlarms: () => system.version < 31 || system.allowsExactAlarms }
    : { excludeFromBackups: (uri) => void Object.assign(system.folders.get(uri), { isBackedUp: false }) };
  const fail = () => {
    throw failure('ERR_UNEXPECTED');
  };
  return system.ownModule === 'failing' ? Object.fromEntries(Object.keys(calls).map((name) => [name, fail])) : calls;
}

module.exports = { fileSystem, sqlite, keyValues, secureStore, phoneSystem };
