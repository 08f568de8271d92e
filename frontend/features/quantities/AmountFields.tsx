import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { layout, space } from '@/ui/theme';
import type { AmountDraft, AmountErrors } from './amount-draft';
import { QuantityField } from './QuantityField';

interface Props {
  draft: AmountDraft;
  onChange(draft: AmountDraft): void;
  /** From `checkAmountDraft`. The quantity field shows its own error as it is typed. */
  errors?: AmountErrors;
  allowRange?: boolean;
  /** Names one of many rows, such as "Ingredient 2". Its labels are then for screen readers only. */
  rowLabel?: string;
  autoFocus?: boolean;
  onSubmit?(): void;
  nameProps?: Partial<TextFieldProps>;
  /** A button to stand beside the name. */
  action?: ReactNode;
}

export function AmountFields({
  draft,
  onChange,
  errors,
  allowRange,
  rowLabel,
  autoFocus,
  onSubmit,
  nameProps,
  action,
}: Props) {
  const labelled = (label: string) =>
    rowLabel ? { label: `${rowLabel} ${label.toLowerCase()}`, hideLabel: true } : { label };
  return (
    <View style={styles.fields}>
      <View style={styles.name}>
        <TextField
          {...labelled('Name')}
          value={draft.name}
          onChangeText={(name) => onChange({ ...draft, name })}
          error={errors?.name}
          autoFocus={autoFocus}
          autoComplete="off"
          onSubmitEditing={onSubmit}
          containerStyle={layout.grow}
          {...nameProps}
        />
        {action}
      </View>
      <QuantityField
        {...labelled('Quantity')}
        value={draft.quantity}
        onChangeText={(quantity) => onChange({ ...draft, quantity })}
        allowRange={allowRange}
        onSubmitEditing={onSubmit}
      >
        <TextField
          {...labelled('Unit')}
          placeholder={rowLabel ? 'Unit' : undefined}
          value={draft.unit}
          onChangeText={(unit) => onChange({ ...draft, unit })}
          error={errors?.unit}
          // A capital would turn t, a teaspoon, into T, a tablespoon.
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={onSubmit}
          containerStyle={layout.grow}
        />
      </QuantityField>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.s },
  name: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
});
