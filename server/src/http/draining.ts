import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const CHECK_MS = 50;
const DEADLINE_MS = 20_000;

/**
 * As the server stops, lets requests finish and ends each connection once it is idle. Node alone
 * would wait out those that are kept alive after their last request, or that never sent one.
 */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  const connections = new Set<Socket>();
  server.on('connection', (socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
  });
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    const deadline = Date.now() + DEADLINE_MS;
    timer = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of connections) {
        if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
      }
    }, CHECK_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
