import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import { InvalidArgumentError } from 'commander';
import { StartError } from '../infra/settings.ts';

/** Each web app keeps its own storage, so each needs an origin. They take consecutive ports, in this order. */
export const WEB_APPS = ['passenger', 'captain', 'office'] as const;
export type WebApp = (typeof WEB_APPS)[number];

export const portOf = (app: WebApp, firstPort: number): number => firstPort + WEB_APPS.indexOf(app);

export function parseFirstPort(text: string): number {
  const [port, highest] = [Number(text), 65_536 - WEB_APPS.length];
  if (!/^\d+$/.test(text) || port < 1 || port > highest)
    throw new InvalidArgumentError(`Give a number from 1 to ${highest}.`);
  return port;
}

export interface Origins {
  /** From now on requests and WebSockets go to `target`, which itself listens nowhere. */
  open(target: Server): void;
  /** Takes no more connections, and waits for the requests under way. WebSockets are the target's to close. */
  close(): Promise<void>;
}

// Longer than a proxy's or a browser's idle time, so that it is never the server that hangs up on a request.
const KEEP_ALIVE_MS = 72_000;
const NO_SUCH_ADDRESS = ['EADDRNOTAVAIL', 'EAFNOSUPPORT'];

/** How the person who starts the server sets its host and port. */
interface Names {
  host: string;
  port: string;
}

function explain(
  error: NodeJS.ErrnoException,
  host: string,
  port: number,
  firstPort: number,
  names: Names,
): StartError {
  const needed = `ports ${firstPort} to ${firstPort + WEB_APPS.length - 1} are needed`;
  if (error.code === 'EADDRINUSE') {
    return new StartError(
      `Port ${port} is in use and ${needed}: stop what holds it, or choose others with ${names.port}.`,
    );
  }
  return new StartError(
    `Cannot listen on ${host}, port ${port} (${error.code}): check ${names.host} and ${names.port}.`,
  );
}

/** Takes the ports at once, so that a busy one is told before any slow work, and answers 503 until opened. */
export async function claimOrigins(host: string, firstPort: number, names: Names): Promise<Origins> {
  let target: Server | undefined;
  const listeners: Server[] = [];
  const underWay = new Set<ServerResponse>();

  function createListener(): Server {
    return createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
      underWay.add(response.once('close', () => underWay.delete(response)));
      if (target) return void target.emit('request', request, response);
      response.writeHead(503, { 'content-type': 'application/json', 'retry-after': '1' });
      response.end(JSON.stringify({ code: 'starting', message: 'The server is starting.' }));
    }).on('upgrade', (request, socket, head) => {
      if (!target?.emit('upgrade', request, socket, head)) socket.destroy();
    });
  }

  // A browser may take `localhost` for either address; a machine need not have the second.
  const addresses = host === 'localhost' ? ['127.0.0.1', '::1'] : [host];
  for (const port of WEB_APPS.map((app) => portOf(app, firstPort))) {
    for (const [index, address] of addresses.entries()) {
      const listener = createListener();
      try {
        await once(listener.listen(port, address), 'listening');
        listeners.push(listener);
      } catch (thrown) {
        const error = thrown as NodeJS.ErrnoException;
        if (index === 0 || !NO_SUCH_ADDRESS.includes(error.code ?? ''))
          throw explain(error, host, port, firstPort, names);
      }
    }
  }

  return {
    open(server) {
      target = server;
    },
    async close() {
      for (const listener of listeners) listener.close();
      await Promise.allSettled([...underWay].map((response) => once(response, 'close')));
    },
  };
}
