import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** One field of the form. Each new object is a new request for the focus. */
export interface FieldAddress {
  /** Absent for the fields that belong to no ingredient or step. */
  rowId?: string;
  field: string;
}

/** Props that make a field take the focus when asked, which also scrolls it into view. */
export function useFocusProps(request: FieldAddress | undefined, field: string) {
  const ref = useRef<TextInput>(null);
  const autoFocus = request?.field === field;
  useEffect(() => {
    if (autoFocus) ref.current?.focus();
  }, [autoFocus, request]);
  return { ref, autoFocus };
}
