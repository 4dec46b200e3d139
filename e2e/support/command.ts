import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../../scripts/support/commands.ts';

export interface RunningCommand {
  pid: number | undefined;
  /** What it has printed so far, on both streams. */
  output(): string;
  /** Its exit code, or null when a signal ended it. */
  exited: Promise<number | null>;
  /** Resolves once the origin's `/api/ready` answers 200; rejects with the output if the command ends first. */
  ready(origin: string): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built `river-ferry` command. It never inherits the developer's own database. */
export function riverFerry(args: string[], env: NodeJS.ProcessEnv = {}, cwd = ROOT): RunningCommand {
  const child = spawn(process.execPath, [join(ROOT, 'dist/river-ferry.js'), ...args], {
    cwd,
    env: { ...process.env, NODE_OPTIONS: undefined, DATABASE_URL: undefined, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  const abandon = (): boolean => child.kill('SIGKILL');
  process.once('exit', abandon);
  const exited = once(child, 'close').then(() => {
    process.off('exit', abandon);
    return child.exitCode;
  });

  return {
    pid: child.pid,
    output: () => output,
    exited,
    async ready(origin) {
      while (child.exitCode === null && child.signalCode === null) {
        const response = await fetch(`${origin}/api/ready`).catch(() => undefined);
        await response?.arrayBuffer();
        if (response?.ok) return;
        await sleep(50);
      }
      await exited;
      throw new Error(`river-ferry ended before it was ready:\n${output}`);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
