import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import type { Duplex } from 'node:stream';

export type LinkState = 'up' | 'no-websocket' | 'down';

/** One person's way to the server. */
export interface Link {
  proxyUrl: string;
  set(state: LinkState): void;
  close(): void;
}

export function isLoopback(url: string): boolean {
  return URL.canParse(url) && ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

/**
 * A forward proxy that can really be cut. Playwright's own offline switch leaves open WebSockets alive
 * and misses service workers. It also carries nothing to any host but this one.
 */
export async function openLink(): Promise<Link> {
  let state: LinkState = 'up';
  const tunnels = new Set<Duplex>();

  const proxy = createServer((incoming, reply) => {
    const { url = '', method, headers } = incoming;
    if (state === 'down' || !isLoopback(url)) return void reply.destroy();
    const onward = request(url, { method, headers, agent: false }, (response) => {
      response.on('error', () => reply.destroy());
      response.pipe(reply.writeHead(response.statusCode ?? 502, response.rawHeaders));
    });
    incoming.pipe(onward.on('error', () => reply.destroy()));
  });

  // A browser sends WebSockets through a proxy as CONNECT tunnels.
  proxy.on('connect', ({ url }, browser) => {
    const target = `http://${url}`;
    if (state !== 'up' || !isLoopback(target)) return void browser.destroy();
    const server = connect(Number(new URL(target).port), 'localhost', () => {
      browser.write('HTTP/1.1 200 Connection Established\r\n\r\n');
      browser.pipe(server).pipe(browser);
    });
    const end = (): void => {
      tunnels.delete(browser);
      browser.destroy();
      server.destroy();
    };
    tunnels.add(browser);
    for (const side of [browser, server]) side.on('error', end).on('close', end);
  });

  function set(next: LinkState): void {
    state = next;
    if (state !== 'up') for (const tunnel of tunnels) tunnel.destroy();
    if (state === 'down') proxy.closeAllConnections();
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    proxyUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    set,
    close() {
      set('down');
      proxy.close();
    },
  };
}
