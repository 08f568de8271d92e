import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

// The export puts a content hash in every name under these folders.
const HASHED_FILE = /[\\/](_expo[\\/]static|assets)[\\/]/;

/** Serves the exported web app. Any other page address gets the app too, which routes it. */
export async function serveWebApp(app: FastifyInstance, webRoot: string | undefined) {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const hashed = HASHED_FILE.test(path.slice(webRoot.length - 1));
        reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !/^\/(api|_expo|assets)(\/|\?|$)/.test(request.url);
    if (!webRoot || !isPage) throw notFound('There is nothing at this address');
    return reply.sendFile('index.html');
  });
}
