import { useState } from 'react';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

interface Props {
  verb: string;
  noun: string;
  consequence: string;
  onConfirm(): void;
}

/** A button such as "Delete recipe", which asks first. */
export function RemoveButton({ verb, noun, consequence, onConfirm }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={`${verb} ${noun}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`${verb} this ${noun}?`}
          message={consequence}
          confirmLabel={verb}
          onConfirm={() => {
            setAsking(false);
            onConfirm();
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
