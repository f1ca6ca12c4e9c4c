import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { TabBar } from '../components/frame/TabBar.js';
import { loadScreen } from './loadScreen.js';
import { TAB_ROUTES } from './routeTable.js';
import { ScreenLayout } from './ScreenLayout.js';
import { useStartUp } from './useStartUp.js';

const Tab = createBottomTabNavigator();

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
function LiveTabBar({ state, navigation }) {
  const isFocused = useIsFocused();
  const tabs = TAB_ROUTES.map(({ name, title, icon }, index) => ({
    label: title,
    icon,
    current: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} isHidden={!isFocused} />;
}

export function Tabs() {
  const { mayDrawAhead } = useStartUp();
  return (
    <Tab.Navigator
      tabBar={(props) => <LiveTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout name={route.name}>{children}</ScreenLayout>
      )}
    >
      {TAB_ROUTES.map(({ name, file, isDrawnAhead }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={loadScreen(file)}
          options={{ lazy: !(isDrawnAhead && mayDrawAhead) }}
        />
      ))}
    </Tab.Navigator>
  );
}
