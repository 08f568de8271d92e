import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { refreshUser } from '@/sync/session';
import { Button } from '@/ui/Button';
import { MenuButton } from '@/ui/MenuButton';
import { ScrollScreen } from '@/ui/Screen';
import { layout } from '@/ui/theme';
import { DisplayNameDialog } from './DisplayNameDialog';
import { Profile } from './Profile';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const [renaming, setRenaming] = useState(false);
  useEffect(() => void refreshUser(), []);

  return (
    <ScrollScreen>
      <Profile />
      <View style={layout.stack}>
        <MenuButton icon="pencil" label="Change name" onPress={() => setRenaming(true)} />
        <MenuButton
          icon="mail"
          label="Change e-mail address"
          onPress={() => router.navigate('/account/address')}
        />
        <MenuButton
          icon="phone-portrait"
          label="Signed-in devices"
          onPress={() => router.navigate('/account/devices')}
        />
      </View>
      <SignOutButton />
      <Button
        variant="danger"
        pill
        icon="trash-outline"
        label="Delete account"
        onPress={() => router.navigate('/account/delete')}
      />
      {renaming && <DisplayNameDialog onDismiss={() => setRenaming(false)} />}
    </ScrollScreen>
  );
}
