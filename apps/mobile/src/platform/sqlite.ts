import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { excludeFromBackups } from './phone-system.ts';
import { type OpenSqlite, openExpoSqlite, STORE_FILE } from './sqlite-driver.ts';

/**
 * On iOS expo-sqlite's own folder is in Documents, which goes to iCloud, and 0.1.0 left its store there. Each move is
 * one rename and nothing opens the store before the last, so a start that is cut short is finished by the next.
 */
function moveOutOfDocuments(): string {
  // Caches are left out of backups too, but iOS empties them when space runs short.
  const folder = new Directory(Paths.document.parentDirectory, 'Library', 'Private');
  folder.create({ intermediates: true, idempotent: true });
  excludeFromBackups(folder.uri);
  // Without its journal, a store that was killed in a write can't be rolled back.
  for (const name of [`${STORE_FILE}-journal`, STORE_FILE]) {
    const file = new File(Paths.document, 'SQLite', name);
    if (file.exists) file.moveSync(folder, { overwrite: true });
  }
  return folder.uri;
}

/** Android's manifest keeps the store out of backups. */
export const openSqlite: OpenSqlite = async () =>
  openExpoSqlite(Platform.OS === 'ios' ? moveOutOfDocuments() : undefined);
