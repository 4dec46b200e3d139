import pg from 'pg';
import type { Logger } from 'pino';
import type { Channel, Database } from './database.ts';

const RECONNECT_PAUSE = 500;
const PING = { text: 'select 1', query_timeout: 5000 };

/** LISTEN and NOTIFY on a connection of their own, which is opened again whenever it breaks. */
export function openChannel(config: pg.ClientConfig, log: Logger): Channel & Pick<Database, 'isUp' | 'close'> {
  let client: pg.Client | null = null;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(onMessage: (payload: string) => void, onGap: () => void): Promise<void> {
    const fresh = new pg.Client({ ...config, pipeline: true });
    fresh.on('notification', ({ payload }) => onMessage(payload ?? ''));
    fresh.on('error', (error) => log.warn({ reason: error.message }, 'The channel between instances broke'));
    fresh.once('end', () => {
      client = null;
      // A failed attempt ends its client too, which schedules the next one.
      if (!isClosed) retry = setTimeout(() => connect(onMessage, onGap).then(onGap, () => {}), RECONNECT_PAUSE);
    });
    await fresh.connect();
    await fresh.query('listen river_ferry');
    client = fresh;
    if (isClosed) await fresh.end();
  }

  return {
    listen: connect,
    async send(payload) {
      if (!client) throw new Error('The channel between instances is down');
      await client.query({ name: 'notify', text: "select pg_notify('river_ferry', $1)", values: [payload] });
    },
    // A ping that times out also ends its connection, which is how one that died in silence gets replaced.
    isUp: async () => Boolean(await client?.query(PING).catch(() => null)),
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
