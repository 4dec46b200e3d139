// Run after changing the phone's tables: writes the next migration, then bundles all of them as strings.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const migrationsFolder = 'src/sync/store/migrations';
const options = ['--dialect=sqlite', '--schema=src/sync/store/tables.ts', `--out=${migrationsFolder}`, '--name=store'];
execFileSync('npx', ['drizzle-kit', 'generate', ...options], { stdio: 'inherit' });

const bundle = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.map((statement) => statement.trim()));
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(bundle, null, 2)}\n`);
