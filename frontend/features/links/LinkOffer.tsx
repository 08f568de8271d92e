import { serverOrigin } from '@/device/server-address';
import { hasShareSheet, openShareSheet } from '@/device/share-sheet';
import { webLink, type CodeLink } from '@/session/code-links';
import { Button } from '@/ui/Button';
import { CopyButton } from '@/ui/CopyButton';
import { Notice } from '@/ui/Notice';
import { QrCode } from '@/ui/QrCode';

const THIS_COMPUTER = /\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/;

/** A code as a link to scan, send or copy. `invitation` goes before the link in a message. */
export function LinkOffer({ kind, code, invitation }: Omit<CodeLink, 'server'> & { invitation: string }) {
  const server = serverOrigin();
  const link = webLink({ kind, server, code });
  const send = () => openShareSheet(`${invitation} ${link}`);
  return (
    <>
      <QrCode text={link} label={`QR code of the ${kind} link`} />
      {THIS_COMPUTER.test(server) && (
        <Notice message="This link works on this computer only. For phones, start the server with --lan and open the address that it prints." />
      )}
      {hasShareSheet() && <Button icon="share-outline" label="Send link" onPress={send} />}
      <CopyButton variant="soft" text={link} kind="link" label="Copy link" />
    </>
  );
}
