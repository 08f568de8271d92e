import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { onFirstTap } from './double-tap';
import { Text } from './Text';
import { colors, layout, radius, space, TOUCH_TARGET } from './theme';

const SHOWN_MS = 3500;
const SHOWN_WITH_UNDO_MS = 7000;
const ABOVE_TAB_BAR = 84;

interface Toast {
  message: string;
  undo?(): void;
  until: number;
}

const useToast = create<{ toast?: Toast }>(() => ({}));

export const hideToast = () => useToast.setState({ toast: undefined });

/** Replaces the toast that is showing. With `undo` it has an Undo button, which works once. */
export function showToast(message: string, { undo }: Pick<Toast, 'undo'> = {}) {
  useToast.setState({ toast: { message, undo, until: Date.now() + (undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS) } });
  AccessibilityInfo.announceForAccessibility(message);
}

function undoOnce() {
  const { toast } = useToast.getState();
  hideToast();
  toast?.undo?.();
}

export function ToastHost() {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[layout.column, styles.host, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <View style={[layout.row, styles.toast]}>
          <Text style={[layout.grow, styles.message]}>{toast.message}</Text>
          {toast.undo && (
            <Pressable
              role="button"
              aria-label="Undo"
              onPress={onFirstTap(undoOnce)}
              style={({ pressed }) => [styles.undo, pressed && styles.pressed]}
            >
              <Text variant="name" style={styles.undoLabel}>
                Undo
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', pointerEvents: 'box-none' },
  toast: { minHeight: TOUCH_TARGET, borderRadius: radius.button, backgroundColor: colors.title },
  message: { paddingHorizontal: space.m, paddingVertical: space.s, color: colors.background },
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.link },
  undoLabel: { color: colors.selected },
});
