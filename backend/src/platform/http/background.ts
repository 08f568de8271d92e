import type { FastifyRequest } from 'fastify';
import { logFailure } from './errors';

const underWay = new Set<Promise<unknown>>();

/** For work that a request starts and its reply does not wait for. A failure is logged. */
export function inBackground(request: FastifyRequest, work: Promise<unknown>) {
  const watched = work.catch((error) => logFailure(error, request)).finally(() => underWay.delete(watched));
  underWay.add(watched);
}

export const backgroundWork = () => Promise.all(underWay);
