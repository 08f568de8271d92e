import { useStore } from 'zustand';
import { useSignedIn } from '@/sync/hooks';
import { EmptyState, Loading } from '@/ui/EmptyState';

/** Stands in for a collection that this device has never read, which is not the same as an empty one. */
export function NotLoaded({ what }: { what: string }) {
  const readFailed = useStore(useSignedIn().sync.state, (state) => state.readFailed);
  if (!readFailed) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`Your ${what} will load when you are back online`}
      hint="What you add meanwhile is kept."
    />
  );
}
