import { useSession } from '@/session/session';
import { useTrouble } from '@/sync/status-hooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function TroubleNotice() {
  const { trouble, setAside } = useTrouble();
  // That has a notice of its own, on every screen.
  const otherDatabase = useSession((session) => session.otherDatabase);
  if (otherDatabase) return null;
  switch (trouble?.cause) {
    case 'offline':
      return <Notice icon="cloud-offline-outline" message="Offline — changes will sync" />;
    case 'socket':
      return <Notice icon="sync-outline" message="No live updates — checking for changes every 5 seconds" />;
    case 'answer':
      return (
        <Notice icon="warning-outline" message={`${trouble.message}. Your changes wait on this device.`} />
      );
    case 'write':
      return (
        <Notice
          danger
          icon="warning-outline"
          message={`${trouble.description} has not synced, and later changes wait for it. ${trouble.message}.`}
        >
          <Button variant="link" label="Skip it" onPress={() => setAside(trouble.message)} />
        </Notice>
      );
    default:
      return null;
  }
}
