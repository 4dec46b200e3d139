import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, closeSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePorts } from './ports.ts';
import { isRoot, postgresProgram, requireProgram } from './programs.ts';

const run = promisify(execFile);

export interface PostgresOptions {
  /** Sync every commit to disk, as in production. Benchmarks and crash tests want it; other tests don't. */
  durable?: boolean;
  /** More `postgresql.conf` settings. */
  settings?: Record<string, string | number>;
}

/** A throwaway PostgreSQL cluster on loopback. */
export interface PostgresCluster {
  /** The superuser's URL, on the `postgres` database. */
  url: string;
  /** The folder with `pg_dump`, `psql` and the other tools of the same version. */
  bin: string;
  /** Shuts down and keeps the data. With `crash` there is no checkpoint, so the next start replays the log. */
  halt(options?: { crash?: boolean }): Promise<void>;
  /** Starts again after `halt`, on the same port. */
  resume(): Promise<void>;
  restart(options?: { crash?: boolean }): Promise<void>;
  /** Shuts down and deletes the data. */
  stop(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount(): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

function isRunning(server: ChildProcess | undefined): server is ChildProcess {
  return server?.exitCode === null && server.signalCode === null;
}

export async function startPostgres(options: PostgresOptions = {}): Promise<PostgresCluster> {
  const bin = requireProgram(postgresProgram);
  const folder = mkdtempSync(join(tmpdir(), 'river-ferry-postgres-'));
  const [data, log, passwordFile] = [join(folder, 'data'), join(folder, 'log'), join(folder, 'password')];
  const password = randomUUID();
  writeFileSync(passwordFile, password);
  const account = isRoot ? unprivilegedAccount() : undefined;
  if (account) for (const path of [folder, passwordFile]) chownSync(path, account.uid, account.gid);

  const locale = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
  const asOwner = { ...account, cwd: folder, env: { ...process.env, LC_ALL: locale } };
  const signIn = ['--username=postgres', '--auth=scram-sha-256', `--pwfile=${passwordFile}`];
  await run(join(bin, 'initdb'), [data, '--encoding=UTF8', `--locale=${locale}`, '--no-sync', ...signIn], asOwner);

  const port = await freePorts();
  const durability = options.durable ? 'on' : 'off';
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 500,
    shared_buffers: '256MB',
    fsync: durability,
    full_page_writes: durability,
    ...options.settings,
  }).map(([name, value]) => `--${name}=${value}`);

  let server: ChildProcess | undefined;

  async function resume(): Promise<void> {
    const output = openSync(log, 'a');
    server = spawn(join(bin, 'postgres'), ['-D', data, ...flags], { ...asOwner, stdio: ['ignore', output, output] });
    closeSync(output);
    while (isRunning(server)) {
      const probe = run(join(bin, 'pg_isready'), ['--host=127.0.0.1', `--port=${port}`, '--username=postgres']);
      if (await probe.catch(() => undefined)) return;
      await sleep(50);
    }
    throw new Error(`PostgreSQL did not start:\n${readFileSync(log, 'utf8')}`);
  }

  async function halt({ crash = false } = {}): Promise<void> {
    if (!isRunning(server)) return;
    server.kill(crash ? 'SIGQUIT' : 'SIGINT');
    await once(server, 'exit');
  }

  function discard(): void {
    server?.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  process.once('exit', discard);
  await resume();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    bin,
    halt,
    resume,
    async restart(how) {
      await halt(how);
      await resume();
    },
    async stop() {
      await halt({ crash: true });
      process.off('exit', discard);
      discard();
    },
  };
}
