import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { TabBar } from '../components/frame/TabBar.js';
import { TAB_ROUTES } from './routeTable.js';
import { ScreenLayout } from './ScreenLayout.js';
import { useReminderTaps } from './useReminderTaps.js';

const Tab = createBottomTabNavigator();

/** Drawn out of sight once the first screen is up, so that a tap only has to show them. */
const DRAWN_AHEAD = ['Today', 'Calendar'];
const DRAW_AHEAD_MS = 400;

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
function LiveTabBar({ state, navigation }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    const timer = setTimeout(() => {
      // Preloading replaces a tab's params, so each is given its own again.
      for (const { name, params } of navigation.getState().routes)
        if (DRAWN_AHEAD.includes(name)) navigation.preload(name, params);
    }, DRAW_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  const tabs = TAB_ROUTES.map(({ name, title, icon }, index) => ({
    label: title,
    icon,
    current: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} isHidden={!isFocused} />;
}

export function Tabs() {
  useReminderTaps();
  return (
    <Tab.Navigator
      tabBar={(props) => <LiveTabBar {...props} />}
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
