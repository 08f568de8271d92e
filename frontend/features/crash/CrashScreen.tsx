import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { reportError } from '@/device/crash-reports';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { UiProviders } from '@/ui/Providers';
import { ScrollScreen } from '@/ui/Screen';

// Reloading a page would open the address that crashed.
const restart = () => (Platform.OS === 'web' ? window.location.assign('/') : reloadAppAsync());

/** Stands in for the whole app when a screen throws, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);

  return (
    <UiProviders>
      <ScrollScreen>
        <EmptyState
          icon="warning-outline"
          title="Something went wrong"
          hint="Your lists, saved recipes and timers are kept."
        >
          <Button label="Try again" onPress={retry} />
          <Button variant="soft" label="Back to the start" onPress={restart} />
        </EmptyState>
      </ScrollScreen>
    </UiProviders>
  );
}
