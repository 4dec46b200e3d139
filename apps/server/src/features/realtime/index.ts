import { MAX_FRAME_BYTES, SOCKET_PATH } from '@river-ferry/contract/realtime';
import { WebSocketServer } from 'ws';
import type { Feature } from '../../infra/feature.ts';
import { createGateway } from './gateway.ts';
import type { ReportHandler } from './reports.ts';

export { handleReport } from './reports.ts';

/** The socket. It takes upgrades from the HTTP server directly, so that an open socket keeps no request alive. */
export function realtimeFeature(reports: readonly ReportHandler[]): Feature {
  return {
    mount(server, app) {
      const gateway = createGateway(app, reports);
      // The way in for a client in the same process, such as a simulated phone.
      server.decorate('gateway', gateway);
      const sockets = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_FRAME_BYTES });

      server.server.on('upgrade', (request, stream, head) => {
        sockets.handleUpgrade(request, stream, head, (socket) => {
          const connection = gateway.accept(socket);
          socket.on('message', (data) => connection.receive(data.toString()));
          socket.on('close', () => connection.end());
          // An oversized or broken frame. The library has already closed the socket with a code that says so.
          socket.on('error', () => connection.end());
        });
      });

      server.addHook('preClose', async () => {
        await gateway.close();
        // A peer that never answers the close must not hold up a restart.
        for (const socket of sockets.clients) socket.terminate();
        sockets.close();
      });
    },
  };
}
