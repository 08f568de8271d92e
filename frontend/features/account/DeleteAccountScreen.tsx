import { countOf, exitOf } from '@shared-recipe-shopping/core';
import { useQuery } from '@tanstack/react-query';
import { accountCalls } from '@/api/accounts';
import type { RequestFailure } from '@/api/client';
import { householdCalls } from '@/api/households';
import { requestCode } from '@/features/sign-in/code-request';
import { CodeForm } from '@/features/sign-in/CodeForm';
import { SendCodeButtons, useFirstCode } from '@/features/sign-in/FirstCode';
import { endSession } from '@/session/session';
import { useSessionChecks } from '@/session/use-session-checks';
import { useCall, useSignedIn } from '@/sync/hooks';
import { Loading } from '@/ui/EmptyState';
import { LoadFailed } from '@/ui/LoadFailed';
import { Notice } from '@/ui/Notice';
import { ScrollScreen } from '@/ui/Screen';
import { ErrorText, Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { DeletionOutcomes } from './DeletionOutcomes';
import { deletionStep } from './kept-steps';
import { explainLastStep } from './last-step';
import { countUnsent } from './unsent';

export function DeleteAccountScreen() {
  const signedIn = useSignedIn();
  const { user } = signedIn;
  const call = useCall();
  const { loaded, step: request, setStep: setRequest } = deletionStep.useStep();
  // What is shown is what the user agrees to, so it is read afresh and then never changes unannounced.
  const atStake = useQuery({
    queryKey: ['before deleting the account'],
    queryFn: async () => ({
      households: (await call(householdCalls.list())).households,
      unsent: await countUnsent(signedIn),
    }),
    gcTime: 0,
    staleTime: Infinity,
  });
  useSessionChecks(request !== undefined);

  const askForCode = () => requestCode(user.email, () => call(accountCalls.sendDeletionCode()));
  const firstCode = useFirstCode(askForCode, setRequest);

  if (!atStake.data && atStake.error)
    return <LoadFailed query={atStake} hint="Deleting your account needs a connection." />;
  if (!atStake.data || !loaded) return <Loading />;
  const { households, unsent } = atStake.data;

  async function deleteAccount(code: string) {
    const agreed = households.map((household) => ({
      householdId: household.id,
      ...exitOf(household, user.id),
    }));
    await call(accountCalls.deleteAccount(code, agreed)).catch(async (failure: RequestFailure) => {
      if (failure.code === 'household_changed') await atStake.refetch();
      return explainLastStep(failure);
    });
    await endSession({ keepUnsent: false }, signedIn);
    showToast('Your account was deleted');
  }

  return (
    <ScrollScreen>
      <Notice
        danger
        icon="warning-outline"
        message="This cannot be undone. Your name and address are erased, and all your devices are signed out."
      />
      {unsent > 0 && <Notice message={`${countOf(unsent, 'unsent change')} will be lost.`} />}
      <DeletionOutcomes households={households} />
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
