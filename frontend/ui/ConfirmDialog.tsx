import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorText, Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onDismiss(): void;
  busy?: boolean;
  error?: string | null;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', ...props }: Props) {
  return (
    <Dialog title={title} onDismiss={props.onDismiss}>
      <Text centred>{message}</Text>
      <ErrorText centred>{props.error}</ErrorText>
      <Button variant="danger" label={confirmLabel} busy={props.busy} onPress={props.onConfirm} />
      <Button variant="link" label={cancelLabel} onPress={props.onDismiss} />
    </Dialog>
  );
}
