import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context, Routes } from '../http/context';
import { ApiError, tooOften, unavailable } from '../http/errors';
import { MINUTE_MS } from '../http/limits';
import { handleConnection } from './connection';
import { checkReachable } from './health';
import { Hub } from './hub';

const CLOSE_GOING_AWAY = 1001;
const CLOSE_TIMEOUT_MS = 2000;
const tags = ['Server'];

/** For the root, before any route: an upgrade to any address must be answered and closed. */
export async function acceptSockets(app: FastifyInstance, { limits }: Context): Promise<void> {
  const options = { maxPayload: limits.socketMessageBytes, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(websocket, {
    options,
    // `ws` has already begun to close the socket, with the code that fits the fault.
    errorHandler: (error, _socket, request) => request.log.debug({ err: error }, 'socket failed'),
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.close(CLOSE_GOING_AWAY);
      this.websocketServer.close();
      done();
    },
  });
}

export const liveRoutes: Routes = async (app, { context }) => {
  const { db, limits } = context;
  const hub = new Hub(context, app.log);
  context.onNotice((notice) => hub.hear(notice));
  const listener = await context.listen();
  app.addHook('onClose', async () => {
    await listener.stop();
    await hub.stop();
  });

  app.route({
    method: 'GET',
    url: '/stream',
    schema: { summary: 'Live events, over a WebSocket', tags },
    async preHandler({ ip }) {
      if (hub.audience.hasRoomFor(ip)) return;
      const message = 'The stream is crowded just now. Try again in a minute.';
      throw tooOften('socket_limit', message, Date.now() + MINUTE_MS);
    },
    handler() {
      throw new ApiError(426, 'upgrade_required', 'This address takes a WebSocket connection.');
    },
    wsHandler(socket, { socket: transport, ip: address, viewer }) {
      const tokenHash = viewer?.tokenHash ?? null;
      handleConnection(hub, socket, { transport, address, tokenHash }, limits);
    },
  });

  app.get(
    '/health',
    {
      config: { access: 'anonymous' },
      schema: {
        summary: 'Whether the database and live updates work',
        tags,
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await checkReachable(db);
      if (!listener.isConnected()) throw unavailable();
      return { status: 'ok' as const };
    },
  );
};
