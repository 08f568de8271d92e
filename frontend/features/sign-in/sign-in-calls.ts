import {
  DEVICE_NAME_LENGTH,
  signInSchema,
  type CodeSent,
  type NewSession,
} from '@shared-recipe-shopping/core';
import { deviceName } from '@/device/device-name';
import { serverOrigin } from '@/device/server-address';
import { createApiClient } from '@/api/client';
import { beginSession } from '@/session/session';
import { requestCode } from './code-request';
import { forgetKeptRequest } from './use-kept-request';

const postAsGuest = async <Reply>(url: string, data: object) =>
  (await createApiClient({ origin: serverOrigin() })<Reply>({ method: 'POST', url, data })).data;

export const requestSignInCode = (email: string) =>
  requestCode(email, () => postAsGuest<CodeSent>('/auth/code', { email }));

// Whatever a phone's owner has called it must not stand in the way of signing in.
const acceptedDeviceName = () =>
  signInSchema.shape.deviceName.safeParse([...deviceName()].slice(0, DEVICE_NAME_LENGTH).join('')).data;

export async function signIn(email: string, code: string) {
  const session = await postAsGuest<NewSession>('/auth/verify', {
    email,
    code,
    deviceName: acceptedDeviceName(),
  });
  await forgetKeptRequest();
  await beginSession(session);
}
