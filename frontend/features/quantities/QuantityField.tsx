import { quantityToText } from '@shared-recipe-shopping/core';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { ErrorText, Text } from '@/ui/Text';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { colors, space } from '@/ui/theme';
import { readQuantity } from './amount-draft';
import { FractionKeys } from './FractionKeys';

// The press that takes the focus away must end before the keys go, or its button would move from under it.
const KEYS_LINGER_MS = 400;

interface Props extends Omit<TextFieldProps, 'label' | 'children'> {
  value: string;
  onChangeText(text: string): void;
  label?: string;
  allowRange?: boolean;
  /** Places the input among other fields. The keys and the note stand under them all. */
  children?(input: ReactNode): ReactNode;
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
export function QuantityField({ label = 'Quantity', allowRange, children, style, ...props }: Props) {
  const [focus, setFocus] = useState<'held' | 'justLost' | 'none'>('none');
  const noteId = useId();
  const { quiet, error } = noteOn(props.value, focus === 'held', allowRange);

  useEffect(() => {
    if (focus !== 'justLost') return;
    const timer = setTimeout(() => setFocus('none'), KEYS_LINGER_MS);
    return () => clearTimeout(timer);
  }, [focus]);

  const input = (
    <TextField
      {...props}
      label={label}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      aria-invalid={Boolean(error)}
      aria-describedby={(error ?? quiet) ? noteId : undefined}
      onFocus={() => setFocus('held')}
      onBlur={() => setFocus('justLost')}
      style={[style, Boolean(error) && styles.invalid]}
    />
  );
  return (
    <View style={styles.field}>
      {children ? children(input) : input}
      {focus !== 'none' && (
        <FractionKeys text={props.value} onChangeText={props.onChangeText} allowRange={allowRange} />
      )}
      <ErrorText id={noteId} style={styles.note}>
        {error}
      </ErrorText>
      {quiet ? (
        <Text variant="secondary" id={noteId} accessibilityLiveRegion="polite">
          {quiet}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // As light as the quiet note, so that a message wraps alike in both colours.
  note: { fontWeight: '400' },
});
