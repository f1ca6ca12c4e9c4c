import { createDrawerNavigator, getDrawerStatusFromState } from '@react-navigation/drawer';
import { Platform } from 'react-native';
import { Menu } from '../components/frame/Menu.js';
import { common } from '../strings/common.js';
import { MainStack } from './MainStack.js';
import { ROUTE_LIST } from './routeTable.js';

const Drawer = createDrawerNavigator();

const MENU_ROUTES = ROUTE_LIST.filter(({ icon }) => icon);

/** @param {import('@react-navigation/drawer').DrawerContentComponentProps} props */
function renderMenu({ state, navigation }) {
  // A browser would let the keyboard into the closed drawer.
  if (Platform.OS === 'web' && getDrawerStatusFromState(state) === 'closed') return null;
  const items = MENU_ROUTES.map(({ name: screen, title, icon, isTab }) => ({
    label: title,
    icon,
    onPress() {
      const target = isTab ? { screen: 'Tabs', params: { screen } } : { screen };
      navigation.closeDrawer();
      // An open drawer is an entry in the browser's history. Closing it and navigating in one step
      // would replace the screen beneath, and the back button would then leave the app.
      setTimeout(() => navigation.navigate('Main', target));
    },
  }));
  return <Menu items={items} />;
}

export function MenuDrawer() {
  return (
    <Drawer.Navigator
      drawerContent={renderMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 280 },
        // An edge swipe would fight the calendar's.
        swipeEnabled: false,
        overlayAccessibilityLabel: common.closeMenu,
      }}
    >
      <Drawer.Screen name="Main" component={MainStack} />
    </Drawer.Navigator>
  );
}
