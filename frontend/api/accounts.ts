import type {
  AgreedExits,
  CodeSent,
  DeviceList,
  profileSchema,
  SessionCheck,
  SignInReply,
  signInSchema,
  User,
} from '@shared-recipe-shopping/core';
import type { z } from 'zod';
import type { Call } from './call';

export const accountCalls = {
  sendSignInCode: (email: string): Call<CodeSent> => ({ method: 'POST', url: '/auth/code', data: { email } }),
  signIn: (data: z.input<typeof signInSchema>): Call<SignInReply> => ({
    method: 'POST',
    url: '/auth/verify',
    data,
  }),
  signOut: (): Call => ({ method: 'POST', url: '/auth/sign-out' }),

  checkSession: (): Call<SessionCheck> => ({ url: '/auth/session' }),
  changeProfile: (data: z.input<typeof profileSchema>): Call<User> => ({ method: 'PATCH', url: '/me', data }),

  listDevices: (): Call<DeviceList> => ({ url: '/me/sessions' }),
  endSession: (sessionId: string): Call => ({ method: 'DELETE', url: `/me/sessions/${sessionId}` }),
  endOtherSessions: (): Call => ({ method: 'POST', url: '/me/sessions/end-others' }),

  sendApprovalCode: (email: string): Call<CodeSent> => ({
    method: 'POST',
    url: '/me/email/approval-code',
    data: { email },
  }),
  approveAddress: (email: string, code: string): Call => ({
    method: 'POST',
    url: '/me/email/approval',
    data: { email, code },
  }),
  sendAddressCode: (email: string): Call<CodeSent> => ({
    method: 'POST',
    url: '/me/email/code',
    data: { email },
  }),
  changeAddress: (email: string, code: string): Call<User> => ({
    method: 'PUT',
    url: '/me/email',
    data: { email, code },
  }),

  sendDeletionCode: (): Call<CodeSent> => ({ method: 'POST', url: '/me/deletion/code' }),
  deleteAccount: (code: string, agreed: AgreedExits): Call => ({
    method: 'POST',
    url: '/me/deletion',
    data: { code, agreed },
  }),
};
