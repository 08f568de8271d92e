import { countOf } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkNotice } from '@/features/links/LinkNotice';
import { ServerButton } from '@/features/server-choice/ServerButton';
import { useSession } from '@/session/session';
import { Button } from '@/ui/Button';
import { Loading } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { colors, radius, space } from '@/ui/theme';
import { AddressForm } from './AddressForm';
import { CodeForm } from './CodeForm';
import { requestSignInCode, signIn } from './sign-in-calls';
import { useKeptRequest } from './use-kept-request';

function Welcome() {
  return (
    <View style={styles.welcome}>
      <View style={styles.emblem}>
        <Icon name="basket" size={44} color={colors.link} />
      </View>
      <Text variant="title" role="heading" aria-level={1} centred>
        Shared Recipe Shopping
      </Text>
      <Text variant="secondary" centred>
        Your household’s recipes and one live shopping list
      </Text>
    </View>
  );
}

function SignedOutNotice() {
  const ended = useSession((state) => state.endedByServer);
  if (!ended) return null;
  const kept = ended.unsent > 0 ? ` Sign in again to send ${countOf(ended.unsent, 'unsent change')}.` : '';
  return <Notice message={`This device was signed out.${kept}`} />;
}

export function SignInScreen() {
  const { loaded, request, setRequest } = useKeptRequest();
  const [lastAddress, setLastAddress] = useState<string>();

  if (!loaded) return <Loading />;
  return (
    <ScrollScreen>
      {request ? (
        <View style={styles.form}>
          <SectionHeading>Enter your code</SectionHeading>
          <CodeForm
            request={request}
            resend={() => requestSignInCode(request.email)}
            onResent={setRequest}
            submitLabel="Sign in"
            submit={(code) => signIn(request.email, code)}
          />
          <Button
            variant="link"
            label="Use another address"
            onPress={() => {
              setLastAddress(request.email);
              setRequest(undefined);
            }}
          />
        </View>
      ) : (
        <View style={styles.form}>
          <Welcome />
          <SectionHeading>Sign in</SectionHeading>
          <SignedOutNotice />
          <LinkNotice />
          <AddressForm
            label="E-mail address"
            hint="No password needed. If you are new here, this makes your account."
            initialAddress={lastAddress}
            request={requestSignInCode}
            onRequested={setRequest}
          />
          <ServerButton />
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.l, paddingTop: space.xl },
  welcome: { alignItems: 'center', gap: space.s, paddingBottom: space.s },
  emblem: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.outline,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
});
