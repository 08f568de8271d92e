import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { ErrorText, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { colors, layout, space } from '@/ui/theme';
import { stepErrors, type StepDraft } from './recipe-form';

interface Props {
  draft: StepDraft;
  number: number;
  handle: ReactNode;
  autoFocus: boolean;
  showErrors: boolean;
  onChange(draft: StepDraft): void;
  onRemove(): void;
}

export function StepRow({ draft, number, handle, autoFocus, showErrors, onChange, onRemove }: Props) {
  const errors = showErrors ? stepErrors(draft) : {};
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        {handle}
        <Text variant="name" aria-hidden style={layout.grow}>
          Step {number}
        </Text>
        <TextField
          label={`Step ${number} minutes`}
          placeholder="–"
          hideLabel
          inputMode="numeric"
          autoComplete="off"
          value={draft.minutes}
          onChangeText={(minutes) => onChange({ ...draft, minutes })}
          aria-invalid={Boolean(errors.minutes)}
          containerStyle={styles.minutes}
          style={Boolean(errors.minutes) && styles.invalid}
        />
        <Text variant="secondary" aria-hidden>
          min
        </Text>
        <IconButton
          icon="trash-outline"
          label={`Remove step ${number}`}
          color={colors.actionIcon}
          onPress={onRemove}
        />
      </View>
      <ErrorText>{errors.minutes}</ErrorText>
      <TextField
        label={`Step ${number} text`}
        placeholder="What to do"
        hideLabel
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        value={draft.text}
        onChangeText={(text) => onChange({ ...draft, text })}
        error={errors.text}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.s,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
  minutes: { width: 72 },
  invalid: { borderColor: colors.danger },
  text: {
    minHeight: 64,
    verticalAlign: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
});
