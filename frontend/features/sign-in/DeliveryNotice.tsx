import type { IconName } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import type { CodeRequest } from './code-request';

const NOTICES: Partial<Record<NonNullable<CodeRequest['delivery']>, { icon: IconName; message: string }>> = {
  terminal: {
    icon: 'terminal-outline',
    message: "This server sends no mail. Look for the code in the server's terminal.",
  },
  unconfirmed: {
    icon: 'time-outline',
    message: 'The mail server is slow, and has not confirmed this mail. If it arrives, its code works.',
  },
  limited: {
    icon: 'time-outline',
    message:
      'Many codes were mailed within an hour. If this address has an account, its newest mail has a code that works. A new address may have to wait for up to an hour.',
  },
};

/** Says so when the code is not simply on its way by mail. */
export function DeliveryNotice({ delivery }: Pick<CodeRequest, 'delivery'>) {
  const notice = delivery && NOTICES[delivery];
  return notice ? <Notice {...notice} /> : null;
}
