import { useState } from 'react';
import {
  checkAmountDraft,
  toAmountDraft,
  type AmountErrors,
  type AmountRow,
} from '@/features/quantities/amount-draft';
import { AmountFields } from '@/features/quantities/AmountFields';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

interface Props {
  /** As it stood when the dialog opened. */
  item: AmountRow;
  /** Gets what changed. Returns a message when the edit cannot be made. */
  onEdit(changes: Partial<AmountRow>): string | undefined;
  onDismiss(): void;
}

export function EditItemDialog({ item, onEdit, onDismiss }: Props) {
  const [draft, setDraft] = useState(() => toAmountDraft(item));
  const [errors, setErrors] = useState<AmountErrors>();

  function save() {
    const checked = checkAmountDraft(draft);
    if (!checked.ok) return setErrors(checked.errors);
    const { name, quantity, unit } = checked.row;
    const changes = {
      ...(name !== item.name && { name }),
      // They go together, so that this quantity never ends up with another member's unit.
      ...((quantity !== item.quantity || unit !== item.unit) && { quantity, unit }),
    };
    const problem = Object.keys(changes).length > 0 ? onEdit(changes) : undefined;
    if (problem) setErrors({ name: problem });
    else onDismiss();
  }

  return (
    <Dialog title="Edit item" onDismiss={onDismiss} keepOnOutsideTap>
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
