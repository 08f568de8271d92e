import { SECOND } from '@shared-recipe-shopping/core';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const DRAIN_TIME = 5 * SECOND;
const SWEEP_INTERVAL = 25;

/** Makes `app.close()` wait for the requests in progress and for nothing else, and not for long. */
export function drainOnClose(app: FastifyInstance) {
  const connections = new Set<Socket>();
  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  app.addHook('preClose', async () => {
    const deadline = performance.now() + DRAIN_TIME;
    const sweeping = setInterval(() => {
      // Node does this only once, and does not count a connection that has yet to send anything as idle.
      app.server.closeIdleConnections();
      for (const connection of connections)
        if (connection.bytesRead === 0 || performance.now() > deadline) connection.destroy();
      if (connections.size === 0) clearInterval(sweeping);
    }, SWEEP_INTERVAL);
  });
}
