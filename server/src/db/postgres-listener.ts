import pg from 'pg';
import type { Listener } from './engine';
import { ConnectionLost } from './errors';

const RETRY_MS = 500;
const PROBE_MS = 10_000;

interface Handlers {
  onMessage(payload: string): void;
  /** Called once it listens again after a cut. PostgreSQL replays nothing that was missed. */
  onReturn(): void;
}

/** Keeps one LISTEN connection up until it is stopped. */
export async function listenOnChannel(
  options: pg.ClientConfig,
  channel: string,
  { onMessage, onReturn }: Handlers,
): Promise<Listener> {
  let current: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const client = new pg.Client({ ...options, query_timeout: PROBE_MS });
    client.on('error', () => drop(client)).on('end', () => drop(client));
    client.on('notification', ({ payload }) => payload && onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      void client.end();
      throw new ConnectionLost(error);
    }
    if (stopped) await client.end();
    else current = client;
  }

  function reconnectSoon(): void {
    if (!stopped) retry = setTimeout(() => connect().then(onReturn, reconnectSoon), RETRY_MS);
  }

  function drop(client: pg.Client): void {
    if (client !== current) return;
    current = undefined;
    void client.end();
    reconnectSoon();
  }

  await connect();
  // A connection that only listens would never notice a cut that sends no packet.
  const probe = setInterval(() => {
    const client = current;
    client?.query(`listen ${channel}`).catch(() => drop(client));
  }, PROBE_MS);

  return {
    isConnected: () => current !== undefined,
    async stop() {
      stopped = true;
      clearInterval(probe);
      clearTimeout(retry);
      await current?.end();
    },
  };
}
