import type { CodeSent, User } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { AddressForm } from '@/features/sign-in/AddressForm';
import { requestCode, type CodeRequest } from '@/features/sign-in/code-request';
import { CodeForm } from '@/features/sign-in/CodeForm';
import { useSignedIn } from '@/sync/hooks';
import { updateUser } from '@/sync/session';
import { Button } from '@/ui/Button';
import { backTo } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

export function ChangeAddressScreen() {
  const { user, sync } = useSignedIn();
  const [newAddress, setNewAddress] = useState('');
  const [awaited, setAwaited] = useState<{ from: 'current' | 'new'; request: CodeRequest }>();

  const post = <Reply,>(url: string, data: object) => sync.callOnline<Reply>({ method: 'POST', url, data });
  const askCurrent = (email: string) =>
    requestCode(user.email, () => post<CodeSent>('/me/email/approval-code', { email }));
  const askNew = () => requestCode(newAddress, () => post<CodeSent>('/me/email/code', { email: newAddress }));

  async function approve(code: string) {
    await post('/me/email/approval', { email: newAddress, code });
    setAwaited({ from: 'new', request: await askNew() });
  }

  async function change(code: string) {
    const changed = await sync.callOnline<User>({
      method: 'PUT',
      url: '/me/email',
      data: { email: newAddress, code },
    });
    updateUser(changed);
    showToast(`Your address is now ${changed.email}`);
    backTo('Account');
  }

  if (!awaited) {
    return (
      <ScrollScreen>
        <Text>
          You sign in with <Text variant="name">{user.email}</Text>. Your households come along to the new
          address, and your other devices are signed out.
        </Text>
        <AddressForm
          label="New e-mail address"
          hint="One code goes to your current address, then one to the new."
          initialAddress={newAddress}
          request={askCurrent}
          onRequested={(request, email) => {
            setNewAddress(email);
            setAwaited({ from: 'current', request });
          }}
        />
      </ScrollScreen>
    );
  }

  const { from, request } = awaited;
  const step = {
    current: {
      heading: '1 of 2: your current address',
      submitLabel: 'Continue',
      resend: () => askCurrent(newAddress),
      submit: approve,
    },
    new: {
      heading: '2 of 2: your new address',
      submitLabel: 'Change address',
      resend: askNew,
      submit: change,
    },
  }[from];
  return (
    <ScrollScreen>
      <SectionHeading>{step.heading}</SectionHeading>
      <CodeForm
        key={from}
        request={request}
        resend={step.resend}
        onResent={(again) => setAwaited({ from, request: again })}
        submitLabel={step.submitLabel}
        submit={step.submit}
      />
      <Button variant="link" label="Start again" onPress={() => setAwaited(undefined)} />
    </ScrollScreen>
  );
}
