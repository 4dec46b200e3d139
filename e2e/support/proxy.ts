import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type Server } from 'node:http';
import { freePorts } from '../../scripts/support/ports.ts';

export interface ReverseProxy {
  firstPort: number;
  close(): void;
}

/** Stands where the TLS proxy would: its nth port goes to the nth of `targets`, and it names the client. */
export async function startReverseProxy(targets: number[]): Promise<ReverseProxy> {
  const firstPort = await freePorts(targets.length);

  function onwardOf({ method, url: path, headers, socket }: IncomingMessage, port: number) {
    const forwarded = { ...headers, 'x-forwarded-for': socket.remoteAddress };
    return request({ host: '127.0.0.1', port, method, path, headers: forwarded, agent: false });
  }

  function serverFor(port: number): Server {
    return createServer((incoming, reply) => {
      const onward = onwardOf(incoming, port).on('error', () => reply.destroy());
      onward.on('response', (response) =>
        response.pipe(reply.writeHead(response.statusCode ?? 502, response.rawHeaders)),
      );
      incoming.pipe(onward);
    }).on('upgrade', (incoming, client) => {
      const onward = onwardOf(incoming, port).on('error', () => client.destroy());
      client.on('error', () => onward.destroy());
      onward.on('upgrade', ({ headers }, server, head) => {
        const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
        client.write(`HTTP/1.1 101 Switching Protocols\r\n${lines.join('')}\r\n`);
        client.write(head);
        server.on('error', () => client.destroy());
        client.on('close', () => server.destroy());
        client.pipe(server).pipe(client);
      });
      onward.end();
    });
  }

  const servers = targets.map((port, index) => serverFor(port).listen(firstPort + index, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  return {
    firstPort,
    close() {
      for (const server of servers) server.close().closeAllConnections();
    },
  };
}
