import { countOf, LIMITS, TOO_MANY_INGREDIENTS } from '@shared-recipe-shopping/core';
import truncate from 'lodash/truncate';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { colors, space } from '@/ui/theme';
import { checkAmountDraft, isBlankDraft } from './amount-draft';
import { AmountFields } from './AmountFields';
import { editName, type NameEdit } from './edit-name';
import { newIngredientDraft, type IngredientDraft } from './ingredient-drafts';

const FULL = `${TOO_MANY_INGREDIENTS}.`;

type Edit = (drafts: IngredientDraft[]) => NameEdit;

interface Props {
  drafts: IngredientDraft[];
  onChange(drafts: IngredientDraft[]): void;
  /** Set after a refused save; each row then shows its faults until they are mended. */
  showErrors?: boolean;
}

export function IngredientRowsEditor({ drafts, onChange, showErrors }: Props) {
  const [focusId, setFocusId] = useState<string>();
  const [leftOut, setLeftOut] = useState<NameEdit['leftOut'] & { rowId: string }>();

  // Rows edit through one function that never changes, so a keystroke draws only its own row again.
  const latest = useRef({ drafts, onChange });
  useLayoutEffect(() => {
    latest.current = { drafts, onChange };
  });
  const [apply] = useState(() => (edit: Edit, rowId = '') => {
    const result = edit(latest.current.drafts);
    latest.current.drafts = result.drafts;
    latest.current.onChange(result.drafts);
    if (result.focusId) setFocusId(result.focusId);
    if (result.leftOut) setLeftOut({ ...result.leftOut, rowId });
  });

  const add = () =>
    apply((rows) => {
      const row = newIngredientDraft();
      return { drafts: [...rows, row], focusId: row.id };
    });

  // It stands by the row that was pasted into, since the end of the list is far out of sight.
  const noticeIndex = Math.max(
    0,
    drafts.findIndex(({ id }) => id === leftOut?.rowId),
  );
  const notice = leftOut && (
    <View key="left-out" style={styles.notice}>
      <Notice
        danger
        message={`${FULL} Left out: ${countOf(leftOut.count, 'pasted line')}, from “${truncate(leftOut.firstName, { length: 40 })}” on.`}
      >
        <IconButton
          icon="close"
          label="Dismiss"
          color={colors.danger}
          onPress={() => setLeftOut(undefined)}
        />
      </Notice>
    </View>
  );

  return (
    <View>
      <Text variant="secondary" centred style={styles.notice}>
        Paste a list into a name field to get a row for each line.
      </Text>
      {drafts.flatMap((draft, index) => [
        index === noticeIndex && notice,
        <Row
          key={draft.id}
          draft={draft}
          number={index + 1}
          autoFocus={draft.id === focusId}
          showErrors={showErrors}
          apply={apply}
        />,
      ])}
      {drafts.length < LIMITS.ingredientsPerRecipe ? (
        <Button label="Add ingredient" variant="soft" icon="add" onPress={add} />
      ) : (
        <Notice message={FULL} />
      )}
    </View>
  );
}

interface RowProps {
  draft: IngredientDraft;
  number: number;
  autoFocus: boolean;
  showErrors?: boolean;
  apply(edit: Edit, rowId?: string): void;
}

const Row = memo(function Row({ draft, number, autoFocus, showErrors, apply }: RowProps) {
  const { id } = draft;
  const checked = showErrors && !isBlankDraft(draft) ? checkAmountDraft(draft, { allowRange: true }) : null;
  return (
    <View style={styles.row}>
      <AmountFields
        draft={draft}
        onChange={(changed) =>
          apply((rows) => ({ drafts: rows.map((row) => (row.id === id ? { ...row, ...changed } : row)) }))
        }
        errors={checked?.ok === false ? checked.errors : undefined}
        allowRange
        rowLabel={`Ingredient ${number}`}
        autoFocus={autoFocus}
        nameProps={{
          placeholder: 'Ingredient',
          // A one-line field would turn a paste's line breaks into spaces.
          multiline: true,
          scrollEnabled: false,
          numberOfLines: Platform.select({ web: 1 }),
          style: styles.name,
          onChangeText: (text) =>
            apply((rows) => editName(rows, rows.find((row) => row.id === id) ?? draft, text), id),
        }}
        action={
          <IconButton
            icon="trash-outline"
            label={`Remove ingredient ${number}`}
            color={colors.actionIcon}
            onPress={() => apply((rows) => ({ drafts: rows.filter((row) => row.id !== id) }))}
          />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { marginBottom: space.m },
  row: {
    paddingTop: space.m,
    paddingBottom: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  // Phones grow the field with its text by themselves.
  name: { ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }) },
});
