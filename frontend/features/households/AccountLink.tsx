import { router } from 'expo-router';
import { useSignedIn } from '@/sync/hooks';
import { Button } from '@/ui/Button';

/** Without a household there is no Settings tab, yet one must be able to sign out or delete the account. */
export function AccountLink() {
  const { user } = useSignedIn();
  return (
    <Button
      variant="link"
      icon="person-circle-outline"
      label={`Account (${user.email})`}
      onPress={() => router.push('/account')}
    />
  );
}
