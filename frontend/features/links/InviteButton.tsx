import { useState } from 'react';
import { useHousehold } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { CopyableCode } from '@/ui/CopyableCode';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { LinkOffer } from './LinkOffer';

export function InviteButton({ variant = 'soft' }: { variant?: 'main' | 'soft' }) {
  const { name, inviteCode } = useHousehold();
  const [inviting, setInviting] = useState(false);
  const close = () => setInviting(false);
  return (
    <>
      <Button
        variant={variant}
        icon="qr-code-outline"
        label="Invite someone"
        onPress={() => setInviting(true)}
      />
      {inviting && (
        <Dialog title={`Invite to ${name}`} onDismiss={close}>
          <Text variant="secondary" centred>
            Let them scan this with their camera. Anyone with the link or the code can join.
          </Text>
          <LinkOffer kind="invite" code={inviteCode} invitation={`Join ${name} on Shared Recipe Shopping:`} />
          <CopyableCode code={inviteCode} kind="invite code" />
          <Button variant="link" label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
