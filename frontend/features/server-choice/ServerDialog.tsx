import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ServerForm } from './ServerForm';

export function ServerDialog({ offered, onDismiss }: { offered?: string; onDismiss(): void }) {
  return (
    <Dialog title="Change server" keepOnOutsideTap onDismiss={onDismiss}>
      <ServerForm key={offered} offered={offered} />
      <Button variant="link" label="Cancel" onPress={onDismiss} />
    </Dialog>
  );
}
