import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

// Below the range that systems hand to outgoing connections, so a port stays free while its server restarts.
const LOWEST_PORT = 20_000;
const HIGHEST_PORT = 32_000;

function isFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer();
    probe.once('error', () => resolve(false));
    probe.listen(port, '127.0.0.1', () => probe.close(() => resolve(true)));
  });
}

/** The first of `count` consecutive loopback ports that are free right now. */
export async function freePorts(count = 1): Promise<number> {
  for (;;) {
    const first = randomInt(LOWEST_PORT, HIGHEST_PORT);
    const answers = await Promise.all(Array.from({ length: count }, (_, offset) => isFree(first + offset)));
    if (answers.every(Boolean)) return first;
  }
}
