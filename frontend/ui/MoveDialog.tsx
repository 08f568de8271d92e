import type { ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props<Row> {
  title: string;
  rows: Row[];
  row: Row;
  onMove(row: Row, reordered: Row[]): void;
  onDismiss(): void;
  /** Further actions on the row. */
  children?: ReactNode;
}

/** Reordering for those who cannot, or would rather not, drag. */
export function MoveDialog<Row>({ title, rows, row, onMove, onDismiss, children }: Props<Row>) {
  const index = rows.indexOf(row);
  const moveTo = (target: number) => () => {
    const others = rows.filter((other) => other !== row);
    onDismiss();
    onMove(row, [...others.slice(0, target), row, ...others.slice(target)]);
  };
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <Button variant="soft" icon="caret-up" label="Move to top" disabled={index === 0} onPress={moveTo(0)} />
      <Button
        variant="soft"
        icon="arrow-up"
        label="Move up"
        disabled={index === 0}
        onPress={moveTo(index - 1)}
      />
      <Button
        variant="soft"
        icon="arrow-down"
        label="Move down"
        disabled={index === rows.length - 1}
        onPress={moveTo(index + 1)}
      />
      {children}
      <Button variant="link" label="Cancel" onPress={onDismiss} />
    </Dialog>
  );
}
