import { useRef } from 'react';
import type { DragHandleProps } from './DragHandle';
import { IconButton } from './IconButton';
import { colors } from './theme';

// Just past the list's own threshold: in a browser it never ends a drag that its gesture did not start.
const GRAB_DISTANCE = 12;

export function DragHandle({ label, onGrab, onPress }: DragHandleProps) {
  const press = useRef<{ startY: number; grabbed: boolean }>(undefined);
  return (
    <div
      style={{ touchAction: 'none' }}
      onPointerDown={({ clientY }) => (press.current = { startY: clientY, grabbed: false })}
      onPointerMove={({ clientY, buttons }) => {
        if (
          !buttons ||
          !press.current ||
          press.current.grabbed ||
          Math.abs(clientY - press.current.startY) < GRAB_DISTANCE
        )
          return;
        press.current.grabbed = true;
        onGrab();
      }}
      // The click that ends a mouse drag comes after this, and must still see the grab.
      onLostPointerCapture={() => setTimeout(() => (press.current = undefined))}
    >
      <IconButton
        icon="reorder-three"
        label={label}
        color={colors.secondary}
        onPress={() => !press.current?.grabbed && onPress()}
      />
    </div>
  );
}
