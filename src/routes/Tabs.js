import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/frame/TabBar.js';
import { TAB_ROUTES } from './routeTable.js';
import { ScreenLayout } from './ScreenLayout.js';
import { useReminderTaps } from './useReminderTaps.js';

const Tab = createBottomTabNavigator();

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
function renderTabBar({ state, navigation }) {
  const tabs = TAB_ROUTES.map(({ name, title, icon }, index) => ({
    label: title,
    icon,
    current: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

export function Tabs() {
  useReminderTaps();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout name={route.name}>{children}</ScreenLayout>
      )}
    >
      {TAB_ROUTES.map(({ name, load }) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  );
}
