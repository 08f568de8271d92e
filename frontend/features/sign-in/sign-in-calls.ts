import { DEVICE_NAME_LENGTH, HOUR, signInSchema } from '@shared-recipe-shopping/core';
import { accountCalls } from '@/api/accounts';
import type { Call } from '@/api/call';
import { createApiClient } from '@/api/client';
import { deviceName } from '@/device/device-name';
import { serverOrigin } from '@/device/server-address';
import { beginSession } from '@/session/session';
import { codeRequestSchema, requestCode } from './code-request';
import { keptStep } from './kept-step';

export const signInStep = keptStep('sign-in-request', codeRequestSchema, HOUR);

const callAsGuest = async <Reply>(call: Call<Reply>) =>
  (await createApiClient({ origin: serverOrigin() })(call)).data;

export const requestSignInCode = (email: string) =>
  requestCode(email, () => callAsGuest(accountCalls.sendSignInCode(email)));

// Whatever a phone's owner has called it must not stand in the way of signing in.
const acceptedDeviceName = () =>
  signInSchema.shape.deviceName.safeParse([...deviceName()].slice(0, DEVICE_NAME_LENGTH).join('')).data;

export async function signIn(email: string, code: string, inviteCode?: string) {
  const session = await callAsGuest(
    accountCalls.signIn({ email, code, inviteCode, deviceName: acceptedDeviceName() }),
  );
  await signInStep.forget();
  await beginSession(session);
}
