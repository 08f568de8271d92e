import { normalizeCode } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { RequestFailure } from '@/api/client';
import { serverOrigin } from '@/device/server-address';
import { webLink } from '@/session/code-links';
import { openLink, useLinkedCode } from '@/session/opened-link';
import { TextField } from '@/ui/TextField';
import { describeFailure, type CodeRequest } from './code-request';
import { CodeForm } from './CodeForm';
import { requestSignInCode, signIn } from './sign-in-calls';

interface Props {
  request: CodeRequest;
  onResent(request: CodeRequest): void;
}

/** Asks for an invite code too, once the server has said that this address needs one. */
export function SignInCodeForm({ request, onResent }: Props) {
  const linked = useLinkedCode('invite');
  const [invitation, setInvitation] = useState<{ typed: string; error?: string }>();

  async function submit(code: string) {
    const typed = invitation?.typed ?? linked ?? '';
    const inviteCode = normalizeCode(typed) || undefined;
    try {
      await signIn(request.email, code, inviteCode);
    } catch (failure) {
      if (!(failure instanceof RequestFailure && failure.code.startsWith('invite_'))) throw failure;
      return setInvitation({ typed, error: invitation || inviteCode ? describeFailure(failure) : undefined });
    }
    // As if they had come by its link, so that the code need not be typed again to join.
    if (invitation && inviteCode)
      await openLink(webLink({ kind: 'invite', server: serverOrigin(), code: inviteCode }));
  }

  return (
    <CodeForm
      request={request}
      resend={() => requestSignInCode(request.email)}
      onResent={onResent}
      submitLabel="Sign in"
      submit={submit}
      extraField={(send) =>
        invitation && (
          <TextField
            label="Invite code"
            hint="New accounts on this server need an invitation. Any member finds the code in Household settings."
            value={invitation.typed}
            error={invitation.error}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="go"
            onChangeText={(typed) => setInvitation({ typed })}
            onSubmitEditing={send}
          />
        )
      }
    />
  );
}
