import type { SavedItem, SavedListEdit } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { AmountFields } from '@/features/quantities/AmountFields';
import {
  checkAmountDraft,
  EMPTY_AMOUNT_DRAFT,
  toAmountDraft,
  type AmountErrors,
  type AmountRow,
} from '@/features/quantities/amount-draft';
import { changedFields } from '@/sync/changed-fields';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

interface Props {
  /** As it stood when the dialog opened. Without one, the dialog adds an item. */
  item?: SavedItem;
  /** Returns a message when the edit cannot be made. */
  onEdit(edit: SavedListEdit): string | undefined;
  onDismiss(): void;
}

export function SavedItemDialog({ item, onEdit, onDismiss }: Props) {
  const [draft, setDraft] = useState(item ? toAmountDraft(item) : EMPTY_AMOUNT_DRAFT);
  const [errors, setErrors] = useState<AmountErrors>();

  function save() {
    const checked = checkAmountDraft(draft);
    if (!checked.ok) return setErrors(checked.errors);
    const problem = onEdit(
      item
        ? { type: 'changeItem', itemId: item.id, changes: changedFields<AmountRow>(item, checked.row) }
        : { type: 'addItem', item: { id: newId(), ...checked.row } },
    );
    if (problem) setErrors({ name: problem });
    else onDismiss();
  }

  return (
    <Dialog title={item ? 'Edit item' : 'Add item'} onDismiss={onDismiss} keepOnOutsideTap>
      <AmountFields
        draft={draft}
        errors={errors}
        autoFocus
        onSubmit={save}
        onChange={(changed) => {
          setDraft(changed);
          setErrors(undefined);
        }}
      />
      <Button label="Save" onPress={save} />
      <Button variant="link" label="Cancel" onPress={onDismiss} />
    </Dialog>
  );
}
