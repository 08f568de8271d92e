import { Stack } from 'expo-router';
import { UiProviders } from '@/ui/Providers';

export function RootLayout() {
  return (
    <UiProviders>
      <Stack>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
    </UiProviders>
  );
}
