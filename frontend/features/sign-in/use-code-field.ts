import { codeAfterEdit } from '@shared-recipe-shopping/core';
import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type Selection = { start: number; end: number };

/** The text and the selection of a field that takes six digits or a long code. */
export function useCodeField() {
  const input = useRef<TextInput>(null);
  const seen = useRef<Selection>({ start: 0, end: 0 });
  // `selected` holds the selection only until the user moves it.
  const [{ code, selected }, setShown] = useState({ code: '', selected: false });
  const [wantsLong, setWantsLong] = useState(false);
  const isLong = wantsLong || /[a-z]/i.test(code);

  /** Takes the field's new text, and gives the code that it then shows, if that has changed. */
  function edit(text: string) {
    const { start, end } = seen.current;
    const edited = codeAfterEdit(
      code.slice(0, start) + code.slice(end),
      text,
      isLong ? 'long' : 'short',
      start,
    );
    if (edited === code) return undefined;
    setShown({ code: edited, selected: false });
    return edited;
  }

  const onSelectionChange: TextInputProps['onSelectionChange'] = ({ nativeEvent: { selection } }) => {
    seen.current = selection;
    if (selected && selection.end - selection.start < code.length) setShown({ code, selected: false });
  };

  return {
    code,
    isLong,
    wantsLong,
    edit,
    props: {
      ref: input,
      value: code,
      selection: selected ? { start: 0, end: code.length } : undefined,
      onSelectionChange,
    },
    /** A refused code stays to be compared with the mail, and whatever is typed next replaces it. */
    select(refused: string) {
      input.current?.focus();
      setShown((shown) => (shown.code === refused ? { code: refused, selected: true } : shown));
    },
    clear(long = wantsLong) {
      setShown({ code: '', selected: false });
      setWantsLong(long);
      input.current?.focus();
    },
  };
}
