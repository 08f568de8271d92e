import { LIMITS, MINUTE } from '@shared-recipe-shopping/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { guardRoutes } from './platform/access/guard';
import type { Context } from './platform/context';
import { API_REPLY_HEADERS, type Api } from './platform/http/api';
import { drainOnClose } from './platform/http/draining';
import { sendError } from './platform/http/errors';
import { reportIgnoredForwarding } from './platform/http/forwarded-headers';
import { readRequestsStrictly } from './platform/http/reading-requests';
import { SECURITY_HEADERS } from './platform/http/security-headers';
import { acceptSockets } from './platform/http/sockets';
import { refuseAddress, refuseUnreadable } from './platform/http/unrouted';
import { serveWebApp } from './platform/http/web-app';
import { ROUTE_GROUPS } from './routes';

interface AppOptions {
  trustedProxies?: string[];
  /** The folder of the exported web app. */
  webRoot?: string;
  /** Runs before any route is added, for tools that list the routes. */
  beforeRoutes?(app: FastifyInstance): unknown;
}

export async function buildApp(context: Context, { trustedProxies, webRoot, beforeRoutes }: AppOptions = {}) {
  const app = Fastify({
    logger: { level: 'error', stream: process.stderr },
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 2 * MINUTE,
    // Also ends a reply that its client has stopped reading.
    connectionTimeout: 2 * MINUTE,
    // A request that arrives on an open connection during a stop is served like any other.
    return503OnClosing: false,
    trustProxy: trustedProxies ?? false,
    frameworkErrors: refuseAddress,
    clientErrorHandler: refuseUnreadable,
  });
  readRequestsStrictly(app);
  // Reply schemas describe the API; checking each reply against them would cost more than making it.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  drainOnClose(app);
  reportIgnoredForwarding(app);

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  await acceptSockets(app);
  await beforeRoutes?.(app);

  await app.register(
    async (api: Api) => {
      api.addHook('onRequest', (_request, reply, done) => {
        reply.headers(API_REPLY_HEADERS);
        done();
      });
      guardRoutes(api, context);
      for (const addRoutes of ROUTE_GROUPS) await addRoutes(api, context);
    },
    { prefix: '/api' },
  );
  await serveWebApp(app, webRoot);
  return app;
}
