import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import profiles from '../profiles.json' with { type: 'json' };

export type Role = keyof typeof profiles;

export const ROLES = Object.keys(profiles) as Role[];
export const appFolder = fileURLToPath(new URL('..', import.meta.url));
export const resolveModule = createRequire(import.meta.url).resolve;

/** Runs Expo's command line for one app, with no network, and throws with its output if it fails. */
export function runExpo(role: Role, args: string[], cwd: string = appFolder): void {
  const run = spawnSync(process.execPath, [resolveModule('expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    env: { ...process.env, APP_ROLE: role, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  if (run.status !== 0) {
    throw new Error(`"expo ${args.join(' ')}" failed for the ${role} app:\n${run.stdout}\n${run.stderr}`);
  }
}
