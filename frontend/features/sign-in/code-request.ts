import { codeSentSchema, ONE_TIME_CODE, type CodeSent } from '@shared-recipe-shopping/core';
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

export function describeFailure(failure: Error) {
  if (!(failure instanceof RequestFailure)) return failure.message;
  const { code, message } = failure;
  return code === 'offline' ? `${message}. Check your connection and try again.` : `${message}.`;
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
