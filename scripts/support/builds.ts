import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { globSync } from 'tinyglobby';
import { type Outcome, ROOT, runCommand, runStep } from './commands.ts';

interface Target {
  label: string;
  inputs: string[];
  output: string;
  build(): Promise<Outcome>;
}

const SHARED_INPUTS = ['package-lock.json', 'packages/*/{package.json,src/**}'];
const NOT_INPUTS = [
  '**/{node_modules,dist,android,ios,testing}/**',
  '**/*.test.*',
  '**/*.tsbuildinfo',
  '**/expo-env.d.ts',
];

function phoneApp(role: string): Target {
  return {
    label: `the ${role} app`,
    inputs: ['apps/mobile/**'],
    output: `apps/mobile/dist/${role}/index.html`,
    build: () => runCommand(['npm', 'run', 'build:web', '-w', 'apps/mobile', '--', role]),
  };
}

const TARGETS = {
  server: {
    label: 'the server',
    inputs: ['apps/server/**', 'package.json', 'scripts/support/bundle-server.ts'],
    output: 'dist/river-ferry.js',
    async build() {
      const { bundleServer } = await import('./bundle-server.ts');
      await bundleServer();
      return { ok: true, output: '' };
    },
  },
  passenger: phoneApp('passenger'),
  captain: phoneApp('captain'),
  office: {
    label: 'the back office',
    inputs: ['apps/office/**'],
    output: 'apps/office/dist/index.html',
    build: () => runCommand(['npm', 'run', 'build', '-w', 'apps/office']),
  },
} satisfies Record<string, Target>;

export type TargetName = keyof typeof TARGETS;
export const ALL_TARGETS = Object.keys(TARGETS) as TargetName[];

export function parseTargets(names: string[]): TargetName[] {
  const unknown = names.find((name) => !(name in TARGETS));
  if (unknown) throw new Error(`There is nothing to build named "${unknown}". Choose from: ${ALL_TARGETS.join(', ')}.`);
  return names as TargetName[];
}

/** A digest of everything that a target is built from. It goes by content, since a checkout changes file times. */
export function fingerprint(name: TargetName): string {
  const digest = createHash('sha1');
  for (const file of globSync([...TARGETS[name].inputs, ...SHARED_INPUTS], { cwd: ROOT, ignore: NOT_INPUTS }).sort()) {
    digest.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  }
  return digest.digest('hex');
}

async function buildIfStale(name: TargetName): Promise<boolean> {
  const target: Target = TARGETS[name];
  const stamp = join(ROOT, '.cache', 'builds', name);
  const wanted = fingerprint(name);
  if (existsSync(join(ROOT, target.output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return true;

  rmSync(stamp, { force: true });
  const { ok, output } = await runStep(`Building ${target.label}`, 1, target.build);
  if (!ok) {
    console.error(output);
    return false;
  }
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
  return true;
}

const builds = new Map<TargetName, Promise<boolean>>();

/** Builds the stale ones among the targets, side by side and once each. Says whether all are now fresh. */
export async function buildStale(names: TargetName[]): Promise<boolean> {
  for (const name of names) if (!builds.has(name)) builds.set(name, buildIfStale(name));
  return (await Promise.all(names.map((name) => builds.get(name)))).every(Boolean);
}
