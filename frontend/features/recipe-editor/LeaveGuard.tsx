import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useClosingWarning } from '@/device/leaving';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

interface Props {
  hasChanges: boolean;
  /** Set by the editor just before it leaves of its own accord. */
  finished: RefObject<boolean>;
  onDiscard(): void;
}

/** Asks before the screen is left with changes, by its button, a swipe or the system's Back. */
export function LeaveGuard({ hasChanges, finished, onDiscard }: Props) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (finished.current) return navigation.dispatch(action);
    setHeldBack(action);
  });
  useClosingWarning(hasChanges);

  if (!heldBack) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setHeldBack(undefined);
        onDiscard();
        navigation.dispatch(heldBack);
      }}
      onDismiss={() => setHeldBack(undefined)}
    />
  );
}
