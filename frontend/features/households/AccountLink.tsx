import { router } from 'expo-router';
import { Button } from '@/ui/Button';

/** Without a household there is no Settings tab, yet one must be able to sign out or delete the account. */
export function AccountLink() {
  return (
    <Button
      variant="link"
      icon="person-circle-outline"
      label="Account"
      onPress={() => router.push('/account')}
    />
  );
}
