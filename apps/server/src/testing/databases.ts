import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { pino } from 'pino';
import { type Database, migrationsFolder } from '../infra/database/database.ts';
import { openPglite } from '../infra/database/pglite.ts';
import { openPostgres } from '../infra/database/postgres.ts';

/** An empty, migrated database of the kind that `TEST_DATABASE` names. */
export interface TestDatabase {
  /** Null on PGlite. */
  url: string | null;
  /** One instance's access to it. */
  connect(): Database;
  /** Hands it on to the next test of this process, which is far quicker than making another. */
  giveBack(): void;
}

const cacheFolder = fileURLToPath(new URL('../../.cache', import.meta.url));
const idle: TestDatabase[] = [];

// The replica role turns off foreign keys and the ledger's trigger.
const WIPE = `do $$ declare name text; begin
  set local session_replication_role = replica;
  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('delete from %I', name);
  end loop;
end $$`;

export async function borrowDatabase(): Promise<TestDatabase> {
  const used = idle.pop();
  if (used) {
    const database = used.connect();
    await database.withConnection(({ run }) => run(WIPE));
    await database.close();
    return used;
  }
  const made = process.env.TEST_DATABASE === 'postgres' ? await createOnPostgres() : await createOnPglite();
  const database = { ...made, giveBack: () => void idle.push(database) };
  return database;
}

async function createOnPostgres(): Promise<Omit<TestDatabase, 'giveBack'>> {
  const url = new URL(String(process.env.TEST_DATABASE_URL));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();

  url.pathname = name;
  const connect = (): Database => openPostgres(url.href, pino({ level: 'silent' }));
  const database = connect();
  await database.migrate();
  await database.close();
  return { url: url.href, connect };
}

/** A first start of PGlite takes seconds, so a migrated image is kept between runs. */
export async function migratedImage(): Promise<Blob> {
  const hashes = readMigrationFiles({ migrationsFolder }).map(({ hash }) => hash);
  const file = `${cacheFolder}/pglite-${createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16)}.tar`;
  if (!existsSync(file)) {
    const database = await openPglite();
    await database.migrate();
    mkdirSync(cacheFolder, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, Buffer.from(await (await database.dump()).arrayBuffer()));
    renameSync(`${file}.${process.pid}`, file);
    await database.close();
  }
  return new Blob([readFileSync(file)]);
}

async function createOnPglite(): Promise<Omit<TestDatabase, 'giveBack'>> {
  const database = await openPglite({ image: await migratedImage() });
  return { url: null, connect: () => ({ ...database, close: () => Promise.resolve() }) };
}
