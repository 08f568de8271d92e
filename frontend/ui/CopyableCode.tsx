import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useState } from 'react';
import { Button } from './Button';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props {
  code: string;
  /** What the code is, such as "invite code". */
  kind: string;
}

export function CopyableCode({ code, kind }: Props) {
  const [copiedCode, setCopiedCode] = useState<string>();
  const copied = copiedCode === code;
  return (
    <View style={styles.box}>
      <Text variant="title" selectable testID="code" style={styles.code}>
        {code}
      </Text>
      <Button
        variant="link"
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={copied ? 'Copied' : 'Copy'}
        spokenLabel={copied ? 'Copied' : `Copy ${kind}`}
        onPress={async () => {
          if (await setStringAsync(code)) setCopiedCode(code);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.l,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: 2, paddingVertical: space.s },
});
