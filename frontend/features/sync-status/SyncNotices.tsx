import type { CollectionName } from '@shared-recipe-shopping/core';
import { StyleSheet, View } from 'react-native';
import { useCollection } from '@/sync/hooks';
import { useFullStore, useRefusedWrites, useRestoreLoss, useTrouble } from '@/sync/status-hooks';
import { Notice } from '@/ui/Notice';
import { layout, space } from '@/ui/theme';
import { RefusedWrites } from './RefusedWrites';
import { RestoreNotice } from './RestoreNotice';
import { TroubleNotice } from './TroubleNotice';

const FULL = {
  queue: 'This device is full. Keep the app open until your changes have synced.',
  cache: 'This device is full, so what it shows offline may be out of date.',
};

/** What the user should know about their changes' way to the server. */
export function SyncNotices() {
  const { trouble } = useTrouble();
  const fullStore = useFullStore();
  const loss = useRestoreLoss();
  const { refused } = useRefusedWrites();
  if (!trouble && !fullStore && !loss && refused.length === 0) return null;
  return (
    <View style={[layout.column, styles.notices]}>
      <TroubleNotice />
      {fullStore && <Notice danger message={FULL[fullStore]} />}
      {loss && <RestoreNotice {...loss} />}
      <RefusedWrites />
    </View>
  );
}

/** Some rows of a collection that was never read whole must not pass for all of them. */
export function PartlyLoaded({ name, what }: { name: CollectionName; what: string }) {
  if (!useCollection(name).isPartial) return null;
  return (
    <View style={[layout.column, styles.partly]}>
      <Notice
        icon="hourglass-outline"
        message={`There may be more. This device has not loaded all your ${what} yet.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.s, paddingVertical: space.s },
  partly: { paddingVertical: space.xs },
});
