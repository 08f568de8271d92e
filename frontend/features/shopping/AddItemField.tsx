import { itemNameField, suggestItems, type ShoppingItem } from '@shared-recipe-shopping/core';
import debounce from 'lodash/debounce';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { newId } from '@/device/ids';
import { useCollection, useSubmit } from '@/sync/hooks';
import { onFirstTap } from '@/ui/double-tap';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { colors, layout, radius, space, TOUCH_TARGET } from '@/ui/theme';

const TYPING_PAUSE_MS = 60;
// Above an open keyboard. A new row further down cannot show that the add worked.
const ROWS_IN_SIGHT = 5;

export function AddItemField({ toBuy }: { toBuy: ShoppingItem[] }) {
  const submit = useSubmit();
  const { rows: frequencies } = useCollection('frequencies');
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [lastAdded, setLastAdded] = useState<string>();
  const [search, setSearch] = useState({ typed: '', at: 0 });
  // The first key searches at once; only a burst of keys is thinned out.
  const [searchFor] = useState(() =>
    debounce((typed: string) => setSearch({ typed, at: Date.now() }), TYPING_PAUSE_MS, {
      leading: true,
      maxWait: TYPING_PAUSE_MS,
    }),
  );
  const suggestions =
    text && search.typed
      ? suggestItems(frequencies, search.typed, new Set(toBuy.map((item) => item.nameKey)), search.at)
      : [];

  function type(typed: string) {
    setText(typed);
    setError(undefined);
    setLastAdded(undefined);
    searchFor(typed);
  }

  function add(typed: string) {
    input.current?.focus();
    if (!typed.trim()) return;
    const name = itemNameField.safeParse(typed);
    const problem = name.success
      ? submit({ type: 'addItems', items: [{ id: newId(), name: name.data }] })
      : name.error.issues[0]?.message;
    if (problem) return setError(problem);
    type('');
    if (toBuy.length >= ROWS_IN_SIGHT) setLastAdded(name.data);
  }

  return (
    <View style={[layout.column, styles.area]}>
      <View style={styles.entry}>
        <TextField
          ref={input}
          label="Add an item"
          placeholder="Add an item"
          hideLabel
          round
          value={text}
          error={error}
          hint={lastAdded && `Added ${lastAdded} at the end of the list`}
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="submit"
          // The web build does not know submitBehavior yet.
          blurOnSubmit={false}
          onChangeText={type}
          // With nothing typed, Done means done.
          onSubmitEditing={() => (text.trim() ? add(text) : input.current?.blur())}
          containerStyle={layout.grow}
        />
        <View style={styles.plus}>
          <IconButton outlined icon="add" label="Add" onPress={() => add(text)} />
        </View>
      </View>
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggestions" style={styles.suggestions}>
          {suggestions.map(({ nameKey, displayName }) => (
            <Pressable
              key={nameKey}
              role="button"
              aria-label={`Add ${displayName}`}
              onPress={onFirstTap(() => add(displayName))}
              style={({ pressed }) => [styles.suggestion, pressed && styles.pressed]}
            >
              <Text variant="name" numberOfLines={1}>
                {displayName}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.s, paddingVertical: space.m },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  plus: { paddingTop: 2 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  suggestion: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  pressed: { backgroundColor: colors.selected },
});
