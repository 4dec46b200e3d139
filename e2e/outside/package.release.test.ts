import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../../scripts/support/commands.ts';
import { freePorts } from '../../scripts/support/ports.ts';
import { nodeLtsProgram, requireProgram } from '../../scripts/support/programs.ts';
import { signIn } from '../support/account.ts';

const run = promisify(execFile);
const NODES = { 'this Node': () => process.execPath, 'the current LTS': () => requireProgram(nodeLtsProgram) };
const sources = { 'a git URL': `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}#HEAD` };
let packed;

beforeAll(async () => {
  packed = await mkdtemp(join(tmpdir(), 'river-ferry-pack-'));
  await run('npm', ['pack', '--pack-destination', packed], { cwd: ROOT, maxBuffer: 2 ** 26 });
  sources['the tarball'] = join(packed, ...(await readdir(packed)));
}, 900_000);
afterAll(() => rm(packed, { recursive: true }));

// An install from git builds everything from the last commit, as the Dockerfile does, which takes minutes.
test.each([
  ['the tarball', 'this Node'],
  ['the tarball', 'the current LTS'],
  ['a git URL', 'the current LTS'],
])('installed in an empty folder from %s, on %s, the demo sells a ticket', async (source, node) => {
  const cwd = await mkdtemp(join(tmpdir(), 'river-ferry-install-'));
  onTestFinished(() => rm(cwd, { recursive: true, maxRetries: 5 }));
  const PATH = dirname(NODES[node]()) + delimiter + process.env.PATH;
  const options = {
    cwd,
    env: { ...process.env, PATH, NODE_ENV: undefined, NODE_OPTIONS: undefined, DATABASE_URL: undefined },
  };
  await run('npm', ['install', '--prefix', cwd, '--prefer-offline', sources[source]], options);
  for (const tool of ['typescript', 'expo', 'vitest'])
    expect(existsSync(join(cwd, 'node_modules', tool)), tool).toBe(false);

  const command = join(cwd, 'node_modules/.bin/river-ferry');
  expect((await run(command, ['--version'], options)).stdout.trim()).toBe(manifest.version);
  expect((await run(command, ['--help'], options)).stdout).toMatch(/demo.*serve.*admin.*check/s);
  await expect(run(command, ['serve'], options)).rejects.toThrow('MASTER_KEY is not set');

  const port = await freePorts(3);
  const server = spawn(command, ['demo', '--port', String(port), '--no-bots'], {
    ...options,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');
  onTestFinished(() => server.kill() && exited);
  const origin = `http://localhost:${port}`;
  const read = async (path, request) => (await fetch(origin + path, request)).json();
  await expect.poll(() => read('/api/ready'), { timeout: 180_000 }).toMatchObject({ mode: 'demo' });
  for (const offset of [0, 1, 2]) {
    const [script] = (await (await fetch(`http://localhost:${port + offset}`)).text()).match(/(?<=src=")\/[^"]+\.js/);
    expect((await fetch(`http://localhost:${port + offset}${script}`, { method: 'HEAD' })).status).toBe(200);
  }

  const paid = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"status":"succeeded"}' };
  const demo = {
    urls: { passenger: origin },
    accounts: await read('/demo/accounts'),
    now: async () => Date.now(),
    settlePayment: (id) => read(`/demo/bank/${id}`, paid),
  };
  const buyer = await signIn(demo);
  expect((await buyer.buy()).tickets).toMatchObject([{ status: 'valid' }]);
  const attachments = async () => (await read('/demo/mail')).items.flatMap((mail) => mail.attachments);
  await expect.poll(attachments).toContainEqual(expect.objectContaining({ contentType: 'application/pdf' }));

  // Workbooks are written and read in workers, which import their libraries from outside the bundle.
  const authorization = `Bearer ${(await signIn(demo, demo.accounts.operator)).token}`;
  const template = await fetch(`${origin}/api/office/imports/template`, { headers: { authorization } });
  const headers = { authorization, 'content-type': 'application/octet-stream' };
  const upload = { method: 'POST', headers, body: await template.arrayBuffer() };
  expect((await read('/api/office/imports?dryRun=true', upload)).problems).toMatchObject([{ code: 'no_rows' }]);
});
