import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { watchConnectivity } from '@/device/connectivity';
import { startCrashReports } from '@/device/crash-reports';
import { CrashBoundary } from '@/features/crash/CrashBoundary';
import { useDepartureNotice } from '@/features/households/use-departure-notice';
import { useResumePhotoUploads } from '@/features/photos/use-photo-uploads';
import { TimerAlerts } from '@/features/timers/TimerAlerts';
import { HouseholdContext, SignedInContext, useActiveHousehold } from '@/sync/hooks';
import { queryClient } from '@/api/query-client';
import { restoreSession, useSession } from '@/session/session';
import { useSyncedSession } from '@/sync/start-sync';
import type { SyncClient } from '@/sync/sync-client';
import { Loading } from '@/ui/EmptyState';
import { UiProviders } from '@/ui/Providers';
import { RootStack } from './RootStack';

startCrashReports();

function useReconnect(sync?: SyncClient) {
  useEffect(() => {
    const stopFocus = focusManager.subscribe((focused) => focused && sync?.reconnect());
    const stopOnline = onlineManager.subscribe(() => sync?.reconnect());
    return () => {
      stopFocus();
      stopOnline();
    };
  }, [sync]);
}

function SessionScreens() {
  const restored = useSession((session) => session.restored);
  const signedIn = useSyncedSession();
  const household = useActiveHousehold(signedIn?.sync);
  useReconnect(signedIn?.sync);
  useResumePhotoUploads(signedIn?.sync);
  useDepartureNotice(signedIn?.sync);
  useEffect(() => {
    watchConnectivity();
    void restoreSession();
  }, []);

  if (!restored) return <Loading />;
  return (
    <SignedInContext value={signedIn}>
      <HouseholdContext value={household}>
        <RootStack visitor={household ? 'member' : signedIn ? 'user' : 'guest'} />
        <TimerAlerts />
      </HouseholdContext>
    </SignedInContext>
  );
}

export function App() {
  return (
    <CrashBoundary>
      <QueryClientProvider client={queryClient}>
        <UiProviders>
          <SessionScreens />
        </UiProviders>
      </QueryClientProvider>
    </CrashBoundary>
  );
}
