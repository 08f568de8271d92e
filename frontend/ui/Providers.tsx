import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { paperTheme } from './theme';
import { ToastHost } from './Toast';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style="dark" />
        {children}
        <ToastHost />
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
