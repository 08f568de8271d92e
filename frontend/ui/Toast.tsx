import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';
import { colors, layout, radius, space } from './theme';

const SHOWN_MS = 3500;
const ABOVE_TAB_BAR = 84;

const useToast = create<{ toast?: { message: string } }>(() => ({}));

export function showToast(message: string) {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[layout.column, styles.host, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <Surface elevation={2} style={styles.toast}>
          <Text style={styles.message}>{toast.message}</Text>
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', pointerEvents: 'none' },
  toast: { padding: space.m, borderRadius: radius.button, backgroundColor: colors.title },
  message: { color: colors.background },
});
