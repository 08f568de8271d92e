import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { DraftNotice } from '@/features/recipe-drafts/DraftNotice';
import { SyncNotices } from '@/features/sync-status/SyncNotices';
import { layout, space } from '@/ui/theme';

// A browser keeps the other tabs under the open one, where the keyboard would still reach their controls.
const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

export function TabScreen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <View style={[layout.grow, !focused && COVERED]}>
      {children}
      {/* At the foot, so that a notice which comes and goes moves no row under a finger. */}
      <DraftNotice style={[layout.column, { paddingVertical: space.xs }]} />
      <SyncNotices />
    </View>
  );
}
