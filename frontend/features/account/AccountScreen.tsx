import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { refreshUser } from '@/session/session';
import { Button } from '@/ui/Button';
import { MenuButton } from '@/ui/MenuButton';
import { navigate } from '@/ui/navigation';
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
        <MenuButton icon="mail" label="Change e-mail address" onPress={() => navigate('ChangeAddress')} />
        <MenuButton icon="phone-portrait" label="Signed-in devices" onPress={() => navigate('Devices')} />
      </View>
      <SignOutButton />
      <Button
        variant="danger"
        pill
        icon="trash-outline"
        label="Delete account"
        onPress={() => navigate('DeleteAccount')}
      />
      {renaming && <DisplayNameDialog onDismiss={() => setRenaming(false)} />}
    </ScrollScreen>
  );
}
