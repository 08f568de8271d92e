import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOffline, useSignedIn } from '@/sync/hooks';
import { Notice } from '@/ui/Notice';
import { layout, space } from '@/ui/theme';
import { RefusedWrites } from './RefusedWrites';

/** What the user should know about their changes' way to the server. */
export function SyncNotices() {
  const offline = useIsOffline();
  const { state } = useSignedIn().sync.queue;
  const storageFailed = useStore(state, (queue) => queue.storageFailed);
  const refused = useStore(state, (queue) => queue.refused);
  if (!offline && !storageFailed && refused.length === 0) return null;
  return (
    <View style={[layout.column, styles.notices]}>
      {offline && <Notice icon="cloud-offline-outline" message="Offline — changes will sync" />}
      {storageFailed && (
        <Notice danger message="This device is full. Keep the app open until your changes have synced." />
      )}
      {refused.length > 0 && <RefusedWrites refused={refused} />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.s, paddingVertical: space.s } });
