import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { IconButton } from '@/ui/IconButton';
import { goBackOr, navigationRef, type Routes } from '@/ui/navigation';
import { colors, typography } from '@/ui/theme';
import { linking } from './links';
import { MainTabs } from './MainTabs';
import { SCREENS, type StackPage, type Visitor } from './screens';
import { useUpdates } from './use-updates';

const Stack = createNativeStackNavigator<Routes>();

const FIRST_SCREEN = { guest: 'SignIn', user: 'HouseholdPicker', member: 'Tabs' } as const;

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.link,
    background: colors.background,
    card: colors.background,
    text: colors.title,
    border: colors.hairline,
  },
};

function optionsOf({ path, title, tab }: StackPage, visitor: Visitor): NativeStackNavigationOptions {
  const goBack = () =>
    visitor === 'member' ? goBackOr('Tabs', tab && { screen: tab }) : goBackOr('HouseholdPicker');
  // Someone with no household starts at the screens for choosing one.
  const isStart = visitor === 'user' && path.startsWith('households');
  return {
    title,
    headerShown: visitor !== 'guest',
    headerTitleAlign: 'center',
    headerTitleStyle: typography.heading,
    headerLeft: ({ canGoBack }) =>
      canGoBack || !isStart ? <IconButton icon="chevron-back" label="Back" onPress={goBack} /> : null,
  };
}

/** Only the screens that are open to the visitor exist, so the others close when the visitor changes. */
export function RootStack({ visitor }: { visitor: Visitor }) {
  useUpdates();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={FIRST_SCREEN[visitor]}>
        {visitor === 'member' && (
          <Stack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
        )}
        {Object.entries(SCREENS)
          .filter(([, { openTo }]) => openTo.includes(visitor))
          .map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={screen.component}
              options={optionsOf(screen, visitor)}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
