import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';
import Constants from 'expo-constants';

const PRIVATE_TEXT = [
  /[a-z][\w+.-]{0,30}:\/\/\S+/gi, // a URL
  /\S{1,320}(@|%40)\S+/g, // an e-mail address
  /\/share\/\S+|\bBearer\s+\S+/gi,
  /"[^"]*"/g, // quoted data, as in JSON
  /[\w-]{32,}/g, // a token or an id
  /\b[A-Z]{6,8}\b|\b(?=[a-zA-Z]{0,7}\d)[a-zA-Z\d]{6,8}\b/g, // a sign-in, share or invite code
];

const redact = (text: string | undefined) =>
  text && PRIVATE_TEXT.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);

/** Keeps the stack, the release and the kind of device. Drops whatever may say who the user is. */
function scrub({
  user,
  request,
  extra,
  breadcrumbs,
  logentry,
  transaction,
  ...event
}: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? []) exception.value = redact(exception.value);
  return { ...event, message: redact(event.message) };
}

/** Null when the build has no DSN, and so sends nothing. */
export function crashOptions(): ReactNativeOptions | null {
  const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return null;
  return {
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold URLs and log lines, and a native crash is sent without passing beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  };
}
