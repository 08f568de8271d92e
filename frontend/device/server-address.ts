import Constants from 'expo-constants';

/** Where the server is, with no trailing slash. */
export function serverOrigin(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (!__DEV__ && !configured?.match(/^https:\/\/./i)) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL, beginning with https://');
  }
  if (configured) return configured;

  // In development the server runs on the computer that Metro runs on.
  const { hostUri = 'localhost', extra } = Constants.expoConfig ?? {};
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.serverPort}`;
}
