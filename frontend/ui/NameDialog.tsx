import { useState } from 'react';
import type { ZodType } from 'zod';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  initialName?: string;
  /** The same rule that the server applies. */
  rule: ZodType<string>;
  saveLabel?: string;
  onSave(name: string): void;
  onDismiss(): void;
}

/** Takes one name, and closes itself once the name is accepted. */
export function NameDialog({
  title,
  label,
  initialName = '',
  rule,
  saveLabel = 'Save',
  onSave,
  onDismiss,
}: Props) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();

  function save() {
    const checked = rule.safeParse(name);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    onDismiss();
    if (checked.data !== initialName) onSave(checked.data);
  }

  return (
    <Dialog title={title} onDismiss={onDismiss} keepOnOutsideTap={name !== initialName}>
      <TextField
        label={label}
        value={name}
        error={error}
        autoFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label={saveLabel} onPress={save} />
      <Button variant="link" label="Cancel" onPress={onDismiss} />
    </Dialog>
  );
}
