import { Linking, Platform } from 'react-native';
import { phoneAppLink } from '@/session/code-links';
import { useLinkedCode, useOpenedLink } from '@/session/opened-link';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Tells a guest who has opened a link what comes after signing in. */
export function LinkNotice() {
  const { link } = useOpenedLink();
  const isOwn = useLinkedCode(link?.kind ?? 'invite');
  if (!link || !isOwn) return null;
  return (
    <>
      <Notice
        icon="link-outline"
        message={`Sign in to ${link.kind === 'invite' ? 'join the household that invited you' : 'see the shared recipe'}.`}
      />
      {Platform.OS === 'web' && link.server.startsWith('https:') && (
        <Button
          variant="link"
          label="I have the phone app"
          onPress={() => Linking.openURL(phoneAppLink(link))}
        />
      )}
    </>
  );
}
