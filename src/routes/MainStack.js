import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useSelect } from '../store/hooks.js';
import { selectNeedsGuide } from '../store/subjects/settings.js';
import { loadScreen } from './loadScreen.js';
import { STACK_ROUTES } from './routeTable.js';
import { ScreenLayout } from './ScreenLayout.js';
import { Shell } from './Shell.js';
import { Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

/** @type {import('@react-navigation/native-stack').NativeStackNavigationOptions} */
const SCREEN_OPTIONS = {
  headerShown: false,
  // In a browser this only keeps the screen beneath laid out, which halves the time to go back.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

export function MainStack() {
  const needsGuide = useSelect(selectNeedsGuide);
  const routes = STACK_ROUTES.filter(({ name }) => !needsGuide || name === 'Guide');
  return (
    <Shell>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {!needsGuide && <Stack.Screen name="Tabs" component={Tabs} />}
        {/* The changing key drops the first launch's guide from the stack once it is finished. */}
        <Stack.Group
          navigationKey={needsGuide ? 'firstLaunch' : 'journal'}
          screenLayout={({ route, children }) => (
            <ScreenLayout name={route.name}>{children}</ScreenLayout>
          )}
        >
          {routes.map(({ name, file, options }) => (
            <Stack.Screen key={name} name={name} component={loadScreen(file)} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </Shell>
  );
}
