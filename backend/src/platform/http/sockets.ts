import websocket from '@fastify/websocket';
import { SECOND } from '@shared-recipe-shopping/core';
import type { FastifyInstance } from 'fastify';

const MAX_MESSAGE_BYTES = 1024;
const GOING_AWAY = 1001;

/** Lets routes take WebSockets, and bounds what any one of them can cost. */
export async function acceptSockets(app: FastifyInstance) {
  // Without closeTimeout, a peer that ignores the closing handshake is kept for 30 seconds.
  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: SECOND };
  await app.register(websocket, {
    options,
    errorHandler: (_error, socket) => socket.terminate(),
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.close(GOING_AWAY)),
  });
}
