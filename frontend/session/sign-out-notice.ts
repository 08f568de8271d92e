import { DAY, sessionEndSchema, userSchema, type TokenRefusal } from '@shared-recipe-shopping/core';
import { z } from 'zod';

/** Why the server signed this device out. It is kept until the next sign-in. */
export const signOutNoticeSchema = z.object({
  reason: z.enum([...sessionEndSchema.shape.reason.options, 'notOnRecord', 'clockAhead']).optional(),
  newAddress: z.string().optional(),
  unsent: z.number(),
  /** Whose copy of the server's data stays on the device, since a restore may have taken more than the session. */
  copyKeptFor: userSchema.pick({ id: true, email: true }).optional(),
});
export type SignOutNotice = z.infer<typeof signOutNoticeSchema>;

export function noticeOf(refusal: TokenRefusal | undefined, unsent: number): SignOutNotice {
  if (!refusal?.ended) return { reason: refusal && 'notOnRecord', unsent };
  const { reason, endedAt, newAddress } = refusal.ended;
  const liesAhead = reason === 'idle' && Date.parse(endedAt) > Date.now() + DAY;
  return { reason: liesAhead ? 'clockAhead' : reason, newAddress, unsent };
}

/** A session that only a wrong clock has ended stays on the device, and is taken up again when it works. */
export const isSuspension = (notice: SignOutNotice | undefined) => notice?.reason === 'clockAhead';
