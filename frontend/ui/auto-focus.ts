import { createContext, use, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Whether an Android dialog's window is on show. Undefined anywhere else. */
export const DialogShownContext = createContext<boolean | undefined>(undefined);

/**
 * Android opens no keyboard for a field that takes the focus before its dialog's window is shown, so such a
 * field is focused afterwards. Returns the `autoFocus` to give the field itself.
 */
export function useAutoFocus(field: RefObject<TextInput | null>, autoFocus?: boolean) {
  const isDialogShown = use(DialogShownContext);
  useEffect(() => {
    if (autoFocus && isDialogShown) field.current?.focus();
  }, [autoFocus, isDialogShown, field]);
  return autoFocus && isDialogShown === undefined;
}
