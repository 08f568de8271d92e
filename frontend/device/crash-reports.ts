import * as Sentry from '@sentry/react-native';
import { crashOptions } from './crash-options';

export function startCrashReports() {
  const options = crashOptions();
  if (options) Sentry.init(options);
}

/** Returns at once, and does nothing unless reports have been started. */
export function reportError(error: unknown) {
  Sentry.captureException(error);
}
