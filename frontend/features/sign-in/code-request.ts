import {
  codeSentSchema,
  countOf,
  HOUR,
  MINUTE,
  ONE_TIME_CODE,
  SECOND,
  type CodeSent,
} from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { RequestFailure } from '@/api/client';

/** How the latest request for a code went. */
export const codeRequestSchema = z.object({
  email: z.string(),
  /** Unknown until a request has succeeded. */
  delivery: codeSentSchema.shape.delivery.optional(),
  resendAt: z.number(),
  failure: z.string().optional(),
  /** Refused by a limit, so an earlier code may be waiting in the mailbox. */
  limited: z.boolean().optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Rounded up, so that whoever waits this long is let in. */
export function describeWait(ms: number) {
  if (ms <= MINUTE) return countOf(Math.ceil(ms / SECOND), 'second');
  return ms <= 2 * HOUR ? countOf(Math.ceil(ms / MINUTE), 'minute') : countOf(Math.ceil(ms / HOUR), 'hour');
}

export function describeFailure(failure: Error) {
  if (!(failure instanceof RequestFailure)) return failure.message;
  const { code, message, retryAfterMs } = failure;
  if (code === 'offline') return `${message}. Check your connection and try again.`;
  // Burnt codes do not come back, however long one waits.
  if (retryAfterMs && code !== 'codes_burnt')
    return `${message}. Try again in ${describeWait(retryAfterMs)}.`;
  return `${message}.`;
}

export const requestCode = (
  email: string,
  send: (email: string) => Promise<CodeSent>,
): Promise<CodeRequest> =>
  send(email).then(
    ({ delivery }) => ({ email, delivery, resendAt: Date.now() + ONE_TIME_CODE.resendAfterMs }),
    (failure: RequestFailure) => ({
      email,
      resendAt: Date.now() + (failure.retryAfterMs ?? 0),
      failure: describeFailure(failure),
      limited: failure.status === 429,
    }),
  );
