import type { FastifyInstance } from 'fastify';

const CLIENT_HEADERS = ['x-forwarded-for', 'x-real-ip', 'forwarded'];

/** Says once that a proxy names its clients in vain, since they then share one client's limits. */
export function reportIgnoredForwarding(app: FastifyInstance) {
  let reported = false;
  app.addHook('onRequest', (request, _reply, done) => {
    const header = !reported && CLIENT_HEADERS.find((name) => name in request.headers);
    if (header && (request.ips?.length ?? 1) === 1) {
      reported = true;
      const remedy = header === 'x-forwarded-for' ? 'add it to TRUST_PROXY' : 'make it send X-Forwarded-For';
      request.log.error(
        `The ${header} header from ${request.ip} is ignored. If that is your proxy, ${remedy}: until then, everyone behind it shares one client's limits`,
      );
    }
    done();
  });
}
