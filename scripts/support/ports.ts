import { randomInt } from 'node:crypto';
import { createServer, type Server } from 'node:net';

// Below the range that systems hand to outgoing connections, so a port stays free while its server restarts.
const LOWEST_PORT = 20_000;
const BLOCKS = 1200;
const BLOCK_SIZE = 10;

function take(port: number): Promise<Server | null> {
  return new Promise((resolve) => {
    const listener = createServer((socket) => socket.destroy()).unref();
    listener.once('error', () => resolve(null));
    listener.listen(port, '127.0.0.1', () => resolve(listener));
  });
}

async function isFree(port: number): Promise<boolean> {
  const listener = await take(port);
  return listener !== null && new Promise((resolve) => listener.ref().close(() => resolve(true)));
}

/**
 * The first of up to nine consecutive free loopback ports. This process keeps listening on the tenth, which stops
 * any other test from choosing them before their server has started, or while it restarts.
 */
export async function freePorts(count = 1): Promise<number> {
  for (;;) {
    const first = LOWEST_PORT + randomInt(BLOCKS) * BLOCK_SIZE;
    if (!(await take(first + BLOCK_SIZE - 1))) continue;
    const answers = await Promise.all(Array.from({ length: count }, (_, offset) => isFree(first + offset)));
    if (answers.every(Boolean)) return first;
  }
}
