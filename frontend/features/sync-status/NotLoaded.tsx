import { useTrouble } from '@/sync/status-hooks';
import { EmptyState, Loading } from '@/ui/EmptyState';

/** Stands in for a collection that this device has never read, which is not the same as an empty one. */
export function NotLoaded({ what }: { what: string }) {
  const cause = useTrouble().trouble?.cause;
  if (cause !== 'offline' && cause !== 'answer') return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`Your ${what} will load when ${cause === 'offline' ? 'you are back online' : 'the server answers'}`}
      hint="What you add meanwhile is kept."
    />
  );
}
