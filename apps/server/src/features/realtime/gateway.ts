import { CLOSE_CODES, MAX_SOCKETS_PER_USER, RATE_WINDOW } from '@river-ferry/contract/realtime';
import { Semaphore } from 'async-mutex';
import { type Cancel, repeat } from '../../infra/clock.ts';
import type { App } from '../../infra/feature.ts';
import { Connection, type Host, type Wire } from './connection.ts';
import type { ReportHandler } from './reports.ts';

const MAX_CHECKS_AT_ONCE = 4;

/** All of one instance's sockets. One timer serves them all. */
export interface Gateway {
  accept(wire: Wire): Connection;
  /** Resolves when every frame that has arrived so far is dealt with. */
  settled(): Promise<void>;
  close(): Promise<void>;
}

export function createGateway(app: App, reports: readonly ReportHandler[]): Gateway {
  const connections = new Set<Connection>();
  const socketCounts = new Map<string, number>();
  const checks = new Semaphore(MAX_CHECKS_AT_ONCE);
  let isClosed = false;

  function count(userId: string, change: number): void {
    const sockets = (socketCounts.get(userId) ?? 0) + change;
    if (sockets > 0) socketCounts.set(userId, sockets);
    else socketCounts.delete(userId);
  }

  function admit(userId: string): Cancel | null {
    if (socketCounts.get(userId) === MAX_SOCKETS_PER_USER) return null;
    count(userId, 1);
    return () => count(userId, -1);
  }

  const host: Host = {
    app,
    reports,
    admit,
    read: (work) => checks.runExclusive(() => app.read(work)),
    onEnd: (connection) => connections.delete(connection),
  };
  const stopTicking = repeat(app.timers, RATE_WINDOW, async () => {
    for (const connection of connections) connection.tick();
  });
  const stopWatchingGaps = app.hub.onGap(() => {
    for (const connection of connections) connection.catchUp();
  });
  const settled = async (): Promise<void> => void (await Promise.all([...connections].map((one) => one.settled())));

  return {
    accept(wire) {
      const connection = new Connection(host, wire);
      connections.add(connection);
      if (isClosed) connection.close(CLOSE_CODES.goingAway);
      return connection;
    },
    settled,
    async close() {
      isClosed = true;
      stopWatchingGaps();
      const underWay = settled();
      for (const connection of connections) connection.close(CLOSE_CODES.goingAway);
      await Promise.all([underWay, stopTicking()]);
    },
  };
}
