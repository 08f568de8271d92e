import { IconButton } from './IconButton';
import { colors } from './theme';

export interface DragHandleProps {
  label: string;
  onGrab(): void;
  onPress(): void;
}

/** Grabs at the first touch, before the list can take the gesture for a scroll. */
export function DragHandle({ label, onGrab, onPress }: DragHandleProps) {
  return (
    <IconButton
      icon="reorder-three"
      label={label}
      color={colors.secondary}
      onPressIn={onGrab}
      onPress={onPress}
    />
  );
}
