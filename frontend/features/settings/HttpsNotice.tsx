import { LACKS_HTTPS } from '@/device/web-app';
import { Notice } from '@/ui/Notice';

export function HttpsNotice() {
  if (!LACKS_HTTPS) return null;
  return (
    <Notice
      icon="lock-open-outline"
      message="This address is not encrypted, and opens only while its server is in reach. Installing the app, starting it with no signal, timer notifications and keeping the screen on need a server with HTTPS."
    />
  );
}
