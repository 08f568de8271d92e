import { crashOptions } from './crash-options';

let sentry: Promise<typeof import('@sentry/react-native') | null> | undefined;

export function startCrashReports() {
  const options = crashOptions();
  if (!options) return;
  // Sentry would be a quarter of the page's weight, so only a build that uses it downloads it.
  sentry = import('@sentry/react-native')
    .then((loaded) => {
      loaded.init(options);
      return loaded;
    })
    .catch(() => null);
}

/** Returns at once, and does nothing unless reports have been started. */
export function reportError(error: unknown) {
  void sentry?.then((loaded) => loaded?.captureException(error));
}
