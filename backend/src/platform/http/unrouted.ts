import type { ErrorReply } from '@shared-recipe-shopping/core';
import type { ConnectionError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { API_REPLY_HEADERS, JSON_TYPE } from './api';
import { sendError } from './errors';
import { SECURITY_HEADERS } from './security-headers';

const PARSER_FAULTS: Record<string, [status: number, message: string]> = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'The request took too long to arrive'],
  HPE_HEADER_OVERFLOW: [431, "The request's address and headers are too long"],
};

/** Answers what Node could not read as HTTP. */
export function refuseUnreadable({ code }: ConnectionError, connection: Socket) {
  const [status, message] = PARSER_FAULTS[code] ?? [400, 'The request could not be read'];
  const body = JSON.stringify({ error: { code: 'bad_request', message } } satisfies ErrorReply);
  const headers = Object.entries({
    ...API_REPLY_HEADERS,
    'content-type': JSON_TYPE,
    'content-length': body.length,
    connection: 'close',
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  if (connection.writable)
    connection.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers.join('')}\r\n${body}`);
  connection.destroy();
}

/** Answers an address that the router could not read. No hook runs for such a request. */
export function refuseAddress(error: Error, request: FastifyRequest, reply: FastifyReply) {
  // Node has let go of a connection that asked for an upgrade, and would never close it.
  if (request.headers.upgrade) reply.raw.once('finish', () => request.socket.destroySoon());
  sendError(error, request, reply.headers(SECURITY_HEADERS));
}
