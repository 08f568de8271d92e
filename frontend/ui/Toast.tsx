import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { onFirstTap } from './double-tap';
import { Text } from './Text';
import { colors, layout, radius, space, TOUCH_TARGET } from './theme';

const SHOWN_MS = 3500;
const SHOWN_WITH_UNDO_MS = 7000;

interface Toast {
  message: string;
  undo?(): void;
}

/** `places` counts the screens in front that have a place for the toast. */
const useToast = create<{ toast?: Toast; places: number }>(() => ({ places: 0 }));

export const hideToast = () => useToast.setState({ toast: undefined });

/** Replaces the toast that is showing. With `undo` it has an Undo button, which works once. */
export function showToast(message: string, { undo }: Pick<Toast, 'undo'> = {}) {
  useToast.setState({ toast: { message, undo } });
  AccessibilityInfo.announceForAccessibility(message);
}

function undoOnce() {
  const { toast } = useToast.getState();
  hideToast();
  toast?.undo?.();
}

function ToastBar() {
  const toast = useToast((state) => state.toast);
  return (
    <View role="status" style={layout.column}>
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

function PlaceInScreen() {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    useToast.setState(({ places }) => ({ places: places + 1 }));
    return () => useToast.setState(({ places }) => ({ places: places - 1 }));
  }, [focused]);
  return focused ? <ToastBar /> : null;
}

/** Gives the toast room of its own in a screen, where it covers nothing and stays above the keyboard. */
export const ToastPlace = () => (use(NavigationContext) ? <PlaceInScreen /> : null);

/** Times the toast, and draws it at the foot of the window while no screen has a place for it. */
export function ToastHost() {
  const { toast, places } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return places > 0 ? null : (
    <View style={[styles.host, { bottom: insets.bottom }]}>
      <ToastBar />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: '100%' },
  toast: {
    minHeight: TOUCH_TARGET,
    marginVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.title,
  },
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
