import { countOf } from '@shared-recipe-shopping/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { accountCalls } from '@/api/accounts';
import { requestCode, type CodeRequest } from '@/features/sign-in/code-request';
import { CodeForm } from '@/features/sign-in/CodeForm';
import { SendCodeButtons, useFirstCode } from '@/features/sign-in/FirstCode';
import { useCall, useHouseholdDirectory, useSignedIn } from '@/sync/hooks';
import { endSession } from '@/session/session';
import { Loading } from '@/ui/EmptyState';
import { LoadFailed } from '@/ui/LoadFailed';
import { Notice } from '@/ui/Notice';
import { ScrollScreen } from '@/ui/Screen';
import { ErrorText, Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { DeletionOutcomes } from './DeletionOutcomes';
import { countUnsent } from './unsent';

export function DeleteAccountScreen() {
  const signedIn = useSignedIn();
  const { user } = signedIn;
  const call = useCall();
  const directory = useHouseholdDirectory();
  const [request, setRequest] = useState<CodeRequest>();
  // Read afresh, since who is in a household decides whether it survives.
  const unsent = useQuery({
    queryKey: ['before deleting the account'],
    queryFn: () => directory.refresh().then(() => countUnsent(signedIn)),
    gcTime: 0,
  });

  const askForCode = () => requestCode(user.email, () => call(accountCalls.sendDeletionCode()));
  const firstCode = useFirstCode(askForCode, setRequest);

  async function deleteAccount(code: string) {
    await call(accountCalls.deleteAccount(code));
    await endSession({ keepUnsent: false }, signedIn);
    showToast('Your account was deleted');
  }

  if (unsent.data === undefined) {
    if (!unsent.error) return <Loading />;
    return <LoadFailed query={unsent} hint="Deleting your account needs a connection." />;
  }
  return (
    <ScrollScreen>
      <Notice
        danger
        icon="warning-outline"
        message="This cannot be undone. Your name and address are erased, and all your devices are signed out."
      />
      {unsent.data > 0 && <Notice message={`${countOf(unsent.data, 'unsent change')} will be lost.`} />}
      <DeletionOutcomes />
      {request ? (
        <CodeForm
          irreversible
          request={request}
          resend={askForCode}
          onResent={setRequest}
          submitLabel="Delete account for good"
          submit={deleteAccount}
        />
      ) : (
        <>
          <Text>
            To go on, you need a fresh code for <Text variant="name">{user.email}</Text>.
          </Text>
          <ErrorText>{firstCode.failure}</ErrorText>
          <SendCodeButtons firstCode={firstCode} onSend={() => firstCode.send(user.email)} />
        </>
      )}
    </ScrollScreen>
  );
}
