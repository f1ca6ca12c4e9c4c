import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar.js';
import { CalendarScreen } from '../screens/CalendarScreen.js';
import { TodayScreen } from '../screens/TodayScreen.js';
import { screenTitles } from '../strings.js';
import { ROUTE_ICONS } from './routeIcons.js';

/** @import { TabRoutes } from './routeList.js' */

/** @type {ReturnType<typeof createBottomTabNavigator<TabRoutes>>} */
const Tab = createBottomTabNavigator();

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
function renderTabBar({ state, navigation }) {
  const tabs = state.routes.map((route, index) => {
    const name = /** @type {keyof TabRoutes} */ (route.name);
    return {
      label: screenTitles[name],
      icon: ROUTE_ICONS[name],
      current: index === state.index,
      onPress: () => navigation.navigate(name),
    };
  });
  return <TabBar tabs={tabs} />;
}

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
    </Tab.Navigator>
  );
}
