import { Tabs } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HouseholdMenu } from '@/features/households/HouseholdMenu';
import { Icon, type IconName } from '@/ui/Icon';
import { colors } from '@/ui/theme';
import { TabScreen } from './TabScreen';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'recipes', title: 'Recipes', icon: 'restaurant' },
  { name: 'saved-lists', title: 'Saved lists', icon: 'bookmarks' },
  { name: 'shopping', title: 'Shopping', icon: 'cart' },
  { name: 'timers', title: 'Timers', icon: 'timer' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];
const TAB_BAR_HEIGHT = 62;

export function MainTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      initialRouteName="shopping"
      backBehavior="initialRoute"
      screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
      screenOptions={{
        headerTitle: () => <HouseholdMenu />,
        headerTitleAlign: 'center',
        tabBarActiveTintColor: colors.title,
        tabBarInactiveTintColor: colors.secondary,
        tabBarActiveBackgroundColor: colors.activeTab,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 16, fontWeight: '600', marginHorizontal: -5, maxWidth: 120 },
});
