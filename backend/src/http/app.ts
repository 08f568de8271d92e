import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { LIMITS, MINUTE } from '@shared-recipe-shopping/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { ROUTE_GROUPS } from '../routes';
import { API_REPLY_HEADERS, type Api } from './api';
import { sendError } from './errors';
import { guardRoutes } from './guard';
import { serveWebApp } from './web-app';

export interface AppOptions {
  trustedProxies?: string[];
  /** The folder of the exported web app. */
  webRoot?: string;
  /** Runs before any route is added, for tools that list the routes. */
  beforeRoutes?(app: FastifyInstance): unknown;
}

const CONTENT_SECURITY = {
  'img-src': ["'self'", 'data:', 'blob:'],
  // https: lets a web app that was built with a Sentry DSN report to it.
  'connect-src': ["'self'", 'data:', 'blob:', 'https:'],
  'font-src': ["'self'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  // A home network may have no HTTPS.
  'upgrade-insecure-requests': null,
};

function acceptEmptyJsonBodies(app: FastifyInstance) {
  // Many clients name the content type on every request, also on those without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function buildApp(context: Context, { trustedProxies, webRoot, beforeRoutes }: AppOptions = {}) {
  const app = Fastify({
    logger: { level: 'error' },
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 2 * MINUTE,
    trustProxy: trustedProxies ?? false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas describe the API; checking each reply against them would cost more than making it.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  acceptEmptyJsonBodies(app);

  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_SECURITY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    errorHandler: (_error, socket) => socket.terminate(),
  });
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
