import { Stack } from 'expo-router';
import { IconButton } from '@/ui/IconButton';
import { typography } from '@/ui/theme';
import { goBackOr } from './go-back';

// Every route file needs a line here; one without it would be open to guests.
const SIGNED_IN_SCREENS = {
  'account/index': 'Account',
  'account/address': 'Change address',
  'account/devices': 'Signed-in devices',
  'account/delete': 'Delete account',
  'households/index': 'Your households',
  'households/new': 'Create or join',
};

const HOUSEHOLD_SCREENS = {
  'households/settings': 'Household settings',
  'recipes/[recipeId]': 'Recipe',
  'recipes/new': 'New recipe',
  'recipes/edit/[recipeId]': 'Edit recipe',
  'recipes/import': 'Import recipe',
  'recipes/retailer/[externalId]': 'Retailer recipe',
  'saved-lists/[listId]': 'Saved list',
};

function tabOf(screen: string) {
  if (screen.startsWith('recipes/')) return '/recipes';
  return screen.startsWith('saved-lists/') ? '/saved-lists' : '/settings';
}

const screensOf = (titles: Record<string, string>) =>
  Object.entries(titles).map(([name, title]) => <Stack.Screen key={name} name={name} options={{ title }} />);

export function RootStack({ isSignedIn, hasHousehold }: { isSignedIn: boolean; hasHousehold: boolean }) {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerTitleAlign: 'center',
        headerTitleStyle: typography.heading,
        headerLeft: ({ canGoBack }) =>
          canGoBack || hasHousehold || !route.name.startsWith('households/') ? (
            <IconButton
              icon="chevron-back"
              label="Back"
              onPress={() => goBackOr(hasHousehold ? tabOf(route.name) : '/')}
            />
          ) : null,
      })}
    >
      <Stack.Screen name="index" options={{ headerShown: false }} />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ title: 'Sign in', headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>{screensOf(SIGNED_IN_SCREENS)}</Stack.Protected>
      <Stack.Protected guard={hasHousehold}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        {screensOf(HOUSEHOLD_SCREENS)}
      </Stack.Protected>
      <Stack.Screen name="+not-found" options={{ headerShown: false }} />
    </Stack>
  );
}
