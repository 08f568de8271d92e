import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HouseholdMenu } from '@/features/households/HouseholdMenu';
import { Icon } from '@/ui/Icon';
import { colors } from '@/ui/theme';
import { TABS } from './screens';
import { TabScreen } from './TabScreen';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 62;

export function MainTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      initialRouteName="Shopping"
      backBehavior="initialRoute"
      screenLayout={({ route, children }) => <TabScreen name={route.name}>{children}</TabScreen>}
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
      {Object.entries(TABS).map(([name, { title, icon, component }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 16, fontWeight: '600', marginHorizontal: -5, maxWidth: 120 },
});
