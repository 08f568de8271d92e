import {
  Refusal,
  RuleViolation,
  SECOND,
  type ErrorReply,
  type TokenRefusal,
} from '@shared-recipe-shopping/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { DatabaseUnavailable, isFullDisk } from '../database/database';
import { API_REPLY_HEADERS } from './api';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs?: number,
    /** Goes into the reply beside `error`. */
    readonly details?: object,
  ) {
    super(message);
  }
}

export const refusedToken = (why?: TokenRefusal) =>
  new ApiError(401, 'not_signed_in', 'Sign in to continue', undefined, why);
export const notSignedIn = () => refusedToken();
export const notAMember = () => new ApiError(403, 'not_a_member', 'You are not a member of this household');
export const notFound = (message: string) => new ApiError(404, 'not_found', message);
export const storageFull = (message = "The server's disk is full, so nothing was saved") =>
  new ApiError(507, 'storage_full', message);

const REQUEST_FAULTS: Record<string, string> = {
  FST_ERR_BAD_URL: 'The address is not valid',
  FST_ERR_MAX_PARAM_LENGTH: 'The address is too long',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request is not valid JSON',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request as application/json',
};

function explain(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError(error.status, error.code, error.message);
  if (error instanceof RuleViolation) return new ApiError(409, 'limit_reached', error.message);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return new ApiError(413, 'bad_request', `A request can be at most ${megabytes} MB`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      'bad_request',
      REQUEST_FAULTS[error.code] ?? 'The request could not be read',
    );
  }
  if (error instanceof DatabaseUnavailable)
    return new ApiError(503, 'database_unavailable', 'The database does not answer. Try again in a moment');
  if (isFullDisk(error)) return storageFull();
  return new ApiError(500, 'server_error', 'The server had a problem. Try again in a moment');
}

// During an outage every request fails alike, and must not fill the disk with it.
const loggedLately = new LRUCache<string, true>({ max: 100, ttl: 10 * SECOND });

/** The route's pattern and the stack only: URLs hold share codes, and database errors carry row values. */
export function logFailure({ message, stack }: Error, request: FastifyRequest) {
  const route = `${request.method} ${request.routeOptions.url}`;
  if (loggedLately.has(route + message)) return;
  loggedLately.set(route + message, true);
  request.log.error({ route, stack }, 'Request failed');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, retryAfterMs, details } = explain(error as FastifyError, request);
  if (status === 507 || (status >= 500 && !(error instanceof ApiError))) logFailure(error, request);
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.max(1, Math.ceil(retryAfterMs / SECOND)));
  return reply
    .code(status)
    .headers(API_REPLY_HEADERS)
    .send({ error: { code, message }, ...details } satisfies ErrorReply);
}
