import { codeDigitsIn, codeSchema, ONE_TIME_CODE } from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { RequestFailure } from '@/api/client';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ErrorText, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { layout } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { describeFailure, type CodeRequest } from './code-request';
import { ResendButton } from './ResendButton';

interface Props {
  request: CodeRequest;
  resend(): Promise<CodeRequest>;
  onResent(request: CodeRequest): void;
  submitLabel: string;
  submit(code: string): Promise<unknown>;
  /** What cannot be undone waits for a tap, rather than following the sixth digit. */
  irreversible?: boolean;
}

export function CodeForm({ request, resend, onResent, submitLabel, submit, irreversible }: Props) {
  const field = useRef<TextInput>(null);
  const [code, setCode] = useState('');

  const submitting = useMutation({
    async mutationFn(digits: string) {
      const checked = codeSchema.safeParse({ code: digits });
      if (!checked.success) throw new Error(checked.error.issues[0]?.message);
      await submit(digits);
    },
    onError(failure, digits) {
      // A refused code makes room for the next; one that never arrived stays, to be sent again.
      if (failure instanceof RequestFailure && (failure.status === 400 || failure.code === 'codes_burnt'))
        setCode((shown) => (shown === digits ? '' : shown));
      field.current?.focus();
    },
  });
  const send = (digits: string) => !submitting.isPending && submitting.mutate(digits);

  const resending = useMutation({ mutationFn: resend });
  // Given to each call, since only such a callback is dropped when the user has moved on meanwhile.
  function afterResend(again: CodeRequest) {
    onResent({ delivery: request.delivery, ...again });
    if (again.failure) return;
    showToast('A new code was sent');
    setCode('');
    submitting.reset();
    field.current?.focus();
  }

  function type(text: string) {
    const digits = codeDigitsIn(text);
    if (digits === code) return;
    setCode(digits);
    if (submitting.isError) submitting.reset();
    if (digits.length === ONE_TIME_CODE.length && !irreversible) send(digits);
  }

  return (
    <View style={layout.stack}>
      <Text centred>
        Enter the {ONE_TIME_CODE.length}-digit code {request.delivery === 'mail' ? 'that was sent to' : 'for'}{' '}
        <Text variant="name">{request.email}</Text>
      </Text>
      {request.delivery === 'terminal' && (
        <Notice
          icon="terminal-outline"
          message="This server sends no mail. Look for the code in the server's terminal."
        />
      )}
      {/* No maxLength: it would cut a pasted " 123 456" short before the spaces are taken out. */}
      <TextField
        ref={field}
        label="Code"
        value={code}
        error={submitting.error && describeFailure(submitting.error)}
        hint={request.delivery === 'mail' ? 'No mail yet? Look in your spam folder.' : undefined}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        autoCorrect={false}
        style={styles.digits}
        onChangeText={type}
        onSubmitEditing={() => !irreversible && send(code)}
      />
      <Button
        variant={irreversible ? 'danger' : 'green'}
        pill
        label={submitLabel}
        busy={submitting.isPending}
        onPress={() => send(code)}
      />
      <ErrorText centred>{request.failure}</ErrorText>
      <ResendButton
        resendAt={request.resendAt}
        busy={resending.isPending}
        onPress={() => resending.mutate(undefined, { onSuccess: afterResend })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontSize: 26,
    fontWeight: '600',
    letterSpacing: 6,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
