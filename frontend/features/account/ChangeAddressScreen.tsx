import { useState } from 'react';
import { accountCalls } from '@/api/accounts';
import { AddressForm } from '@/features/sign-in/AddressForm';
import { requestCode, type CodeRequest } from '@/features/sign-in/code-request';
import { CodeForm } from '@/features/sign-in/CodeForm';
import { useCall, useSignedIn } from '@/sync/hooks';
import { updateUser } from '@/session/session';
import { Button } from '@/ui/Button';
import { backTo } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

export function ChangeAddressScreen() {
  const { user } = useSignedIn();
  const call = useCall();
  const [newAddress, setNewAddress] = useState('');
  const [awaited, setAwaited] = useState<{ from: 'current' | 'new'; request: CodeRequest }>();

  const askCurrent = (email: string) =>
    requestCode(user.email, () => call(accountCalls.sendApprovalCode(email)));
  const askNew = () => requestCode(newAddress, () => call(accountCalls.sendAddressCode(newAddress)));

  async function approve(code: string) {
    await call(accountCalls.approveAddress(newAddress, code));
    setAwaited({ from: 'new', request: await askNew() });
  }

  async function change(code: string) {
    const changed = await call(accountCalls.changeAddress(newAddress, code));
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
