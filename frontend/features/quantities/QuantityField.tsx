import { quantityToText } from '@shared-recipe-shopping/core';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { ErrorText, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { colors, layout, space, TOUCH_TARGET } from '@/ui/theme';
import { readQuantity } from './amount-draft';
import { FractionKeys } from './FractionKeys';

interface Props {
  value: string;
  onChangeText(text: string): void;
  label?: string;
  hideLabel?: boolean;
  allowRange?: boolean;
  onSubmitEditing?(): void;
  /** A field to stand beside this one, above the keys. */
  children?: ReactNode;
}

function noteOn(text: string, focused: boolean, allowRange?: boolean): { quiet?: string; error?: string } {
  const parsed = readQuantity(text, allowRange);
  if (parsed.ok) {
    const reading = quantityToText(parsed, deviceLocale());
    return reading === text.trim() ? {} : { quiet: `Reads as ${reading}` };
  }
  // "1/" and "0." are on their way to a number, and no fault yet.
  const isUnfinished = focused && ['9', '.9', '/9'].some((end) => readQuantity(text + end, allowRange).ok);
  return isUnfinished ? { quiet: parsed.message } : { error: parsed.message };
}

/** A scroll view around it needs `keyboardShouldPersistTaps="handled"`, or a key's tap closes the keyboard. */
export function QuantityField({ label = 'Quantity', allowRange, children, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const { quiet, error } = noteOn(input.value, focused, allowRange);
  return (
    <View style={styles.field}>
      <View style={styles.inputs}>
        <TextField
          {...input}
          label={label}
          placeholder={input.hideLabel ? 'Quantity' : undefined}
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? quiet) ? noteId : undefined}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          containerStyle={layout.grow}
          style={Boolean(error) && styles.invalid}
        />
        {children}
      </View>
      {focused && (
        <FractionKeys text={input.value} onChangeText={input.onChangeText} allowRange={allowRange} />
      )}
      <ErrorText id={noteId} style={styles.note}>
        {error}
      </ErrorText>
      {quiet ? (
        <Text variant="secondary" id={noteId} accessibilityLiveRegion="polite">
          {quiet}
        </Text>
      ) : null}
      {/* The keys' room is always kept, so nothing below moves when the focus comes or goes. */}
      {!focused && <View style={styles.roomForKeys} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  inputs: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // As light as the quiet note, so that a message wraps alike in both colours.
  note: { fontWeight: '400' },
  roomForKeys: { height: TOUCH_TARGET },
});
