import Constants from 'expo-constants';
import { BUILT_IN_SERVER, useChosenServer } from './chosen-server';

/** Where the server is, with no trailing slash. */
export function serverOrigin(): string {
  const origin = BUILT_IN_SERVER || useChosenServer.getState().origin;
  if (!__DEV__ && !origin?.match(/^https:\/\/./i))
    throw new Error('A release build needs an https:// server');
  if (origin) return origin;

  // In development the server runs on the computer that Metro runs on.
  const { hostUri = 'localhost', extra } = Constants.expoConfig ?? {};
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.serverPort}`;
}
