import helmet from 'helmet';
import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

const CONTENT_SECURITY = {
  'img-src': ["'self'", 'data:', 'blob:'],
  // Safari before 15.4 does not count the page's own socket as 'self', and behind a proxy the server may
  // not know its public name. https: lets a web app that was built with a Sentry DSN report to it.
  'connect-src': ["'self'", 'data:', 'blob:', 'https:', 'ws:', 'wss:'],
  'font-src': ["'self'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  // A home network may have no HTTPS.
  'upgrade-insecure-requests': null,
};

// The headers are the same for every reply, so helmet runs once, on a reply that is never sent.
const specimen = new ServerResponse(new IncomingMessage(new Socket()));
helmet({
  contentSecurityPolicy: { directives: CONTENT_SECURITY },
  strictTransportSecurity: { includeSubDomains: false },
})(specimen.req, specimen, () => {});

export const SECURITY_HEADERS = { ...specimen.getHeaders() };
