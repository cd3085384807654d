import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export interface Relay {
  /** The database's address, by way of the relay. */
  url: string;
  cut(): void;
  mend(): void;
}

/** Stands between a server and the test database, so that a test can cut the line. */
export async function relayTo(databaseUrl: string): Promise<Relay> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  const cut = (): void => {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  };
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return { url: url.href, cut, mend: () => void (isCut = false) };
}
