import { initialsOf } from '@shared-recipe-shopping/core';
import { StyleSheet, View } from 'react-native';
import { useSignedIn } from '@/sync/hooks';
import { Avatar } from '@/ui/Avatar';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export function Profile() {
  const { user } = useSignedIn();
  return (
    <View style={styles.profile}>
      <View style={styles.avatar}>
        <Avatar initials={initialsOf(user.displayName)} size={84} />
      </View>
      <Text variant="heading" centred>
        {user.displayName}
      </Text>
      <Text variant="secondary" centred selectable>
        {user.email}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: space.xs, paddingVertical: space.s },
  avatar: { alignSelf: 'center', marginBottom: space.xs },
});
