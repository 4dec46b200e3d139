import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { resolveModule } from './expo.mts';

const COMPILERS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** Turns a bundle into bytecode, which fails on syntax or a regular expression that a phone can't run. Says how it went. */
export function compileWithHermes(bundle: string): string {
  const machine = `${process.platform} ${process.arch}`;
  const compiler = COMPILERS[machine];
  if (!compiler) return `not compiled: Hermes has no compiler for ${machine}`;
  const hermesc = join(dirname(resolveModule('hermes-compiler/package.json')), 'hermesc', compiler);
  const out = `${bundle}.hbc`;
  // The optimiser takes most of the time and refuses nothing more.
  const run = spawnSync(hermesc, ['-emit-binary', '-O0', '-w', '-out', out, bundle], { encoding: 'utf8' });
  if (run.status !== 0) throw new Error(`Hermes can't compile ${bundle}:\n${run.error ?? run.stderr}`);
  return `${(statSync(out).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}
