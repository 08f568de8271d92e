import {
  codeSentSchema,
  deviceListSchema,
  sessionCheckSchema,
  signInReplySchema,
  userSchema,
  type AgreedExits,
  type profileSchema,
  type signInSchema,
} from '@shared-recipe-shopping/core';
import type { z } from 'zod';
import { defineCall } from './call';

export const accountCalls = {
  sendSignInCode: (email: string) =>
    defineCall({ method: 'POST', url: '/auth/code', data: { email }, reply: codeSentSchema }),
  signIn: (data: z.input<typeof signInSchema>) =>
    defineCall({ method: 'POST', url: '/auth/verify', data, reply: signInReplySchema }),
  signOut: () => defineCall({ method: 'POST', url: '/auth/sign-out' }),

  checkSession: () => defineCall({ url: '/auth/session', reply: sessionCheckSchema }),
  changeProfile: (data: z.input<typeof profileSchema>) =>
    defineCall({ method: 'PATCH', url: '/me', data, reply: userSchema }),

  listDevices: () => defineCall({ url: '/me/sessions', reply: deviceListSchema }),
  endSession: (sessionId: string) => defineCall({ method: 'DELETE', url: `/me/sessions/${sessionId}` }),
  endOtherSessions: () => defineCall({ method: 'POST', url: '/me/sessions/end-others' }),

  sendApprovalCode: (email: string) =>
    defineCall({ method: 'POST', url: '/me/email/approval-code', data: { email }, reply: codeSentSchema }),
  approveAddress: (email: string, code: string) =>
    defineCall({ method: 'POST', url: '/me/email/approval', data: { email, code } }),
  sendAddressCode: (email: string) =>
    defineCall({ method: 'POST', url: '/me/email/code', data: { email }, reply: codeSentSchema }),
  changeAddress: (email: string, code: string) =>
    defineCall({ method: 'PUT', url: '/me/email', data: { email, code }, reply: userSchema }),

  sendDeletionCode: () => defineCall({ method: 'POST', url: '/me/deletion/code', reply: codeSentSchema }),
  deleteAccount: (code: string, agreed: AgreedExits) =>
    defineCall({ method: 'POST', url: '/me/deletion', data: { code, agreed } }),
};
